import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { ApiList } from '@/hooks/api-query';
import { useApproveTimesheets } from '@/hooks/timesheets';
import { useFormat } from '@/lib/i18n/use-format';
import { convertToCents, convertToDecimal } from '@/shared/rules/money';
import { MAX_BULK_APPROVAL_COUNT, type TimeEntry } from '@/shared/schemas/time-entries';

/**
 * Approves the unflagged entries of the submitted `list`. Hidden with fewer than two. It says "first"
 * instead of "all" while a page is not loaded, and above MAX_BULK_APPROVAL_COUNT.
 */
export function ApproveAllButton({ list }: { list: ApiList<TimeEntry> }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormat();
  const approveTimesheets = useApproveTimesheets();
  const unflaggedEntries = (list.data ?? []).filter(({ flags }) => flags.length === 0);
  const entries = unflaggedEntries.slice(0, MAX_BULK_APPROVAL_COUNT);
  const count = entries.length;
  const scope = list.hasNextPage || count < unflaggedEntries.length ? 'partial' : 'complete';
  if (count < 2) return null;

  function confirmApproval(): void {
    let totalMinutes = 0;
    let totalCents = 0;
    for (const { workedMinutes, pay } of entries) {
      totalMinutes += workedMinutes ?? 0;
      totalCents += convertToCents(pay ?? '0');
    }
    const confirmation = {
      title: t('timesheets.approveAll.title', { count }),
      body: t('timesheets.approveAll.body', {
        duration: formatDuration(totalMinutes),
        pay: formatMoney(convertToDecimal(totalCents)),
      }),
      confirmLabel: t(`timesheets.approveAll.${scope}.confirm`, { count }),
    };
    approveTimesheets.confirmAndRun(confirmation, entries);
  }

  return (
    <Button
      variant="secondary"
      icon="check-circle"
      label={t(`timesheets.approveAll.${scope}.action`, { count })}
      isLoading={approveTimesheets.isPending || list.isFetchingNextPage}
      onPress={confirmApproval}
    />
  );
}
