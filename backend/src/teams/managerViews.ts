import type { InputOf } from '@stepwell/domain/core/callable';
import { addDays, type LocalDate } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { completionsCsv, standingsCsv } from '@stepwell/domain/teams/csv';
import type { Person } from '@stepwell/domain/teams/person';
import { managersOf, roleIn } from '@stepwell/domain/teams/roles';
import { standingRow } from '@stepwell/domain/teams/rows';
import {
  completionSchema,
  RENEWAL_NOTICE_DAYS,
  standingSchema,
  statusOf,
  type Standing,
  type Status,
} from '@stepwell/domain/teams/standing';
import { hardestConcepts, totalsOf } from '@stepwell/domain/teams/tally';
import { memberSchema, type Team } from '@stepwell/domain/teams/team';
import {
  EXPORT_ROWS,
  MAX_REVIEW_COUNT,
  type dashboardView,
  type exportView,
  type membersView,
  type recordsView,
  type standingsView,
} from '@stepwell/domain/teams/views';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import type { CorePorts } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { readOutline } from '../courses/store';
import { withCurrentNames } from './names';
import { listPeople, readPage } from './paging';
import { startDueRenewals } from './renewals';
import { assignmentRefs, assignmentsOf, foundAssignment, teamRefs } from './store';
import { countMembers, readTally } from './tallies';

export async function withCounts(db: Firestore, team: Team, uid: string) {
  const [memberCount, reviews] = await Promise.all([
    countMembers(db, team.id),
    teamRefs(db, team.id).reviews.limit(MAX_REVIEW_COUNT).count().get(),
  ]);
  const role = roleIn(team, uid) ?? 'assessor';
  const joinCode = role === 'manager' ? team.joinCode : null;
  return {
    ...team,
    role,
    joinCode,
    memberCount,
    managerCount: managersOf(team).length,
    reviewCount: reviews.data().count,
  };
}

/** An assessor is given neither the code nor the assignments. */
export async function readTeam(ports: CoursePorts, team: Team, _input: unknown, uid: string) {
  const { db, now } = ports;
  const [counted, assignments, own] = await Promise.all([
    withCounts(db, team, uid),
    roleIn(team, uid) === 'manager' ? assignmentsOf(db, team.id) : [],
    teamRefs(db, team.id).members.doc(uid).get(),
  ]);
  await Promise.all(assignments.map((assignment) => startDueRenewals(ports, assignment)));
  return { ...counted, assignments, isMember: own.exists, today: ukDateOf(now()) };
}

/** A withdrawn assignment is shown as it stood on its last day. */
async function openAssignment({ db, now }: CorePorts, team: Team, id: string) {
  const refs = assignmentRefs(db, { teamId: team.id, id });
  const assignment = foundAssignment(await refs.assignment.get());
  return { ...refs, assignment, asOf: assignment.withdrawnOn ?? ukDateOf(now()) };
}

/** A closed team learns nothing new about the people who were in it. */
async function named<Row extends Person>(ports: CorePorts, team: Team, rows: Row[]): Promise<Row[]> {
  return team.closedOn ? rows : withCurrentNames(ports, rows);
}

export async function readDashboard(ports: CorePorts, team: Team, input: InputOf<typeof dashboardView>) {
  const { assignment, tallies, asOf } = await openAssignment(ports, team, input.assignmentId);
  const [tally, outline] = await Promise.all([
    readTally(ports.db, tallies),
    readOutline(ports.db, assignment.courseId),
  ]);
  return { totals: totalsOf(tally, asOf), hardest: hardestConcepts(tally, outline) };
}

function withStatus(standings: CollectionReference, status: Status, asOf: LocalDate) {
  const byDate: Partial<Record<Status, Query>> = {
    overdue: standings.where('dueOn', '<', asOf),
    expiring: standings.where('dueOn', '>=', asOf).where('dueOn', '<=', addDays(asOf, RENEWAL_NOTICE_DAYS)),
  };
  return {
    within: byDate[status] ?? standings.where('stage', '==', status),
    keeps: (standing: Standing) => statusOf(standing, asOf) === status,
  };
}

export async function readStandings(ports: CorePorts, team: Team, input: InputOf<typeof standingsView>) {
  const { standings, asOf } = await openAssignment(ports, team, input.assignmentId);
  const filter = input.status && withStatus(standings, input.status, asOf);
  const { rows, more } = await listPeople(standingSchema, standings, { ...input, filter });
  return { rows: (await named(ports, team, rows)).map((row) => standingRow(row, asOf)), more };
}

export async function readMembers(ports: CorePorts, team: Team, input: InputOf<typeof membersView>) {
  const { rows, more } = await listPeople(memberSchema, teamRefs(ports.db, team.id).members, {
    ...input,
    sort: 'sortName',
  });
  return { rows: await named(ports, team, rows), more };
}

export function readRecords({ db }: CorePorts, team: Team, input: InputOf<typeof recordsView>) {
  const { completions } = teamRefs(db, team.id);
  return listPeople(completionSchema, completions, { ...input, sort: 'completedOn', descending: true });
}

export async function readExport(
  ports: CorePorts,
  team: Team,
  { assignmentId, page }: InputOf<typeof exportView>,
) {
  const { db, now } = ports;
  if (assignmentId === null) {
    const ordered = teamRefs(db, team.id).completions.orderBy('completedOn');
    const { rows, more } = await readPage(completionSchema, ordered, page, EXPORT_ROWS);
    return { csv: completionsCsv(rows), rowCount: rows.length, more, asOf: ukDateOf(now()) };
  }
  const { assignment, standings, asOf } = await openAssignment(ports, team, assignmentId);
  const { rows, more } = await readPage(standingSchema, standings.orderBy('sortName'), page, EXPORT_ROWS);
  const table = (await named(ports, team, rows)).map((row) => standingRow(row, asOf));
  return { csv: standingsCsv(assignment, table), rowCount: rows.length, more, asOf };
}
