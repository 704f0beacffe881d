import { isStuck, MOST_NEEDING_HELP } from '@stepwell/domain/teams/needHelp';
import { standingSchema } from '@stepwell/domain/teams/standing';
import type { Team } from '@stepwell/domain/teams/team';
import type { CorePorts } from '../core/endpoint';
import { assignmentRefs, readEach, teamRefs } from './store';

export async function readNeedHelp({ db }: CorePorts, { id: teamId }: Team) {
  const open = await teamRefs(db, teamId).assignments.where('withdrawnOn', '==', null).select('title').get();
  const rows = [];
  for (const assignment of open.docs) {
    if (rows.length > MOST_NEEDING_HELP) break;
    const { standings } = assignmentRefs(db, { teamId, id: assignment.id });
    const stuck = await readEach(
      standingSchema,
      standings.where('needsHelp', '==', true).limit(MOST_NEEDING_HELP + 1),
    );
    const goalTitle = String(assignment.get('title'));
    rows.push(
      ...stuck.flatMap(({ uid, name, results }) =>
        results.filter(isStuck).map(({ title, attempts }) => ({ uid, name, goalTitle, title, attempts })),
      ),
    );
  }
  return { rows: rows.slice(0, MOST_NEEDING_HELP), more: rows.length > MOST_NEEDING_HELP };
}
