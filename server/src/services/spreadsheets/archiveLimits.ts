import type { Readable } from 'node:stream';

import yauzl from 'yauzl';

import { createRowLimitError } from './sheets.js';
import { MAX_ROW_COUNT } from '../../schemas/importLimits.js';
import { AppError } from '../../utils/errors.js';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
/** Over all sheets. The exact limit applies to the selected sheet after parsing. */
const MAX_WORKBOOK_ROW_COUNT = 2 * MAX_ROW_COUNT;

/** Returns a lower bound: a row that spans two chunks of `xmlStream` can be missed. */
async function countFilledRows(xmlStream: Readable): Promise<number> {
  let rowCount = 0;
  for await (const chunk of xmlStream) {
    const rows = String(chunk).split('</row>').slice(0, -1);
    rowCount += rows.filter((row) => row.includes('</v>') || row.includes('</is>')).length;
  }
  return rowCount;
}

/** Inflates and discards each entry: yauzl fails as soon as one exceeds its declared size. */
export async function assertArchiveLimits(content: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(content, { validateEntrySizes: true });
  let unpackedBytes = 0;
  let rowCount = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new AppError(
        413,
        'import_workbook_too_large',
        `file exceeds maxUnpackedBytes=${MAX_UNPACKED_BYTES}`,
      );
    }
    rowCount += await countFilledRows(await archive.openReadStreamPromise(entry));
    if (rowCount > MAX_WORKBOOK_ROW_COUNT) throw createRowLimitError();
  }
}
