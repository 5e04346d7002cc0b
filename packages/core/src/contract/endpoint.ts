import { z } from 'zod';

/** Who may call: anyone, a signed-in customer, or a partner with its key. */
export type Access = 'public' | 'customer' | 'driver' | 'support';

/** One HTTP call. The server's routes, every client and the OpenAPI document derive from these. */
export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  readonly path: string;
  readonly access: Access;
  readonly summary: string;
  readonly params?: z.ZodType;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  readonly reply: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler receives, once checked and normalised. */
export type ParsedInputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;
/** The trailing arguments of a client call: nothing when the endpoint takes no input. */
export type ArgumentsOf<E extends Endpoint> = [Part & keyof E] extends [never]
  ? []
  : [input: InputOf<E>];

export type Endpoints = Record<string, Endpoint>;

/** The path and query string for a call. */
export function urlOf(endpoint: Endpoint, input: { params?: unknown; query?: unknown }): string {
  const params = new Map(Object.entries(input.params ?? {}));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params.get(name))),
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

export const idSchema = z.uuid('That is not a valid id.');
export const idParams = z.object({ id: idSchema });

/** An instant in ISO 8601, with `Z` or an offset. */
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Give a time such as 2027-01-06T14:30:00+08:00.',
});

export const doneSchema = z.object({ done: z.literal(true) });
/** The reply of a call that has nothing else to say. */
export const DONE = { done: true } as const;

export const pageQuery = z.object({
  cursor: z.string().max(100).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
