import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useLocalClockEvents } from '@/hooks/clock-queue';
import { RefusedEventCard } from './RefusedEventCard';

/** The events that are waiting or were refused: of one booking, or of all. */
export function ClockEventNotices({ bookingId }: { bookingId?: string }): ReactNode {
  const { t } = useTranslation();
  const events = useLocalClockEvents();
  // Before a failed attempt, a banner would only flash during the request.
  const isQueueDelayed = events.some(({ status, error }) => status === 'queued' && error);

  return events
    .filter((event) => bookingId === undefined || event.bookingId === bookingId)
    .map((event) => {
      if (event.status === 'refused') return <RefusedEventCard key={event.eventId} event={event} />;
      if (event.status === 'draft' || !isQueueDelayed) return null;
      return (
        <Banner
          key={event.eventId}
          icon="upload-cloud"
          tone="info"
          title={t(`clock.${event.type}.unsent`, { time: event.occurredAt })}
          body={t('clock.savedOnPhone')}
        />
      );
    });
}
