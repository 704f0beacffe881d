import { Failure } from '@stepwell/domain/core/failure';
import type { Cursor, Page } from '@stepwell/domain/teams/cursor';
import { matchesSearch, prefixesToFind, type ListedPerson } from '@stepwell/domain/teams/person';
import { PAGE_ROWS } from '@stepwell/domain/teams/views';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** However few rows are kept, one page costs no more than this many pages of reads. */
const MOST_PAGES_SCANNED = 8;
/** A count of up to this many costs one read. */
const MOST_COUNTED = 1000;

interface Paging<Row> {
  /** The fields to sort by. */
  order: string[];
  descending?: boolean;
  after?: Cursor | null;
  size?: number;
  /** For what the query cannot say. A page can then be short, or empty, and still have a next one. */
  keeps?: (row: Row) => boolean;
}

/** One page of a query, which costs the same wherever it falls in the list. */
export async function readPage<Row>(
  schema: z.ZodType<Row>,
  query: Query,
  { order, descending, after = null, size = PAGE_ROWS, keeps = () => true }: Paging<Row>,
): Promise<Page<Row>> {
  if (after && after.values.length !== order.length)
    throw new Failure('invalid', 'That page is from another list. Go back to the first page.');
  const ordered = [...order, FieldPath.documentId()]
    .reduce<Query>((sorted, field) => sorted.orderBy(field, descending ? 'desc' : 'asc'), query)
    .limit(size + 1);

  const rows: Row[] = [];
  let next = after;
  for (let scanned = 0; scanned < MOST_PAGES_SCANNED; scanned += 1) {
    const { docs } = await (next ? ordered.startAfter(...next.values, next.id) : ordered).get();
    for (const stored of docs) {
      const row = schema.parse(stored.data());
      if (keeps(row)) {
        if (rows.length === size) return { rows, next };
        rows.push(row);
      }
      next = { values: order.map((field) => stored.get(field)), id: stored.id };
    }
    if (docs.length <= size) return { rows, next: null };
  }
  return { rows, next };
}

/** The database can look for only one word of a search, so it is given the one that fewest people have. */
async function narrowed(query: Query, search: string): Promise<Query> {
  const choices = prefixesToFind(search).map((prefix) => query.where('prefixes', 'array-contains', prefix));
  if (choices.length < 2) return choices[0] ?? query;
  const counts = await Promise.all(
    choices.map(async (choice) => (await choice.limit(MOST_COUNTED).count().get()).data().count),
  );
  return choices[counts.indexOf(Math.min(...counts))] ?? query;
}

interface Listing<Row> extends Paging<Row> {
  search: string;
  filter?: (query: Query) => Query;
}

/** A page of the people who match a search. Each order needs an index that starts with `prefixes`. */
export async function listPeople<Row extends ListedPerson>(
  schema: z.ZodType<Row>,
  people: Query,
  { search, filter = (query) => query, keeps, ...paging }: Listing<Row>,
): Promise<Page<Row>> {
  return readPage(schema, filter(await narrowed(people, search)), {
    ...paging,
    keeps: (row) => matchesSearch(row, search) && (keeps?.(row) ?? true),
  });
}
