import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { TimesCaption } from '@/components/timesheets/TimesCaption';
import { WorkedTimesFields } from '@/components/timesheets/WorkedTimesFields';
import { useApiForm } from '@/hooks/api-form';
import { useResolveDispute } from '@/hooks/timesheets';
import { getWorkedTimesValues } from '@/shared/rules/worked-times';
import { resolutionSchema, type Timesheet } from '@/shared/schemas/time-entries';

interface ResolveSheetProps {
  timesheet: Timesheet;
  onClose: () => void;
  onResolved: () => void;
}

export function ResolveSheet({ timesheet, onClose, onResolved }: ResolveSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, shift, clockInAt, clockOutAt, breakMinutes } = timesheet;
  // The form names the version that it was opened on, until a refusal has announced a newer one.
  const [openedVersion, setOpenedVersion] = useState<number | null>(timesheet.version);
  const form = useApiForm({
    schema: resolutionSchema,
    defaultValues: {
      ...getWorkedTimesValues({ clockInAt, clockOutAt: clockOutAt ?? shift.endsAt, breakMinutes }),
      note: '',
    },
    action: useResolveDispute(id, openedVersion ?? timesheet.version),
    onSuccess: onResolved,
    onError: ({ code }) => {
      if (code === 'time_entry_changed') setOpenedVersion(null);
      return false;
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('timesheets.resolve.title')}
      body={t('timesheets.resolve.body')}
      submitLabel={t('timesheets.resolve.submit')}
      onClose={onClose}
    >
      <TimesCaption label={t('timesheets.times.recorded')} {...timesheet} />
      <WorkedTimesFields control={form.control} shift={shift} />
      <TextField
        control={form.control}
        name="note"
        label={t('timesheets.resolve.note')}
        multiline
      />
    </FormSheet>
  );
}
