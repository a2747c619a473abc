import iconv from 'iconv-lite';
import { beforeEach, expect, it } from 'vitest';

import { createGroup } from '../support/factories.js';
import {
  createCsvFile,
  createXlsxFile,
  fetchPreview,
  postImport,
} from '../support/spreadsheetFactories.js';

let club;
let juniorGroup;
let seniorGroup;
beforeEach(async () => {
  juniorGroup = await createGroup({ name: 'Сонечко' });
  club = juniorGroup.club;
  seniorGroup = await createGroup({ club, name: 'Веселка' });
});

async function fetchRowOutcomes(file, options = {}) {
  const { rows } = await fetchPreview(club, file, options);
  return rows.map(({ name, groupName, status }) => [name, groupName, status]);
}

it('takes the group from the heading above a block of rows', async () => {
  const file = createCsvFile(
    'Група «Сонечко»;',
    'ПІБ;Телефон',
    'Бойко Ліна;0671234567',
    'ВЕСЕЛКА;',
    'Гнатюк Тарас;',
    'Старша група (пн, ср);',
    'Дяченко Ія;',
  );

  expect(await fetchRowOutcomes(file)).toEqual([
    ['Бойко Ліна', 'Сонечко', 'new'],
    ['Гнатюк Тарас', 'Веселка', 'new'],
    ['Дяченко Ія', 'Старша група (пн, ср)', 'faulty'],
  ]);
});

it('accepts a group assignment for a heading of over 100 characters', async () => {
  const file = createCsvFile(`Група ${'хореографії '.repeat(12)}`, 'ПІБ', 'Бойко Ліна');
  const [{ sourceName }] = (await fetchPreview(club, file)).groups;
  const groupAssignments = [{ sourceName, groupId: juniorGroup.id }];

  expect(await fetchRowOutcomes(file, { groupAssignments })).toEqual([
    ['Бойко Ліна', 'Сонечко', 'new'],
  ]);
});

it('takes the group from the sheet name when each group has a sheet', async () => {
  const file = await createXlsxFile([['ПІБ'], ['Бойко Ліна']], ({ workbook }) =>
    workbook.addWorksheet('Веселка').addRows([['ПІБ'], ['Гнатюк Тарас']]),
  );

  expect(await fetchRowOutcomes(file, { sheetIndex: 1 })).toEqual([
    ['Гнатюк Тарас', 'Веселка', 'new'],
  ]);
});

it('adds a student to a second group from a file without a group column', async () => {
  const file = createCsvFile('ПІБ;Дата народження', 'Бойко Ліна;05.03.2016');
  const createOptions = ({ id }) => ({ groupAssignments: [{ sourceName: '', groupId: id }] });
  await postImport(club, file, createOptions(juniorGroup));

  const { rows } = await fetchPreview(club, file, createOptions(seniorGroup));

  expect(rows).toMatchObject([{ status: 'new', note: 'additionalGroup' }]);
});

it('omits unfilled numbered rows and the signature line', async () => {
  const file = createCsvFile(
    '№;ПІБ;Група;Борг',
    '1;Бойко Ліна;Сонечко;0',
    '2;;;0,00',
    '3;;;',
    ';Керівник гуртка ______ О. Шевчук;;',
  );

  expect(await fetchRowOutcomes(file)).toEqual([['Бойко Ліна', 'Сонечко', 'new']]);
});

it('reads a Windows-1251 register with notes and document dates', async () => {
  const text = [
    'sep=;',
    '"Студія ""Барвінок"", 2026-2027 н.р.";;;;;',
    '"Прізвище та ім\'я\nдитини";Дата нар.;Група;Моб. тел.;Борг (грн.);Довідка діє до',
    '1. Бойко Ліна;5.03.16р.;сонечко;067-123-45-67 (мама);сплачено;01.09.2027',
  ].join('\r\n');

  const { rows } = await fetchPreview(club, {
    name: 'СПИСОК.CSV',
    content: iconv.encode(text, 'win1251'),
  });

  expect(rows).toMatchObject([
    {
      status: 'new',
      name: 'Бойко Ліна',
      birthDate: '2016-03-05',
      guardianPhone: '+380671234567',
      openingDebtMinor: 0,
      pass: null,
    },
  ]);
});

it('reads a workbook with a logo, a note, a filter and a hyperlink', async () => {
  const email = { text: 'olena@example.com', hyperlink: 'mailto:olena@example.com' };
  const file = await createXlsxFile(
    [
      ['ПІБ', 'Група', 'Пошта'],
      ['Бойко Ліна', 'Сонечко', email],
    ],
    (sheet) => {
      const imageId = sheet.workbook.addImage({ buffer: Buffer.from('logo'), extension: 'png' });
      sheet.addImage(imageId, 'E1:F3');
      sheet.getCell('A2').note = 'Алергія';
      sheet.autoFilter = 'A1:C1';
    },
  );

  expect((await fetchPreview(club, file)).rows).toMatchObject([
    { status: 'new', guardianEmail: 'olena@example.com' },
  ]);
});
