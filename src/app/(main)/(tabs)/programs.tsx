export { ProgramsScreen as default } from '@/features/programs/screens/ProgramsScreen';
