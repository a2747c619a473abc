import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { beforeEach, describe, expect, it } from 'vitest';

import { createGroup } from '../support/factories.js';
import {
  createCsvFile,
  createXlsxFile,
  fetchPreview,
  postPreview,
} from '../support/spreadsheetFactories.js';
import { requestAs } from '../support/testServer.js';

const HEADER = 'ПІБ;Дата народження;Група;Телефон;Борг';
const ROW = 'Їжак Євгенія;05.03.2016;Дельфіни;671234567;1 200,50 грн';
const TEXT = `${HEADER}\r\n${ROW}\r\n`;
const EXPECTED_ROW = {
  status: 'new',
  name: 'Їжак Євгенія',
  birthDate: '2016-03-05',
  groupName: 'Дельфіни',
  guardianPhone: '+380671234567',
  openingDebtMinor: 120_050,
};

let club;
beforeEach(async () => {
  ({ club } = await createGroup({ name: 'Дельфіни' }));
});

async function fetchRows(file, options = {}) {
  return (await fetchPreview(club, file, options)).rows;
}

async function fetchRefusal(file) {
  const { status, body } = await postPreview(club, file);
  return [status, body.code];
}

describe('CSV', () => {
  it.each([
    ['UTF-8 with a BOM', `\uFEFF${TEXT}`, 'utf8'],
    ['Windows-1251', TEXT, 'win1251'],
    ['upper-case Windows-1251', TEXT.toUpperCase(), 'win1251'],
    ['UTF-16 with tabs', TEXT.replaceAll(';', '\t'), 'utf16'],
    ['quoted cells with commas', TEXT.replace(/[^;\r\n]+/g, '"$&"').replaceAll(';', ','), 'utf8'],
    ['mixed line ends', `Список\r\n${HEADER}\n${ROW}\r\n`, 'utf8'],
    ['a comma in every line', `Учні, 2027\n${HEADER}, грн\n${ROW}`, 'utf8'],
    ['stray spaces', TEXT.replaceAll(';', '  ; '), 'utf8'],
    ['a title and empty rows', `Список учнів, 2027\n\n${HEADER}\n;;;;\n${ROW}\n\n`, 'utf8'],
    ['a repeated header and a total', `${TEXT}${HEADER}\r\nРазом;;;;1200,50`, 'utf8'],
  ])('reads %s', async (_description, text, encoding) => {
    const rows = await fetchRows({ name: 'students.csv', content: iconv.encode(text, encoding) });

    expect(rows).toMatchObject([EXPECTED_ROW]);
  });

  it.each([
    ['ПІБ\nЄва Їжак', 'Єва Їжак'],
    ['Name,Group\nОля Кіт,Dolphins', 'Оля Кіт'],
    ["Прізвище;Ім'я\nҐудзь;Євген", 'Ґудзь Євген'],
  ])('decodes the short Windows-1251 file %j', async (text, name) => {
    const rows = await fetchRows({ name: 'students.csv', content: iconv.encode(text, 'win1251') });

    expect(rows).toMatchObject([{ name }]);
  });

  it('reports a row that an unquoted delimiter has shifted', async () => {
    const [row] = await fetchRows(createCsvFile('Name,Group,Debt', 'Anna,Дельфіни,1200,50'));

    expect(row.issues).toMatchObject([{ code: 'cell_outside_table', columnLetter: 'D' }]);
  });

  it('names the row of an unclosed quote', async () => {
    const response = await postPreview(club, createCsvFile('Name', 'Anna', '"Marko', 'Olha'));

    expect(response.body.message).toBe('Row 3 has a misplaced quotation mark. Remove it');
  });

  it('reads a file without a header through the given fields', async () => {
    const columnFields = ['name', 'birthDate', 'group', 'guardianPhone', 'openingDebt'];

    expect(await fetchRows(createCsvFile(ROW), { columnFields })).toMatchObject([EXPECTED_ROW]);
  });
});

