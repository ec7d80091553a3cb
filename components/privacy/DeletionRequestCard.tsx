import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserHeader } from '@/components/coordinator/UserHeader';
import { WaitingBadge } from '@/components/coordinator/WaitingBadge';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { useCompleteDeletion } from '@/hooks/privacy';
import type { DeletionRequest } from '@/shared/schemas/deletion';

export function DeletionRequestCard({ request }: { request: DeletionRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completeDeletion = useCompleteDeletion();
  const { user, requestedAt, dueAt, disputedTimeEntryIds } = request;
  const [firstDisputeId] = disputedTimeEntryIds;

  function confirmCompletion(): void {
    const confirmation = {
      title: t('privacy.queue.confirmTitle', { name: user.name }),
      body: t('privacy.queue.confirmBody'),
      confirmLabel: t('privacy.queue.confirm'),
      isDestructive: true,
    };
    completeDeletion.confirmAndRun(confirmation, user.id);
  }

  return (
    <Card
      gap="md"
      onPress={() => navigation.navigate('UserDetail', { id: user.id })}
      footer={
        firstDisputeId ? (
          <Banner
            icon="flag"
            title={t('privacy.queue.disputes', { count: disputedTimeEntryIds.length })}
            body={t('privacy.queue.resolveFirst')}
            onPress={() => navigation.navigate('Dispute', { id: firstDisputeId })}
          />
        ) : (
          <Button
            label={t('privacy.queue.complete')}
            isLoading={completeDeletion.isPending}
            onPress={confirmCompletion}
          />
        )
      }
    >
      <UserHeader user={user} />
      <Row wrap>
        <Badge icon="calendar" label={t('privacy.queue.dueOn', { dueAt })} />
        <WaitingBadge since={requestedAt} />
      </Row>
    </Card>
  );
}
