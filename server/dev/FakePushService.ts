import type { DeviceToken, PushMessage, PushService } from '../src/config/pushService.js';

/** Records tokens and messages in memory. While `failure` is set, both methods throw it. */
export class FakePushService implements PushService {
  readonly registeredTokens: DeviceToken[] = [];
  readonly sentMessages: { userId: string; message: PushMessage }[] = [];
  failure: Error | null = null;

  async register(token: DeviceToken): Promise<void> {
    if (this.failure) throw this.failure;
    this.registeredTokens.push(token);
  }

  async send(userId: string, message: PushMessage): Promise<void> {
    if (this.failure) throw this.failure;
    this.sentMessages.push({ userId, message });
  }
}
