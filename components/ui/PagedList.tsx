import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import type { ApiList } from '@/hooks/api-query';
import { MOTION_DURATION_MS, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { DayHeader } from './DayHeader';
import { QueryFallback, StaleDataBanner } from './QueryView';
import type { SkeletonShape } from './Skeleton';
import { Column } from './Stack';
import { useRefreshControl } from './use-refresh-control';
import { useFrozenItems, useHasRecentRemoval } from './use-touch-guards';

interface PagedListProps<Item> {
  list: ApiList<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  skeleton?: SkeletonShape;
  /** Groups consecutive items of one date under a day header. */
  getDate?: (item: Item) => string;
  getDayCaption?: (date: string, loadedItems: Item[]) => string | undefined;
}

type ListRow<Item> = { key: string; item: Item } | { key: string; date: string; items: Item[] };

const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

function createRows<Item extends { id: string }>(
  items: Item[],
  getDate?: (item: Item) => string,
): ListRow<Item>[] {
  const createItemRow = (item: Item): ListRow<Item> => ({ key: item.id, item });
  if (!getDate) return items.map(createItemRow);

  const itemsByDate = new Map<string, Item[]>();
  for (const item of items) {
    const date = getDate(item);
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  return [...itemsByDate].flatMap(([date, dayItems]) => [
    { key: date, date, items: dayItems },
    ...dayItems.map(createItemRow),
  ]);
}

/** A virtualized list with pagination, pull to refresh and all five states. Its Screen has `isScrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  header,
  footer,
  emptyState,
  skeleton = 'cards',
  getDate,
  getDayCaption,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const refreshControl = useRefreshControl(list.refetch);
  const [items, touchHandlers] = useFrozenItems(list.data);
  const hasRecentRemoval = useHasRecentRemoval(items);

  return (
    <Animated.FlatList
      {...touchHandlers}
      data={createRows(items ?? [], getDate)}
      renderItem={({ item: row }) => (
        <View
          pointerEvents={hasRecentRemoval ? 'none' : 'auto'}
          collapsable={false}
          style={styles.row}
        >
          {'item' in row ? (
            renderItem(row.item)
          ) : (
            <DayHeader date={row.date} caption={getDayCaption?.(row.date, row.items)} />
          )}
        </View>
      )}
      ListHeaderComponent={
        <Column gap="md">
          <StaleDataBanner query={list} />
          {header}
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.row}>
          {items ? emptyState : <QueryFallback query={list} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <Column gap="md" style={styles.row}>
          {list.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
          {footer}
        </Column>
      }
      onEndReached={() => {
        if (list.hasNextPage && !list.isFetchingNextPage) void list.fetchNextPage();
      }}
      refreshControl={refreshControl}
      itemLayoutAnimation={ROW_TRANSITION}
      // Android's default detaches rows by their position, which the animation is changing.
      removeClippedSubviews={false}
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { paddingTop: spacing.md },
});
