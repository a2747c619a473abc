import { execFile, type ExecFileException } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { Mutex } from 'es-toolkit';

import { AppError, RuleError } from '../../utils/errors.js';

const NODE_FLAGS = ['--max-old-space-size=96', '--max-semi-space-size=4'];
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
const TIMEOUT_MS = 20_000;

const processMutex = new Mutex();

/**
 * Pipes `content` through a script of this directory and returns its output. ExcelJS and jschardet
 * are synchronous and need tens of megabytes, so they run in one limited child process at a time.
 */
export async function runParserProcess(
  scriptName: 'decodingProcess.js' | 'xlsxProcess.js',
  content: Buffer,
  scriptArguments: string[] = [],
): Promise<string> {
  await processMutex.acquire();
  try {
    const execution = promisify(execFile)(
      process.execPath,
      [...NODE_FLAGS, fileURLToPath(new URL(scriptName, import.meta.url)), ...scriptArguments],
      { env: {}, timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES },
    );
    const { stdin } = execution.child;
    const [{ stdout }] = await Promise.all([execution, stdin && pipeline([content], stdin)]);
    return stdout;
  } catch (error) {
    const { code, signal } = error as ExecFileException;
    const detail = `The parser process ended with code=${code}, signal=${signal}`;
    if (signal || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') {
      throw new AppError(413, 'import_workbook_too_large', detail);
    }
    throw code === 1 ? new RuleError('import_file_unreadable', detail) : error;
  } finally {
    processMutex.release();
  }
}
