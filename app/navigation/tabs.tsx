import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { LINK_PATHS } from '@/shared/links';
import { AvailabilityScreen } from '../candidate/availability/AvailabilityScreen';
import { MyShiftsScreen } from '../candidate/bookings/MyShiftsScreen';
import { ShiftFeedScreen } from '../candidate/feed/ShiftFeedScreen';
import { JobFeedScreen } from '../candidate/jobs/JobFeedScreen';
import { ProfileScreen } from '../candidate/profile/ProfileScreen';
import { CoordinatorAccountScreen } from '../coordinator/console/CoordinatorAccountScreen';
import { DeletionQueueScreen } from '../coordinator/console/DeletionQueueScreen';
import { SupportQueueScreen } from '../coordinator/console/SupportQueueScreen';
import { CredentialQueueScreen } from '../coordinator/credentials/CredentialQueueScreen';
import { DisputeQueueScreen } from '../coordinator/disputes/DisputeQueueScreen';
import { CandidatesScreen } from '../office/candidates/CandidatesScreen';
import { OfficeJobsScreen } from '../office/jobs/OfficeJobsScreen';
import { OfficeSettingsScreen } from '../office/settings/OfficeSettingsScreen';
import { DashboardScreen } from '../office/shifts/DashboardScreen';
import { TimesheetsScreen } from '../office/timesheets/TimesheetsScreen';
import { TabBar } from './TabBar';
import { CandidateTabLayout, TabLayout } from './TabLayout';

export const CandidateTabs = createBottomTabNavigator({
  layout: ({ children }) => <CandidateTabLayout>{children}</CandidateTabLayout>,
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    ShiftFeed: { screen: ShiftFeedScreen, linking: LINK_PATHS.ShiftFeed },
    MyShifts: { screen: MyShiftsScreen, linking: LINK_PATHS.MyShifts },
    Availability: { screen: AvailabilityScreen, linking: LINK_PATHS.Availability },
    JobFeed: { screen: JobFeedScreen, linking: LINK_PATHS.JobFeed },
    Profile: { screen: ProfileScreen, linking: LINK_PATHS.Profile },
  },
});

export const OfficeTabs = createBottomTabNavigator({
  layout: ({ children }) => <TabLayout>{children}</TabLayout>,
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Dashboard: { screen: DashboardScreen, linking: LINK_PATHS.Dashboard },
    Candidates: { screen: CandidatesScreen, linking: LINK_PATHS.Candidates },
    Timesheets: { screen: TimesheetsScreen, linking: LINK_PATHS.Timesheets },
    OfficeJobs: { screen: OfficeJobsScreen, linking: LINK_PATHS.OfficeJobs },
    OfficeSettings: { screen: OfficeSettingsScreen, linking: LINK_PATHS.OfficeSettings },
  },
});

export const CoordinatorTabs = createBottomTabNavigator({
  layout: ({ children }) => <TabLayout>{children}</TabLayout>,
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    CredentialQueue: { screen: CredentialQueueScreen, linking: LINK_PATHS.CredentialQueue },
    DisputeQueue: { screen: DisputeQueueScreen, linking: LINK_PATHS.DisputeQueue },
    SupportQueue: { screen: SupportQueueScreen, linking: LINK_PATHS.SupportQueue },
    DeletionQueue: { screen: DeletionQueueScreen, linking: LINK_PATHS.DeletionQueue },
    CoordinatorAccount: {
      screen: CoordinatorAccountScreen,
      linking: LINK_PATHS.CoordinatorAccount,
    },
  },
});
