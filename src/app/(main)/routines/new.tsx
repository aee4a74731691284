export { CreateRoutineScreen as default } from '@/features/routines/screens/CreateRoutineScreen';
