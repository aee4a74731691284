export { StackNavigator as default } from '@/components/navigation/StackNavigator';
