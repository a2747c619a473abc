import { Readable } from 'node:stream';

import ExcelJS from 'exceljs';

import { assertArchiveLimits } from './archiveLimits.js';
import type { Cell, Sheet, SheetRow } from './sheets.js';
import { MAX_COLUMN_COUNT } from '../../schemas/importLimits.js';

function convertValue(value: ExcelJS.CellValue): Cell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return value;
  if (typeof value !== 'object') return String(value).trim();
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  if ('richText' in value) return convertValue(value.richText.map(({ text }) => text).join(''));
  if ('error' in value) return value.error;
  return 'hyperlink' in value ? convertValue(value.text) : '';
}

function convertRow(row: ExcelJS.Row, columnCount: number): SheetRow {
  const mergedIndexes: number[] = [];
  const cells = Array.from({ length: columnCount }, (_, index) => {
    const cell = row.findCell(index + 1);
    if (!cell || cell.master.col !== cell.col) return '';
    const { master } = cell;
    if (master !== cell) mergedIndexes.push(index);
    return convertValue(master.type === ExcelJS.ValueType.Formula ? master.result : master.value);
  });
  return { rowNumber: row.number, cells, mergedIndexes };
}

function convertSheet(worksheet: ExcelJS.Worksheet): Sheet {
  const columnCount = Math.min(worksheet.columnCount, MAX_COLUMN_COUNT);
  const rows: SheetRow[] = [];
  worksheet.eachRow((row) => rows.push(convertRow(row, columnCount)));
  return {
    name: worksheet.name,
    rows: rows.filter(({ cells }) => cells.some((cell) => cell !== '')),
  };
}

/** Returns the workbook's visible sheets. */
export async function readSheets(content: Buffer): Promise<Sheet[]> {
  await assertArchiveLimits(content);
  const { worksheets } = await new ExcelJS.Workbook().xlsx.read(Readable.from(content), {
    // ExcelJS expands a validation of a whole column into a million objects.
    ignoreNodes: ['dataValidations', 'conditionalFormatting', 'drawing', 'picture', 'extLst'],
  });
  return worksheets.filter(({ state }) => !/hidden/i.test(state)).map(convertSheet);
}
