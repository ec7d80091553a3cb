import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { TimeRangeField } from '@/components/form/TimeRangeField';
import { useApiForm } from '@/hooks/api-form';
import { useSaveAvailability } from '@/hooks/availability';
import type { ApiError } from '@/lib/api/api-error';
import { translateError } from '@/lib/i18n';
import { getLocalDate, getLocalTime } from '@/shared/rules/calendar';
import {
  createAvailabilitySchema,
  type AvailabilityBlock,
  type AvailabilityFormValues,
} from '@/shared/schemas/availability';
import { DeleteAvailabilityRows } from './DeleteAvailabilityRows';
import { RepeatWeeklyField } from './RepeatWeeklyField';

interface AvailabilitySheetProps {
  /** The block to edit. Without it, the sheet adds a block, by default on `date`. */
  block?: AvailabilityBlock;
  date: string;
  onSaved: (block: AvailabilityBlock) => void;
  onClose: () => void;
}

function getDefaultValues(
  block: AvailabilityBlock | undefined,
  date: string,
): AvailabilityFormValues {
  if (!block) {
    return {
      id: randomUUID(),
      date,
      startTime: '08:00',
      endTime: '17:00',
      note: '',
      repeatsWeekly: false,
    };
  }
  return {
    id: block.id,
    date: getLocalDate(block.startsAt),
    startTime: getLocalTime(block.startsAt),
    endTime: getLocalTime(block.endsAt),
    note: block.note ?? '',
  };
}

export function AvailabilitySheet({
  block,
  date,
  onSaved,
  onClose,
}: AvailabilitySheetProps): ReactNode {
  const { t } = useTranslation();
  const [defaultValues] = useState(() => getDefaultValues(block, date));
  const form = useApiForm({
    schema: createAvailabilitySchema,
    defaultValues,
    action: useSaveAvailability(block ? 'update' : 'create'),
    onSuccess: onSaved,
    onError: showOverlapError,
  });
  const { control, clearErrors } = form;
  const scheduleKey = useWatch({
    control,
    name: ['date', 'startTime', 'endTime', 'repeatsWeekly'],
  }).join();
  // An error on either time can depend on each of these values.
  useEffect(() => clearErrors(['startTime', 'endTime']), [scheduleKey, clearErrors]);

  function showOverlapError(error: ApiError): boolean {
    if (error.code !== 'availability_overlap') return false;
    form.setError('startTime', { message: translateError(error) });
    return true;
  }

  return (
    <FormSheet
      form={form}
      title={t(block ? 'availability.edit' : 'availability.add')}
      body={block?.repeatsWeekly ? t('availability.form.seriesHint') : undefined}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <DateField control={control} name="date" label={t('availability.form.date')} />
      <TimeRangeField control={control} startName="startTime" endName="endTime" />
      <TextField
        control={control}
        name="note"
        isOptional
        label={t('availability.form.note')}
        placeholder={t('availability.form.notePlaceholder')}
        hint={t('availability.form.noteHint')}
      />
      {block ? (
        <DeleteAvailabilityRows block={block} onDeleted={onClose} />
      ) : (
        <RepeatWeeklyField control={control} />
      )}
    </FormSheet>
  );
}
