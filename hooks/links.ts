import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/device/services';
import { useLanguage } from '@/lib/i18n/use-format';
import { useFeedback } from './feedback';
import { useSession } from './session';

/** Returns a function that opens `url` in another app, or shows a toast if none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useFeedback();
  return (url) => {
    services
      .openUrl(url)
      .catch(() => showToast({ message: t('common.cannotOpenLink'), type: 'error' }));
  };
}

/** Returns a function that opens one of the server's public pages in the current language. */
export function useOpenPublicPage(): (path: '/terms' | '/privacy') => void {
  const { api } = useSession();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (path) => openUrl(api.getUrl(path, { language }));
}