describe('XLSX', () => {
  it('reads rich text, date, number and formula cells', async () => {
    const name = { richText: [{ text: 'Їжак ' }, { text: 'Євгенія', font: { bold: true } }] };
    const debt = { formula: '1200+0.5', result: 1200.5 };
    const file = await createXlsxFile([
      HEADER.split(';'),
      [name, new Date('2016-03-05'), 'Дельфіни', 671234567, debt],
    ]);

    expect(await fetchRows(file)).toMatchObject([EXPECTED_ROW]);
  });

  it('applies a merged group to every row and a merged debt to the first', async () => {
    const file = await createXlsxFile(
      [['Name', 'Group', 'Debt'], ['Anna', 'Дельфіни', 300], ['Marko']],
      (sheet) => {
        sheet.mergeCells('B2:B3');
        sheet.mergeCells('C2:C3');
      },
    );

    expect(await fetchRows(file)).toMatchObject([
      { groupName: 'Дельфіни', openingDebtMinor: 30_000 },
      { groupName: 'Дельфіни', openingDebtMinor: 0 },
    ]);
  });

  it('reports a formula error', async () => {
    const file = await createXlsxFile([
      ['Name', 'Debt'],
      ['Anna', { formula: 'Z1', result: { error: '#REF!' } }],
    ]);

    expect((await fetchRows(file))[0].issues).toMatchObject([
      { code: 'formula_error', value: '#REF!' },
    ]);
  });

  it('selects the first sheet that has a header', async () => {
    const file = await createXlsxFile([['Notes']], ({ workbook }) =>
      workbook.addWorksheet('Roster').addRows([HEADER.split(';'), ROW.split(';')]),
    );

    expect((await fetchPreview(club, file)).layout).toMatchObject({
      sheetNames: ['Sheet 1', 'Roster'],
      sheetIndex: 1,
    });
  });
});

describe('limits', () => {
  /** Returns a valid workbook whose last entry unpacks to 51 MB. */
  async function createOversizedWorkbook() {
    const { name, content } = await createXlsxFile([['Name'], ['Anna']]);
    const entries = { ...unzipSync(content), 'padding.bin': new Uint8Array(51 * 1024 * 1024) };
    return { name, content: Buffer.from(zipSync(entries, { level: 1 })) };
  }

  it('refuses 5,001 rows', async () => {
    const file = createCsvFile('Name', ...Array(5_001).fill('Anna'));

    expect(await fetchRefusal(file)).toEqual([422, 'import_too_many_rows']);
  });

  it('refuses a workbook with 20,000 rows', async () => {
    const file = await createXlsxFile([['Name'], ...Array(20_000).fill(['Anna'])]);

    expect(await fetchRefusal(file)).toEqual([422, 'import_too_many_rows']);
  });

  it('refuses a file over 5 MB', async () => {
    expect(await fetchRefusal(createCsvFile('a'.repeat(5_300_000)))).toEqual([
      413,
      'file_too_large',
    ]);
  });

  it('refuses a workbook that unpacks to over 50 MB', async () => {
    expect(await fetchRefusal(await createOversizedWorkbook())).toEqual([
      413,
      'import_workbook_too_large',
    ]);
  });

  it('refuses a workbook whose headers understate its unpacked size', async () => {
    const file = await createOversizedWorkbook();
    // The offsets of the uncompressed size in the local header and in the central directory.
    file.content.writeUInt32LE(1_000, file.content.lastIndexOf('PK\x03\x04') + 22);
    file.content.writeUInt32LE(1_000, file.content.lastIndexOf('PK\x01\x02') + 24);

    expect(await fetchRefusal(file)).toEqual([422, 'import_file_unreadable']);
  });

  it('refuses a workbook that exceeds the reader’s heap limit', async () => {
    const { name, content } = await createXlsxFile([['Name'], ['Anna']], (sheet) =>
      sheet.mergeCells('B1:C1'),
    );
    const entries = unzipSync(content);
    const sheetPath = 'xl/worksheets/sheet1.xml';
    entries[sheetPath] = strToU8(strFromU8(entries[sheetPath]).replace('B1:C1', 'B1:Z1048576'));

    expect(await fetchRefusal({ name, content: Buffer.from(zipSync(entries)) })).toEqual([
      413,
      'import_workbook_too_large',
    ]);
  });

  it('refuses a workbook that is not a ZIP archive', async () => {
    const file = { name: 'students.xls', content: Buffer.from('d0cf11e0a1b11ae1', 'hex') };

    expect(await fetchRefusal(file)).toEqual([422, 'import_file_unreadable']);
  });

  it('refuses a file without rows', async () => {
    expect(await fetchRefusal(createCsvFile(''))).toEqual([422, 'import_file_empty']);
  });

  it('returns 422 when the options are not JSON', async () => {
    const response = await requestAs(club.owner)
      .post(`/clubs/${club.id}/imports/preview`)
      .field('options', '{')
      .attach('file', Buffer.from(TEXT), 'students.csv');

    expect(response.status).toBe(422);
  });
});
