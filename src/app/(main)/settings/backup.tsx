export { BackupScreen as default } from '@/features/settings/screens/BackupScreen';
