export { BlockedScreen as default } from '../features/blocking/blocked-screen';
