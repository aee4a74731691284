export { RoutineScreen as default } from '@/features/routines/screens/RoutineScreen';
