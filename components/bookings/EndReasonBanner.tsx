import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { Booking } from '@/shared/schemas/bookings';

/** Null for a booking that has not ended. */
export function EndReasonBanner({ endReason }: Pick<Booking, 'endReason'>): ReactNode {
  const { t } = useTranslation();
  return endReason && <Banner icon="x-circle" title={t(`bookings.endReasons.${endReason}`)} />;
}
