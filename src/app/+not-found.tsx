export { LostScreen as default } from '../screens/shell/LostScreen'
