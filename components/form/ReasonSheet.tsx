import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/Chip';
import type { ApiAction } from '@/hooks/api-action';
import { useApiForm } from '@/hooks/api-form';
import { reasonBodySchema, type ReasonBody } from '@/shared/schemas/common';
import { FormSheet, type FormSheetProps } from './FormSheet';
import { TextField } from './TextField';

interface ReasonSheetProps<Result> extends Omit<FormSheetProps<ReasonBody>, 'form' | 'children'> {
  action: ApiAction<ReasonBody, Result>;
  fieldLabel?: string;
  /** Chips that fill the field. */
  suggestions?: string[];
  /** Called after the sheet closes. */
  onSuccess?: (result: Result) => void;
}

/** Asks for one required text, and runs `action` with it. */
export function ReasonSheet<Result>({
  action,
  fieldLabel,
  suggestions,
  onSuccess,
  ...sheetProps
}: ReasonSheetProps<Result>): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: reasonBodySchema,
    defaultValues: { reason: '' },
    action,
    onSuccess: (result) => {
      sheetProps.onClose();
      onSuccess?.(result);
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <FormSheet {...sheetProps} form={form}>
      {suggestions && (
        <ChipGroup
          options={suggestions.map((label) => ({ label, value: label }))}
          value={reason}
          onChange={(suggestion) => form.setValue('reason', suggestion, { shouldValidate: true })}
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={fieldLabel ?? t('common.reason')}
        multiline
      />
    </FormSheet>
  );
}
