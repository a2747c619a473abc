import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  JWT_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  UPLOAD_DIRECTORY: z.string().min(1),
  LISTEN_ADDRESS: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = z.output<typeof environmentSchema>;

function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  // An empty variable counts as unset, because `z.coerce.number()` would read it as 0.
  const result = schema.safeParse(pickBy(variables, Boolean), {
    error: (issue) => (issue.input === undefined ? 'Required variable is not set' : undefined),
  });
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Throws an error that names every missing or invalid variable. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(environmentSchema, variables);
}

/** For commands that need the database and no other setting. */
export function parseDatabaseUrl(variables: NodeJS.ProcessEnv): string {
  return parseVariables(environmentSchema.pick({ DATABASE_URL: true }), variables).DATABASE_URL;
}
