export { SosConfirmScreen as default } from '../../screens/emergency/SosConfirmScreen'
