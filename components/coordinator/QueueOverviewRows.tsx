import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import type { QueueOverview } from '@/shared/schemas/queues';
import { WaitingBadge } from './WaitingBadge';

const QUEUES = [
  { name: 'credentials', screen: 'CredentialQueue', icon: 'shield' },
  { name: 'disputes', screen: 'DisputeQueue', icon: 'flag' },
  { name: 'supportTickets', screen: 'SupportQueue', icon: 'life-buoy' },
  { name: 'deletions', screen: 'DeletionQueue', icon: 'trash-2' },
] as const;

export function QueueOverviewRows({ overview }: { overview: QueueOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {QUEUES.map(({ name, screen, icon }) => {
        const { count, waitingSince } = overview[name];
        return (
          <ListRow
            key={name}
            icon={icon}
            tone={count > 0 ? 'info' : 'success'}
            title={t(`common.tabs.${screen}`)}
            subtitle={
              count > 0 ? t('coordinator.queueCount', { count }) : t('coordinator.queueEmpty')
            }
            trailing={waitingSince ? <WaitingBadge since={waitingSince} /> : undefined}
            onPress={() => navigation.navigate('CoordinatorTabs', { screen })}
          />
        );
      })}
    </ListGroup>
  );
}
