import { OfficeOnboardingScreen } from './OfficeOnboardingScreen';

export const officeOnboardingScreens = {
  OfficeOnboarding: OfficeOnboardingScreen,
};
