export { OfficeShell as default } from '../../screens/shell/OfficeShell'

export const unstable_settings = { anchor: '(menu)' }
