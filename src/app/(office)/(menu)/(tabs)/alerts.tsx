export { InboxScreen as default } from '../../../../screens/alerts/inbox/InboxScreen'
