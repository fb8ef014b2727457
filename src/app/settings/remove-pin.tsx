export { RemovePinScreen as default } from '../../features/app-lock/remove-pin-screen';
