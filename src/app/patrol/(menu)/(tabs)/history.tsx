export { PastRoundsScreen as default } from '../../../../screens/patrol/lists/PastRoundsScreen'
