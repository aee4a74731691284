export { FoodSearchScreen as default } from '@/features/nutrition/screens/FoodSearchScreen';
