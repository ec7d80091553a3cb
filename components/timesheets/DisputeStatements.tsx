import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/user';
import type { Tone } from '@/lib/theme/tokens';
import type { TimeEntry } from '@/shared/schemas/time-entries';

interface StatementProps {
  icon: IconName;
  tone: Tone;
  label: string;
  text: string;
}

function Statement({ icon, tone, label, text }: StatementProps): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <Text variant="caption" isMuted>
          {label}
        </Text>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}

/** Why the entry was disputed, the candidate's reply, and the coordinator's decision. */
export function DisputeStatements({ entry }: { entry: TimeEntry }): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const { status, disputeCause, disputeReason, disputeReply, resolutionNote } = entry;
  return (
    <Column gap="md">
      {disputeCause !== null && disputeCause !== 'office' && (
        <Statement
          icon="flag"
          tone="error"
          label={t('timesheets.statements.cause')}
          text={t(`timesheets.statements.causes.${disputeCause}`)}
        />
      )}
      {(disputeCause === 'office' || disputeReason !== null) && (
        <Statement
          icon="home"
          tone="error"
          label={t('timesheets.statements.office')}
          text={disputeReason ?? t('timesheets.statements.removed')}
        />
      )}
      {(status === 'disputed' || disputeReply !== null) && (
        <Statement
          icon="user"
          tone={disputeReply ? 'info' : 'neutral'}
          label={t(
            role === 'candidate'
              ? 'timesheets.statements.ownReply'
              : 'timesheets.statements.candidate',
          )}
          text={disputeReply ?? t('timesheets.statements.noReply')}
        />
      )}
      {(status === 'resolved' || resolutionNote !== null) && (
        <Statement
          icon="check-square"
          tone="success"
          label={t('timesheets.statements.coordinator')}
          text={resolutionNote ?? t('timesheets.statements.resolvedWithoutNote')}
        />
      )}
      {status === 'disputed' && role !== 'coordinator' && (
        <Text variant="caption" isMuted>
          {t('timesheets.statements.pending')}
        </Text>
      )}
    </Column>
  );
}
