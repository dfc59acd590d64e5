export { PlansScreen as default } from '../../../../screens/admin/plans/PlansScreen'
