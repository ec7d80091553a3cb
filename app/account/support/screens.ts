import { LINK_PATHS } from '@/shared/links';
import { ContactCoordinatorScreen } from './ContactCoordinatorScreen';
import { ReportScreen } from './ReportScreen';
import { SupportTicketScreen } from './SupportTicketScreen';
import { SupportTicketsScreen } from './SupportTicketsScreen';

export const supportScreens = {
  ContactCoordinator: ContactCoordinatorScreen,
  Report: ReportScreen,
  SupportTickets: SupportTicketsScreen,
  SupportTicket: { screen: SupportTicketScreen, linking: LINK_PATHS.SupportTicket },
};
