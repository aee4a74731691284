export { SessionScreen as default } from '@/features/programs/screens/SessionScreen';
