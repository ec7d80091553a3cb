import { useLanguage } from '@/lib/i18n/use-format';
import type { SignInResult, VerifyCodeInput } from '@/shared/schemas/auth';
import { useApiAction, type ApiAction } from './api-action';
import { useSession } from './session';

interface EmailAddress {
  email: string;
}

/** The result holds the address in its normalized form. */
export function useRequestCode(successMessage?: string): ApiAction<EmailAddress, EmailAddress> {
  const language = useLanguage();
  return useApiAction({
    request: (api, { email }) => api.post('/auth/code', { email, language }),
    successMessage,
  });
}

export function useVerifyCode(): ApiAction<Omit<VerifyCodeInput, 'language'>> {
  const language = useLanguage();
  const { startSession } = useSession();
  return useApiAction({
    request: (api, input) =>
      api.post<SignInResult>('/auth/verify', { ...input, language }).then(startSession),
  });
}
