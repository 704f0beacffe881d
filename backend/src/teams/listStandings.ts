import type { InputOf } from '@stepwell/domain/core/callable';
import { addDays, type LocalDate } from '@stepwell/domain/core/dates';
import type { Assignment } from '@stepwell/domain/teams/assignment';
import type { Page, Sortable } from '@stepwell/domain/teams/cursor';
import { prefixesToFind } from '@stepwell/domain/teams/person';
import {
  RENEWAL_NOTICE_DAYS,
  stageSchema,
  standingSchema,
  statusOf,
  type Standing,
  type Status,
} from '@stepwell/domain/teams/standing';
import type { standingsView } from '@stepwell/domain/teams/views';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { listPeople } from './paging';
import { assignmentRefs } from './store';

/** A status is a stage and a range of due dates, so one index for each order serves them all. */
function withStatus(standings: Query, status: Status, { renewMonths }: Assignment, asOf: LocalDate): Query {
  const passed = standings.where('stage', '==', 'passed');
  const lastExpiring = addDays(asOf, RENEWAL_NOTICE_DAYS);
  switch (status) {
    case 'overdue':
      return standings.where('stage', 'in', stageSchema.options).where('dueOn', '<', asOf);
    case 'expiring':
      return passed.where('dueOn', '>=', asOf).where('dueOn', '<=', lastExpiring);
    case 'passed':
      return renewMonths ? passed.where('dueOn', '>', lastExpiring) : passed;
    default:
      return standings.where('stage', '==', status).where('dueOn', '>=', asOf);
  }
}

/** As the database does it, with null lowest. */
function compare(a: Sortable, b: Sortable): number {
  if (a === b) return 0;
  return a === null || (b !== null && a < b) ? -1 : 1;
}

/**
 * A search is indexed by name only, because an index of every prefix by score would be rewritten at each sync.
 * Matches that fit on one page are then sorted here.
 */
export async function listStandings(
  db: Firestore,
  { assignment, asOf }: { assignment: Assignment; asOf: LocalDate },
  { search, status, sort, descending, after }: InputOf<typeof standingsView>,
): Promise<Page<Standing>> {
  const searching = prefixesToFind(search).length > 0;
  const first = searching ? 'sortName' : sort;
  const page = await listPeople(standingSchema, assignmentRefs(db, assignment).standings, {
    search,
    after,
    order: status && first !== 'dueOn' ? [first, 'dueOn'] : [first],
    descending: descending && !searching,
    ...(status && {
      filter: (standings) => withStatus(standings, status, assignment, asOf),
      keeps: (standing) => statusOf(standing, asOf) === status,
    }),
  });
  if (!after && !page.next) {
    page.rows.sort(
      (a, b) => (descending ? -1 : 1) * compare(a[sort], b[sort]) || compare(a.sortName, b.sortName),
    );
  }
  return page;
}
