import type { InputOf } from '@stepwell/domain/core/callable';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { completionsCsv, standingsCsv } from '@stepwell/domain/teams/csv';
import type { Person } from '@stepwell/domain/teams/person';
import { managersOf, roleIn, staffOf } from '@stepwell/domain/teams/roles';
import { standingRow } from '@stepwell/domain/teams/rows';
import { completionSchema, standingSchema } from '@stepwell/domain/teams/standing';
import { hardestConcepts, totalsOf } from '@stepwell/domain/teams/tally';
import { memberSchema, type Team } from '@stepwell/domain/teams/team';
import {
  EXPORT_ROWS,
  type dashboardView,
  type exportView,
  type membersView,
  type recordsView,
  type standingsView,
} from '@stepwell/domain/teams/views';
import type { Firestore } from 'firebase-admin/firestore';
import type { CorePorts } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { readOutline } from '../courses/store';
import { listStandings } from './listStandings';
import { upgradeNameKeys } from './nameKeys';
import { withCurrentNames } from './names';
import { listPeople, readPage } from './paging';
import { startDueRenewals } from './renewals';
import { renewedPasses } from './renewedPasses';
import { assignmentRefs, assignmentsOf, foundAssignment, teamRefs } from './store';
import { countMembers, readTally } from './tallies';
import { countReviews } from './waitingWork';

export async function withCounts(db: Firestore, team: Team, uid: string) {
  const [memberCount, reviews] = await Promise.all([
    countMembers(db, team.id),
    countReviews(db, team.id, uid),
  ]);
  const role = roleIn(team, uid) ?? 'assessor';
  const joinCode = role === 'manager' ? team.joinCode : null;
  return {
    ...team,
    role,
    joinCode,
    memberCount,
    managerCount: managersOf(team).length,
    reviewCount: reviews.others,
    needsSigner: reviews.own > 0 && staffOf(team).length === 1,
  };
}

/** An assessor is given neither the code nor the assignments. */
export async function readTeam(ports: CoursePorts, team: Team, _input: unknown, uid: string) {
  const { db, now } = ports;
  const refs = teamRefs(db, team.id);
  const [counted, assignments, own] = await Promise.all([
    withCounts(db, team, uid),
    roleIn(team, uid) === 'manager' ? assignmentsOf(db, team.id) : [],
    refs.members.doc(uid).get(),
    upgradeNameKeys(team, refs.team, [refs.members, refs.completions]),
  ]);
  await Promise.all(assignments.map((assignment) => startDueRenewals(ports, assignment)));
  return { ...counted, assignments, isMember: own.exists, today: ukDateOf(now()) };
}

/** A withdrawn assignment is shown as it stood on its last day. */
async function openAssignment({ db, now }: CorePorts, team: Team, id: string) {
  const refs = assignmentRefs(db, { teamId: team.id, id });
  const assignment = foundAssignment(await refs.assignment.get());
  await upgradeNameKeys(assignment, refs.assignment, [refs.standings]);
  return { ...refs, assignment, asOf: assignment.withdrawnOn ?? ukDateOf(now()) };
}

/** A closed team, or a withdrawn assignment, learns nothing new about the people who were in it. */
async function named<Row extends Person>(
  ports: CorePorts,
  endedOn: string | null,
  rows: Row[],
): Promise<Row[]> {
  return endedOn ? rows : withCurrentNames(ports, rows);
}

export async function readDashboard(ports: CorePorts, team: Team, input: InputOf<typeof dashboardView>) {
  const { assignment, tallies, asOf } = await openAssignment(ports, team, input.assignmentId);
  const [tally, outline] = await Promise.all([
    readTally(ports.db, tallies),
    readOutline(ports.db, assignment.courseId),
  ]);
  return { totals: totalsOf(tally, asOf), hardest: hardestConcepts(tally, outline) };
}

export async function readStandings(ports: CorePorts, team: Team, input: InputOf<typeof standingsView>) {
  const opened = await openAssignment(ports, team, input.assignmentId);
  const { rows, next } = await listStandings(ports.db, opened, input);
  return {
    rows: (await named(ports, opened.assignment.withdrawnOn, rows)).map((row) =>
      standingRow(row, opened.asOf),
    ),
    next,
  };
}

export async function readMembers(ports: CorePorts, team: Team, input: InputOf<typeof membersView>) {
  const { members } = teamRefs(ports.db, team.id);
  const { rows, next } = await listPeople(memberSchema, members, { ...input, order: ['sortName'] });
  return { rows: await named(ports, team.closedOn, rows), next };
}

export function readRecords({ db }: CorePorts, team: Team, input: InputOf<typeof recordsView>) {
  const { completions } = teamRefs(db, team.id);
  return listPeople(completionSchema, completions, { ...input, order: ['completedOn'], descending: true });
}

export async function readExport(
  ports: CorePorts,
  team: Team,
  { assignmentId, after }: InputOf<typeof exportView>,
) {
  const { db, now } = ports;
  const part = { after, size: EXPORT_ROWS };
  if (assignmentId === null) {
    const { completions } = teamRefs(db, team.id);
    const { rows, next } = await readPage(completionSchema, completions, { ...part, order: ['completedOn'] });
    const asOf = ukDateOf(now());
    return { csv: completionsCsv({ teamName: team.name, asOf }, rows), rowCount: rows.length, next, asOf };
  }
  const { assignment, standings, asOf } = await openAssignment(ports, team, assignmentId);
  const { rows, next } = await readPage(standingSchema, standings, { ...part, order: ['sortName'] });
  const table = (await named(ports, assignment.withdrawnOn, rows)).map((row) => standingRow(row, asOf));
  const heading = { teamName: team.name, title: assignment.title, asOf };
  const csv = standingsCsv(heading, table, await renewedPasses(db, assignment, table));
  return { csv, rowCount: rows.length, next, asOf };
}
