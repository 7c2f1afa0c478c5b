export { BackupSettingsScreen as default } from '../screens/backup-settings/backup-settings-screen';
