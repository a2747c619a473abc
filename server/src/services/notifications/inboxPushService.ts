import type { Database } from '../../config/database.js';
import type { PushService } from '../../config/pushService.js';
import type { Clock } from '../../utils/clock.js';

// STUB
export function createInboxPushService(_database: Database, _clock: Clock): PushService {
  return { register: async () => {}, send: async () => {} };
}
