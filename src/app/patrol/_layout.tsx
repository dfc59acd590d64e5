export { PatrolShell as default } from '../../screens/shell/PatrolShell'

export const unstable_settings = { anchor: '(menu)' }
