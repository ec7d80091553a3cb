import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/device/services';
import { formatAddress } from '@/shared/rules/address';
import type { Shift } from '@/shared/schemas/shifts';
import { useFeedback } from './feedback';

/** Returns a function that opens the phone's event form, filled in with a shift. */
export function useAddToCalendar(): (shift: Shift) => void {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useFeedback();

  async function addShift({ office, startsAt, endsAt, notes }: Shift): Promise<void> {
    const result = await services.calendar.addEvent({
      title: t('feed.calendar.eventTitle', { name: office.name }),
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      location: formatAddress(office),
      notes,
    });
    if (result === 'saved') showToast({ message: t('feed.calendar.saved'), type: 'success' });
    if (result === 'denied') {
      showToast({
        message: t('feed.calendar.denied'),
        type: 'error',
        action: {
          label: t('feed.calendar.settings'),
          onPress: () => services.openSystemSettings(),
        },
      });
    }
  }

  return (shift) => {
    addShift(shift).catch(() => showToast({ message: t('feed.calendar.failed'), type: 'error' }));
  };
}
