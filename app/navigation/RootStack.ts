import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { blockScreens } from '../account/blocks/screens';
import { documentScreens } from '../account/documents/screens';
import { inboxScreens } from '../account/inbox/screens';
import { messageScreens } from '../account/messages/screens';
import { privacyScreens } from '../account/privacy/screens';
import { supportScreens } from '../account/support/screens';
import { authScreens } from '../auth/screens';
import { bookingScreens } from '../candidate/bookings/screens';
import { credentialScreens } from '../candidate/credentials/screens';
import { earningsScreens } from '../candidate/earnings/screens';
import { feedScreens } from '../candidate/feed/screens';
import { candidateJobScreens } from '../candidate/jobs/screens';
import { candidateOnboardingScreens } from '../candidate/onboarding/screens';
import { profileScreens } from '../candidate/profile/screens';
import { consoleScreens } from '../coordinator/console/screens';
import { credentialReviewScreens } from '../coordinator/credentials/screens';
import { disputeScreens } from '../coordinator/disputes/screens';
import { candidateSearchScreens } from '../office/candidates/screens';
import { officeJobScreens } from '../office/jobs/screens';
import { officeOnboardingScreens } from '../office/onboarding/screens';
import { officeSettingsScreens } from '../office/settings/screens';
import { officeShiftScreens } from '../office/shifts/screens';
import { timesheetScreens } from '../office/timesheets/screens';
import { createGroupCondition } from './first-screen';
import { ScreenLayout } from './ScreenLayout';
import { CandidateTabs, CoordinatorTabs, OfficeTabs } from './tabs';

export const RootStack = createNativeStackNavigator({
  screenLayout: ScreenLayout,
  // iOS 26 would start the back swipe anywhere, also on the radius slider, a map or a zoomed page.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    SignedOut: { if: createGroupCondition('Welcome'), screens: authScreens },
    NewCandidate: {
      if: createGroupCondition('CandidateOnboarding'),
      screens: candidateOnboardingScreens,
    },
    NewOffice: { if: createGroupCondition('OfficeOnboarding'), screens: officeOnboardingScreens },
    Candidate: {
      if: createGroupCondition('CandidateTabs'),
      screens: {
        CandidateTabs,
        ...feedScreens,
        ...bookingScreens,
        ...earningsScreens,
        ...candidateJobScreens,
        ...credentialScreens,
        ...profileScreens,
      },
    },
    Office: {
      if: createGroupCondition('OfficeTabs'),
      screens: {
        OfficeTabs,
        ...officeShiftScreens,
        ...candidateSearchScreens,
        ...timesheetScreens,
        ...officeJobScreens,
        ...officeSettingsScreens,
      },
    },
    Coordinator: {
      if: createGroupCondition('CoordinatorTabs'),
      screens: {
        CoordinatorTabs,
        ...credentialReviewScreens,
        ...disputeScreens,
        ...consoleScreens,
      },
    },
    CandidateAndOffice: {
      if: createGroupCondition('CandidateTabs', 'OfficeTabs'),
      screens: { ...messageScreens, ...blockScreens, ...supportScreens },
    },
    EveryRole: {
      if: createGroupCondition('CandidateTabs', 'OfficeTabs', 'CoordinatorTabs'),
      screens: { ...inboxScreens, ...documentScreens },
    },
    Privacy: {
      if: createGroupCondition(
        'CandidateOnboarding',
        'OfficeOnboarding',
        'CandidateTabs',
        'OfficeTabs',
      ),
      screens: privacyScreens,
    },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation()` everywhere with the names and params of these screens.
declare module '@react-navigation/native' {
  interface RootNavigator extends RootStackType {}
}
