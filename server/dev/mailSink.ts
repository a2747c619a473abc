import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../src/config/mailer.js';

interface MailSink {
  smtpUrl: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that passes each message to `onMessage`. */
export async function startMailSink(onMessage: (message: MailMessage) => void): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finish) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo)
          onMessage({ to: address, subject, text });
        finish();
      }, finish);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function printMail({ to, subject, text }: MailMessage): void {
  console.log(`Mail to ${to}: ${subject} | ${text.trim().replaceAll(/\s+/g, ' ')}`);
}
