import fc from 'fast-check';

import { OPENAPI_DOCUMENT } from '../access/support/operations.js';

// Each list mixes invalid values with extreme valid ones, which pass validation and reach a service.

const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  '',
  'text',
  '\0',
  [],
  [null],
  [[]],
  {},
  { length: 1 },
];
const TEXTS = [
  ' ',
  'a\0b',
  '\ud800',
  '%',
  '_\\',
  "'",
  'a:* & !(',
  '{{count}} $t(a)',
  '__proto__',
  '😀',
  '\u0301',
  'ﷺ'.repeat(40),
  '25:61',
];
const NUMBERS = [
  -1,
  0,
  1,
  0.5,
  5e-324,
  32_768,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  'NaN',
  'Infinity',
];
const DATES = [
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '0000-01-01',
  '9999-12-31',
  '1900-01-01',
  '2099-12-31',
  '2028-02-29',
  '2027-03-28',
];
const INSTANTS = [
  ...DATES.map((date) => `${date}T01:30:00Z`),
  '2027-03-10T24:00:00Z',
  '2027-03-10T23:59:60Z',
  '2027-03-10T10:00:00.123456789012Z',
  '2027-03-10T10:00:00+99:99',
  '1900-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59-23:59',
];
const UNKNOWN_IDS = [
  '00000000-0000-0000-0000-000000000000',
  '7B1E6C1A-52F0-4C1D-9A57-0C5B1D2E3F40',
  '1',
];
const BOXES = [
  '-180,-90,180,90',
  '0,0,0,0',
  '179,0,-179,1',
  '31,51,30,50',
  '0,0,5e-324,5e-324',
  '1e999,0,0,0',
  ',,,',
];
const CURSORS = [
  '0',
  '-1',
  '9'.repeat(15),
  '9'.repeat(40),
  '1e999',
  'e30',
  'a\0b',
  '__',
  ...['ordered', 'filtered'].flatMap((strategy) =>
    [5e-324, 1e308, -1].map((sortKey) => `${strategy}_${sortKey}_${UNKNOWN_IDS[0]}`),
  ),
];

function resolveSchema(schema) {
  if (schema.$ref)
    return resolveSchema(OPENAPI_DOCUMENT.components.schemas[schema.$ref.split('/').at(-1)]);
  const [variant] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  return variant ? resolveSchema(variant) : schema;
}

function listNestedFields(path, schemaOrReference) {
  const schema = resolveSchema(schemaOrReference);
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return [
    { path: schema.format === 'binary' ? 'file' : path, schema },
    ...children.flatMap(([key, child]) => listNestedFields(`${path}.${key}`, child)),
  ];
}

/** Returns every input that `operation` declares, including the optional and the nested ones. */
export function listFields({ parameters = [], requestBody }) {
  return [
    ...parameters.flatMap(({ in: location, name, schema }) =>
      listNestedFields(`${location === 'path' ? 'params' : 'query'}.${name}`, schema),
    ),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
      listNestedFields('body', schema),
    ),
  ];
}

function listDamagedFiles({ name, content }) {
  const halfLength = Math.floor(content.length / 2);
  const contents = [
    Buffer.alloc(0),
    Buffer.alloc(64),
    content.subarray(0, halfLength),
    Buffer.from(content).fill(0xff, halfLength),
  ];
  return [
    undefined,
    { name: '../файл', content },
    ...contents.map((damagedContent) => ({ name, content: damagedContent })),
  ];
}

function listEdgeValues({ path, schema }, recordIds) {
  if (path === 'query.cursor') return CURSORS;
  if (path === 'query.bbox') return BOXES;
  if (path === 'query.month') return DATES.map((date) => date.slice(0, 7));
  if (schema.enum) return schema.enum;
  if (schema.format === 'uuid') return [...UNKNOWN_IDS, ...recordIds];
  if (schema.format === 'date') return DATES;
  if (schema.format === 'date-time') return INSTANTS;
  if (schema.type === 'boolean') return [true, false];
  if (schema.type === 'integer' || schema.type === 'number')
    return [...NUMBERS, schema.minimum, schema.maximum];
  if (schema.type !== 'string') return WRONG_TYPES;
  const { maxLength = 1_000 } = schema;
  return [...TEXTS, 'щ'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
}

/** Returns an arbitrary of `[path, value]` pairs, each replacing one of `fields` in `validInput`. */
export function createMutationArbitrary(fields, validInput, recordIds) {
  const createValueArbitrary = (field) =>
    field.path === 'file'
      ? fc.constantFrom(...listDamagedFiles(validInput.file))
      : fc.oneof(
          { weight: 3, arbitrary: fc.constantFrom(...listEdgeValues(field, recordIds)) },
          { weight: 1, arbitrary: fc.constantFrom(...WRONG_TYPES) },
        );
  return fc.oneof(
    ...fields.map((field) => fc.tuple(fc.constant(field.path), createValueArbitrary(field))),
  );
}
