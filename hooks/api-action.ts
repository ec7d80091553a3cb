import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '@/lib/api/api-client';
import { getApiError, type ApiError } from '@/lib/api/api-error';
import { translateError } from '@/lib/i18n';
import { useFeedback, type ConfirmationOptions } from './feedback';
import { useSession } from './session';

interface ActionOptions<Input, Result> {
  request: (api: ApiClient, input: Input) => Promise<Result>;
  successMessage?: string | ((result: Result) => string);
  /** For cache updates. It runs before the queries are refetched. */
  onSuccess?: (result: Result, input: Input) => void;
}

interface RunOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Returns true if it showed the error, which suppresses the toast. */
  onError?: (error: ApiError) => boolean;
  /** Replaces what the toast's Retry does, which is to send the same input again. */
  onRetry?: () => void;
}

export interface ApiAction<Input, Result = unknown> {
  run: (input: Input, options?: RunOptions<Result>) => void;
  /** Calls `run` if the user confirms. Retry does not ask again. */
  confirmAndRun: (
    confirmation: ConfirmationOptions,
    input: Input,
    options?: RunOptions<Result>,
  ) => void;
  isPending: boolean;
}

/**
 * A write. Success shows a toast, and failure shows the reason, with Retry where it can help.
 * Visible queries are refetched in both cases, because a refusal means that they are outdated.
 */
export function useApiAction<Input = void, Result = unknown>({
  request,
  successMessage,
  onSuccess,
}: ActionOptions<Input, Result>): ApiAction<Input, Result> {
  const { t } = useTranslation();
  const { api } = useSession();
  const { showToast, requestConfirmation } = useFeedback();
  const queryClient = useQueryClient();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => request(api, input),
    onSuccess,
    onSettled: () => void queryClient.invalidateQueries(),
  });

  function run(input: Input, options: RunOptions<Result> = {}): void {
    function handleSuccess(result: Result): void {
      const message =
        typeof successMessage === 'function' ? successMessage(result) : successMessage;
      if (message) showToast({ message, type: 'success' });
      options.onSuccess?.(result);
    }

    function handleFailure(cause: unknown): void {
      const error = getApiError(cause);
      if (options.onError?.(error)) return;
      const [fieldError] = Object.values(error.fields ?? {});
      const retryAction = {
        label: t('common.retry'),
        onPress: options.onRetry ?? (() => run(input, options)),
      };
      showToast({
        message: translateError(fieldError ?? error),
        type: 'error',
        action: error.isRetryable ? retryAction : undefined,
      });
    }

    mutateAsync(input).then(handleSuccess, handleFailure);
  }

  function confirmAndRun(
    confirmation: ConfirmationOptions,
    input: Input,
    options?: RunOptions<Result>,
  ): void {
    void requestConfirmation(confirmation).then((isConfirmed) => {
      if (isConfirmed) run(input, options);
    });
  }

  return { run, confirmAndRun, isPending };
}
