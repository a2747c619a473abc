import { isSubset, minBy } from 'es-toolkit';

import { type AddressTerms, type NameTerms, parseSearchNames } from './addressTerms.js';
import type { Corrections } from './spelling.js';
import type { PlaceRow } from '../../models/places.js';
import { extractSearchWords } from '../../utils/searchWords.js';

/** Lower ranks first. For scale, the distance across Ukraine costs about 5. */
export const PENALTIES = {
  namedCity: -6,
  namedRegion: -6,
  formerName: 0.5,
  omittedWord: 0.7,
  prefix: 1,
  numberMismatch: 2,
  streetTypeMismatch: 2,
  typo: 3,
  unmatchedWord: 20,
};

export type MatchablePlace = Pick<
  PlaceRow,
  'placeType' | 'region' | 'searchNames' | 'searchCityNames'
>;

interface PlaceMatch {
  penalty: number;
  houseNumber: string | null;
  isPartialMatch: boolean;
}

interface WordMatch {
  penalty: number;
  unmatchedWords: string[];
}

/** Pairs each of `nameWords` with at most one of `typedWords`, exact matches first. */
function matchWords(
  nameWords: string[],
  typedWords: string[],
  corrections: Corrections,
): WordMatch {
  const omittedWords = [...nameWords];
  let unmatchedWords = typedWords;
  let penalty = 0;

  function pairWords(
    pairPenalty: number,
    isPair: (nameWord: string, typedWord: string) => boolean | undefined,
  ): void {
    unmatchedWords = unmatchedWords.filter((typedWord) => {
      const index = omittedWords.findIndex((nameWord) => isPair(nameWord, typedWord));
      if (index === -1) return true;
      omittedWords.splice(index, 1);
      penalty += pairPenalty;
      return false;
    });
  }

  pairWords(0, (nameWord, typedWord) => nameWord === typedWord);
  pairWords(PENALTIES.prefix, (nameWord, typedWord) => nameWord.startsWith(typedWord));
  pairWords(PENALTIES.typo, (nameWord, typedWord) =>
    corrections.get(typedWord)?.includes(nameWord),
  );
  return { penalty: penalty + omittedWords.length * PENALTIES.omittedWord, unmatchedWords };
}

/** The first typed number that is not part of the name is the house number. */
function matchNumbers(name: NameTerms, address: AddressTerms): Omit<PlaceMatch, 'isPartialMatch'> {
  const unmatchedNumbers = [...address.numbers];
  let mismatchCount = 0;
  for (const nameNumber of name.numbers) {
    const index = unmatchedNumbers.findIndex(({ value }) => value === nameNumber);
    if (index === -1) mismatchCount += 1;
    else unmatchedNumbers.splice(index, 1);
  }
  const [houseNumber, ...extraNumbers] = unmatchedNumbers;
  const mayBeOrdinal = houseNumber?.text.includes('-');
  mismatchCount += extraNumbers.length + (mayBeOrdinal ? 1 : 0);
  return {
    // `Садова 5` means house 5 sooner than `5-та Садова`.
    penalty: mismatchCount * PENALTIES.numberMismatch + name.numbers.length * PENALTIES.omittedWord,
    houseNumber: houseNumber?.text ?? null,
  };
}

function matchName(
  name: NameTerms,
  address: AddressTerms,
  cityMatch: WordMatch,
  corrections: Corrections,
): PlaceMatch[] {
  const { penalty, unmatchedWords } = matchWords(name.words, cityMatch.unmatchedWords, corrections);
  if (unmatchedWords.length === cityMatch.unmatchedWords.length) return [];
  const numberMatch = matchNumbers(name, address);
  const hasOtherStreetType = address.streetType && address.streetType !== name.streetType;
  return [
    {
      penalty:
        penalty +
        cityMatch.penalty +
        numberMatch.penalty +
        unmatchedWords.length * PENALTIES.unmatchedWord +
        (hasOtherStreetType ? PENALTIES.streetTypeMismatch : 0),
      houseNumber: numberMatch.houseNumber,
      isPartialMatch: unmatchedWords.length > 0,
    },
  ];
}

function penalizeFormerName<Match extends { penalty: number }>(
  match: Match,
  nameIndex: number,
): Match {
  return nameIndex === 0 ? match : { ...match, penalty: match.penalty + PENALTIES.formerName };
}

/** Lists the ways to read some of `typedWords`, or none, as the name of the place's city. */
function listCityMatches(
  place: MatchablePlace,
  typedWords: string[],
  corrections: Corrections,
): WordMatch[] {
  const cityNames = place.placeType === 'street' ? parseSearchNames(place.searchCityNames) : [];
  const cityMatches = cityNames
    .map(({ words }) => matchWords(words, typedWords, corrections))
    .map((match) => (match.penalty === 0 ? { ...match, penalty: PENALTIES.namedCity } : match))
    .map(penalizeFormerName)
    .filter(({ unmatchedWords }) => unmatchedWords.length < typedWords.length);
  return [{ penalty: 0, unmatchedWords: typedWords }, ...cityMatches];
}

/** Returns the best reading of `address` as `place`, or undefined if no word is in its name. */
export function matchPlace(
  place: MatchablePlace,
  address: AddressTerms,
  corrections: Corrections,
): PlaceMatch | undefined {
  const cityMatches = listCityMatches(place, address.words, corrections);
  const matches = parseSearchNames(place.searchNames).flatMap((name, nameIndex) =>
    cityMatches
      .flatMap((cityMatch) => matchName(name, address, cityMatch, corrections))
      .map((match) => penalizeFormerName(match, nameIndex)),
  );
  const match = minBy(matches, ({ penalty }) => penalty);
  if (!match) return undefined;

  if (address.regionWord && address.regionWord === extractSearchWords(place.region)[0]) {
    match.penalty += PENALTIES.namedRegion;
  }
  if (place.placeType === 'city') {
    match.houseNumber = null;
    // For an unlisted street, its city ranks above streets of that name elsewhere.
    if (match.isPartialMatch) match.penalty += PENALTIES.namedCity;
  }
  return match;
}

/** Returns whether `address` has every word of the place's name and of its city's name. */
export function isFullyNamed(place: MatchablePlace, address: AddressTerms): boolean {
  return [place.searchNames, place.searchCityNames].every((searchNames) =>
    parseSearchNames(searchNames).some(
      ({ words }) => words.length > 0 && isSubset(address.words, words),
    ),
  );
}
