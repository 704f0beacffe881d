import { matchesSearch, prefixToFind, type ListedPerson } from '@stepwell/domain/teams/person';
import { PAGE_ROWS } from '@stepwell/domain/teams/views';
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { readEach } from './store';

interface Page<Row> {
  rows: Row[];
  more: boolean;
}

export async function readPage<Row>(
  schema: z.ZodType<Row>,
  ordered: Query,
  page: number,
  size = PAGE_ROWS,
): Promise<Page<Row>> {
  const rows = await readEach(schema, ordered.offset(page * size).limit(size + 1));
  return { rows: rows.slice(0, size), more: rows.length > size };
}

type Sortable = string | number | null;

interface Listing<Row, Field> {
  search: string;
  sort: Field;
  descending?: boolean;
  page: number;
  /** `within` holds every row that `keeps` accepts, and may hold others. */
  filter?: { within: Query; keeps: (row: Row) => boolean } | null;
}

/**
 * With no search or filter, the database sorts and only one page is read. Otherwise it narrows by one
 * field and the rest is done here, so any mix of search, filter and sort works with no composite index.
 */
export async function listPeople<Field extends string, Row extends ListedPerson & Record<Field, Sortable>>(
  schema: z.ZodType<Row>,
  collection: CollectionReference,
  { search, sort, descending, page, filter }: Listing<Row, Field>,
): Promise<Page<Row>> {
  const prefix = prefixToFind(search);
  const narrowed = prefix ? collection.where('prefixes', 'array-contains', prefix) : filter?.within;
  if (!narrowed) return readPage(schema, collection.orderBy(sort, descending ? 'desc' : 'asc'), page);

  const found = (await readEach(schema, narrowed))
    .filter((row) => matchesSearch(row, search) && (filter?.keeps(row) ?? true))
    .sort((a, b) => (descending ? -1 : 1) * compare(a[sort], b[sort]) || compare(a.sortName, b.sortName));
  const end = (page + 1) * PAGE_ROWS;
  return { rows: found.slice(end - PAGE_ROWS, end), more: found.length > end };
}

/** As the database does it, with null lowest. */
function compare(a: Sortable, b: Sortable): number {
  if (a === b) return 0;
  return a === null || (b !== null && a < b) ? -1 : 1;
}
