export { RecordScreen as default } from '../../../screens/reports/RecordScreen'
