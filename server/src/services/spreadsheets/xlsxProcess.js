// Reads a workbook from standard input and prints its visible sheets as JSON (`Sheet[]`).
// `parserProcess.ts` runs this file in a plain Node process, so it is JavaScript.
import { argv, stdin, stdout } from 'node:process';

import ExcelJS from 'exceljs';

const maxColumnCount = Number(argv[2]);

/**
 * @param {ExcelJS.CellValue} value
 * @returns {import('./sheets.js').Cell}
 */
function convertValue(value) {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return value;
  if (typeof value !== 'object') return String(value).trim();
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  if ('richText' in value) return convertValue(value.richText.map(({ text }) => text).join(''));
  if ('error' in value) return value.error;
  return 'hyperlink' in value ? convertValue(value.text) : '';
}

/**
 * @param {ExcelJS.Row} row
 * @param {number} columnCount
 * @returns {import('./sheets.js').SheetRow}
 */
function convertRow(row, columnCount) {
  /** @type {number[]} */
  const mergedIndexes = [];
  const cells = Array.from({ length: columnCount }, (_, index) => {
    const cell = row.findCell(index + 1);
    if (!cell || cell.master.col !== cell.col) return '';
    const { master } = cell;
    if (master !== cell) mergedIndexes.push(index);
    return convertValue(master.type === ExcelJS.ValueType.Formula ? master.result : master.value);
  });
  return { rowNumber: row.number, cells, mergedIndexes };
}

/**
 * @param {ExcelJS.Worksheet} worksheet
 * @returns {import('./sheets.js').Sheet}
 */
function convertSheet(worksheet) {
  const columnCount = Math.min(worksheet.columnCount, maxColumnCount);
  /** @type {import('./sheets.js').SheetRow[]} */
  const rows = [];
  worksheet.eachRow((row) => rows.push(convertRow(row, columnCount)));
  return {
    name: worksheet.name,
    rows: rows.filter(({ cells }) => cells.some((cell) => cell !== '')),
  };
}

const workbook = await new ExcelJS.Workbook().xlsx.read(stdin, {
  // ExcelJS expands a validation of a whole column into a million objects.
  ignoreNodes: ['dataValidations', 'conditionalFormatting', 'drawing', 'picture', 'extLst'],
});
const visibleSheets = workbook.worksheets.filter(({ state }) => !/hidden/i.test(state));
stdout.write(JSON.stringify(visibleSheets.map(convertSheet)));
