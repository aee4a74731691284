export { MealPlanScreen as default } from '@/features/nutrition/screens/MealPlanScreen';
