import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { ApiError } from '@/lib/api/api-error';
import { translateError } from '@/lib/i18n';
import { getFieldErrors } from '@/shared/schemas/field-errors';
import type { ApiAction } from './api-action';
import { useConfirmDiscard, useRemovalGuard } from './discard';

interface FormOptions<Values extends FieldValues, Result> {
  /** The schema that the server applies. The form sends the values as they were typed. */
  schema: z.ZodType<unknown, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  action: Pick<ApiAction<NoInfer<Values>, Result>, 'run' | 'isPending'>;
  onSuccess?: (result: Result) => void;
  /** Receives each error that names none of the form's fields. Returns true if it showed it. */
  onError?: (error: ApiError) => boolean;
}

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  isPending: boolean;
  /** Resolves to true if nothing is unsaved, or if the user agrees to discard it. */
  confirmDiscard: () => Promise<boolean>;
}

function createResolver<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
): Resolver<Values> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values, errors: {} };
    const errors = Object.entries(getFieldErrors(result.error)).map(([name, error]) => [
      name,
      { type: error.code, message: translateError(error) },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
  };
}

/** A form that shows the schema's and the server's errors under their fields. */
export function useApiForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  action,
  onSuccess,
  onError,
}: FormOptions<Values, Result>): ApiForm<Values> {
  const confirmDiscardInput = useConfirmDiscard();
  const form = useForm<Values>({ defaultValues, resolver: createResolver(schema) });
  const { isDirty } = form.formState;
  // A ref, because `onSuccess` navigates before the next render.
  const isSavedRef = useRef(false);

  function handleError(error: ApiError): boolean {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => name in form.getValues(),
    );
    for (const [name, fieldError] of fieldErrors) {
      form.setError(name as Path<Values>, {
        type: fieldError.code,
        message: translateError(fieldError),
      });
    }
    return fieldErrors.length > 0 || (onError?.(error) ?? false);
  }

  function handleSuccess(result: Result): void {
    isSavedRef.current = true;
    onSuccess?.(result);
  }

  function submit(): void {
    if (action.isPending) return;
    void form.handleSubmit((values) =>
      action.run(values, { onSuccess: handleSuccess, onError: handleError, onRetry: submit }),
    )();
  }

  async function confirmDiscard(): Promise<boolean> {
    return !isDirty || isSavedRef.current || confirmDiscardInput();
  }

  return { ...form, submit, isPending: action.isPending, confirmDiscard };
}

/** Asks before the back button or gesture leaves a screen whose form has unsaved input. */
export function useDiscardGuard<Values extends FieldValues>(form: ApiForm<Values>): void {
  useRemovalGuard(form.formState.isDirty, form.confirmDiscard);
}
