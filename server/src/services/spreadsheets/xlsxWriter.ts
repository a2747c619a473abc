import writeExcelFile, { type Cell } from 'write-excel-file/node';

import type { FileResponse } from '../../schemas/files.js';

const COLUMN_WIDTHS = { narrow: 7, regular: 18, wide: 30 };

export interface ExportSheet {
  name: string;
  columns: { header: string; width: keyof typeof COLUMN_WIDTHS }[];
  rows: Cell[][];
}

/** The text format keeps `=1+1` and `+380…` from being evaluated, also after the cell is edited. */
export function createTextCell(text: string | null | undefined): Cell {
  return text ? { type: String, value: text, format: '@' } : null;
}

export function createDateCell(date: string | null): Cell {
  return date ? { type: Date, value: new Date(date), format: 'dd.mm.yyyy', align: 'left' } : null;
}

export function createMoneyCell(amountMinor: number): Cell {
  return { type: Number, value: amountMinor / 100, format: '#,##0.00' };
}

export async function writeWorkbook(title: string, sheets: ExportSheet[]): Promise<FileResponse> {
  const content = await writeExcelFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name,
      columns: columns.map(({ width }) => ({ width: COLUMN_WIDTHS[width] })),
      stickyRowsCount: 1,
      stickyColumnsCount: 1,
      data: [
        columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold', wrap: true })),
        ...rows,
      ],
    })),
  ).toBuffer();
  return { fileName: `${title}.xlsx`, content };
}
