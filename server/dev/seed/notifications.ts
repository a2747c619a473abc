import type { SeedContext, SeedData } from './types.js';

// STUB
export async function seedNotifications(_context: SeedContext, _seed: SeedData): Promise<void> {}
