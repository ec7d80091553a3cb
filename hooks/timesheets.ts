import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/device/services';
import type { TimeEntryStatus } from '@/shared/enums';
import type { Period } from '@/shared/rules/earnings-periods';
import { addByteOrderMark, getExportFileName } from '@/shared/rules/timesheet-export';
import type { ReasonBody } from '@/shared/schemas/common';
import type {
  BulkApprovalResult,
  ExportRange,
  ResolutionValues,
  TimeEntry,
  Timesheet,
} from '@/shared/schemas/time-entries';
import { useApiAction, type ApiAction } from './api-action';
import { updateCachedItem, updateCachedLists, useCachedListItem } from './api-cache';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';

const TIME_ENTRIES_PATH = '/time-entries';

/** An entry whose cached status has changed leaves the list at once, before the refetch. */
export function useTimesheets(statuses: TimeEntryStatus[]): ApiList<Timesheet> {
  const list = useApiList<Timesheet>(TIME_ENTRIES_PATH, {
    params: { status: statuses.join(',') },
    // Bulk approval needs every submitted entry. Auto-approval limits them to those of 72 hours.
    shouldLoadAllPages: statuses.includes('submitted'),
  });
  return { ...list, data: list.data?.filter(({ status }) => statuses.includes(status)) };
}

export function usePeriodTimesheets(period: Period): ApiList<Timesheet> {
  return useApiList(TIME_ENTRIES_PATH, { params: period });
}

export function useTimesheet<Item extends Timesheet = Timesheet>(id: string): ApiQuery<Item> {
  return useApiQuery(`${TIME_ENTRIES_PATH}/${id}`, {
    placeholder: useCachedListItem<Item>(TIME_ENTRIES_PATH, id),
  });
}

function useCacheTimesheet(): (timesheet: Timesheet) => void {
  const queryClient = useQueryClient();
  return (timesheet) => updateCachedItem(queryClient, TIME_ENTRIES_PATH, timesheet);
}

/** The version is part of the input, so that Retry cannot approve times that arrived later. */
export function useApproveTimesheet(): ApiAction<TimeEntry, Timesheet> {
  const { t } = useTranslation();
  return useApiAction({
    request: (api, { id, version }: TimeEntry) =>
      api.post<Timesheet>(`${TIME_ENTRIES_PATH}/${id}/approve`, { expectedVersion: version }),
    successMessage: t('timesheets.approve.success'),
    onSuccess: useCacheTimesheet(),
  });
}

export function useApproveTimesheets(): ApiAction<TimeEntry[], BulkApprovalResult> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction<TimeEntry[], BulkApprovalResult>({
    request: (api, entries) =>
      api.post(`${TIME_ENTRIES_PATH}/approve`, {
        entries: entries.map(({ id, version }) => ({ id, expectedVersion: version })),
      }),
    successMessage: ({ approvedIds, skippedIds }) =>
      skippedIds.length === 0
        ? t('timesheets.approveAll.success', { count: approvedIds.length })
        : t('timesheets.approveAll.skipped', {
            approvedCount: approvedIds.length,
            count: skippedIds.length,
          }),
    onSuccess: ({ approvedIds }) =>
      updateCachedLists<Timesheet>(queryClient, TIME_ENTRIES_PATH, (items) =>
        items.filter(({ id }) => !approvedIds.includes(id)),
      ),
  });
}

export function useDisputeTimesheet({ id, version }: TimeEntry): ApiAction<ReasonBody, Timesheet> {
  const { t } = useTranslation();
  return useApiAction({
    request: (api, { reason }: ReasonBody) =>
      api.post<Timesheet>(`${TIME_ENTRIES_PATH}/${id}/dispute`, {
        reason,
        expectedVersion: version,
      }),
    successMessage: t('timesheets.dispute.success'),
    onSuccess: useCacheTimesheet(),
  });
}

export function useResolveDispute(
  id: string,
  expectedVersion: number,
): ApiAction<ResolutionValues, Timesheet> {
  const { t } = useTranslation();
  return useApiAction({
    request: (api, values: ResolutionValues) =>
      api.post<Timesheet>(`${TIME_ENTRIES_PATH}/${id}/resolve`, { ...values, expectedVersion }),
    successMessage: t('timesheets.resolve.success'),
    onSuccess: useCacheTimesheet(),
  });
}

/** Downloads the CSV and opens the share sheet. Decoding the response can drop its BOM. */
export function useExportTimesheets(): ApiAction<ExportRange, void> {
  const { share } = useServices();
  return useApiAction({
    request: async (api, range: ExportRange) => {
      const csv = await api.get<string>(`${TIME_ENTRIES_PATH}/export`, { params: range });
      await share.shareTextFile({
        name: getExportFileName(range),
        mimeType: 'text/csv',
        content: addByteOrderMark(csv),
      });
    },
  });
}
