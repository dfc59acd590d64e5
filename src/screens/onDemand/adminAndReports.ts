// The entry of the one script that a browser fetches later. Nothing that the desk, an alert or a patroller needs belongs
// here, and neither does the admin's guide, which is their way to the desk.
export { OrganisationScreen } from '../account/OrganisationScreen'
export { CheckpointScreen } from '../admin/checkpoints/CheckpointScreen'
export { EditPlanScreen } from '../admin/plans/EditPlanScreen'
export { NewPlanScreen } from '../admin/plans/NewPlanScreen'
export { PlansScreen } from '../admin/plans/PlansScreen'
export { EditSiteScreen } from '../admin/sites/EditSiteScreen'
export { NewSiteScreen } from '../admin/sites/NewSiteScreen'
export { SitesScreen } from '../admin/sites/SitesScreen'
export { PeopleScreen } from '../people/PeopleScreen'
export { PersonScreen } from '../people/PersonScreen'
export { ReportsScreen } from '../reports/ReportsScreen'
export { RowsScreen } from '../reports/RowsScreen'
