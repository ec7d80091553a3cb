import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/ui/Stack';
import type { ApiForm } from '@/hooks/api-form';
import { useOffice } from '@/hooks/user';
import { SALARY_PERIODS } from '@/shared/enums';
import type { JobFormValues } from '@/shared/schemas/jobs';

const AMOUNT_FIELD_NAMES = ['salaryMin', 'salaryMax'] as const;

export function SalaryFields({ form }: { form: ApiForm<JobFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useOffice();
  const { control, clearErrors } = form;
  const [salaryPeriod, salaryMin] = useWatch({ control, name: ['salaryPeriod', 'salaryMin'] });
  // A change revalidates only its own field, but it can also resolve the error of another.
  useEffect(() => clearErrors(AMOUNT_FIELD_NAMES), [salaryPeriod, clearErrors]);
  useEffect(() => clearErrors('salaryMax'), [salaryMin, clearErrors]);

  return (
    <>
      <ChipField
        control={control}
        name="salaryPeriod"
        label={t('jobs.fields.salary', { currency })}
        options={SALARY_PERIODS.map((value) => ({ value, label: t(`jobs.periods.${value}`) }))}
      />
      <Row align="flex-start">
        {AMOUNT_FIELD_NAMES.map((name) => (
          <Column key={name} fill>
            <TextField
              control={control}
              name={name}
              label={t(`jobs.fields.${name}`)}
              inputMode="decimal"
            />
          </Column>
        ))}
      </Row>
    </>
  );
}
