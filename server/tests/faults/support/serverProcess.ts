import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { startMailSink } from '../../../dev/mailSink.js';
import { waitUntil } from '../../support/polling.js';
import { testServer } from '../../support/testServer.js';

/** Distinguishes the server processes' database connections from the test's own. */
export const APPLICATION_NAME = 'gurtok-fault-test';

const SERVER_DIRECTORY = new URL('../../../', import.meta.url);

/** Runs a production entry point on the test's database. It is killed when the test ends. */
export function spawnEntryPoint(entryPath, variables = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...testServer.context.environment,
      LISTEN_ADDRESS: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...variables,
    },
  });
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => {
    if (line.startsWith('{') && line.endsWith('}')) logEntries.push(JSON.parse(line));
  });
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  );
  onTestFinished(() => {
    child.kill('SIGKILL');
    return exit;
  });

  const listLogEntries = (message) => logEntries.filter(({ msg }) => msg === message);
  return {
    exit,
    listLogEntries,
    sendSignal: (signal) => child.kill(signal),
    waitForLogEntry: (message) =>
      waitUntil(async () => {
        const [entry] = listLogEntries(message);
        if (!entry && child.exitCode !== null) throw new Error(JSON.stringify(await exit));
        return entry;
      }),
  };
}

/** Starts the production server on a free loopback port. */
export async function startServerProcess(
  databaseUrl = testServer.context.environment.DATABASE_URL,
) {
  const mailSink = await startMailSink((message) => testServer.context.mailer.sendMail(message));
  onTestFinished(mailSink.close);
  const namedDatabaseUrl = new URL(databaseUrl);
  namedDatabaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const server = spawnEntryPoint('src/index.ts', {
    DATABASE_URL: namedDatabaseUrl.href,
    SMTP_URL: mailSink.smtpUrl,
  });
  const { port } = await server.waitForLogEntry('Server listening');
  return { ...server, url: `http://127.0.0.1:${port}` };
}
