export { PatrolThreadsScreen as default } from '../../../../screens/messages/PatrolThreadsScreen'
