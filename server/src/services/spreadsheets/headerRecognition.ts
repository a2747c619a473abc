import { type Cell, getComparisonKey } from './sheets.js';
import type { ImportField } from '../../schemas/imports.js';

const MAX_HEADER_LENGTH = 80;

/** Words that say whose name a column holds, as in `Student name` and `ПІБ дитини`. */
const STUDENT_WORDS =
  /^(students?|childs?|pupils?|participants?|members?|athletes?|учень|учня|учні|учениц[яіаы]|учасника?|дитин[аи]|вихован(ець|ця)|спортсмена?|ученика?|участника?|реб[её]н(ок|ка))$/;

/** English, Ukrainian and Russian headers. The first match wins. */
const FIELD_PATTERNS: [ImportField, RegExp][] = [
  ['lastName', /^(surname|(last|family) ?name|прізвище|фамилия)$/],
  ['firstName', /^((first|given) ?name|імя|имя)$/],
  ['middleName', /^(middle ?name|patronymic|по батькові|отчество)$/],
  [
    'name',
    /^((full ?)?name|name (and )?surname|surname (and )?(first )?name|п ?і ?[бп]|ф ?и ?о?|повне імя|полное имя|(прізвище (та |[ій] )?імя|імя (та |[ій] )?прізвище)( по батькові)?|(фамилия (и )?имя|имя (и )?фамилия)( отчество)?)$/,
  ],
  [
    'ignored',
    /coach|teacher|тренер|викладач|педагог|place|місце|место|свідоцтв|свидетельств|кров|здоров/,
  ],
  // The dates of documents and payments would otherwise be taken for a pass's expiry date.
  [
    'ignored',
    /medical|insurance|довідк|справк|страхов|страхув|огляд|осмотр|догов[іо]р|(термін|срок) (оплат|сплат|погаш)/,
  ],
  ['guardianEmail', /mail|пошт[аи]|почт[аы]|[еі]мейл|електронна/],
  ['guardianPhone', /phone|mobile|телефон|(^| )(tel|тел|моб)( |$)|мобільний|мобильный/],
  ['birthDate', /birth|^born$|^d ?o ?b$|народж|рожд|^дата нар$|^д ?[нр]$/],
  ['openingDebt', /debt|\bowe[sd]\b|arrears|борг|долг|задолж/],
  [
    'passValidTo',
    /expir|valid ?(to|until|till)|pass (until|end)|(абонемент|діє|дійсний|действует|действителен) до|термін|срок|закінчення|окончани/,
  ],
  [
    'passVisitsLeft',
    /(visits|classes|lessons) ?(left|remaining)|remaining (visits|classes|lessons)|^pass visits$|(залиш|остат|остал).*(занят|відвід|візит|посещ|абонемент)|(занят|відвід|візит|посещ|абонемент).*(залиш|остат|остал)/,
  ],
  [
    'guardianName',
    /guardian|parent|mother|father|батьк(и|ів|о|а)( |$)|мам[аиы]|мат(и|ері|ь)( |$)|тато|опікун|родител|опекун|контактн(а особа|ое лицо)/,
  ],
  ['group', /^(group( ?name)?|team|(назва |название )?груп+[аиы]|команда)$/],
  ['status', /^(status|статус)$/],
];

export const NAME_FIELDS: ImportField[] = ['name', 'lastName', 'firstName'];

export function findNameIndex(fields: ImportField[]): number {
  return fields.findIndex((field) => NAME_FIELDS.includes(field));
}

export function recognizeField(header: Cell = ''): ImportField {
  if (String(header).length > MAX_HEADER_LENGTH) return 'ignored';
  const words: string[] = getComparisonKey(header).match(/[\p{L}\d]+/gu) ?? [];
  const text = words.filter((word) => !STUDENT_WORDS.test(word)).join(' ');
  if (!text) return words.length > 0 ? 'name' : 'ignored';
  return FIELD_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'ignored';
}

/** Of several columns with one field, the first one gets it. */
export function recognizeFields(headers: Cell[]): ImportField[] {
  return headers
    .map(recognizeField)
    .map((field, index, fields) => (fields.indexOf(field) === index ? field : 'ignored'));
}
