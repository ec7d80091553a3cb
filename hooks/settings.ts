import { useTranslation } from 'react-i18next';
import type { Language } from '@/shared/enums';
import type { User } from '@/shared/schemas/auth';
import { useApiAction, type ApiAction } from './api-action';
import { useUnsentClockEventCount } from './clock-sync';
import { useFeedback } from './feedback';
import { useSession } from './session';
import { useCacheUser, useUser } from './user';

export function useUpdateLanguage(): ApiAction<Language, User> {
  return useApiAction({
    request: (api, language) => api.put<User>('/me/language', { language }),
    onSuccess: useCacheUser(),
  });
}

/** Returns a function that asks for confirmation, then signs out without awaiting the server. */
export function useConfirmSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { email } = useUser();
  const { endSession } = useSession();
  const { requestConfirmation } = useFeedback();
  const unsentEventCount = useUnsentClockEventCount();

  return async () => {
    const hasUnsentEvents = unsentEventCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      body: hasUnsentEvents
        ? t('settings.signOut.unsent', { count: unsentEventCount })
        : t('settings.signOut.body', { email }),
      confirmLabel: t('settings.signOut.label'),
      isDestructive: hasUnsentEvents,
    });
    if (isConfirmed) await endSession();
  };
}
