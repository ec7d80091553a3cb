import { AuditLogScreen } from './AuditLogScreen';
import { TicketReviewScreen } from './TicketReviewScreen';
import { UserDetailScreen } from './UserDetailScreen';
import { UserSearchScreen } from './UserSearchScreen';

export const consoleScreens = {
  TicketReview: TicketReviewScreen,
  UserSearch: UserSearchScreen,
  UserDetail: UserDetailScreen,
  AuditLog: AuditLogScreen,
};
