import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueOverviewRows } from '@/components/coordinator/QueueOverviewRows';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useQueueOverview } from '@/hooks/queues';
import { useUser } from '@/hooks/user';

export function CoordinatorAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useUser();
  const overviewQuery = useQueueOverview();
  return (
    <Screen
      overline={t('coordinator.account.overline')}
      title={t('common.tabs.CoordinatorAccount')}
      onRefresh={overviewQuery.refetch}
    >
      <Card variant="brand">
        <CardHeader
          leading={<Avatar name={email} />}
          title={email}
          subtitle={t('coordinator.roles.coordinator')}
        />
      </Card>
      <Section title={t('coordinator.account.queues')}>
        <QueryView query={overviewQuery} skeleton="rows">
          {(overview) => <QueueOverviewRows overview={overview} />}
        </QueryView>
      </Section>
      <Section title={t('coordinator.account.tools')}>
        <ListGroup>
          <ListRow
            icon="search"
            tone="info"
            title={t('coordinator.search.title')}
            subtitle={t('coordinator.search.subtitle')}
            onPress={() => navigation.navigate('UserSearch')}
          />
          <ListRow
            icon="list"
            tone="info"
            title={t('coordinator.audit.title')}
            subtitle={t('coordinator.audit.subtitle')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </ListGroup>
      </Section>
      <Section title={t('coordinator.account.settings')}>
        <ListGroup>
          <LanguageRow />
          <SignOutRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}
