export { RoundsToDoScreen as default } from '../../../../screens/patrol/lists/RoundsToDoScreen'
