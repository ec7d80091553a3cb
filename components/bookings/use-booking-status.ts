import { useTranslation } from 'react-i18next';
import { TIME_ENTRY_STATUS_STYLES } from '@/components/timesheets/TimeEntryStatusBadge';
import type { BadgeStyle } from '@/components/ui/Badge';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import type { BookingEndReason } from '@/shared/enums';

const END_REASON_STYLES: Record<BookingEndReason, BadgeStyle> = {
  candidate_cancelled: { icon: 'x-circle', tone: 'neutral' },
  late_cancellation: { icon: 'x-circle', tone: 'warning' },
  released: { icon: 'x-circle', tone: 'neutral' },
  office_cancelled: { icon: 'x-circle', tone: 'neutral' },
  no_show: { icon: 'user-x', tone: 'error' },
  no_clock_in: { icon: 'alert-circle', tone: 'warning' },
};

export function useBookingStatus({
  hasUnsentEvents,
  timeEntry,
  endReason,
}: TrackedBooking): BadgeStyle & { label: string } {
  const { t } = useTranslation();
  if (hasUnsentEvents) {
    return { icon: 'upload-cloud', tone: 'info', label: t('bookings.statuses.unsent') };
  }
  if (timeEntry) {
    const { status } = timeEntry;
    return { ...TIME_ENTRY_STATUS_STYLES[status], label: t(`timesheets.statuses.${status}`) };
  }
  if (endReason) {
    return { ...END_REASON_STYLES[endReason], label: t(`bookings.statuses.${endReason}`) };
  }
  return { icon: 'check-circle', tone: 'success', label: t('bookings.statuses.booked') };
}
