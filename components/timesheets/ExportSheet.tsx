import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { ChipGroup } from '@/components/ui/Chip';
import { useApiForm } from '@/hooks/api-form';
import { useToday } from '@/hooks/time';
import { useExportTimesheets } from '@/hooks/timesheets';
import { getPeriod } from '@/shared/rules/earnings-periods';
import { exportRangeSchema, type ExportRange } from '@/shared/schemas/time-entries';

interface ExportSheetProps {
  title: string;
  defaultRange: ExportRange;
  onClose: () => void;
}

const PRESETS = [
  { name: 'lastWeek', unit: 'week', offset: -1 },
  { name: 'thisMonth', unit: 'month', offset: 0 },
  { name: 'lastMonth', unit: 'month', offset: -1 },
  { name: 'thisYear', unit: 'year', offset: 0 },
  { name: 'lastYear', unit: 'year', offset: -1 },
] as const;

/** Asks for a date range, and shares the CSV of the user's timesheets in it. */
export function ExportSheet({ title, defaultRange, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useApiForm({
    schema: exportRangeSchema,
    defaultValues: defaultRange,
    action: useExportTimesheets(),
    onSuccess: onClose,
  });
  const { startDate, endDate } = useWatch({ control: form.control });
  const presetOptions = PRESETS.map(({ name, unit, offset }) => ({
    label: t(`timesheets.export.presets.${name}`),
    value: getPeriod(unit, today, offset),
  }));
  const selectedPreset = presetOptions.find(
    ({ value }) => value.startDate === startDate && value.endDate === endDate,
  );

  return (
    <FormSheet
      form={form}
      icon="download"
      title={title}
      body={t('timesheets.export.body')}
      submitLabel={t('timesheets.export.submit')}
      onClose={onClose}
    >
      <ChipGroup
        isScrollable
        options={presetOptions}
        value={selectedPreset?.value}
        onChange={(range) => form.reset(range)}
      />
      <DateField control={form.control} name="startDate" label={t('timesheets.export.startDate')} />
      <DateField control={form.control} name="endDate" label={t('timesheets.export.endDate')} />
    </FormSheet>
  );
}
