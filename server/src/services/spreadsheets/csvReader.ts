import Papa from 'papaparse';

import { runParserProcess } from './parserProcess.js';
import { createRowLimitError, MAX_LEADING_ROW_COUNT, MAX_ROW_COUNT, type Sheet } from './sheets.js';
import { MAX_COLUMN_COUNT } from '../../schemas/imports.js';
import { RuleError } from '../../utils/errors.js';

/** Papa defaults to the comma. As a candidate it would win in a file with decimal commas. */
const CANDIDATE_DELIMITERS = [';', '\t', '|'];
/** Includes empty lines, which do not count towards `MAX_ROW_COUNT`. */
const MAX_LINE_COUNT = 10 * MAX_ROW_COUNT;

export async function readCsvSheet(content: Buffer): Promise<Sheet> {
  const text = (await runParserProcess('decodingProcess.js', content)).replace(/\r\n?/g, '\n');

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
  return { name: '', rows };
}
