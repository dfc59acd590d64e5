export { OrganisationScreen as default } from '../../../screens/account/OrganisationScreen'
