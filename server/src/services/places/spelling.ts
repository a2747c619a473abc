import { sql } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';

import type { Database } from '../../config/database.js';
import { placeWords } from '../../models/places.js';
import { insertRowsInBulk } from '../../utils/bulkInsert.js';
import { definePreparedQuery, UNNAMED_STATEMENT } from '../../utils/queries.js';
import { collapseRepeatedLetters } from '../../utils/searchWords.js';

// Symmetric-delete spelling correction: after an inserted, missing, wrong or swapped letter, the
// typed word and the intended one are equal once at most one letter is deleted from each.

const MIN_CORRECTABLE_LENGTH = 3;
/** The Latin spellings of single Cyrillic letters. */
const DIGRAPH_PATTERN = /shch|[zcs]h|ts|i[aue]/g;

/** The known words that are about one typo away from each typed word. */
export type Corrections = ReadonlyMap<string, string[]>;

function createDeletionVariants(word: string): string[] {
  const letters = [...word.matchAll(/./gu), ...word.matchAll(DIGRAPH_PATTERN)];
  const variants = letters.map(({ 0: letter, index }) =>
    collapseRepeatedLetters(word.slice(0, index) + word.slice(index + letter.length)),
  );
  return uniq([word, ...variants]);
}

export async function addToVocabulary(database: Database, words: string[]): Promise<void> {
  const storedRows = await database.select({ word: placeWords.word }).from(placeWords);
  const newWords = difference(
    words,
    storedRows.map(({ word }) => word),
  );
  const rows = newWords.map((word) => ({ word, deletionVariants: createDeletionVariants(word) }));
  await insertRowsInBulk(database, placeWords, rows);
}

const getSimilarWordsQuery = definePreparedQuery((database) =>
  database
    .selectDistinct({ word: placeWords.word })
    .from(placeWords)
    // With one `&&` condition the planner overestimates the matches and scans the table.
    .innerJoin(
      sql`unnest(${sql.placeholder('variants')}::text[]) as variant`,
      sql`${placeWords.deletionVariants} @> array[variant]`,
    )
    .prepare(UNNAMED_STATEMENT),
);

export async function findCorrections(
  database: Database,
  typedWords: string[],
): Promise<Corrections> {
  const words = typedWords.filter((word) => word.length >= MIN_CORRECTABLE_LENGTH);
  const rows = await getSimilarWordsQuery(database).execute({
    variants: words.flatMap(createDeletionVariants),
  });
  const knownWords = rows.map(({ word }) => ({ word, variants: createDeletionVariants(word) }));
  return new Map(
    words.map((typedWord) => {
      const typedVariants = new Set(createDeletionVariants(typedWord));
      const similarWords = knownWords.filter(({ variants }) =>
        variants.some((variant) => typedVariants.has(variant)),
      );
      return [typedWord, similarWords.map(({ word }) => word)];
    }),
  );
}
