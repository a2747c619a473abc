import fc from 'fast-check';

import type { PlaceRecord } from '../src/services/places/placeFiles.js';

const ALPHABET = [...'абвгдеєжзиіїйклмнопрстуфхцчшщьюя'];
const ABBREVIATIONS = new Map([
  ['вулиця', 'вул.'],
  ['провулок', 'пров.'],
  ['проспект', 'просп.'],
  ['бульвар', 'бульв.'],
  ['площа', 'пл.'],
  ['vulytsia', 'st'],
  ['provulok', 'lane'],
  ['prospekt', 'ave'],
  ['bulvar', 'blvd'],
  ['ploshcha', 'sq'],
]);

/** The random choices that turn a street into the text that a person types. */
export const typingStyleArbitrary = fc.record({
  spelling: fc.constantFrom('plain', 'prefix', 'latin', 'alias', 'typo'),
  streetType: fc.constantFrom('full', 'abbreviated', 'omitted'),
  apostrophe: fc.constantFrom("'", '’', 'ʼ'),
  houseNumber: fc.option(fc.integer({ min: 1, max: 120 }), { freq: 2 }),
  isCityFirst: fc.boolean(),
  isReversed: fc.boolean(),
  isLowercase: fc.boolean(),
  typoKind: fc.constantFrom('insert', 'delete', 'replace', 'swap'),
  typoLetter: fc.constantFrom(...ALPHABET),
  letterIndex: fc.nat(1_000),
});
export type TypingStyle =
  typeof typingStyleArbitrary extends fc.Arbitrary<infer Style> ? Style : never;

function misspellWord(word: string, { typoKind, typoLetter, letterIndex }: TypingStyle): string {
  const index = letterIndex % Math.max(word.length - 1, 1);
  const [first = '', second = ''] = word.slice(index);
  const replacements = {
    insert: typoLetter + first + second,
    delete: second,
    replace: typoLetter + second,
    swap: second + first,
  };
  return word.slice(0, index) + replacements[typoKind] + word.slice(index + 2);
}

function spellWord(word: string, style: TypingStyle): string {
  if (style.spelling === 'typo') return misspellWord(word, style);
  return style.spelling === 'prefix'
    ? word.slice(0, Math.max(4, Math.ceil(word.length * 0.6)))
    : word;
}

function selectName(street: PlaceRecord, { spelling }: TypingStyle): string {
  if (spelling === 'latin') return street.nameEn;
  return (spelling === 'alias' && street.aliases[0]) || street.name;
}

/** A prefix or a typo applies to the longest word of the name. */
export function createAddressQuery(
  street: PlaceRecord,
  cityName: string,
  style: TypingStyle,
): string {
  const words = selectName(street, style).split(' ');
  const [longestWord] = words
    .filter((word) => !ABBREVIATIONS.has(word))
    .sort((first, second) => second.length - first.length);
  const typedWords = words.flatMap((word) => {
    const abbreviation = ABBREVIATIONS.get(word);
    if (abbreviation)
      return { full: [word], abbreviated: [abbreviation], omitted: [] }[style.streetType];
    return word === longestWord ? spellWord(word, style) : word;
  });
  if (style.isReversed) typedWords.reverse();
  if (style.houseNumber) typedWords.push(String(style.houseNumber));

  const streetText = typedWords.join(' ');
  const text = style.isCityFirst ? `${cityName} ${streetText}` : `${streetText}, ${cityName}`;
  return (style.isLowercase ? text.toLowerCase() : text).replace(/['’ʼ]/g, style.apostrophe);
}
