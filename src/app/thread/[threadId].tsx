export { ThreadScreen as default } from '../../features/thread/thread-screen';
