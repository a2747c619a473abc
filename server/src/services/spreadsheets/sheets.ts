import { MAX_ROW_COUNT } from '../../schemas/importLimits.js';
import { RuleError } from '../../utils/errors.js';

/** The header is searched for among this many non-empty rows. */
export const MAX_LEADING_ROW_COUNT = 20;

/** An empty cell is `''`, and a date cell is `YYYY-MM-DD`. */
export type Cell = string | number;

export interface SheetRow {
  /** Starts at 1, as in a spreadsheet program. */
  rowNumber: number;
  cells: Cell[];
  /** The indexes of cells that repeat the value of a merged cell above them. */
  mergedIndexes?: number[];
}

export interface Sheet {
  name: string;
  /** Empty rows are omitted. */
  rows: SheetRow[];
}

export function createRowLimitError(): RuleError {
  return new RuleError('import_too_many_rows', `file exceeds maxRowCount=${MAX_ROW_COUNT}`, {
    values: { limit: MAX_ROW_COUNT },
  });
}

/** Returns `A` for index 0 and `AA` for index 26. */
export function getColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}

/** Returns the cell's text with single spaces and without invisible characters. */
export function getCellText(cell: Cell = ''): string {
  return String(cell)
    .normalize()
    .replace(/(?!\u200D)\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a key that is equal for texts that differ in case, apostrophes, quotes or dashes. */
export function getComparisonKey(cell: Cell = ''): string {
  return getCellText(cell)
    .toLowerCase()
    .replace(/['’ʼ‘`"«»“”„]/g, '')
    .replace(/ ?\p{Pd} ?/gu, '-')
    .trim();
}
