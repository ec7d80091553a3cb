import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { createApiClient, type ApiClient } from '@/lib/api/api-client';
import { useServices } from '@/lib/device/services';
import { translateError } from '@/lib/i18n';
import { useRequiredContext } from '@/lib/use-required-context';
import type { SignInResult } from '@/shared/schemas/auth';
import { useFeedback } from './feedback';
import { useRevokeSessions } from './session-revocation';

interface Session {
  isSignedIn: boolean;
  api: ApiClient;
  startSession: (result: SignInResult) => Promise<void>;
  /** Signs out and deletes the cached data, without awaiting the server's revocation. */
  endSession: () => Promise<void>;
}

interface TokenState {
  /** Undefined until the stored token is read. */
  token?: string | null;
  /** True when the server ended the session. */
  hasExpired?: boolean;
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiConfig, tokenStore } = useServices();
  const { showToast } = useFeedback();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const [{ token, hasExpired }, setTokenState] = useState<TokenState>({});
  const revokeSessions = useRevokeSessions();

  useEffect(() => {
    async function restoreTokens(): Promise<void> {
      // Android rejects a read when its keystore cannot decrypt the item.
      const [storedToken, signedOutTokens] = await Promise.all([
        tokenStore.readToken().catch(() => null),
        tokenStore.readSignedOutTokens().catch((): string[] => []),
      ]);
      // A token is in both items if the app was terminated during its sign-out.
      const isSignedOut = storedToken === null || signedOutTokens.includes(storedToken);
      setTokenState({ token: isSignedOut ? null : storedToken });
      if (signedOutTokens.length > 0) await revokeSessions(signedOutTokens);
    }
    void restoreTokens();
  }, [tokenStore, revokeSessions]);

  // An effect runs after the signed-in screens unmount, so none of them refills the cache.
  useEffect(() => {
    if (token !== null || isRestoringCache) return;
    queryClient.removeQueries();
    void tokenStore.deleteToken();
  }, [token, isRestoringCache, queryClient, tokenStore]);

  useEffect(() => {
    if (!hasExpired) return;
    showToast({ message: translateError({ code: 'unauthenticated' }), type: 'info' });
  }, [hasExpired, showToast]);

  const session = useMemo<Session>(
    () => ({
      isSignedIn: Boolean(token),
      api: createApiClient(apiConfig, token ?? null, () =>
        // A late response to an earlier session's request must not end the current session.
        setTokenState((state) =>
          state.token === token ? { token: null, hasExpired: true } : state,
        ),
      ),
      async startSession(result) {
        await tokenStore.writeToken(result.token);
        // A write of the previous user may have updated the cache after the sign-out.
        queryClient.removeQueries();
        queryClient.setQueryData(['/me'], result.user);
        setTokenState({ token: result.token });
      },
      async endSession() {
        if (token) await revokeSessions([token]);
        setTokenState({ token: null });
      },
    }),
    [token, apiConfig, queryClient, tokenStore, revokeSessions],
  );

  // The splash screen stays until both are read, so that the first screen is the right one.
  if (token === undefined || isRestoringCache) return null;
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
