import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { createApiClient, type ApiClient } from '@/lib/api/api-client';
import { useServices } from '@/lib/device/services';
import { translateError } from '@/lib/i18n';
import { useRequiredContext } from '@/lib/use-required-context';
import type { SignInResult } from '@/shared/schemas/auth';
import { useFeedback } from './feedback';

interface Session {
  isSignedIn: boolean;
  api: ApiClient;
  startSession: (result: SignInResult) => Promise<void>;
  /** Deletes the token and the cached data from the phone. */
  endSession: () => void;
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiConfig, tokenStore } = useServices();
  const { showToast } = useFeedback();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  // Undefined until the stored token is read.
  const [token, setToken] = useState<string | null>();

  useEffect(() => {
    // Android cannot decrypt a token that was restored from another phone's backup.
    tokenStore.readToken().then(setToken, () => setToken(null));
  }, [tokenStore]);

  // An effect runs after the signed-in screens unmount, so none of them refills the cache.
  useEffect(() => {
    if (token !== null || isRestoringCache) return;
    queryClient.removeQueries();
    void tokenStore.deleteToken();
  }, [token, isRestoringCache, queryClient, tokenStore]);

  const handleSessionExpired = useCallback(() => {
    // A late response to an earlier session's request must not end the current session.
    setToken((currentToken) => (currentToken === token ? null : currentToken));
    showToast({ message: translateError({ code: 'unauthenticated' }), type: 'info' });
  }, [token, showToast]);

  const session = useMemo<Session>(
    () => ({
      isSignedIn: Boolean(token),
      api: createApiClient(apiConfig, token ?? null, handleSessionExpired),
      async startSession(result) {
        await tokenStore.writeToken(result.token);
        queryClient.setQueryData(['/me'], result.user);
        setToken(result.token);
      },
      endSession: () => setToken(null),
    }),
    [token, apiConfig, handleSessionExpired, queryClient, tokenStore],
  );

  // The splash screen stays until both are read, so that the first screen is the right one.
  if (token === undefined || isRestoringCache) return null;
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
