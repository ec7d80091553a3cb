import type * as en from '../en/messages';

export const messages: typeof en.messages = {
  title: 'Messages',
  messageOffice: 'Écrire à la clinique',
  messageCandidate: 'Envoyer un message',
  callOffice: 'Appeler la clinique',
  callCandidate: 'Appeler',
  sendEmail: 'Envoyer un courriel',
  unread_one: '{{count}} nouveau message',
  unread_other: '{{count}} nouveaux messages',
  from: 'de {{name}}',
  inputLabel: 'Message',
  send: 'Envoyer',
  you: 'Vous',
  emptyTitle: 'Aucun message',
  emptyBody: 'Vous pouvez échanger au sujet de ce quart jusqu’à 7\u00a0jours après sa fin.',
  quickReplies: {
    candidate: [
      'J’aurai 10 minutes de retard',
      'Je suis en route',
      'Où puis-je me stationner?',
      'Merci!',
    ],
    office: [
      'Merci d’arriver 15 minutes à l’avance',
      'Êtes-vous en route?',
      'Aucun problème',
      'Merci!',
    ],
  },
};

export const messageErrors: typeof en.messageErrors = {
  conversation_closed: 'Cette conversation est fermée.',
};
