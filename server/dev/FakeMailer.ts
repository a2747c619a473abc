import type { Mailer, MailMessage } from '../src/config/mailer.js';

/** Records messages in memory. While `failure` is set, `sendMail` throws it. */
export class FakeMailer implements Mailer {
  readonly sentMessages: MailMessage[] = [];
  failure: Error | null = null;

  async sendMail(message: MailMessage): Promise<void> {
    if (this.failure) throw this.failure;
    this.sentMessages.push(message);
  }
}
