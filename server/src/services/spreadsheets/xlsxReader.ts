import { execFile, type ExecFileException } from 'node:child_process';
import { finished, pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { Mutex } from 'es-toolkit';
import yauzl from 'yauzl';

import type { Sheet } from './sheets.js';
import { MAX_COLUMN_COUNT } from '../../schemas/imports.js';
import { AppError, RuleError } from '../../utils/errors.js';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
const MAX_HEAP_MEGABYTES = 96;
const PARSE_TIMEOUT_MS = 20_000;
const SCRIPT_PATH = fileURLToPath(new URL('./xlsxProcess.js', import.meta.url));

const processMutex = new Mutex();

function createSizeError(detail: string): AppError {
  return new AppError(413, 'import_workbook_too_large', detail);
}

/** Inflates and discards each entry: yauzl fails as soon as one exceeds its declared size. */
async function assertUnpackedSize(content: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(content, { validateEntrySizes: true });
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw createSizeError(`file exceeds maxUnpackedBytes=${MAX_UNPACKED_BYTES}`);
    }
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

async function runParserProcess(content: Buffer): Promise<Sheet[]> {
  const execution = promisify(execFile)(
    process.execPath,
    [
      `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
      '--max-semi-space-size=4',
      SCRIPT_PATH,
      String(MAX_COLUMN_COUNT),
    ],
    { env: {}, timeout: PARSE_TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES },
  );
  const { stdin } = execution.child;
  const [{ stdout }] = await Promise.all([execution, stdin && pipeline([content], stdin)]).catch(
    (error: ExecFileException) => {
      const isOverLimit = error.signal || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
      throw isOverLimit
        ? createSizeError('The parser exceeded its heap, time or output limit')
        : error;
    },
  );
  return JSON.parse(stdout) as Sheet[];
}

/**
 * Parses one workbook at a time in a child process with a limited heap, so that no file can block
 * the event loop or exhaust the server's memory.
 */
export async function readXlsxSheets(content: Buffer): Promise<Sheet[]> {
  await processMutex.acquire();
  try {
    await assertUnpackedSize(content);
    return await runParserProcess(content);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new RuleError('import_file_unreadable', 'file is not a valid XLSX archive');
  } finally {
    processMutex.release();
  }
}
