export { ImportScreen as default } from '../../features/backup/restore-screen';
