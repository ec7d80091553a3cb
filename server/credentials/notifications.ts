import type { CredentialRow } from '@/drizzle/schema/credentials';
import type { NotificationText } from '@/drizzle/schema/notifications';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { FORMATTERS } from '@/shared/format';
import { createLink } from '@/shared/links';
import { getCredentialKind } from '@/shared/rules/credentials';

type CredentialEvent =
  | 'credential_verified'
  | 'credential_rejected'
  | 'credential_revoked'
  | 'credential_expiring'
  | 'credential_expired';

type TextsByEvent = Record<CredentialEvent, NotificationText['en']>;

function createEnglishTexts(credential: CredentialRow): TextsByEvent {
  const names = { license: 'license', qualification: 'proof of qualification', cpr: 'CPR card' };
  const subject = `Your ${names[getCredentialKind(credential)]}`;
  const date = FORMATTERS.en.formatDate(credential.expiresOn, 'withYear');
  const reason = `Reason: ${credential.rejectReason}`;
  return {
    credential_verified: { title: `${subject} is verified`, body: `It counts through ${date}.` },
    credential_rejected: { title: `${subject} was rejected`, body: reason },
    credential_revoked: { title: `${subject} was revoked`, body: reason },
    credential_expiring: {
      title: `${subject} expires on ${date}`,
      body: 'Add its renewal now to keep accepting shifts after that date.',
    },
    credential_expired: {
      title: `${subject} has expired`,
      body: 'Add its renewal to accept shifts again.',
    },
  };
}

function createFrenchTexts(credential: CredentialRow): TextsByEvent {
  const names = { license: 'permis', qualification: 'justificatif', cpr: 'certificat de RCR' };
  const subject = `Votre ${names[getCredentialKind(credential)]}`;
  const date = FORMATTERS.fr.formatDate(credential.expiresOn, 'withYear');
  const reason = `Motif\u00a0: ${credential.rejectReason}`;
  return {
    credential_verified: {
      title: `${subject} est vérifié`,
      body: `Il est valide jusqu’au ${date}.`,
    },
    credential_rejected: { title: `${subject} a été refusé`, body: reason },
    credential_revoked: { title: `${subject} a été révoqué`, body: reason },
    credential_expiring: {
      title: `${subject} expire le ${date}`,
      body: 'Ajoutez son renouvellement pour continuer d’accepter des quarts après cette date.',
    },
    credential_expired: {
      title: `${subject} est expiré`,
      body: 'Ajoutez son renouvellement pour accepter de nouveau des quarts.',
    },
  };
}

export function createCredentialNotification(
  type: CredentialEvent,
  credential: CredentialRow,
): NotificationContent {
  return {
    type,
    text: { en: createEnglishTexts(credential)[type], fr: createFrenchTexts(credential)[type] },
    link: createLink('Credentials'),
  };
}
