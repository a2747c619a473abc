import { expect, it } from 'vitest';

import { parseAmount, parseName, parsePhone } from '../../src/services/spreadsheets/cellParsers.js';
import { parseDate } from '../../src/services/spreadsheets/dateParser.js';
import { recognizeField } from '../../src/services/spreadsheets/headerRecognition.js';

/** Asserts that `parseCell` returns `expected` for each of `cells`. */
function expectResults(parseCell, cells, expected) {
  expect(cells.map((cell) => [cell, parseCell(cell)])).toEqual(
    cells.map((cell) => [cell, expected]),
  );
}

const parseBirthDate = (cell) => parseDate(cell, { dateOrder: undefined, maxYear: 2027 });
const parseHryvnias = (cell) => parseAmount(cell, 'UAH');

it.each([
  [
    'name',
    [
      'Student name',
      'Child’s full name',
      'П.І.Б.',
      'ПІБ дитини',
      'Прізвище, ім’я, по батькові',
      'ФИО',
    ],
  ],
  ['firstName', ["Ім'я", 'FIRST_NAME', 'Имя ребёнка']],
  ['birthDate', ['DOB', 'Date of birth', 'Дата народження', 'Д.Р.']],
  ['guardianName', ['Parent name', 'ПІБ батьків', 'Мама', 'Родитель']],
  ['guardianPhone', ['Parent phone', 'Тел. мами', 'Телефон батьків']],
  ['openingDebt', ['Opening debt', 'Борг, грн', 'Заборгованість', 'Долг']],
  ['passVisitsLeft', ['Pass visits left', 'Залишилось занять', 'Остаток занятий']],
  ['passValidTo', ['Pass expiry', 'Абонемент до', 'Срок действия']],
  ['ignored', ['№', 'Balance', 'Телефон тренера', 'Група крові', 'Місце народження']],
])('recognizes the headers of %s', (field, headers) => {
  expectResults(recognizeField, headers, field);
});

it.each([
  [
    { value: '2016-03-05' },
    ['05.03.2016', '5.3.16', '2016-03-05 00:00:00', '2016/3/5', 42434, '05.03.2016 р.'],
  ],
  [
    { value: '2016-03-25' },
    ['25/03/2016', '3/25/2016', '25 березня 2016', 'March 25, 2016', '25-Mar-16'],
  ],
  [{ value: '1998-03-05' }, ['05.03.98']],
  [{ issueCode: 'date_ambiguous' }, ['05/03/2016', '05-03-2016']],
  [{ issueCode: 'date_invalid' }, ['31.02.2016', 2016, '9 років', '05.03']],
])('reads dates as %o', (expected, cells) => {
  expectResults(parseBirthDate, cells, expected);
});

it.each([
  [
    { value: 120_050 },
    ['1 200,50 грн', '1\u00A0200.5', '₴1,200.50', '1.200,50', '1200.50 UAH', 1200.5],
  ],
  [{ value: 0 }, ['0', '0,00', '- ₴']],
  [{ issueCode: 'amount_ambiguous' }, ['1.200', '1,200']],
  [{ issueCode: 'amount_negative' }, ['-300', '−300', '(300)', -300]],
  [{ issueCode: 'amount_invalid' }, ['$300', '300+200', '300 200 50', 'так', 1e12]],
])('reads amounts as %o', (expected, cells) => {
  expectResults(parseHryvnias, cells, expected);
});

it.each([
  [{ value: '+380671234567' }, ['(067) 123-45-67', 671234567, 380671234567, '671234567.0']],
  [
    { issueCode: 'phone_invalid' },
    ['3,80671E+11', '6.71235E+08', '12345', '0671234567, 0501234567'],
  ],
])('reads phones as %o', (expected, cells) => {
  expectResults(parsePhone, cells, expected);
});

it('capitalizes a name that is typed in one letter case', () => {
  expectResults(parseName, ['МАР’ЯНА  КВІТКА-БІЛА', ' мар’яна квітка-біла'], {
    value: 'Мар’яна Квітка-Біла',
  });
});
