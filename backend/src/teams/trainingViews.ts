import type { InputOf } from '@stepwell/domain/core/callable';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { leaverSchema } from '@stepwell/domain/teams/leaving';
import { standingRow } from '@stepwell/domain/teams/rows';
import { standingSchema } from '@stepwell/domain/teams/standing';
import { totalsOf } from '@stepwell/domain/teams/tally';
import type { Team } from '@stepwell/domain/teams/team';
import type { gridView, leaversView } from '@stepwell/domain/teams/trainingViews';
import { parsedById, readAll } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { readMembers } from './managerViews';
import { listPeople } from './paging';
import { assignmentRefs, assignmentsOf, teamRefs } from './store';
import { readTally } from './tallies';

/** One page of members against every open assignment, oldest first. */
export async function readGrid(ports: CorePorts, team: Team, input: InputOf<typeof gridView>) {
  const { db, now } = ports;
  const today = ukDateOf(now());
  const [{ rows: people, next }, assignments] = await Promise.all([
    readMembers(ports, team, { ...input, view: 'members' }),
    assignmentsOf(db, team.id),
  ]);
  const open = assignments.filter(({ withdrawnOn }) => !withdrawnOn).reverse();
  const courses = await Promise.all(
    open.map(async (assignment) => {
      const { standings, tallies } = assignmentRefs(db, assignment);
      const refs = people.map(({ uid }) => standings.doc(uid));
      const [stored, tally] = await Promise.all([readAll(db, refs), readTally(db, tallies)]);
      return { ...assignment, standings: parsedById(standingSchema, stored), totals: totalsOf(tally, today) };
    }),
  );
  const rows = people.map((person) => ({
    ...person,
    cells: courses.map(({ standings: { [person.uid]: standing } }) =>
      standing ? standingRow(standing, today) : null,
    ),
  }));
  return { courses, rows, next };
}

export function readLeavers({ db }: CorePorts, team: Team, input: InputOf<typeof leaversView>) {
  return listPeople(leaverSchema, teamRefs(db, team.id).leavers, { ...input, order: ['sortName'] });
}
