import type { Context } from '@/server/core/context';
import type { Email } from '@/server/core/mailer';
import { renderEmail } from '@/server/core/render-email';
import type { ClaimedNotification } from './claim-notifications';
import { createUnsubscribeToken } from './unsubscribe-token';

const TEXTS = {
  en: {
    openLabel: 'Open in Cuspday',
    alertFooter: 'You get this e-mail because shift alerts are on in your Cuspday profile.',
    unsubscribeLabel: 'Unsubscribe from shift alerts',
  },
  fr: {
    openLabel: 'Ouvrir dans Cuspday',
    alertFooter:
      'Vous recevez ce courriel parce que les alertes de quarts sont activées dans votre profil Cuspday.',
    unsubscribeLabel: 'Se désabonner des alertes de quarts',
  },
};

function createPublicUrl(
  { settings }: Context,
  path: string,
  params: Record<string, string>,
): string {
  return `${settings.PUBLIC_URL}${path}?${new URLSearchParams(params).toString()}`;
}

/** Only a match alert has an unsubscribe link: every other notification is always sent. */
export async function createNotificationEmail(
  context: Context,
  { userId, type, text, link, email, language }: ClaimedNotification,
): Promise<Email> {
  const { openLabel, alertFooter, unsubscribeLabel } = TEXTS[language];
  const envelope = { to: email, subject: text[language].title };
  // Mail clients remove cuspday:// links, so the button opens a page that forwards to the app.
  const button = { label: openLabel, url: createPublicUrl(context, '/open', { link, language }) };
  const content = { ...text[language], language, button };
  if (type !== 'match_alert') return { ...envelope, ...renderEmail(content) };

  const token = await createUnsubscribeToken(context, userId);
  const url = createPublicUrl(context, '/unsubscribe', { token, language });
  return {
    ...envelope,
    ...renderEmail({
      ...content,
      footer: alertFooter,
      footerLink: { label: unsubscribeLabel, url },
    }),
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
