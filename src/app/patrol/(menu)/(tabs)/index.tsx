export { RoundsToDoScreen as default } from '../../../../screens/patrol/RoundsToDoScreen'
