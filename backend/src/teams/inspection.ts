import type { InputOf } from '@stepwell/domain/core/callable';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { observationSchema } from '@stepwell/domain/teams/observation';
import type { inspectionView } from '@stepwell/domain/teams/recordViews';
import { completionSchema } from '@stepwell/domain/teams/standing';
import type { Team } from '@stepwell/domain/teams/team';
import type { CorePorts } from '../core/endpoint';
import { namedStaff } from './names';
import { listPeople } from './paging';
import { teamRefs } from './store';

export async function readInspection(
  { db, now }: CorePorts,
  team: Team,
  input: InputOf<typeof inspectionView>,
) {
  const { completions, observations } = teamRefs(db, team.id);
  const [page, staff] = await Promise.all([
    input.part === 'training'
      ? listPeople(completionSchema, completions, { ...input, order: ['sortName', 'completedOn'] })
      : listPeople(observationSchema, observations, { ...input, order: ['sortName', 'observedOn'] }),
    namedStaff(db, team),
  ]);
  return { ...page, teamName: team.name, asOf: ukDateOf(now()), staff };
}
