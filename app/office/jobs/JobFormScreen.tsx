import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { useApiForm, useDiscardGuard } from '@/hooks/api-form';
import { useSaveJob } from '@/hooks/jobs';
import { useProfessionOptions } from '@/hooks/professions';
import { useOffice } from '@/hooks/user';
import { JOB_SCHEDULES, SALARY_PERIODS } from '@/shared/enums';
import { postJobSchema, type JobFormValues } from '@/shared/schemas/jobs';

const SALARY_FIELD_NAMES = ['salaryMin', 'salaryMax'] as const;

function createEmptyValues(): JobFormValues {
  return {
    id: randomUUID(),
    title: '',
    profession: 'hygienist',
    schedule: 'full_time',
    salaryPeriod: 'hour',
    salaryMin: '',
    salaryMax: '',
    description: '',
  };
}

/** Posts a job, or edits the one in `savedValues`. */
export function JobFormScreen({
  route,
}: StaticScreenProps<{ savedValues?: JobFormValues }>): ReactNode {
  const { savedValues } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useOffice();
  const professionOptions = useProfessionOptions();
  const [defaultValues] = useState(savedValues ?? createEmptyValues);
  const form = useApiForm({
    schema: postJobSchema,
    defaultValues,
    action: useSaveJob(!savedValues),
    onSuccess: () => navigation.goBack(),
  });
  useDiscardGuard(form);
  const { control } = form;

  return (
    <Screen
      title={savedValues ? t('jobs.office.edit') : t('jobs.office.post')}
      footer={
        <Button
          size="large"
          label={savedValues ? t('common.save') : t('jobs.office.post')}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('jobs.fields.title')}
        placeholder={t('jobs.fields.titlePlaceholder')}
      />
      <ChipField
        control={control}
        name="profession"
        label={t('jobs.fields.profession')}
        options={professionOptions}
      />
      <ChipField
        control={control}
        name="schedule"
        label={t('jobs.fields.schedule')}
        options={JOB_SCHEDULES.map((value) => ({ value, label: t(`jobs.schedules.${value}`) }))}
      />
      <ChipField
        control={control}
        name="salaryPeriod"
        label={t('jobs.fields.salary')}
        options={SALARY_PERIODS.map((value) => ({ value, label: t(`jobs.periods.${value}`) }))}
      />
      <Row align="flex-start">
        {SALARY_FIELD_NAMES.map((name) => (
          <Column key={name} fill>
            <TextField
              control={control}
              name={name}
              label={t(`jobs.fields.${name}`)}
              inputMode="decimal"
              suffix={currency}
            />
          </Column>
        ))}
      </Row>
      <TextField
        control={control}
        name="description"
        label={t('jobs.fields.description')}
        placeholder={t('jobs.fields.descriptionPlaceholder')}
        multiline
      />
    </Screen>
  );
}
