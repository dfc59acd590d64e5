export { HomeRedirect as default } from '../screens/shell/HomeRedirect'
