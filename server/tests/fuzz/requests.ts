import fc, { type Arbitrary } from 'fast-check';

import type { Facts, Wire } from './target';
import { anId, damaged, junk, text, toJson, valueFor, type Schema } from './values';
import type { Request } from '../access/table';

/** A route as the OpenAPI page describes it. */
export interface Operation {
  parameters?: { in: string; name: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

interface Part {
  name: string;
  fileName?: string;
  bytes: Uint8Array;
}

interface Draft {
  params: Record<string, unknown>;
  query: [string, unknown][];
  headers: Record<string, string>;
  json?: unknown;
  parts?: Part[];
  bytes?: Uint8Array;
  /** Applied to the encoded body. */
  spoil?: (body: Buffer) => Buffer;
}

export type Change = (draft: Draft) => Partial<Draft>;

const MEGABYTE = 1024 * 1024;
const MULTIPART = 'multipart/form-data; boundary=edge';

// prettier-ignore
const HEADERS: Record<string, string[]> = {
  authorization: ['', 'Bearer', 'Bearer a.b.c', 'Bearer e30.e30.', 'Basic \xff', `Bearer ${'a'.repeat(8000)}`],
  'content-type': ['', 'text/plain', 'application/json', 'application/json; charset=utf-16', 'application/octet-stream', 'multipart/form-data', 'multipart/form-data; boundary=', `multipart/form-data; boundary=${'e'.repeat(300)}`, MULTIPART, ';', '\xff/\xff'],
  'content-encoding': ['gzip', 'br'],
  'accept-encoding': ['br;q=x', '*;q=', ',,,'],
  range: ['bytes=', 'bytes=-0', 'bytes=-1', 'bytes=0-0', 'bytes=9-1', 'bytes=0-1,4-', `bytes=${'9'.repeat(400)}-`, `bytes=0-${'9'.repeat(400)}`, `bytes=-${'9'.repeat(400)}`, 'lines=1-2'],
  'if-range': ['"', '0'],
  'if-none-match': ['*', '"'],
  'if-match': ['"other"'],
  'if-modified-since': ['never'],
  'x-forwarded-for': ['', ',', 'not an address'],
  cookie: ['a'.repeat(20_000)],
};

const changing = <Value>(
  values: Arbitrary<Value>,
  change: (value: Value, draft: Draft) => Partial<Draft>
) =>
  // A failure then shows the value, and not only the function.
  values.map((value): Change =>
    Object.assign(draft => change(value, draft), {
      toString: () => fc.stringify(value).slice(0, 300),
    })
  );

const oneOf = (fields: [string, Arbitrary<unknown>][]) =>
  fc.oneof(...fields.map(([name, value]) => fc.tuple(fc.constant(name), value)));

const fieldsOf = ({ properties = {}, oneOf: kinds, anyOf }: Schema): [string, Schema][] => [
  ...Object.entries(properties),
  ...(kinds ?? anyOf ?? []).flatMap(fieldsOf),
];

/** One way to get a request wrong. Most leave it nearly right, so that it reaches the database. */
export const changesFor = (
  path: string,
  { parameters = [], requestBody }: Operation,
  sample: Request,
  facts: Facts
) => {
  const typed = ([name, schema]: [string, Schema]) =>
    [name, valueFor(schema, facts)] as [string, Arbitrary<unknown>];
  const fields = fieldsOf(requestBody?.content['application/json']?.schema ?? {}).map(typed);
  const queries = parameters
    .filter(one => one.in === 'query')
    .map(one => typed([one.name, one.schema]));
  const params = path.match(/(?<=:)\w+|\*/g) ?? [];
  const file = sample.file ?? (sample.bytes && Buffer.from(sample.bytes));
  const header = oneOf(
    Object.entries(HEADERS).map(([name, values]) => [name, fc.constantFrom(...values)])
  );
  const addQuery = (pair: [string, unknown], { query }: Draft) => ({ query: [...query, pair] });

  const ways: [weight: number, Arbitrary<Change>][] = [
    [
      2,
      changing(header, ([name, value], { headers }) => ({
        headers: { ...headers, [name]: value as string },
      })),
    ],
    [
      1,
      changing(
        fc.tuple(fc.constantFrom('cursor', 'id', 'u', 'exp', 'sig', '__proto__'), text),
        addQuery
      ),
    ],
    [1, changing(junk, json => ({ json, parts: undefined, bytes: undefined }))],
    [1, changing(fc.nat(300), at => ({ spoil: body => body.subarray(0, at) }))],
    [
      1,
      changing(fc.tuple(fc.nat(300), fc.nat(255)), ([at, byte]) => ({
        spoil: body =>
          Buffer.from(body.map((old, index) => (index === at % body.length ? byte : old))),
      })),
    ],
  ];
  if (params.length > 0) {
    const param = fc.tuple(fc.constantFrom(...params), fc.oneof(anId(facts), text));
    ways.push([
      2,
      changing(param, ([name, value], draft) => ({ params: { ...draft.params, [name]: value } })),
    ]);
  }
  if (queries.length > 0) {
    ways.push(
      [
        8,
        changing(oneOf(queries), (pair, { query }) => ({
          query: [...query.filter(([name]) => name !== pair[0]), pair],
        })),
      ],
      [1, changing(oneOf(queries), addQuery)]
    );
  }
  if (fields.length > 0) {
    ways.push([
      30,
      changing(oneOf(fields), ([name, value], { json }) => ({
        json: { ...(json as object), [name]: value },
      })),
    ]);
  }
  if (file) {
    const contents = fc.oneof(
      { arbitrary: damaged(file), weight: 6 },
      { arbitrary: damaged(facts.clip), weight: sample.file ? 3 : 0 },
      fc.uint8Array(),
      fc.constantFrom(3, 30).map(size => Buffer.concat([file], size * MEGABYTE))
    );
    const part = fc.record({
      name: fc.constantFrom('file', 'poster', '__proto__', ''),
      fileName: fc.option(text, { nil: undefined }),
      bytes: damaged(file),
    });
    ways.push([
      20,
      changing(contents, bytes =>
        sample.file ? { parts: [{ name: 'file', fileName: 'a', bytes }] } : { bytes }
      ),
    ]);
    if (sample.file) {
      ways.push(
        [
          4,
          changing(text, (fileName, { parts = [] }) => ({
            parts: parts.map(one => ({ ...one, fileName })),
          })),
        ],
        [
          4,
          changing(fc.tuple(part, fc.constantFrom(1, 1, 30)), ([one, count], { parts = [] }) => ({
            parts: [...parts, ...Array(count).fill(one)],
          })),
        ]
      );
    }
  }
  return fc.oneof(...ways.map(([weight, arbitrary]) => ({ weight, arbitrary })));
};

/** Unlike `encodeURIComponent`, this takes half of a surrogate pair, and sends it as broken UTF-8. */
const escape = (value: unknown): string =>
  (typeof value === 'string' ? value : String(JSON.stringify(value)))
    .slice(0, 20_000)
    .replace(/[^\w.~-]/gu, letter =>
      letter.isWellFormed() ? encodeURIComponent(letter) : '%ED%A0%80'
    );

const multipart = (parts: Part[]): Buffer =>
  Buffer.concat([
    ...parts.flatMap(({ name, fileName, bytes }) => {
      const named = fileName === undefined ? '' : `; filename="${fileName}"`;
      const head = `--edge\r\nContent-Disposition: form-data; name="${name}"${named}\r\n\r\n`;
      return [Buffer.from(head), bytes, Buffer.from('\r\n')];
    }),
    Buffer.from('--edge--\r\n'),
  ]);

const bodyOf = ({ parts, bytes, json }: Draft): [type?: string, body?: Buffer] => {
  if (parts) return [MULTIPART, multipart(parts)];
  if (bytes) return ['application/octet-stream', Buffer.from(bytes)];
  return json === undefined ? [] : ['application/json', Buffer.from(toJson(json))];
};

/** The sample request of a route, after the changes. */
export const wireOf = (
  route: string,
  sample: Request,
  facts: Facts,
  who: string,
  changes: Change[] = []
): Wire => {
  const valid: Draft = {
    params: { ...facts.params, ...sample.params },
    query: [...new URLSearchParams(sample.query)],
    headers: { authorization: `Bearer ${facts.tokens[who]}` },
    json: sample.json,
    parts: sample.file && [{ name: 'file', fileName: 'photo.jpg', bytes: sample.file }],
    bytes: sample.bytes && Buffer.from(sample.bytes),
  };
  const draft = changes.reduce((sofar, change) => ({ ...sofar, ...change(sofar) }), valid);
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:?(\*|(?<=:)\w+)/g, (_match, name) => escape(draft.params[name]));
  const query = draft.query.map(([name, value]) => `${name}=${escape(value)}`).join('&');
  const [type, body] = bodyOf(draft);
  return {
    method,
    path: `${path}?${query}`,
    headers: { ...(type && { 'content-type': type }), ...draft.headers },
    body: body && (draft.spoil?.(body) ?? body),
  };
};
