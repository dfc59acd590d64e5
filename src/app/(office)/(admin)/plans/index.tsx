import { onDemand } from '../../../../screens/onDemand/onDemand'

export default onDemand((screens) => screens.PlansScreen)
