export { SitesScreen as default } from '../../../../screens/admin/sites/SitesScreen'
