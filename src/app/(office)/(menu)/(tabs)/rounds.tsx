export { BoardScreen as default } from '../../../../screens/desk/rounds/BoardScreen'
