export { CustomFoodListScreen as default } from '@/features/nutrition/screens/CustomFoodListScreen';
