import { LINK_PATHS } from '@/shared/links';
import { InboxScreen } from './InboxScreen';

export const inboxScreens = {
  Inbox: { screen: InboxScreen, linking: LINK_PATHS.Inbox },
};
