/** Generators of what no field should be given, and of sound calls with one part spoilt. */

import fc from 'fast-check';

export const MARKUP = [
  '<img src=x onerror=alert(1)>',
  "Robert'); drop table racers; --",
  '=SUM(A1:A9)',
  '\u001b[2J\u001b]0;title\u0007',
  '$1 $$ %s %I \\ {a,"b"} \\u0000',
  'one\r\nBcc: two@example.com',
  '\u202eevil 🏁\u2028line',
  '__proto__',
];

const AWKWARD_TEXT = [
  ...MARKUP,
  ...['', ' ', '\0', 'constructor', 'null', '-1', '1e999', '9'.repeat(30), 'a.b', 'x'.repeat(3000)],
  ...[
    '0000-01-01',
    '2025-02-30',
    '9999-12-31',
    '0000-01-01T00:00:00+23:59',
    '2025-06-14T24:00:00Z',
  ],
  ...['9999-12-31T23:59:59.999999999-23:59', '2016-12-31T23:59:60Z', '2025-06-14T09:00Z'],
  ...['00000000-0000-0000-0000-000000000000', 'open', 'r23', 'open-23', 'vet-m1', 'promoter'],
];

/** Any text that an address can carry. */
export const anyText = fc.oneof(fc.constantFrom(...AWKWARD_TEXT), fc.string({ unit: 'binary' }));

const anyValue = fc.oneof(
  { arbitrary: anyText, weight: 3 },
  fc.constantFrom(undefined, null, '\ud83c', 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, true, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The value with one part, at any depth, replaced, left out or repeated. */
export function spoilt(value) {
  if (typeof value !== 'object' || value === null) return anyValue;
  const isList = Array.isArray(value);
  const deeper = fc
    .constantFrom(...Object.keys(value), ...(isList ? [0] : ['at', 'editedAt']))
    .chain((key) =>
      spoilt(value[key]).map((part) => Object.assign(isList ? [] : {}, value, { [key]: part })),
    );
  const repeated = isList ? [fc.constant([...value, ...value])] : [];
  return fc.oneof({ arbitrary: deeper, weight: 10 }, anyValue, ...repeated);
}

export const oddHeaders = fc.dictionary(
  fc.constantFrom(
    ...['authorization', 'content-type', 'content-encoding', 'idempotency-key'],
    ...['if-none-match', 'accept-encoding', 'x-forwarded-for', 'origin'],
  ),
  fc.oneof(fc.string(), fc.constantFrom('text/plain', 'gzip', '*', 'Bearer', 'Bearer é')),
  { minKeys: 1, maxKeys: 2 },
);

export const rawBodies = fc
  .oneof(
    fc.uint8Array(),
    fc.constantFrom('{"__proto__":{}}', `${'['.repeat(30_000)}${']'.repeat(30_000)}`),
  )
  .map((bytes) => Buffer.from(bytes));
