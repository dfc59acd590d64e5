export { ThreadsScreen as default } from '../../../../screens/messages/ThreadsScreen'
