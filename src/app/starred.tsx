export { StarredScreen as default } from '../features/starred/starred-screen';
