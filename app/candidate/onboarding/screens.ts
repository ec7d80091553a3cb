import { CandidateOnboardingScreen } from './CandidateOnboardingScreen';

export const candidateOnboardingScreens = {
  CandidateOnboarding: CandidateOnboardingScreen,
};
