import { LINK_PATHS } from '@/shared/links';
import { ConversationScreen } from './ConversationScreen';

export const messageScreens = {
  Conversation: { screen: ConversationScreen, linking: LINK_PATHS.Conversation },
};
