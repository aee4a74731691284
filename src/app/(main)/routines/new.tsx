export { NewRoutineScreen as default } from '@/features/routines/screens/NewRoutineScreen';
