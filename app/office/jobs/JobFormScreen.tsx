import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/form/ChipField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { SalaryFields } from '@/components/jobs/SalaryFields';
import { useApiForm } from '@/hooks/api-form';
import { useSaveJob } from '@/hooks/jobs';
import { useProfessionOptions } from '@/hooks/professions';
import { useFormat, type AppFormatter } from '@/lib/i18n/use-format';
import { JOB_SCHEDULES } from '@/shared/enums';
import { postJobSchema, type Job, type JobFormValues } from '@/shared/schemas/jobs';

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

function getJobValues(job: Job, { formatEditableAmount }: AppFormatter): JobFormValues {
  const { id, title, profession, schedule, salaryPeriod, description } = job;
  const salaryMin = formatEditableAmount(job.salaryMin.replace('.00', ''));
  const salaryMax = formatEditableAmount(job.salaryMax.replace('.00', ''));
  return { id, title, profession, schedule, salaryPeriod, salaryMin, salaryMax, description };
}

/** Posts a job, or edits `job`. */
export function JobFormScreen({ route }: StaticScreenProps<{ job?: Job }>): ReactNode {
  const { job } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const professionOptions = useProfessionOptions();
  const [defaultValues] = useState(() => (job ? getJobValues(job, format) : createEmptyValues()));
  const form = useApiForm({
    schema: postJobSchema,
    defaultValues,
    action: useSaveJob(job ? 'update' : 'create'),
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={job ? t('jobs.office.edit') : t('jobs.office.post')}
      submitLabel={job ? t('common.save') : t('jobs.office.post')}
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
      <SalaryFields form={form} />
      <TextField
        control={control}
        name="description"
        label={t('jobs.fields.description')}
        placeholder={t('jobs.fields.descriptionPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
