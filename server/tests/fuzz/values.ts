import fc, { type Arbitrary } from 'fast-check';

import type { Facts } from './target';

export interface Schema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  properties?: Record<string, Schema>;
  items?: Schema;
  anyOf?: Schema[];
  oneOf?: Schema[];
}

/** JSON that `JSON.stringify` cannot write, by a stand-in that it can. */
const RAW_JSON = {
  '<too large>': '1e999',
  '<too long>': '9'.repeat(400),
  '<deep array>': '['.repeat(50_000) + ']'.repeat(50_000),
  '<deep object>': `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  '<prototype>': '{"__proto__":{"role":"teacher"}}',
  '<constructor>': '{"constructor":{"prototype":{"role":"teacher"}}}',
};

export const toJson = (value: unknown): string =>
  JSON.stringify(value).replace(/"(<[a-z ]+>)"/g, (whole, name) => RAW_JSON[name] ?? whole);

const long = fc
  .tuple(
    fc.constantFrom('a', ' ', '1', '\n', '"', '(', 'a,', 'a@', '\u0301', '👨‍👩‍👧', '\uFDFA'),
    fc.constantFrom(59, 201, 3000, 30_000, 300_000)
  )
  .map(([piece, count]) => piece.repeat(count));

const oddText = fc.constantFrom(
  ...['', ' ', '\0', 'a\0b', '\uD800', 'a\uDC00b', '\uFFFF', '\u200B', '\u202E', '\r\n', 'İ', '%'],
  ...['__proto__', 'constructor', 'null', '..', '../school.db', "' or 1=1 --", '\\', '$&', '$1'],
  ...['name,lat,lng\nA,1e999,NaN', 'name,lat,lng\n\uD800,1,1e-400', 'name,group\n\uD800,\uDC00'],
  ...['name,lat,lng\nA,1,1\nA,1,1', 'name,group\n__proto__,constructor\n,', '"', 'https://\0']
);

export const text = fc.oneof(
  { arbitrary: oddText, weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 2 },
  { arbitrary: fc.string(), weight: 2 },
  long
);

const number = fc.oneof(
  fc.constantFrom(
    0,
    -0,
    1,
    -1,
    0.5,
    1e-320,
    2 ** 31 - 1,
    2 ** 31,
    2 ** 53 - 1,
    2 ** 63,
    1e308,
    -1e308
  ),
  fc.integer({ min: -200, max: 200_000 }),
  fc.double({ noNaN: true, noDefaultInfinity: true })
);

const time = (now: number) =>
  fc.oneof(
    fc.constantFrom(
      ...['0000-01-01T00:00:00+23:59', '0001-01-01T00:00:00Z', '1969-12-31T23:59:59.999Z'],
      ...['9999-12-31T23:59:59-23:59', '9999-12-31T23:00:00Z', '2027-02-30T00:00:00Z'],
      ...['+275760-09-13T00:00:00Z', '2027-01-01T00:00:00.123456789123Z', '2016-12-31T23:59:60Z']
    ),
    fc.integer({ min: -1e5, max: 1e5 }).map(ms => new Date(now + ms).toISOString()),
    fc.integer({ min: -1e10, max: 1e10 }).map(ms => new Date(now + ms).toISOString())
  );

/** Mostly the id of something, and so mostly of the wrong kind of thing. */
export const anId = ({ ids }: Facts) =>
  fc.oneof({ arbitrary: fc.nat(ids.length - 1).map(at => ids[at]), weight: 3 }, fc.uuid());

export const junk = fc.oneof(
  fc.constantFrom(null, true, [], {}, [null], undefined, ...Object.keys(RAW_JSON)),
  fc.jsonValue({ maxDepth: 2 }),
  number,
  text
);

const ofType = (schema: Schema, facts: Facts): Arbitrary<unknown> => {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(choice => ofType(choice, facts)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return anId(facts);
  if (schema.format === 'date-time') return time(facts.now);
  if (schema.format === 'date') return time(facts.now).map(iso => iso.slice(0, 10));
  if (schema.pattern && !/\(\?[=!<]|\\p/.test(schema.pattern))
    return fc.stringMatching(new RegExp(schema.pattern));

  switch ([schema.type].flat()[0]) {
    case 'string':
      return text;
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number': {
      const { minimum = -1e9, maximum = 1e9 } = schema;
      const within = fc.double({ min: minimum, max: maximum, noNaN: true });
      return fc.oneof(fc.constantFrom(minimum, maximum), within, within.map(Math.round), number);
    }
    case 'array': {
      const item = valueFor(schema.items ?? {}, facts);
      const copies = fc.tuple(item, fc.constantFrom(2, 200, 5000));
      return fc.oneof(
        { arbitrary: fc.array(item, { maxLength: 4 }), weight: 3 },
        copies.map(([one, count]) =>
          Array(JSON.stringify([one]).length > 1000 ? 2 : count).fill(one)
        )
      );
    }
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, part]) => [
            name,
            valueFor(part, facts),
          ])
        )
      );
    default:
      return junk;
  }
};

/** Mostly of the right type, at its edges, since only that gets past validation. */
export const valueFor = (schema: Schema, facts: Facts): Arbitrary<unknown> =>
  fc.oneof({ arbitrary: ofType(schema, facts), weight: 6 }, junk);

/** Overwrites some bytes, most often in the headers at either end, and may cut the rest off. */
export const damaged = (file: Uint8Array): Arbitrary<Buffer> => {
  const last = Math.max(0, file.length - 1);
  const near = fc.nat(Math.min(last, 1500));
  const place = fc.oneof(
    near,
    near.map(back => last - back),
    fc.nat(last)
  );
  const patch = fc.oneof(
    fc.constantFrom([0, 0, 0, 0], [0, 0, 0, 1], [127, 255, 255, 255], [255, 255, 255, 255]),
    fc.array(fc.nat(255), { minLength: 1, maxLength: 4 })
  );
  return fc
    .tuple(
      fc.array(fc.tuple(place, patch), { maxLength: 6 }),
      fc.oneof({ arbitrary: fc.constant(Infinity), weight: 5 }, place)
    )
    .map(([patches, length]) => {
      const copy = Buffer.from(file);
      for (const [at, bytes] of patches) Buffer.from(bytes).copy(copy, at);
      return copy.subarray(0, length);
    });
};
