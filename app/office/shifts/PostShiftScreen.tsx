import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DatesField } from '@/components/shifts/form/DatesField';
import { ShiftFormFooter } from '@/components/shifts/form/ShiftFormFooter';
import { ShiftTermsFields } from '@/components/shifts/form/ShiftTermsFields';
import { Banner } from '@/components/ui/Banner';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useApiForm, useDiscardGuard } from '@/hooks/api-form';
import { usePostShifts, useShiftSummary } from '@/hooks/shifts';
import { useFormat } from '@/lib/i18n/use-format';
import { getInitialPostingValues, type PostingPrefill } from '@/shared/rules/posting-prefill';
import { postingSchema } from '@/shared/schemas/postings';
import type { CandidateReference, Shift } from '@/shared/schemas/shifts';

type PostShiftParams = {
  prefill?: PostingPrefill;
  /** Makes the posting a private offer to this candidate. */
  offerTo?: CandidateReference;
};

function PostShiftForm({
  prefill = {},
  offerTo,
  lastPostedShift,
}: PostShiftParams & { lastPostedShift: Shift | null }): ReactNode {
  const { t } = useTranslation();
  const { formatEditableAmount } = useFormat();
  const navigation = useNavigation();
  const [postingId] = useState(randomUUID);
  const initialValues = getInitialPostingValues(lastPostedShift, prefill);
  const form = useApiForm({
    schema: postingSchema,
    defaultValues: {
      ...initialValues,
      hourlyRate: formatEditableAmount(initialValues.hourlyRate),
      postingId,
      offeredToId: offerTo?.id ?? null,
    },
    action: usePostShifts(),
    onSuccess: ({ items: [shift, ...otherShifts] }) => {
      if (shift && otherShifts.length === 0) {
        navigation.dispatch(StackActions.replace('OfficeShift', { id: shift.id }));
      } else {
        navigation.navigate(
          'OfficeTabs',
          { screen: 'Dashboard', params: { segment: 'open' } },
          { pop: true },
        );
      }
    },
  });
  useDiscardGuard(form);
  const dates = useWatch({ control: form.control, name: 'dates' });
  const shiftCount = Math.max(1, dates.length);

  return (
    <FormProvider {...form}>
      <Screen
        title={offerTo ? t('offers.offerShift') : t('shifts.post')}
        footer={
          <ShiftFormFooter
            dates={dates}
            submitLabel={
              offerTo ? t('shifts.form.sendOffer') : t('shifts.form.submit', { count: shiftCount })
            }
            isPending={form.isPending}
            onSubmit={form.submit}
          />
        }
      >
        {offerTo && (
          <Banner
            icon="send"
            tone="info"
            body={t('shifts.form.offerBody', { name: offerTo.name })}
          />
        )}
        <ShiftTermsFields
          isProfessionFixed={Boolean(offerTo && prefill.profession)}
          dates={dates}
          dateField={<DatesField control={form.control} />}
        />
      </Screen>
    </FormProvider>
  );
}

export function PostShiftScreen({
  route,
}: StaticScreenProps<PostShiftParams | undefined>): ReactNode {
  const { t } = useTranslation();
  const summary = useShiftSummary();
  if (summary.data) {
    return <PostShiftForm {...route.params} lastPostedShift={summary.data.lastPostedShift} />;
  }
  return (
    <Screen title={t('shifts.post')}>
      <QueryFallback query={summary} />
    </Screen>
  );
}
