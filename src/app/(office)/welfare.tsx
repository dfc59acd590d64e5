export { WelfareScreen as default } from '../../screens/deskWelfare/WelfareScreen'
