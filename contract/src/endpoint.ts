import { z } from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One HTTP route. The server serves it and the app calls it from this one description. */
export interface Endpoint {
  method: Method;
  path: string;
  summary: string;
  body?: z.ZodType;
  query?: z.ZodType;
  /** With no reply schema, the route answers 204. */
  reply?: z.ZodType;
}

/** One socket event and the record that it carries. */
export interface ServerEvent<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type SentOf<Schema> = Schema extends z.ZodType ? z.input<Schema> : undefined;
export type ParsedOf<Schema> = Schema extends z.ZodType ? z.output<Schema> : void;
export type ReplyOf<E extends Endpoint> = ParsedOf<E['reply']>;

/** What a caller passes to an endpoint: only the parts that the endpoint has. */
export type RequestOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E['body'] extends z.ZodType ? { body: SentOf<E['body']> } : { body?: undefined }) & {
    query?: SentOf<E['query']>;
  };

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

export const serverEvent = <Payload>(
  name: string,
  payload: z.ZodType<Payload>
): ServerEvent<Payload> => ({ name, payload });

export const pathTo = (route: Pick<Endpoint, 'path'>, params: object = {}): string =>
  route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? '')
  );

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The input field at fault, so that a form can show the message beside it. */
  field: z.string().optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
