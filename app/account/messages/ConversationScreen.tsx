import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '@/components/messages/MessageComposer';
import { MessageList } from '@/components/messages/MessageList';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useConversation, useMarkConversationRead, useMessages } from '@/hooks/messages';
import { useFormat } from '@/lib/i18n/use-format';

export function ConversationScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const bookingId = route.params.id;
  const { t } = useTranslation();
  const { formatDate, formatShortTimeRange } = useFormat();
  const navigation = useNavigation();
  const conversation = useConversation(bookingId).data;
  const messages = useMessages(bookingId);
  useMarkConversationRead(bookingId, messages.data);
  const title = conversation?.otherPartyName ?? t('messages.title');

  function openReport(): void {
    navigation.navigate('Report', {
      subjectType: 'conversation',
      subjectId: bookingId,
      subjectName: title,
    });
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={
        conversation && <IconButton icon="flag" label={t('messages.report')} onPress={openReport} />
      }
      footer={
        conversation?.isOpen === false ? (
          <Banner icon="lock" tone="neutral" body={t('messages.closed')} />
        ) : (
          <MessageComposer key={bookingId} bookingId={bookingId} />
        )
      }
    >
      {conversation && (
        <Column padding="xs">
          <Text variant="overline" align="center" isMuted>
            {`${formatDate(conversation.startsAt, 'medium')} · ${formatShortTimeRange(conversation.startsAt, conversation.endsAt)}`}
          </Text>
        </Column>
      )}
      <MessageList list={messages} />
    </Screen>
  );
}
