import type { AppContext } from '../../config/context.js';

// STUB
/** Deletes every size of the photos. Call it after the transaction that removed their rows. */
export async function deletePhotoFiles(_context: AppContext, _photoIds: string[]): Promise<void> {}
