import type { NotificationContent } from '@/server/notifications/notify-user';
import { createLink } from '@/shared/links';

/** Omits the coordinator's reason, which may identify a reporter. */
export function createSuspensionNotification(supportEmail: string): NotificationContent {
  return {
    type: 'account_suspended',
    link: createLink('Inbox'),
    text: {
      en: {
        title: 'Your account was suspended',
        body: `To ask why or to have the decision reviewed, write to ${supportEmail}.`,
      },
      fr: {
        title: 'Votre compte a été suspendu',
        body: `Pour en connaître la raison ou demander une révision, écrivez à ${supportEmail}.`,
      },
    },
  };
}

export const RESTORATION_NOTIFICATION: NotificationContent = {
  type: 'account_restored',
  link: createLink('Inbox'),
  text: {
    en: { title: 'Your account was restored', body: 'You can sign in and use Cuspday again.' },
    fr: {
      title: 'Votre compte a été rétabli',
      body: 'Vous pouvez de nouveau vous connecter et utiliser Cuspday.',
    },
  },
};
