import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { ShiftFormFooter } from '@/components/shifts/form/ShiftFormFooter';
import { ShiftTermsFields } from '@/components/shifts/form/ShiftTermsFields';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useApiForm, useDiscardGuard } from '@/hooks/api-form';
import { useEditShift, useOfficeShift } from '@/hooks/shifts';
import { useFormat } from '@/lib/i18n/use-format';
import { getLocalDate } from '@/shared/rules/calendar';
import { getShiftTermsValues } from '@/shared/rules/posting-prefill';
import { shiftEditSchema } from '@/shared/schemas/postings';
import type { Shift } from '@/shared/schemas/shifts';

function EditShiftForm({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatEditableAmount } = useFormat();
  const navigation = useNavigation();
  const form = useApiForm({
    schema: shiftEditSchema,
    defaultValues: {
      ...getShiftTermsValues(shift),
      hourlyRate: formatEditableAmount(shift.hourlyRate),
      date: getLocalDate(shift.startsAt),
      expectedVersion: shift.version,
    },
    action: useEditShift(shift.id),
    onSuccess: () => navigation.goBack(),
  });
  useDiscardGuard(form);
  const date = useWatch({ control: form.control, name: 'date' });

  return (
    <FormProvider {...form}>
      <Screen
        title={t('shifts.edit')}
        footer={
          <ShiftFormFooter
            dates={[date]}
            submitLabel={t('common.save')}
            isPending={form.isPending}
            onSubmit={form.submit}
          />
        }
      >
        <ShiftTermsFields
          dates={[date]}
          dateField={<DateField control={form.control} name="date" label={t('shifts.form.date')} />}
        />
      </Screen>
    </FormProvider>
  );
}

export function EditShiftScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOfficeShift(route.params.id);
  if (query.data?.status === 'open') return <EditShiftForm shift={query.data} />;
  return (
    <Screen title={t('shifts.edit')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icons={['lock', 'calendar', 'user-check']}
            title={t('shifts.notEditable.title')}
            body={t('shifts.notEditable.body')}
            action={{ label: t('shifts.notEditable.action'), onPress: () => navigation.goBack() }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
