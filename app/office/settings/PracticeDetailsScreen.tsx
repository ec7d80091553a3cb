import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/form/ChipField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { COMMON_SOFTWARE } from '@/components/profiles/SoftwareField';
import { ChipGroup } from '@/components/ui/Chip';
import { useApiForm } from '@/hooks/api-form';
import { useSaveOffice } from '@/hooks/profiles';
import { useOffice } from '@/hooks/user';
import { PARKING_OPTIONS, PAYMENT_METHODS, PAYMENT_TIMINGS } from '@/shared/enums';
import { practiceDetailsSchema } from '@/shared/schemas/profiles';

export function PracticeDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useOffice();
  const form = useApiForm({
    schema: practiceDetailsSchema,
    defaultValues: {
      software: office.software ?? '',
      minutesPerPatient: String(office.minutesPerPatient ?? ''),
      dressCode: office.dressCode ?? '',
      parking: office.parking,
      paymentMethod: office.paymentMethod,
      paymentTiming: office.paymentTiming,
    },
    action: useSaveOffice(),
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;
  const software = useWatch({ control, name: 'software' });

  return (
    <FormScreen form={form} title={t('profiles.practice.title')} body={t('profiles.practice.body')}>
      <TextField
        control={control}
        name="software"
        label={t('profiles.practice.software')}
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipGroup
        isScrollable
        options={COMMON_SOFTWARE.map((name) => ({ value: name, label: name }))}
        value={software}
        onChange={(name) =>
          form.setValue('software', name, { shouldDirty: true, shouldValidate: true })
        }
      />
      <TextField
        control={control}
        name="minutesPerPatient"
        label={t('profiles.practice.minutesPerPatient')}
        isOptional
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="dressCode"
        label={t('profiles.practice.dressCode')}
        placeholder={t('profiles.practice.dressCodePlaceholder')}
        isOptional
      />
      <ChipField
        control={control}
        name="parking"
        label={t('profiles.practice.parking')}
        isOptional
        options={PARKING_OPTIONS.map((value) => ({
          value,
          label: t(`profiles.facts.parking.${value}`),
        }))}
      />
      <ChipField
        control={control}
        name="paymentMethod"
        label={t('profiles.practice.paymentMethod')}
        isOptional
        options={PAYMENT_METHODS.map((value) => ({
          value,
          label: t(`profiles.facts.paymentMethod.${value}`),
        }))}
      />
      <ChipField
        control={control}
        name="paymentTiming"
        label={t('profiles.practice.paymentTiming')}
        isOptional
        options={PAYMENT_TIMINGS.map((value) => ({
          value,
          label: t(`profiles.facts.paymentTiming.${value}`),
        }))}
      />
    </FormScreen>
  );
}
