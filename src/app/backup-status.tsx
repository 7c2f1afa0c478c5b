export { BackupStatusScreen as default } from '../screens/backup-status/backup-status-screen';
