import type { AddressTerms, NameTerms } from './addressTerms.js';
import type { Corrections } from './spelling.js';

// In `places.searchVector`, a prefix sets the city's words and the street type apart from the
// words and numbers of the place's own name.

const CITY_PREFIX = '@';
const STREET_TYPE_PREFIX = '=';

export function createPlaceVector(names: NameTerms[], cityNames: NameTerms[]): string {
  return [
    ...names.flatMap(({ words, numbers }) => [...words, ...numbers]),
    ...names.flatMap(({ streetType }) => (streetType ? STREET_TYPE_PREFIX + streetType : [])),
    ...cityNames.flatMap(({ words }) => words.map((word) => CITY_PREFIX + word)),
  ].join(' ');
}

function joinAlternatives(terms: string[]): string {
  return `(${terms.join(' | ')})`;
}

/**
 * Returns a `tsquery` for the places whose name or city has each of `words`, as a prefix or a
 * correction, and whose own name has at least one.
 */
export function createMatchTsquery(words: string[], corrections: Corrections): string {
  const termsByWord = words.map((word) => [`${word}:*`, ...(corrections.get(word) ?? [])]);
  const nameCondition = joinAlternatives(termsByWord.flat());
  if (words.length === 1) return nameCondition;
  const wordConditions = termsByWord.map((terms) =>
    joinAlternatives(terms.flatMap((term) => [term, CITY_PREFIX + term])),
  );
  return [...wordConditions, nameCondition].join(' & ');
}

/** Returns the `tsquery` values that order the candidates; null where `address` lacks the part. */
export function createRankingTsqueries({
  words,
  numbers,
  streetType,
}: AddressTerms): Record<string, string | null> {
  return {
    cityTsquery: joinAlternatives(words.map((word) => CITY_PREFIX + word)),
    exactTsquery: words.map((word) => joinAlternatives([word, CITY_PREFIX + word])).join(' & '),
    numberTsquery: numbers.map(({ value }) => value).join(' | ') || null,
    streetTypeTsquery: streetType ? STREET_TYPE_PREFIX + streetType : null,
  };
}
