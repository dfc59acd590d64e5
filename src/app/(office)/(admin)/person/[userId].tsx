export { PersonScreen as default } from '../../../../screens/people/PersonScreen'
