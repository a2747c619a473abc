import { fileURLToPath } from 'node:url';

import { DEVELOPMENT_DATABASE_URL } from './databases.js';
import { type Environment, parseEnvironment } from '../src/config/environment.js';

/** Returns a complete environment for local runs and tests, with `overrides` applied. */
export function createDevelopmentEnvironment(overrides: NodeJS.ProcessEnv): Environment {
  return parseEnvironment({
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    JWT_SECRET: 'development-only-secret-of-32-characters',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Gurtok <no-reply@gurtok.example>',
    PUBLIC_URL: 'http://localhost:3000',
    UPLOAD_DIRECTORY: fileURLToPath(new URL('../.data/uploads', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...overrides,
  });
}
