export { MenuShell as default } from '../../../components/shell/MenuShell'
