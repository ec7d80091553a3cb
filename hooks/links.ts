import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/device/services';
import { useLanguage } from '@/lib/i18n/use-format';
import { LINK_PATHS, LINK_PREFIX } from '@/shared/links';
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

/** Returns a function that opens the screen of a cuspday:// link. */
export function useOpenAppLink(): (link: string) => void {
  const linkTo = useLinkTo();
  return (link) => {
    try {
      linkTo(link.replace(LINK_PREFIX, '/'));
    } catch {
      // A newer server can link to a screen that this build does not have.
      linkTo(`/${LINK_PATHS.Inbox}`);
    }
  };
}
