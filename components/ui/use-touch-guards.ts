// Keeps a changing list from giving a touch to another card than the one that the user saw.
import { useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const FREEZE_TIMEOUT_MS = 5000;
const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns `items` as they were when the current touch began, and the list's touch handlers. */
export function useFrozenItems<Item>(
  items: Item[] | undefined,
): [Item[] | undefined, ScrollViewProps] {
  const [frozenItems, setFrozenItems] = useState<Item[]>();
  const releaseItems = (): void => setFrozenItems(undefined);

  // No end event reaches the list if the touched view unmounts first, as a banner can.
  useEffect(() => {
    if (!frozenItems) return;
    const timer = setTimeout(releaseItems, FREEZE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [frozenItems]);

  const touchHandlers = {
    onTouchStart: () => setFrozenItems(items),
    onTouchEnd: releaseItems,
    onTouchCancel: releaseItems,
    onScrollEndDrag: releaseItems,
  };
  return [frozenItems ?? items, touchHandlers];
}

/** True just after a removal, when the second tap of a double tap would hit the next card. */
export function useHasRecentRemoval(items: { id: string }[] | undefined): boolean {
  const [previousItems, setPreviousItems] = useState(items);
  const [removedId, setRemovedId] = useState<string>();

  if (items !== previousItems) {
    setPreviousItems(items);
    const ids = new Set(items?.map(({ id }) => id));
    const removedItem = previousItems?.find(({ id }) => !ids.has(id));
    // A list that keeps no item is another list, as after a change of segment.
    const isSameList = previousItems?.some(({ id }) => ids.has(id));
    if (removedItem && isSameList) setRemovedId(removedItem.id);
  }

  useEffect(() => {
    if (!removedId) return;
    const timer = setTimeout(() => setRemovedId(undefined), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [removedId]);

  return removedId !== undefined;
}
