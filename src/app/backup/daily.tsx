export { DailyBackupScreen as default } from '../../features/backup/daily-backup-screen';
