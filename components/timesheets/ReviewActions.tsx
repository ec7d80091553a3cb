import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useApproveTimesheet, useDisputeTimesheet } from '@/hooks/timesheets';
import type { TimeEntry } from '@/shared/schemas/time-entries';
import { AutoApprovalNote } from './AutoApprovalNote';

interface ReviewActionsProps {
  entry: TimeEntry;
  size?: 'medium' | 'large';
}

const SUGGESTION_KEYS = ['late', 'early', 'break'] as const;

/** Dispute and Approve for a submitted entry, with its auto-approval time. */
export function ReviewActions({ entry, size }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const approveTimesheet = useApproveTimesheet();
  const disputeTimesheet = useDisputeTimesheet(entry);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row wrap>
        <Button
          size={size}
          variant="secondary"
          label={t('timesheets.dispute.action')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          fill
          size={size}
          label={t('timesheets.approve.action')}
          isLoading={approveTimesheet.isPending}
          onPress={() => approveTimesheet.run(entry)}
        />
      </Row>
      <AutoApprovalNote entry={entry} />
      {isSheetOpen && (
        <ReasonSheet
          action={disputeTimesheet}
          icon="alert-triangle"
          tone="warning"
          title={t('timesheets.dispute.title')}
          body={t('timesheets.dispute.body')}
          suggestions={SUGGESTION_KEYS.map((key) => t(`timesheets.dispute.suggestions.${key}`))}
          submitLabel={t('timesheets.dispute.submit')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
