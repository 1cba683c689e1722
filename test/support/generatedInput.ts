import { range } from 'es-toolkit';

/** Good values by the name of their field: ids of things that exist, and text that must have a certain form. */
export type Known = Record<string, unknown>;

const ODD_TEXT = ['', ' ', 'a\0b', '\ud83d', '__proto__', 'constructor', `%_\\'"<=,;\r\n`, '雨🌧\u202eİß'];
const ODD_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, -Number.MAX_VALUE];
const ODD_TIMES = [
  '0000-01-01T00:00:00+23:59',
  '0001-01-01T00:00:00Z',
  '1969-12-31T23:59:59.9999Z',
  '9999-12-31T23:59:59-23:59',
];
const NOBODY = '00000000-0000-0000-0000-000000000000';
const WRONG_TYPES = [null, true, 7, 'text', [], [[null]], {}, { toString: 1, length: 1e9 }];
const CURSORS = [['a\0', '\0'], [2 ** 53 - 1, ''], [-1, '\ud83d'], ['', ''], [1e300, 'a'], {}].map((position) =>
  Buffer.from(JSON.stringify(position)).toString('base64url'),
);
const ODD_BY_NAME = {
  cursor: CURSORS,
  timezone: ['Pacific/Kiritimati', 'australia/lord_howe', 'Etc/GMT+12', '+05:45'],
  first_run_local: ODD_TIMES.map((time) => time.slice(0, 16)).concat('2027-02-31T25:61'),
  ts: ODD_TIMES,
};

/** Stands for lists within lists, deeper than `JSON.stringify` can go. */
const DEEP = '<deep>';
const DEPTH = 20_000;

export const toJson = (value: unknown) =>
  JSON.stringify(value)?.replaceAll(`"${DEEP}"`, '['.repeat(DEPTH) + ']'.repeat(DEPTH));

const choicesOf = (schema) => schema.anyOf ?? schema.oneOf;
const singular = (name: string) => name.replace(/s$/, '');

/** A plain value that fits a JSON Schema. */
export function exampleOf(schema, known: Known, name = '') {
  if (Object.hasOwn(known, name)) return known[name];
  if (choicesOf(schema)) return exampleOf(choicesOf(schema)[0], known, name);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.type === 'object')
    return Object.fromEntries(
      (schema.required ?? []).map((key) => [key, exampleOf(schema.properties[key], known, key)]),
    );
  if (schema.prefixItems) return schema.prefixItems.map((item) => exampleOf(item, known));
  if (schema.type === 'array')
    return range(schema.minItems || 1).map(() => exampleOf(schema.items, known, singular(name)));
  if (schema.type === 'string') return known[singular(name)] ?? known[schema.format] ?? 'north paddock';
  return schema.type === 'boolean' ? true : Math.max(schema.minimum ?? 1, 1);
}

export function oddPathParts(good: string) {
  const nearMisses = [good.toUpperCase(), `${good}9999999999`, `${good}\0`].map(encodeURIComponent);
  return [...nearMisses, NOBODY, '%E0%A4%A', '__proto__', 'constructor', '-1', '0.5', '1e30'];
}

function oddStrings(schema, name: string, example: string, known: Known) {
  // An address is only ever that of the test's own listener.
  if (name === 'url') return ODD_TEXT.map((text) => `${example}/${text}`);
  if (schema.format === 'date-time') return ODD_TIMES;
  if (schema.format === 'uuid') return [NOBODY, example.toUpperCase(), known.site_id, known.device_id];
  const lengths = schema.maxLength ? [schema.maxLength, schema.maxLength + 1] : [5000];
  return [...ODD_TEXT, ...(ODD_BY_NAME[name] ?? []), `${example}9999999999`, ...lengths.map((n) => 'w'.repeat(n))];
}

function oddLists(schema, name: string, example: unknown[], known: Known) {
  const repeats = [0, 2, ...(schema.maxItems <= 200 ? [schema.maxItems, schema.maxItems + 1] : [])];
  return [
    ...repeats.map((count) => Array(count).fill(example[0])),
    ...variantsOf(schema.prefixItems?.[0] ?? schema.items, known, singular(name)).map((item) => example.with(0, item)),
  ];
}

function oddObjects(schema, example: object, known: Known) {
  const fields = Object.entries(schema.properties ?? { moisture: { type: 'number' } });
  return [
    ...(schema.properties ? ['__proto__', 'constructor'] : ODD_TEXT).map((key) => ({ ...example, [key]: 1 })),
    { ...example, extra: DEEP },
    ...(schema.properties?.from ? [{ ...example, from: ODD_TIMES[0], to: ODD_TIMES.at(-1) }] : []),
    ...fields.flatMap(([key, field]) =>
      [undefined, ...variantsOf(field, known, key)].map((value) => ({ ...example, [key]: value })),
    ),
  ];
}

function oddValues(schema, known: Known, name: string) {
  if (choicesOf(schema)) return choicesOf(schema).flatMap((choice) => oddValues(choice, known, name));
  if (schema.enum) return [...schema.enum.slice(0, 6), 'constructor'];
  if (!schema.type) return oddObjects(schema, {}, known);
  const example = exampleOf(schema, known, name);
  if (schema.type === 'object') return oddObjects(schema, example, known);
  if (schema.type === 'array') return oddLists(schema, name, example, known);
  if (schema.type === 'string') return [example, ...oddStrings(schema, name, String(example), known)];
  if (schema.type === 'boolean') return [false];
  const edges = [schema.minimum, schema.maximum].filter((edge) => edge !== undefined);
  return [...ODD_NUMBERS, ...edges.flatMap((edge) => [edge - 1, edge, edge + 1])];
}

/** The example with one part at a time made extreme, wrong or missing. */
export function variantsOf(schema, known: Known, name = ''): unknown[] {
  return [...oddValues(schema, known, name), ...WRONG_TYPES, DEEP];
}
