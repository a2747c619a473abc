import type { SeedContext, SeedData } from './types.js';

// STUB
export async function seedFinance(_context: SeedContext, _seed: SeedData): Promise<void> {}
