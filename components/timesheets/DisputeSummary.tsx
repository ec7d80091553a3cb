import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { TimeEntry } from '@/shared/schemas/time-entries';

interface DisputeSummaryProps {
  entry: TimeEntry;
  leadingBadge: ReactNode;
}

/** An open dispute on a list's card: its reason, and whether the candidate has replied. */
export function DisputeSummary({ entry, leadingBadge }: DisputeSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { disputeCause, disputeReason, disputeReply } = entry;
  return (
    <>
      <Text numberOfLines={2}>
        {disputeCause === null || disputeCause === 'office'
          ? t('timesheets.quote', { text: disputeReason })
          : t(`timesheets.statements.causes.${disputeCause}`)}
      </Text>
      <Row wrap>
        {leadingBadge}
        <Badge
          icon="message-square"
          tone={disputeReply ? 'info' : 'neutral'}
          label={t(disputeReply ? 'timesheets.queue.replied' : 'timesheets.queue.notReplied')}
        />
      </Row>
    </>
  );
}
