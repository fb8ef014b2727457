export { CreateBackupScreen as default } from '../../features/backup/create-backup-screen';
