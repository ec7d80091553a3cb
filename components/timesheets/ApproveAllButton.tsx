import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useApproveTimesheets } from '@/hooks/timesheets';
import { useFormat } from '@/lib/i18n/use-format';
import { convertToCents, convertToDecimal } from '@/shared/rules/money';
import { MAX_BULK_APPROVAL_COUNT, type TimeEntry } from '@/shared/schemas/time-entries';

/** Approves the unflagged ones among the submitted `entries`. Hidden with fewer than two. */
export function ApproveAllButton({ entries }: { entries: TimeEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormat();
  const approveTimesheets = useApproveTimesheets();
  const unflaggedEntries = entries
    .filter(({ flags }) => flags.length === 0)
    .slice(0, MAX_BULK_APPROVAL_COUNT);
  const count = unflaggedEntries.length;
  if (count < 2) return null;

  function confirmApproval(): void {
    let totalMinutes = 0;
    let totalCents = 0;
    for (const { workedMinutes, pay } of unflaggedEntries) {
      totalMinutes += workedMinutes ?? 0;
      totalCents += convertToCents(pay ?? '0');
    }
    const confirmation = {
      title: t('timesheets.approveAll.title', { count }),
      body: t('timesheets.approveAll.body', {
        duration: formatDuration(totalMinutes),
        pay: formatMoney(convertToDecimal(totalCents)),
      }),
      confirmLabel: t('timesheets.approveAll.confirm'),
    };
    approveTimesheets.confirmAndRun(confirmation, unflaggedEntries);
  }

  return (
    <Button
      variant="secondary"
      icon="check-circle"
      label={t('timesheets.approveAll.action', { count })}
      isLoading={approveTimesheets.isPending}
      onPress={confirmApproval}
    />
  );
}
