import { LINK_PATHS } from '@/shared/links';
import { ContactCoordinatorScreen } from './ContactCoordinatorScreen';
import { ReportScreen } from './ReportScreen';
import { SupportTicketScreen } from './SupportTicketScreen';

export const supportScreens = {
  ContactCoordinator: ContactCoordinatorScreen,
  Report: ReportScreen,
  SupportTicket: { screen: SupportTicketScreen, linking: LINK_PATHS.SupportTicket },
};
