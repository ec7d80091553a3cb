import type { UserRow } from '@/drizzle/schema/users';
import { getAccountTimezone, type Account } from '@/server/accounts/account';
import type { Email } from '@/server/core/mailer';
import { renderEmail } from '@/server/core/render-email';
import { getDateInZone } from '@/server/core/time-zone';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { DELETION_TEXTS } from '@/shared/deletion-texts';
import { FORMATTERS } from '@/shared/format';
import { createLink } from '@/shared/links';
import { getDeletionDueTime } from '@/shared/rules/deletion';

const COMPLETION_TEXTS = {
  en: {
    title: 'Your Cuspday account was deleted',
    body: 'Your profile, files and messages are gone. Here is what we keep:',
    footer: 'This is our last e-mail, and you’re welcome to sign up again at any time.',
  },
  fr: {
    title: 'Votre compte Cuspday a été supprimé',
    body: 'Votre profil, vos fichiers et vos messages sont supprimés. Voici ce que nous conservons\u00a0:',
    footer: 'Ceci est notre dernier courriel, et vous pouvez vous réinscrire en tout temps.',
  },
};

export function createDeletionRequestNotification(
  account: Account,
  now: Date,
): NotificationContent {
  const dueDate = getDateInZone(getDeletionDueTime(now), getAccountTimezone(account));
  return {
    type: 'deletion_requested',
    link: createLink(account.user.role === 'office' ? 'OfficeSettings' : 'Profile'),
    text: {
      en: {
        title: 'We received your deletion request',
        body: `Your account will be deleted by ${FORMATTERS.en.formatDate(dueDate, 'withYear')}. Until it is, you can withdraw the request in the app.`,
      },
      fr: {
        title: 'Nous avons reçu votre demande de suppression',
        body: `Votre compte sera supprimé d’ici le ${FORMATTERS.fr.formatDate(dueDate, 'withYear')}. Tant qu’il ne l’est pas, vous pouvez retirer la demande dans l’application.`,
      },
    },
  };
}

export function createDeletionCompletedEmail({ email, language, role }: UserRow): Email {
  const { title, body, footer } = COMPLETION_TEXTS[language];
  const { kept } = DELETION_TEXTS[language][role === 'office' ? 'office' : 'candidate'];
  return {
    to: email,
    subject: title,
    ...renderEmail({ language, title, body: `${body}\n\n${kept}`, footer }),
  };
}
