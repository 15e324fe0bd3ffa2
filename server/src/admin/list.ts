import { z } from '@hono/zod-openapi';
import { asc, desc, ilike, or, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

import { createTextSchema, describeJson, invalidRequestResponse } from '../http/schemas.ts';

const MAX_PAGE_SIZE = 1000;

function parseJsonParameter(text: unknown, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected JSON' });
    return z.NEVER;
  }
}

export function createJsonParameterSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.string().transform(parseJsonParameter).pipe(schema).openapi({ type: 'string' });
}

const rangeSchema = z
  .tuple([z.int32().min(0), z.int32().min(0)])
  .refine(
    ([first, last]) => first <= last && last - first < MAX_PAGE_SIZE,
    `Expected [first, last] with at most ${MAX_PAGE_SIZE} rows`,
  );

export const searchTextSchema = createTextSchema(0, 200).optional();

/** The query that ra-data-simple-rest sends for a list. The first of `sortFields` is the default. */
export function createListQuerySchema<const Field extends string, Filter extends z.ZodObject>(
  sortFields: [Field, ...Field[]],
  filterSchema: Filter,
) {
  const sortSchema = z.tuple([z.enum(sortFields), z.enum(['ASC', 'DESC'])]);
  return z.object({
    sort: createJsonParameterSchema(sortSchema).prefault(JSON.stringify([sortFields[0], 'DESC'])),
    range: createJsonParameterSchema(rangeSchema).prefault('[0,24]'),
    filter: createJsonParameterSchema(filterSchema).prefault('{}'),
  });
}

export function describeList<Schema extends z.ZodType>(itemSchema: Schema) {
  return {
    200: describeJson(z.array(itemSchema), 'One page. X-Total-Count gives the number of matches.'),
    ...invalidRequestResponse,
  };
}

interface ListQuery<Field extends string> {
  sort: [Field, 'ASC' | 'DESC'];
  range: [number, number];
}

interface PageableSelect<Row> {
  orderBy(...columns: SQL[]): {
    limit(rowCount: number): { offset(rowCount: number): PromiseLike<Row[]> };
  };
}

interface ListSource<Field extends string, Row> {
  /** Selects every match. */
  matches: PageableSelect<Row>;
  matchCount: PromiseLike<number>;
  /** A table, or an object with a column per sort field. Its `id` breaks ties. */
  sortColumns: Record<Field | 'id', SQLWrapper>;
}

/** Returns the rows that `query` asks for, and the response headers that give the total count. */
export async function selectPage<Field extends string, Row>(
  { sort: [field, order], range: [first, last] }: ListQuery<Field>,
  { matches, matchCount, sortColumns }: ListSource<NoInfer<Field>, Row>,
) {
  const direction = order === 'ASC' ? asc : desc;
  const [rows, totalCount] = await Promise.all([
    matches
      .orderBy(direction(sortColumns[field]), direction(sortColumns.id))
      .limit(last - first + 1)
      .offset(first),
    matchCount,
  ]);
  return { rows, headers: { 'X-Total-Count': String(totalCount) } };
}

/** Matches rows in which one of `columns` contains `text` literally, in any letter case. */
export function matchSearchText(text: string | undefined, columns: Column[]): SQL | undefined {
  if (!text) {
    return undefined;
  }
  const pattern = `%${text.replaceAll(/[\\%_]/g, '\\$&')}%`;
  return or(...columns.map((column) => ilike(column, pattern)));
}
