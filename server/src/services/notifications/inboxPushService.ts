import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '../../config/database.js';
import type { PushService } from '../../config/pushService.js';
import { deviceTokens, inboxEntries } from '../../models/notifications.js';
import type { Clock } from '../../utils/clock.js';

/** Delivers to the in-app inbox. It stores a message's id only; the texts are rendered on read. */
export function createInboxPushService(database: Database, clock: Clock): PushService {
  return {
    async register(token) {
      await database
        .delete(deviceTokens)
        .where(and(eq(deviceTokens.loginId, token.loginId), ne(deviceTokens.value, token.value)));
      await database
        .insert(deviceTokens)
        .values(token)
        .onConflictDoUpdate({ target: deviceTokens.value, set: token });
    },

    async send(userId, message) {
      await database
        .insert(inboxEntries)
        .values({ notificationId: message.id, userId, createdAt: clock.getNow() })
        .onConflictDoNothing();
    },
  };
}
