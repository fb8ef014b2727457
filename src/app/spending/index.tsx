export { SpendingScreen as default } from '../../features/spending/spending-screen';
