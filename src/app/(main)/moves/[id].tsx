export { MoveScreen as default } from '@/features/programs/screens/MoveScreen';
