import { customType } from 'drizzle-orm/pg-core';

/** Written as lexemes separated by spaces, which PostgreSQL stores without any language rules. */
export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
