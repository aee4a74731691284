export { GoalsScreen as default } from '@/features/settings/screens/GoalsScreen';
