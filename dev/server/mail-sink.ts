import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headerLines: string[];
}

export interface MailSink {
  url: string;
  emails: ReceivedEmail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that records each message and delivers none. */
export async function startMailSink(onEmail?: (email: ReceivedEmail) => void): Promise<MailSink> {
  const emails: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      simpleParser(stream).then((message) => {
        const email = {
          to: session.envelope.rcptTo.map((recipient) => recipient.address).join(),
          subject: message.subject ?? '',
          text: message.text ?? '',
          html: message.html || '',
          headerLines: message.headerLines.map(({ line }) => line),
        };
        emails.push(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });
  // A client that disconnects during a message is not an error of the sink.
  smtpServer.on('error', () => {});

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
