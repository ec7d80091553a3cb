import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/lib/device/services';
import { translateError } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/use-format';
import type { AcceptResult, FeedShift } from '@/shared/schemas/feed';

interface PostingResultSheetProps {
  shifts: FeedShift[];
  /** In the order of `shifts`. */
  results: AcceptResult[];
  onClose: () => void;
}

export function PostingResultSheet({
  shifts,
  results,
  onClose,
}: PostingResultSheetProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatDate } = useFormat();
  const bookedCount = results.filter(({ error }) => !error).length;
  const hasBooking = bookedCount > 0;
  useEffect(() => {
    if (hasBooking) haptics.playSuccess();
  }, [hasBooking, haptics]);

  return (
    <Sheet
      icon={hasBooking ? 'check-circle' : 'alert-circle'}
      tone={hasBooking ? 'success' : 'warning'}
      title={t('feed.posting.resultTitle', { bookedCount, totalCount: results.length })}
      onClose={onClose}
      footer={<Button size="large" label={t('common.done')} onPress={onClose} />}
    >
      <ListGroup>
        {shifts.map((shift, index) => {
          const error = results[index]?.error;
          return (
            <ListRow
              key={shift.id}
              icon={error ? 'x' : 'check'}
              tone={error ? 'error' : 'success'}
              title={formatDate(shift.startsAt, 'long')}
              subtitle={error ? translateError(error) : t('feed.posting.dateBooked')}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
