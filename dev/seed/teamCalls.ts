import { randomUUID } from 'node:crypto';
import type { AssessmentPorts } from '@stepwell/backend/assessments/ports';
import { ownRef } from '@stepwell/backend/core/documents';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { readOutline } from '@stepwell/backend/courses/store';
import { makeChangeTeam } from '@stepwell/backend/teams/changeTeam';
import { makeJoinTeam } from '@stepwell/backend/teams/joinTeam';
import { makeReadTeams } from '@stepwell/backend/teams/readTeams';
import { assignmentRefs } from '@stepwell/backend/teams/store';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { Callable, InputOf, OutputOf } from '@stepwell/domain/core/callable';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { pathwayPath, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { courseMapOf } from '@stepwell/domain/pathways/courseMap';
import { segmentsLeft } from '@stepwell/domain/pathways/segments';
import type { PathwayCourse } from '@stepwell/domain/progress/reducer';
import { NO_PROGRESS, progressOn } from '@stepwell/domain/progress/state';
import type { Terms } from '@stepwell/domain/teams/assignment';
import type { AskedChange } from '@stepwell/domain/teams/changes';
import { teamView } from '@stepwell/domain/teams/views';
import { study } from './study';

export const FIRST_PAGE = { search: '', status: null, sort: 'sortName', descending: false } as const;

/** The three team functions, called as the app calls them. */
export function teamCalls(ports: AssessmentPorts) {
  const reader = makeReadTeams(ports);
  return {
    join: (caller: Caller, code: string, confirm = true) =>
      makeJoinTeam(ports).run(caller, { code, confirm }),
    change: (caller: Caller, change: AskedChange) => makeChangeTeam(ports).run(caller, change),
    read: async <View extends Callable>(caller: Caller, view: View, input: InputOf<View>) =>
      view.output.parse(await reader.run(caller, input)) as OutputOf<View>,
  };
}

export async function createTeam(
  ports: AssessmentPorts,
  manager: Caller,
  name: string,
  members: Caller[] = [],
) {
  const { change, read, join } = teamCalls(ports);
  const teamId = randomUUID();
  await change(manager, { action: 'create', teamId, name });
  const code = (await read(manager, teamView, { view: 'team', teamId })).joinCode ?? '';
  await Promise.all(members.map((member) => join(member, code)));
  return { teamId, code, manager };
}

export async function assignGoal(
  ports: AssessmentPorts,
  { teamId, manager }: { teamId: string; manager: Caller },
  terms: GoalKey & Pick<Terms, 'dueDate'> & Partial<Terms> & { retakeId?: string },
  assignmentId: string = randomUUID(),
) {
  const defaults = { renewMonths: null, extraProof: [], memberIds: null };
  await teamCalls(ports).change(manager, { action: 'assign', teamId, assignmentId, ...defaults, ...terms });
  return { teamId, assignmentId };
}

/** The pathway on which a member is doing an assignment now. */
export async function assignedPathwayCourse(
  { db }: Pick<AssessmentPorts, 'db'>,
  { uid }: Caller,
  { teamId, assignmentId: id }: { teamId: string; assignmentId: string },
): Promise<PathwayCourse> {
  const standing = await assignmentRefs(db, { teamId, id }).standings.doc(uid).get();
  const pathway = pathwaySchema.parse(
    (await ownRef(db, uid, pathwayPath(standing.get('pathwayId'))).get()).data(),
  );
  return { pathway, outline: await readOutline(db, pathway.courseId) };
}

/** Takes a pathway's first lessons today, in half-hour sessions. With no number, it takes them all. */
export async function takeLessons(
  ports: AssessmentPorts,
  caller: Caller,
  pathwayCourse: PathwayCourse,
  sessions?: number,
) {
  const { outline } = pathwayCourse;
  const pathway = { ...pathwayCourse.pathway, sessionMinutes: 30 as const };
  const all = segmentsLeft(
    courseMapOf(outline, pathway, progressOn(NO_PROGRESS, pathway.id)),
    pathway.sessionMinutes,
  );
  const dates = all.slice(0, sessions).map(() => ukDateOf(ports.now()));
  await study(ports, caller, { pathway, outline }, dates);
}
