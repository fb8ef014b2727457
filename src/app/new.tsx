export { NewMessageScreen as default } from '../features/new-message/new-message-screen';
