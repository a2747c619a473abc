import { uniq } from 'es-toolkit';

import { extractSearchWords } from '../../utils/searchWords.js';

const MAX_QUERY_WORD_COUNT = 8;

const STREET_TYPE_SPELLINGS = {
  street: 'вулиця вулиці вул улица ул street str st',
  avenue: 'проспект просп пр avenue ave',
  lane: 'провулок пров переулок пер lane',
  boulevard: 'бульвар бульв бул boulevard blvd',
  square: 'площа площадь пл square sq',
  passage: 'проїзд проезд',
  highway: 'шосе highway',
  descent: 'узвіз спуск descent',
};
const STREET_TYPES_BY_WORD = new Map(
  Object.entries(STREET_TYPE_SPELLINGS).flatMap(([streetType, spellings]) =>
    extractSearchWords(spellings).map((word) => [word, streetType]),
  ),
);
const STOP_WORDS = new Set(extractSearchWords('місто село селище смт будинок буд україна ukraine'));

const REGION_PATTERN = /([\p{L}-]+)\s+(?:область|обл|oblast|region)(?!\p{L})/iu;
const DISTRICT_PATTERN = /[\p{L}'’-]+\s+(?:район|р-н)(?!\p{L})/giu;
const UNIT_PATTERN = /(?<!\p{L})(?:квартира|кв|офіс|оф|корпус|корп|поверх|apt|office)\.?\s*\d+/giu;
const POSTAL_CODE_PATTERN = /\d{5,}/g;
/** `22`, `22а`, `22-Б`, `22/1` and ordinals such as `1-ша`. */
const NUMBER_PATTERN = /\d+(?:-?\p{L}{1,3}(?!\p{L}))?(?:\/\d+\p{L}?)?/gu;

export interface NameTerms {
  words: string[];
  numbers: number[];
  streetType: string | undefined;
}

export interface AddressTerms extends Omit<NameTerms, 'numbers'> {
  numbers: { value: number; text: string }[];
  regionWord: string | undefined;
}

/** Classifies the output of `extractSearchWords`. Initials and stop words are dropped. */
function classifyWords(searchWords: string[]): NameTerms {
  const terms: NameTerms = { words: [], numbers: [], streetType: undefined };
  for (const word of searchWords) {
    if (STREET_TYPES_BY_WORD.has(word)) terms.streetType ??= STREET_TYPES_BY_WORD.get(word);
    else if (/^\d/.test(word)) terms.numbers.push(parseInt(word, 10));
    else if (word.length > 1 && !STOP_WORDS.has(word)) terms.words.push(word);
  }
  return terms;
}

/** Like `extractSearchWords`, with each number reduced to its leading digits. */
function extractNameWords(name: string): string[] {
  return extractSearchWords(
    name
      .replace(NUMBER_PATTERN, (text) => ` ${parseInt(text, 10)} `)
      .replace(/(?<!\p{L})б-р/iu, 'бульвар'),
  );
}

export function parseAddress(text: string): AddressTerms {
  const addressText = [REGION_PATTERN, DISTRICT_PATTERN, UNIT_PATTERN, POSTAL_CODE_PATTERN].reduce(
    (remainingText, pattern) => remainingText.replace(pattern, ' '),
    text,
  );
  const searchWords = extractNameWords(addressText);
  const { words, streetType } = classifyWords(searchWords);
  // On its own, a letter is the start of a name rather than an initial.
  const isSingleLetter = /^[a-z]$/.test(searchWords.join(' '));
  return {
    words: isSingleLetter ? searchWords : words.slice(0, MAX_QUERY_WORD_COUNT),
    streetType,
    numbers: (addressText.match(NUMBER_PATTERN) ?? []).map((numberText) => ({
      value: parseInt(numberText, 10),
      text: numberText,
    })),
    regionWord: extractSearchWords(REGION_PATTERN.exec(text)?.[1] ?? '')[0],
  };
}

/** Returns the value of `places.searchNames` or `places.searchCityNames`. */
export function formatSearchNames(names: string[]): string {
  return uniq(names.map((name) => extractNameWords(name).join(' '))).join('|');
}

export function parseSearchNames(searchNames: string): NameTerms[] {
  return searchNames.split('|').map((name) => classifyWords(name.split(' ')));
}
