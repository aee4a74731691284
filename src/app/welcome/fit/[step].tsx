export { OnboardingFitScreen as default } from '@/features/onboarding/screens/OnboardingFitScreen';
