import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';

import { createRowLimitError, MAX_LEADING_ROW_COUNT, type Sheet } from './sheets.js';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../../schemas/importLimits.js';
import { RuleError } from '../../utils/errors.js';

/** Among all encodings, a short Windows-1251 file is detected as KOI8-R or MacCyrillic. */
const CANDIDATE_ENCODINGS = ['UTF-8', 'windows-1251', 'UTF-16LE', 'UTF-16BE'];
/** Papa defaults to the comma. As a candidate it would win in a file with decimal commas. */
const CANDIDATE_DELIMITERS = [';', '\t', '|'];
/** Includes empty lines, which do not count towards `MAX_ROW_COUNT`. */
const MAX_LINE_COUNT = 10 * MAX_ROW_COUNT;

export function readSheets(content: Buffer): Sheet[] {
  const { encoding } = detect(content, { detectEncodings: CANDIDATE_ENCODINGS });
  if (!encoding) throw new RuleError('import_file_unreadable', 'file is not text');
  const text = iconv.decode(content, encoding).replace(/\r\n?/g, '\n');

  // Empty lines mislead Papa's delimiter detection, but the row numbers have to count them.
  const { delimiter } = Papa.parse(text, {
    delimitersToGuess: CANDIDATE_DELIMITERS,
    preview: MAX_LEADING_ROW_COUNT,
    skipEmptyLines: 'greedy',
    fastMode: false,
  }).meta;
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    preview: MAX_LINE_COUNT + 1,
    fastMode: false,
  });
  if (data.length > MAX_LINE_COUNT) throw createRowLimitError();
  const [error] = errors;
  if (error) {
    const rowNumber = (error.row ?? 0) + 1;
    throw new RuleError('import_quote_invalid', `${error.code} at rowNumber=${rowNumber}`, {
      values: { rowNumber },
    });
  }

  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.slice(0, MAX_COLUMN_COUNT) }))
    .filter(({ cells }) => cells.some((cell) => cell.trim()));
  return [{ name: '', rows }];
}
