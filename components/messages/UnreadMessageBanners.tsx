import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useUnreadConversations } from '@/hooks/messages';

const MAX_BANNER_COUNT = 3;

/** Leads from a tab's count to the unread conversations, whichever list their bookings are in. */
export function UnreadMessageBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useUnreadConversations()
    .slice(0, MAX_BANNER_COUNT)
    .map(({ id, otherPartyName, unreadCount }) => (
      <Banner
        key={id}
        icon="message-circle"
        tone="info"
        title={t('messages.unread', { count: unreadCount })}
        body={t('messages.from', { name: otherPartyName })}
        onPress={() => navigation.navigate('Conversation', { id })}
      />
    ));
}
