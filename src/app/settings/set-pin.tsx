export { SetPinScreen as default } from '../../features/app-lock/set-pin-screen';
