import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryView';
import { ScrollArea } from '@/components/ui/ScrollArea';
import type { ApiList } from '@/hooks/api-query';
import { spacing } from '@/lib/theme/tokens';
import type { Message } from '@/shared/schemas/messages';
import { MessageBubble } from './MessageBubble';

/** The newest message is at the bottom, and older pages load on scrolling up. */
export function MessageList({ list }: { list: ApiList<Message> }): ReactNode {
  const { t } = useTranslation();

  if (!list.data?.length) {
    return (
      <ScrollArea>
        {list.data ? (
          <EmptyState
            icons={['message-circle', 'send', 'smile']}
            title={t('messages.emptyTitle')}
            body={t('messages.emptyBody')}
          />
        ) : (
          <QueryFallback query={list} skeleton="rows" />
        )}
      </ScrollArea>
    );
  }
  return (
    <FlatList
      inverted
      data={list.data}
      renderItem={({ item }) => <MessageBubble message={item} />}
      onEndReached={() => {
        if (list.hasNextPage && !list.isFetchingNextPage) void list.fetchNextPage();
      }}
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
