import { en } from '@/locales/en';
import { uk } from '@/locales/uk';

const PLURAL_SUFFIX = /_(zero|one|few|many|other)$/;

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [`${prefix}${key}`] : listKeys(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(messages) {
  return new Set(listKeys(messages).map((key) => key.replace(PLURAL_SUFFIX, '')));
}

it('has the same keys in English and Ukrainian', () => {
  expect([...listBaseKeys(uk)].sort()).toEqual([...listBaseKeys(en)].sort());
});

it('has every Ukrainian form of each English plural', () => {
  const ukrainianKeys = listKeys(uk);
  const expectedKeys = listKeys(en)
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => ['one', 'few', 'many', 'other'].map((form) => key.replace(/other$/, form)));

  expect(expectedKeys.filter((key) => !ukrainianKeys.includes(key))).toEqual([]);
});
