export { SettingsFitScreen as default } from '@/features/settings/screens/SettingsFitScreen';
