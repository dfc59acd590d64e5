export { WayHome as default } from '../screens/shell/WayHome'
