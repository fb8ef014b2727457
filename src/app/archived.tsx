export { ArchivedScreen as default } from '../features/archived/archived-screen';
