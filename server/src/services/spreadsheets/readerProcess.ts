import { fork } from 'node:child_process';

import { Mutex } from 'es-toolkit';

import type { ReaderResult } from './readerEntryPoint.js';
import type { Sheet } from './sheets.js';
import type { UploadedFile } from '../../schemas/files.js';
import { AppError } from '../../utils/errors.js';

const IS_COMPILED = import.meta.url.endsWith('.js');
const ENTRY_POINT = new URL(`readerEntryPoint.${IS_COMPILED ? 'js' : 'ts'}`, import.meta.url);
const MEMORY_FLAGS = ['--max-old-space-size=96', '--max-semi-space-size=4'];
/** Below the app's timeout of an import request. */
const TIMEOUT_MS = 50_000;

const processMutex = new Mutex();

function runReaderProcess(file: UploadedFile): Promise<ReaderResult> {
  return new Promise((resolve, reject) => {
    fork(ENTRY_POINT, {
      execArgv: IS_COMPILED ? MEMORY_FLAGS : [...MEMORY_FLAGS, '--import=tsx'],
      env: {},
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
    })
      .on('message', resolve)
      .on('error', reject)
      .on('close', (exitCode, signal) => {
        // The heap limit and the timeout end the process with a signal.
        const detail = `The reader process ended with exitCode=${exitCode}, signal=${signal}`;
        reject(signal ? new AppError(413, 'import_workbook_too_large', detail) : new Error(detail));
      })
      .send(file);
  });
}

/**
 * Returns the non-empty sheets of `file`. ExcelJS and jschardet block the event loop and need about
 * 70 MB each, so they run in one short-lived child process at a time.
 */
export async function readSheetsInChildProcess(file: UploadedFile): Promise<Sheet[]> {
  await processMutex.acquire();
  const result = await runReaderProcess(file).finally(() => processMutex.release());
  if ('sheets' in result) return result.sheets.filter(({ rows }) => rows.length > 0);
  throw new AppError(result.status, result.code, result.detail, result.options);
}
