// The child process of `readerProcess.ts`: receives one file, sends one result and exits.
import type { Sheet } from './sheets.js';
import type { UploadedFile } from '../../schemas/files.js';
import { AppError } from '../../utils/errors.js';

export type ReaderResult =
  { sheets: Sheet[] } | Pick<AppError, 'status' | 'code' | 'detail' | 'options'>;

async function readFile({ fileName, content }: UploadedFile): Promise<ReaderResult> {
  const { readSheets } = /\.(xls.?|ods|numbers)$/i.test(fileName)
    ? await import('./xlsxReader.js')
    : await import('./csvReader.js');
  try {
    return { sheets: await readSheets(content) };
  } catch (error) {
    if (error instanceof AppError) return { ...error };
    return { status: 422, code: 'import_file_unreadable', detail: String(error), options: {} };
  }
}

process.once('message', (file: UploadedFile) => {
  void readFile(file).then((result) => process.send?.(result));
});
