import { maxBy, uniq } from 'es-toolkit';

import { findNameIndex, recognizeFields } from './headerRecognition.js';
import { readSheetsInChildProcess } from './readerProcess.js';
import {
  type Cell,
  createRowLimitError,
  getCellText,
  getColumnLetter,
  MAX_LEADING_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheets.js';
import { listStudentRows, type StudentRow } from './studentRows.js';
import type { UploadedFile } from '../../schemas/files.js';
import { MAX_ROW_COUNT } from '../../schemas/importLimits.js';
import type { ImportField, ImportLayout, ImportOptions } from '../../schemas/imports.js';
import { RuleError } from '../../utils/errors.js';

const SAMPLE_VALUE_COUNT = 3;
const MAX_EXCERPT_LENGTH = 120;

export interface ImportTable {
  layout: ImportLayout;
  /** By column index. */
  fields: ImportField[];
  rows: StudentRow[];
}

export function getCellExcerpt(cell: Cell | undefined): string {
  return getCellText(cell).slice(0, MAX_EXCERPT_LENGTH).toWellFormed();
}

/** Returns the leading row that has a name header and the most recognized headers. */
function findHeaderRow({ rows }: Sheet): SheetRow | undefined {
  const candidates = rows
    .slice(0, MAX_LEADING_ROW_COUNT)
    .map((row) => ({ row, fields: recognizeFields(row.cells) }))
    .filter(({ fields }) => findNameIndex(fields) >= 0);
  return maxBy(candidates, ({ fields }) => fields.filter((field) => field !== 'ignored').length)
    ?.row;
}

function listSampleValues(rows: SheetRow[], columnIndex: number): string[] {
  const filledRows = rows.filter(({ cells }) => (cells[columnIndex] ?? '') !== '');
  return uniq(
    filledRows.slice(0, SAMPLE_VALUE_COUNT).map(({ cells }) => getCellExcerpt(cells[columnIndex])),
  );
}

/** Reads `file` and locates its table. `options` override the recognized sheet, header and fields. */
export async function readImportTable(
  file: UploadedFile,
  options: ImportOptions,
  clubGroupNames: string[],
): Promise<ImportTable> {
  const sheets = await readSheetsInChildProcess(file);
  const sheetIndex = options.sheetIndex ?? Math.max(sheets.findIndex(findHeaderRow), 0);
  const sheet = sheets[sheetIndex];
  if (!sheet) throw new RuleError('import_file_empty', `sheetIndex=${sheetIndex} has no rows`);

  const headerRowNumber = options.headerRowNumber ?? findHeaderRow(sheet)?.rowNumber ?? 0;
  const headers =
    sheet.rows.find(({ rowNumber }) => rowNumber === headerRowNumber)?.cells ??
    maxBy(sheet.rows, ({ cells }) => cells.length)?.cells.map(() => '') ??
    [];
  const selectedFields = options.columnFields ?? recognizeFields(headers);
  const fields = headers.map((_, index) => selectedFields[index] ?? 'ignored');

  const bodyRows = sheet.rows.filter(({ rowNumber }) => rowNumber > headerRowNumber);
  if (bodyRows.length > MAX_ROW_COUNT) throw createRowLimitError();
  const hasSheetPerGroup = !fields.includes('group') && sheets.filter(findHeaderRow).length > 1;
  const rows = await listStudentRows(sheet.rows, {
    fields,
    headerRowNumber,
    defaultGroupName: hasSheetPerGroup ? sheet.name : '',
    clubGroupNames,
  });

  const layout = {
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex,
    headerRowNumber,
    leadingRows: sheet.rows.slice(0, MAX_LEADING_ROW_COUNT).map(({ rowNumber, cells }) => ({
      rowNumber,
      text: getCellExcerpt(cells.filter((cell) => cell !== '').join(' · ')),
    })),
    hasNameColumn: findNameIndex(fields) >= 0,
    columns: fields.map((field, index) => ({
      letter: getColumnLetter(index),
      header: getCellExcerpt(headers[index]),
      sampleValues: listSampleValues(rows, index),
      field,
    })),
  };
  return { layout, fields, rows };
}
