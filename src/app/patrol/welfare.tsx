export { CheckScreen as default } from '../../screens/welfare/CheckScreen'
