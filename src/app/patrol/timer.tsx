export { TimerScreen as default } from '../../screens/welfare/TimerScreen'
