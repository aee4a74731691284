export { ProgramScreen as default } from '@/features/programs/screens/ProgramScreen';
