import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { createApiClient } from '@/lib/api/api-client';
import { getApiError } from '@/lib/api/api-error';
import { useServices } from '@/lib/device/services';

/**
 * Returns a function that revokes the sessions of `tokens` in the background, and resolves once the
 * tokens are stored. Each stays stored until the server answers with success or 401.
 */
export function useRevokeSessions(): (tokens: string[]) => Promise<void> {
  const { apiConfig, tokenStore } = useServices();
  const pendingTokens = useRef<string[]>([]);

  const savePendingTokens = useCallback(
    (tokens: string[]) => {
      pendingTokens.current = tokens;
      // After a failed write, the revocation still runs from memory.
      return tokenStore.writeSignedOutTokens(tokens).catch(() => {});
    },
    [tokenStore],
  );

  // Unlike other writes, a revocation waits for a connection and retries.
  const { mutate: revokeSession } = useMutation({
    // A client of its own, so that neither `token` nor a 401 reaches the current session.
    mutationFn: (token: string) =>
      createApiClient(apiConfig, token, () => {}).post('/auth/signout'),
    networkMode: 'online',
    retry: (_failureCount, error) => getApiError(error).code !== 'unauthenticated',
    onSettled: (_result, _error, token) =>
      savePendingTokens(pendingTokens.current.filter((other) => other !== token)),
  });

  return useCallback(
    async (tokens) => {
      await savePendingTokens([...pendingTokens.current, ...tokens]);
      for (const token of tokens) revokeSession(token);
    },
    [savePendingTokens, revokeSession],
  );
}
