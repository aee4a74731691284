export { CustomFoodScreen as default } from '@/features/nutrition/screens/CustomFoodScreen';
