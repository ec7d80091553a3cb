import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadDataRow } from '@/components/privacy/DownloadDataRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenPublicPage } from '@/hooks/links';
import { useDeletionDueTime, useRequestDeletion, useWithdrawDeletion } from '@/hooks/privacy';
import { useUser } from '@/hooks/user';

const STAGES = [
  { name: 'immediate', icon: 'pause-circle', tone: 'warning' },
  { name: 'removed', icon: 'trash-2', tone: 'error' },
  { name: 'kept', icon: 'archive', tone: 'info' },
] as const;

function RequestButton({ consequence }: { consequence: string }): ReactNode {
  const { t } = useTranslation();
  const requestDeletion = useRequestDeletion();

  function confirmRequest(): void {
    requestDeletion.confirmAndRun({
      title: t('privacy.confirmTitle'),
      body: consequence,
      confirmLabel: t('privacy.confirm'),
      cancelLabel: t('privacy.keepAccount'),
      isDestructive: true,
    });
  }

  return (
    <Button
      size="large"
      variant="destructive"
      label={t('privacy.request')}
      isLoading={requestDeletion.isPending}
      onPress={confirmRequest}
    />
  );
}

function WithdrawButton(): ReactNode {
  const { t } = useTranslation();
  const withdrawDeletion = useWithdrawDeletion();
  return (
    <Button
      size="large"
      label={t('privacy.withdraw')}
      isLoading={withdrawDeletion.isPending}
      onPress={() => withdrawDeletion.run()}
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const dueAt = useDeletionDueTime();
  const openPublicPage = useOpenPublicPage();
  const role = user.role === 'office' ? 'office' : 'candidate';
  const requestedAt = user.deletionRequestedAt;

  return (
    <Screen
      title={t('settings.deleteAccount')}
      footer={
        requestedAt ? (
          <WithdrawButton />
        ) : (
          <RequestButton consequence={t(`privacy.${role}.immediate`)} />
        )
      }
    >
      <Card variant="brand" gap="xs">
        <Text variant="overline" isMuted>
          {requestedAt ? t('privacy.requestedOverline', { requestedAt }) : t('privacy.dueOverline')}
        </Text>
        <Text role="heading" variant="title">
          {t('privacy.dueTitle', { dueAt })}
        </Text>
        <Text isMuted>{t('privacy.dueBody')}</Text>
      </Card>
      <Card gap="lg">
        {STAGES.map(({ name, icon, tone }) => (
          <Row key={name} gap="md" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <Column fill gap="xxs">
              <Text role="heading" variant="button">
                {t(`privacy.stages.${name}`)}
              </Text>
              <Text isMuted>{t(`privacy.${role}.${name}`)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <ListGroup>
        <DownloadDataRow />
        <ListRow icon="lock" title={t('auth.privacy')} onPress={() => openPublicPage('/privacy')} />
      </ListGroup>
    </Screen>
  );
}
