import type { SeedContext, SeedData } from './types.js';

// STUB
export async function seedPasses(_context: SeedContext, _seed: SeedData): Promise<void> {}
