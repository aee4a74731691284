export { AcceptDisclaimerScreen as default } from '@/features/onboarding/screens/AcceptDisclaimerScreen';
