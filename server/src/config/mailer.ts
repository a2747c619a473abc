import { createTransport } from 'nodemailer';

import type { Environment } from './environment.js';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Environment): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: MAIL_FROM });
    },
  };
}
