import { iterateInBatches } from './batches.js';
import { findNameIndex, NAME_FIELDS, recognizeField } from './headerRecognition.js';
import { getCellText, getComparisonKey, type SheetRow } from './sheets.js';
import { MAX_NAME_LENGTH } from '../../schemas/common.js';
import type { ImportField } from '../../schemas/imports.js';

const FOOTER_LABEL =
  /^((grand |sub)?total|разом|[ву]сього|итого|всего|тренер|викладач|керівник|руководитель|директор)($|[ :])/;
const GROUP_WORD = /(^| )(group|груп+[аиы])($|[ :]+)/;
const BLANK_CELL = /^[\s0.,\p{Pd}]*$/u;

export interface StudentRow extends SheetRow {
  /** The group of a row whose group cell is empty or absent. `''` when there is none. */
  defaultGroupName: string;
}

interface TableSettings {
  fields: ImportField[];
  headerRowNumber: number;
  /** Applies until the first group heading. */
  defaultGroupName: string;
  clubGroupNames: string[];
}

/** A group heading is a row with one value: a club group's name, or a text with the word "group". */
function parseGroupHeading({ cells }: SheetRow, clubGroupNames: string[]): string | undefined {
  const [text, secondText] = cells.map(getCellText).filter(Boolean);
  if (!text || secondText || /\p{Cc}/u.test(text)) return undefined;
  const key = getComparisonKey(text);
  const keys = [key, key.replace(GROUP_WORD, ' ').trim()];
  const clubGroupName = clubGroupNames.find((name) => keys.includes(getComparisonKey(name)));
  return (
    clubGroupName ??
    (GROUP_WORD.test(key) ? text.slice(0, MAX_NAME_LENGTH).toWellFormed() : undefined)
  );
}

/** False for totals, a signature line, a repeated header and a numbered row that is not filled in. */
function isStudentRow({ cells }: SheetRow, fields: ImportField[]): boolean {
  const nameIndex = findNameIndex(fields);
  if (nameIndex < 0) return true;
  const importedCells = cells.filter((_, index) => fields[index] !== 'ignored');
  return (
    importedCells.some((cell) => !BLANK_CELL.test(String(cell))) &&
    !FOOTER_LABEL.test(getComparisonKey(cells[nameIndex] || cells.find(Boolean))) &&
    !NAME_FIELDS.includes(recognizeField(cells[nameIndex]))
  );
}

export async function listStudentRows(
  rows: SheetRow[],
  settings: TableSettings,
): Promise<StudentRow[]> {
  const { fields, headerRowNumber, clubGroupNames } = settings;
  let { defaultGroupName } = settings;
  const studentRows: StudentRow[] = [];
  for await (const row of iterateInBatches(rows)) {
    const groupName = parseGroupHeading(row, clubGroupNames);
    if (groupName) {
      defaultGroupName = groupName;
    } else if (row.rowNumber > headerRowNumber && isStudentRow(row, fields)) {
      studentRows.push({ ...row, defaultGroupName });
    }
  }
  return studentRows;
}
