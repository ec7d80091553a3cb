import type { Participant } from '@/server/auth/require-user';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { getFullName } from '@/server/profiles/serialize-candidate';
import { createLink } from '@/shared/links';

export function createMessageNotification(
  sender: Participant,
  bookingId: string,
  text: string,
): NotificationContent {
  const name = sender.role === 'office' ? sender.office.name : getFullName(sender.candidate);
  return {
    type: 'message',
    text: {
      en: { title: `Message from ${name}`, body: text },
      fr: { title: `Message de ${name}`, body: text },
    },
    link: createLink('Conversation', bookingId),
    subjectUserId: sender.user.id,
  };
}
