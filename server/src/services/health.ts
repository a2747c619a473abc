import { sql } from 'drizzle-orm';

import type { AppContext } from '../config/context.js';

export async function checkHealth(context: AppContext): Promise<{ status: 'ok' }> {
  await context.database.execute(sql`select 1`);
  return { status: 'ok' };
}
