import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '@/hooks/network';
import { useColors } from '@/lib/theme/use-colors';

/** Pull to refresh. The spinner shows for the user's pull only, not for background refetches. */
export function useRefreshControl(
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.onSurfaceVariant}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void refetch().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
