export { DiaryScreen as default } from '@/features/nutrition/screens/DiaryScreen';
