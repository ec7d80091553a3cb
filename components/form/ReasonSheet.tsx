import type { ReactNode } from 'react';
import type { ApiAction } from '@/hooks/api-action';
import { useApiForm } from '@/hooks/api-form';
import { reasonBodySchema, type ReasonBody } from '@/shared/schemas/common';
import { FormSheet, type FormSheetProps } from './FormSheet';
import { ReasonField, type Suggestion } from './ReasonField';

interface ReasonSheetProps<Result> extends Omit<FormSheetProps<ReasonBody>, 'form' | 'children'> {
  action: ApiAction<ReasonBody, Result>;
  fieldLabel?: string;
  suggestions?: Suggestion[];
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
  const form = useApiForm({
    schema: reasonBodySchema,
    defaultValues: { reason: '' },
    action,
    onSuccess: (result) => {
      sheetProps.onClose();
      onSuccess?.(result);
    },
  });

  return (
    <FormSheet {...sheetProps} form={form}>
      <ReasonField form={form} label={fieldLabel} suggestions={suggestions} multiline />
    </FormSheet>
  );
}
