import type { Email } from '@/server/core/mailer';
import { renderEmail } from '@/server/core/render-email';
import type { Language } from '@/shared/enums';

const TEXTS = {
  en: {
    subject: 'is your Cuspday code',
    title: 'Your Cuspday code',
    body: 'Enter this code to continue. It works once, for 10 minutes.',
    footer: 'If you didn’t ask for it, you can ignore this e-mail.',
  },
  fr: {
    subject: 'est votre code Cuspday',
    title: 'Votre code Cuspday',
    body: 'Entrez ce code pour continuer. Il est valide une seule fois, pendant 10 minutes.',
    footer: 'Si vous ne l’avez pas demandé, vous pouvez ignorer ce courriel.',
  },
};

export function createSignInEmail(to: string, code: string, language: Language): Email {
  const { subject, ...content } = TEXTS[language];
  return { to, subject: `${code} ${subject}`, ...renderEmail({ ...content, language, code }) };
}
