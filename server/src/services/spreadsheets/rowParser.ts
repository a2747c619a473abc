import { iterateInBatches } from './batches.js';
import {
  type CellResult,
  type IssueCode,
  parseAmount,
  parseEmail,
  parseName,
  parsePhone,
  parseStatus,
  parseText,
  parseVisitCount,
} from './cellParsers.js';
import { inferDateOrder, parseDate } from './dateParser.js';
import { NAME_FIELDS } from './headerRecognition.js';
import { getCellExcerpt, type ImportTable } from './importTable.js';
import { type Cell, getCellText, getColumnLetter, getComparisonKey } from './sheets.js';
import type { StudentRow } from './studentRows.js';
import type { DateOrder, ImportField, ImportIssue, ImportRow } from '../../schemas/imports.js';
import { addDays } from '../../utils/dates.js';

const EMPTY_CELL = /^(\p{Pd}*|\?|n\/?a|none|null|no|нема[є]?|нет|ні|н\/д)$/iu;
const FORMULA_ERROR = /^#(N\/A|Н\/Д|[\p{Lu}/0]+[!?]|#+)$/u;

export type RowIssue = Omit<ImportIssue, 'code' | 'message'> & { code: IssueCode };

export interface ParsedRow extends Omit<ImportRow, 'status' | 'note' | 'issues'> {
  /** The comparison key of `groupName`. */
  groupKey: string;
  hasDefaultPassExpiry: boolean;
  issues: RowIssue[];
}

interface RowSettings {
  today: string;
  currency: string;
  passValidDays: number;
  dateOrder: DateOrder | undefined;
}

/** An issue of `name` points at the surname or first name column when there is no full name one. */
export function createIssue(
  fields: ImportField[],
  field: ImportField,
  cell: Cell,
  code: IssueCode,
): RowIssue {
  const columnIndex = (field === 'name' ? NAME_FIELDS : [field])
    .map((candidate) => fields.indexOf(candidate))
    .find((index) => index >= 0);
  const columnLetter = columnIndex === undefined ? null : getColumnLetter(columnIndex);
  return { columnLetter, field, value: getCellExcerpt(cell), code };
}

/** A value beyond the header's last column means that an unquoted delimiter has shifted the row. */
function listOverflowIssues({ cells }: StudentRow, columnCount: number): RowIssue[] {
  const index = cells.findIndex((cell, cellIndex) => cellIndex >= columnCount && getCellText(cell));
  if (index < 0) return [];
  const value = getCellExcerpt(cells[index]);
  return [
    { columnLetter: getColumnLetter(index), field: 'ignored', value, code: 'cell_outside_table' },
  ];
}

function parseRow(row: StudentRow, fields: ImportField[], settings: RowSettings): ParsedRow {
  const { today, currency, passValidDays, dateOrder } = settings;
  const issues = listOverflowIssues(row, fields.length);

  function readField<Value>(
    field: ImportField,
    parseCell: (cell: Cell) => CellResult<Value>,
  ): Value | null {
    const index = fields.indexOf(field);
    const cell = row.cells[index] ?? '';
    const text = getCellText(cell);
    // A debt that is merged over several rows is owed once.
    const isRepeatedDebt = field === 'openingDebt' && row.mergedIndexes?.includes(index);
    if (EMPTY_CELL.test(text) || isRepeatedDebt) return null;
    const result: CellResult<Value> = FORMULA_ERROR.test(text)
      ? { issueCode: 'formula_error' }
      : parseCell(cell);
    if ('value' in result) return result.value;
    issues.push(createIssue(fields, field, cell, result.issueCode));
    return null;
  }

  function readName(): string {
    const issueCount = issues.length;
    const name = readField('name', parseName) ?? '';
    const [lastName, firstName, middleName] = (['lastName', 'firstName', 'middleName'] as const)
      .map((field) => readField(field, parseName))
      .map((part) => (` ${name} `.includes(` ${part} `) ? null : part));
    const fullName = [lastName, name, firstName, middleName].filter(Boolean).join(' ');
    if (issues.length === issueCount && 'issueCode' in parseText(fullName)) {
      issues.push(
        createIssue(fields, 'name', fullName, fullName ? 'text_invalid' : 'name_missing'),
      );
    }
    return fullName;
  }

  function parseBirthDate(cell: Cell): CellResult<string> {
    const result = parseDate(cell, { dateOrder, maxYear: Number(today.slice(0, 4)) });
    return 'value' in result && result.value > today
      ? { issueCode: 'birth_date_in_future' }
      : result;
  }

  function readPass(): Pick<ParsedRow, 'pass' | 'hasDefaultPassExpiry'> {
    const visitCount = readField('passVisitsLeft', parseVisitCount);
    const validTo = readField('passValidTo', (cell) =>
      parseDate(cell, { dateOrder, maxYear: 2099 }),
    );
    if (visitCount === 0 || (!visitCount && !validTo))
      return { pass: null, hasDefaultPassExpiry: false };
    return {
      pass: {
        visitsLeft: visitCount === 'unlimited' ? null : visitCount,
        validTo: validTo ?? addDays(today, passValidDays - 1),
      },
      hasDefaultPassExpiry: !validTo,
    };
  }

  const groupName = readField('group', parseText) ?? row.defaultGroupName;
  return {
    rowNumber: row.rowNumber,
    name: readName(),
    birthDate: readField('birthDate', parseBirthDate),
    groupName,
    groupKey: getComparisonKey(groupName),
    guardianName: readField('guardianName', parseName),
    guardianPhone: readField('guardianPhone', parsePhone),
    guardianEmail: readField('guardianEmail', parseEmail),
    openingDebtMinor: readField('openingDebt', (cell) => parseAmount(cell, currency)) ?? 0,
    ...readPass(),
    isPaused: readField('status', parseStatus) === 'paused',
    issues,
  };
}

export async function parseRows(
  { rows, fields }: ImportTable,
  settings: RowSettings,
): Promise<ParsedRow[]> {
  const dateIndexes = [fields.indexOf('birthDate'), fields.indexOf('passValidTo')];
  const dateOrder =
    settings.dateOrder ??
    inferDateOrder(rows.flatMap(({ cells }) => dateIndexes.flatMap((index) => cells[index] ?? [])));

  const parsedRows: ParsedRow[] = [];
  for await (const row of iterateInBatches(rows)) {
    parsedRows.push(parseRow(row, fields, { ...settings, dateOrder }));
  }
  return parsedRows;
}
