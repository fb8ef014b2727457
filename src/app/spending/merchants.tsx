export { MerchantsScreen as default } from '../../features/spending/merchants-screen';
