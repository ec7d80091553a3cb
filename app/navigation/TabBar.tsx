import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBadgeCounts } from '@/hooks/badges';
import type { common } from '@/lib/i18n/en/common';
import { sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import type { BadgeName } from '@/shared/schemas/badges';

type TabName = keyof typeof common.tabs;

const TABS: Record<TabName, { icon: IconName; badge?: BadgeName }> = {
  ShiftFeed: { icon: 'search', badge: 'pendingOffers' },
  MyShifts: { icon: 'clock', badge: 'unreadMessages' },
  Availability: { icon: 'calendar' },
  JobFeed: { icon: 'briefcase' },
  Profile: { icon: 'user' },
  Dashboard: { icon: 'grid', badge: 'unreadMessages' },
  Candidates: { icon: 'users' },
  Timesheets: { icon: 'check-square', badge: 'submittedTimeEntries' },
  OfficeJobs: { icon: 'briefcase', badge: 'newApplications' },
  OfficeSettings: { icon: 'home' },
  CredentialQueue: { icon: 'shield', badge: 'pendingCredentials' },
  DisputeQueue: { icon: 'flag', badge: 'disputedTimeEntries' },
  SupportQueue: { icon: 'life-buoy', badge: 'openSupportTickets' },
  DeletionQueue: { icon: 'trash-2', badge: 'deletionRequests' },
  CoordinatorAccount: { icon: 'user' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const badgeCounts = useBadgeCounts();

  return (
    <Row
      role="tablist"
      gap="none"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const { icon, badge } = TABS[name];
        const label = t(`common.tabs.${name}`);
        const count = (badge && badgeCounts[badge]) ?? 0;
        const isSelected = index === state.index;
        const color = isSelected ? 'info' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('common.labelWithCount', { label, count }) : label}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <Icon name={icon} size="tab" color={color} />
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
            <CountBadge count={count} style={styles.count} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: sizes.border },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.tabBar,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  count: { position: 'absolute', top: spacing.xs, left: '56%' },
});
