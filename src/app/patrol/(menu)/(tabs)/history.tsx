export { PastRoundsScreen as default } from '../../../../screens/patrol/PastRoundsScreen'
