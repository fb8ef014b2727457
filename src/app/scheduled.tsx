export { ScheduledScreen as default } from '../features/scheduled/scheduled-screen';
