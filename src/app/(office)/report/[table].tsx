export { RowsScreen as default } from '../../../screens/reports/RowsScreen'
