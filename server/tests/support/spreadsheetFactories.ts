import ExcelJS from 'exceljs';

import { requestAs } from './testServer.js';

export function createCsvFile(...lines) {
  return { name: 'students.csv', content: Buffer.from(lines.join('\n')) };
}

/** `editSheet(sheet)` can add what plain rows cannot express, such as merged cells. */
export async function createXlsxFile(rows, editSheet = undefined) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Sheet 1');
  sheet.addRows(rows);
  editSheet?.(sheet);
  return { name: 'Учні.xlsx', content: Buffer.from(await workbook.xlsx.writeBuffer()) };
}

function uploadFile(club, path, file, options) {
  return requestAs(club.owner)
    .post(`/clubs/${club.id}${path}`)
    .field('options', JSON.stringify(options))
    .attach('file', file.content, file.name);
}

export function postPreview(club, file, options = {}) {
  return uploadFile(club, '/imports/preview', file, options);
}

export function postImport(club, file, options = {}) {
  return uploadFile(club, '/imports', file, options);
}

export async function fetchPreview(club, file, options = {}) {
  return (await postPreview(club, file, options).expect(200)).body;
}

export async function fetchRoster(club) {
  return (await requestAs(club.owner).get(`/clubs/${club.id}/roster`).expect(200)).body.items;
}

export async function downloadExport(club, path, language = 'en') {
  const response = await requestAs(club.owner)
    .get(`/clubs/${club.id}/exports/${path}`)
    .set('Accept-Language', language)
    .responseType('blob')
    .expect(200);
  return { name: 'export.xlsx', content: response.body };
}

/** Returns the cell values of each row by sheet name. An empty cell is null. */
export async function readSheets({ content }) {
  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(content);
  return Object.fromEntries(
    worksheets.map((sheet) => [
      sheet.name,
      sheet
        .getRows(1, sheet.rowCount)
        .map((row) => Array.from(row.values.slice(1), (value) => value ?? null)),
    ]),
  );
}
