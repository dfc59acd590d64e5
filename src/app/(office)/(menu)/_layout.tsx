export { DrawerShell as default } from '../../../components/shell/DrawerShell'
