import type { AppContext } from '../../config/context.js';

// STUB
/**
 * Brings the groups' future sessions in line with their slots, 12 weeks ahead. Call it after slots
 * are inserted, updated in place or deleted, a group is archived or a club's time zone changes.
 */
export async function syncGroupSessions(_context: AppContext, _groupIds: string[]): Promise<void> {}
