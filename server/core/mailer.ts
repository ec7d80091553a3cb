import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

/** Opens one connection per message, so that a sign-in code never waits behind other mail. */
export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(email) {
      await transport.sendMail({
        ...email,
        from: settings.MAIL_FROM,
        replyTo: settings.SUPPORT_EMAIL,
      });
    },
  };
}
