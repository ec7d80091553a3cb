import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MessageComposer } from '@/components/messages/MessageComposer';
import { MessageList } from '@/components/messages/MessageList';
import { useModerationItems } from '@/components/moderation/use-moderation-items';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useConversation, useMarkConversationRead, useMessages } from '@/hooks/messages';
import { useFormat } from '@/lib/i18n/use-format';
import { spacing } from '@/lib/theme/tokens';

export function ConversationScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const bookingId = route.params.id;
  const { t } = useTranslation();
  const { formatSchedule } = useFormat();
  const { createReportItem } = useModerationItems();
  const conversation = useConversation(bookingId).data;
  const messages = useMessages(bookingId);
  useMarkConversationRead(bookingId, messages.data);
  const title = conversation?.otherPartyName ?? t('messages.title');
  const reportItem = createReportItem('conversation', { id: bookingId, name: title });

  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={
        conversation && (
          <IconButton
            icon={reportItem.icon}
            label={reportItem.title}
            onPress={reportItem.onPress}
          />
        )
      }
      footer={
        conversation?.isOpen === false ? (
          <Banner icon="lock" tone="neutral" body={t('errors.conversation_closed')} />
        ) : (
          <MessageComposer key={bookingId} bookingId={bookingId} />
        )
      }
    >
      <Column gap="sm" style={styles.header}>
        {conversation && (
          <Text variant="overline" align="center" isMuted>
            {formatSchedule(conversation.startsAt, conversation.endsAt)}
          </Text>
        )}
        <StaleDataBanner query={messages} />
      </Column>
      <MessageList list={messages} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
