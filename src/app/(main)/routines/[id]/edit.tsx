export { EditRoutineScreen as default } from '@/features/routines/screens/EditRoutineScreen';
