import type { DomainEvent } from './events.js';
import type { AppContext } from '../../config/context.js';

// STUB
/**
 * Queues the notifications for `events` in the caller's transaction. Call it after the change is
 * written, except for `club_deleted`, which needs the club's rows. `vacancy_opened` notifies only
 * when the group has a vacancy and pending applications.
 */
export async function publishEvents(_context: AppContext, _events: DomainEvent[]): Promise<void> {}
