// Generators of what a confused client or a person's fingers might send.
import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const ODD_TEXT = [
  ...[
    '',
    ' ',
    '\n',
    '\0',
    'a\0b',
    '\ud83c',
    '🎈'.repeat(40),
    '\u202eabc',
    'İß',
    'a\r\nb',
    'x'.repeat(10_001),
  ],
  ...["O'Brien", '"', '\\', '%', '$1', '{a,b}', '<b>', '=1+1', '__proto__', 'constructor', 'null', 'NaN'],
];
const ODD_NUMBERS = [
  0,
  -1,
  1,
  4,
  0.5,
  100,
  101,
  1440,
  1e9,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e308,
];
const ODD_DAYS = [
  '0000-01-01',
  '1999-12-31',
  '2000-01-01',
  '2027-02-30',
  '2028-02-29',
  '2099-12-31',
  '9999-12-31',
];
const ODD_TIMES = [
  ...ODD_DAYS.flatMap((day) => [`${day}T00:00`, `${day}T23:59`]),
  // The clocks skip the first in New York, and repeat the second.
  ...[
    '2027-03-14T02:30',
    '2027-11-07T01:30',
    '2098-10-30T14:00',
    '2098-10-30T24:00',
    '2098-10-30T14:00Z',
    '25:61',
  ],
];

const text = fc.oneof(fc.constantFrom(...ODD_TEXT), fc.string({ unit: 'binary' }));

const anything = fc.oneof(
  text,
  fc.constantFrom(null, undefined, true, false, [], {}, [null], { toString: 1 }, UNKNOWN_ID, ...ODD_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values of about the right type, which get past the first check and on to the rules and the database. */
function nearMisses(name, schema, ids) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => nearMisses(name, option, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.const) return fc.constant(schema.const);
  if (schema.format === 'uuid') return fc.constantFrom(UNKNOWN_ID, ...ids, ids[0].toUpperCase());
  if (schema.format === 'date') return fc.constantFrom(...ODD_DAYS);
  if (/Local$|^time$/.test(name) && schema.type === 'string') return fc.constantFrom(...ODD_TIMES);
  if (schema.type === 'array') return fc.array(nearMisses(name, schema.items, ids), { maxLength: 3 });
  if (schema.type === 'object') return junkFields(schema, ids);
  const byType = { integer: fc.constantFrom(...ODD_NUMBERS), boolean: fc.boolean(), null: fc.constant(null) };
  return byType[schema.type] ?? text;
}

/** A few of a JSON schema's fields, each with a doubtful value. `ids` are real, and mostly of the wrong kind. */
export function junkFields(schema, ids) {
  const fields = (schema.oneOf ?? [schema]).flatMap(({ properties }) => Object.entries(properties));
  const entries = fields.map(([name, field]) =>
    fc.tuple(fc.constant(name), fc.oneof({ weight: 3, arbitrary: nearMisses(name, field, ids) }, anything)),
  );
  return fc.array(fc.oneof(...entries), { minLength: 1, maxLength: 3 }).map(Object.fromEntries);
}

export const junkParam = fc.oneof(
  text.map((typed) => encodeURIComponent(typed.toWellFormed().slice(0, 300))),
  fc.constantFrom(
    '%',
    '%zz',
    '%00',
    '%00.js',
    '%c3%28',
    'a%2Fb.js',
    `${'x'.repeat(300)}.js`,
    'index.html/a.js',
  ),
  fc.constantFrom(UNKNOWN_ID, '-1', '0000-00', '0000-01', '2000-01', '2027-13', '2099-12', '9999-12'),
);

export const junkQuery = fc
  .array(fc.tuple(fc.oneof(fc.constantFrom('lang', 'done', 'lang[]'), junkParam), junkParam), {
    maxLength: 4,
  })
  .map((pairs) => pairs.map((pair) => pair.join('=')).join('&'));

export const junkHeaders = fc.dictionary(
  fc.constantFrom(
    'accept',
    'accept-language',
    'accept-encoding',
    'cookie',
    'range',
    'if-match',
    'x-forwarded-for',
  ),
  fc.oneof(fc.string(), fc.constantFrom('*;q=0', 'bytes=999999999-', 'bunting_browser=%', 'es;q=x')),
  { maxKeys: 2 },
);

/** A body that may not be what its content type says, or anything at all. */
export const junkPayload = fc.record({
  type: fc.constantFrom(
    ...[
      'application/json',
      'application/json',
      'application/x-www-form-urlencoded',
      'text/plain',
      'image/png',
      ';',
    ],
    ...['multipart/form-data', 'multipart/form-data; boundary=x'],
  ),
  content: fc.oneof(
    anything.map((value) => JSON.stringify(value) ?? ''),
    junkQuery,
    fc.uint8Array(),
    fc.constantFrom(
      '{"title":',
      '['.repeat(50_000) + ']'.repeat(50_000),
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4 and no end',
      '--x\r\nContent-Disposition: form-data; name="kind"\r\nContent-Type: application/json\r\n\r\n{\r\n--x--',
    ),
  ),
});
