import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/device/services';
import { getPostableTimes, getShiftTermsValues } from '@/shared/rules/posting-prefill';
import type { Interval } from '@/shared/rules/time';
import type { CandidateSummary } from '@/shared/schemas/profiles';
import type { CandidateReference, OfficeShiftDetail, Shift } from '@/shared/schemas/shifts';
import { useApiAction, type ApiAction } from './api-action';
import { removeCachedItem } from './api-cache';
import { FEED_PATH } from './feed';
import { useCacheShift } from './shifts';

interface OfferTemplate {
  /** Gives the date and the times. */
  block?: Interval;
  /** Gives the break, the rate and the notes, and the times unless `block` does. */
  lastShift?: Shift | null;
}

export function useOfferShift(shiftId: string, { id, name }: CandidateReference): ApiAction<void> {
  const { t } = useTranslation();
  return useApiAction<void, OfficeShiftDetail>({
    request: (api) => api.post(`/shifts/${shiftId}/offer`, { candidateId: id }),
    successMessage: t('offers.sentToast', { name }),
    onSuccess: useCacheShift(),
  });
}

export function useWithdrawOffer(shiftId: string): ApiAction<void> {
  const { t } = useTranslation();
  return useApiAction<void, OfficeShiftDetail>({
    request: (api) => api.delete(`/shifts/${shiftId}/offer`),
    successMessage: t('offers.withdrawnToast'),
    onSuccess: useCacheShift(),
  });
}

/** The action's input is the shift's id. */
export function useDeclineOffer(): ApiAction<string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api, shiftId) => api.post(`/shifts/${shiftId}/decline`),
    successMessage: t('offers.declinedToast'),
    onSuccess: (_shift, shiftId) => removeCachedItem(queryClient, FEED_PATH, shiftId),
  });
}

/** Returns a function that opens the prefilled form of a new shift for one candidate. */
export function useOpenOfferForm(): (candidate: CandidateSummary, template: OfferTemplate) => void {
  const navigation = useNavigation();
  const { clock } = useServices();
  return ({ id, name, profession }, { block, lastShift }) =>
    navigation.navigate('PostShift', {
      offerTo: { id, name },
      prefill: {
        ...(lastShift && getShiftTermsValues(lastShift)),
        ...(block && getPostableTimes(block, clock.now())),
        profession,
      },
    });
}
