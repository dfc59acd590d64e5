export { OnboardingScreen as default } from '../../../screens/admin/onboarding/OnboardingScreen'
