import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuspensionRow } from '@/components/coordinator/SuspensionRow';
import { UserContactRows } from '@/components/coordinator/UserContactRows';
import { UserHeader } from '@/components/coordinator/UserHeader';
import { CredentialCard } from '@/components/credentials/CredentialCard';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useCachedUserSummary, useUserDetail } from '@/hooks/coordinator';
import { useFormat } from '@/lib/i18n/use-format';
import type { UserDetail } from '@/shared/schemas/users';

function UserStats({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <Divider />
      <Row wrap gap="md">
        <Stat label={t('coordinator.user.joined')} value={formatDate(user.createdAt, 'withYear')} />
        <Stat label={t('coordinator.user.upcomingShifts')} value={`${user.upcomingShiftCount}`} />
        <Stat label={t('coordinator.user.reports')} value={`${user.reportCount}`} />
      </Row>
    </>
  );
}

function UserSections({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { suspendedAt, suspensionReason, deletionDueAt } = user;
  return (
    <>
      {suspensionReason !== null && (
        <Banner
          icon="slash"
          tone="error"
          title={t('coordinator.user.suspendedOn', { suspendedAt })}
          body={suspensionReason}
        />
      )}
      {deletionDueAt !== null && (
        <Banner
          icon="trash-2"
          title={t('coordinator.user.deletionDue', { dueAt: deletionDueAt })}
        />
      )}
      <Section title={t('coordinator.user.contact')}>
        <UserContactRows user={user} />
      </Section>
      {user.role === 'candidate' && (
        <Section title={t('coordinator.user.credentials')}>
          {user.credentials.length === 0 && (
            <Card>
              <Text isMuted>{t('coordinator.user.noCredentials')}</Text>
            </Card>
          )}
          {user.credentials.map((credential) => (
            <CredentialCard
              key={credential.id}
              credential={credential}
              onPress={() =>
                navigation.navigate('CredentialReview', {
                  id: credential.id,
                  status: credential.status,
                })
              }
            />
          ))}
        </Section>
      )}
      {user.role !== 'coordinator' && (
        <Section title={t('coordinator.user.manage')}>
          <ListGroup>
            <ListRow
              icon="list"
              title={t('coordinator.user.history')}
              subtitle={t('coordinator.user.historySubtitle')}
              onPress={() => navigation.navigate('AuditLog', { subjectUserId: user.id })}
            />
            <SuspensionRow user={user} />
          </ListGroup>
        </Section>
      )}
    </>
  );
}

export function UserDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useUserDetail(route.params.id);
  const cachedSummary = useCachedUserSummary(route.params.id);
  const summary = query.data ?? cachedSummary;
  return (
    <Screen title={t('coordinator.user.title')} onRefresh={query.refetch}>
      {summary && (
        <Card variant="brand" gap="md">
          <UserHeader user={summary} />
          {query.data && <UserStats user={query.data} />}
        </Card>
      )}
      <QueryView query={query} skeleton="rows">
        {(user) => <UserSections user={user} />}
      </QueryView>
    </Screen>
  );
}
