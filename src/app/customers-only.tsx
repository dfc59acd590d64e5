export { CustomersOnlyScreen as default } from '../screens/auth/CustomersOnlyScreen'
