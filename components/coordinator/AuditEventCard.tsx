import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BadgeStyle } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { AuditAction, AuditEvent } from '@/shared/schemas/audit';

const ACTION_STYLES: Record<AuditAction, BadgeStyle> = {
  credential_file_read: { icon: 'eye', tone: 'neutral' },
  credential_verified: { icon: 'shield', tone: 'success' },
  credential_rejected: { icon: 'x-circle', tone: 'error' },
  credential_revoked: { icon: 'shield-off', tone: 'error' },
  dispute_resolved: { icon: 'flag', tone: 'success' },
  ticket_answered: { icon: 'message-square', tone: 'info' },
  cancellation_released: { icon: 'unlock', tone: 'info' },
  cancellation_declined: { icon: 'lock', tone: 'warning' },
  user_suspended: { icon: 'slash', tone: 'error' },
  user_restored: { icon: 'rotate-ccw', tone: 'success' },
  deletion_completed: { icon: 'trash-2', tone: 'neutral' },
};

export function AuditEventCard({ event }: { event: AuditEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { action, actor, subject, note, createdAt } = event;

  function describeActor(): string {
    if (actor) return t('coordinator.audit.byActor', { name: actor.name });
    // No task reads files, so a read without an actor was a deleted office's.
    return t(
      `coordinator.audit.${action === 'credential_file_read' ? 'byDeletedUser' : 'automatic'}`,
    );
  }

  return (
    <Card
      onPress={subject ? () => navigation.navigate('UserDetail', { id: subject.id }) : undefined}
    >
      <Row gap="md" align="flex-start">
        <IconTile {...ACTION_STYLES[action]} />
        <Column fill gap="xxs">
          <Text variant="button">{t(`coordinator.audit.actions.${action}`)}</Text>
          <Text>{subject?.name ?? t('coordinator.audit.deletedUser')}</Text>
          {note !== null && <Text isMuted>{note}</Text>}
          <Text variant="caption" isMuted>
            {formatTime(createdAt)} · {describeActor()}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
