import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Starts the real server on its own port and database. */
export async function startApiServer({ isSeeded }) {
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/temporaryServer.ts', ...(isSeeded ? ['--seed'] : [])],
    { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const mailLines = [];
  const url = await new Promise((resolve, reject) => {
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The API server ended with exitCode=${exitCode}`)),
    );
    createInterface(serverProcess.stdout).on('line', (line) => {
      const readyMatch = line.match(/ready at (\S+)/);
      if (readyMatch) resolve(readyMatch[1]);
      else if (line.startsWith('Mail to ')) mailLines.push(line);
      else console.log(line);
    });
  });

  function getMailLines(email) {
    return mailLines.filter((line) => line.startsWith(`Mail to ${email}:`));
  }

  function findCode(email) {
    return getMailLines(email)
      .at(-1)
      ?.replace(email, '')
      .match(/\b\d{6}\b/)?.[0];
  }

  return {
    url,
    getMailLines,
    async waitForCode(email) {
      await expect.poll(() => findCode(email)).toBeDefined();
      return findCode(email);
    },
    async stopServer() {
      serverProcess.kill('SIGTERM');
      await once(serverProcess, 'exit');
    },
  };
}
