export { SeasonScreen as default } from '@/features/seasons/screens/SeasonScreen';
