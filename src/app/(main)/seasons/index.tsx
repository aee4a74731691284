export { SeasonsScreen as default } from '@/features/seasons/screens/SeasonsScreen';
