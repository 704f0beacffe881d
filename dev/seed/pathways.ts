import { readCurrentEdition } from '@stepwell/backend/catalogue/edition';
import { readGoal } from '@stepwell/backend/catalogue/reader';
import { ownRef } from '@stepwell/backend/core/documents';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { readOutline } from '@stepwell/backend/courses/store';
import { makeCreatePathway } from '@stepwell/backend/pathways/createPathway';
import type { Ports } from '@stepwell/backend/ports';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { pathwayPath, type Pathway } from '@stepwell/domain/pathways/pathway';
import type { PathwayCourse } from '@stepwell/domain/progress/reducer';

/** A goal that the built-in course in content/{slug} serves. */
export async function builtInGoal({ db }: Pick<Ports, 'db'>, slug: string): Promise<GoalKey> {
  for (const { goalType, goalRef } of (await readCurrentEdition(db)).overview.courseReady) {
    if ((await readGoal(db, { goalType, goalRef })).builtInCourse === slug) return { goalType, goalRef };
  }
  throw new Error(`The catalogue has no goal for the ${slug} course.`);
}

/** An active pathway to a goal, or to a built-in course by its slug. */
export async function startPathway(
  ports: Ports,
  caller: Caller,
  goal: GoalKey | string,
  plan: Partial<Pathway> = {},
): Promise<PathwayCourse> {
  const draft = await makeCreatePathway(ports).run(
    caller,
    typeof goal === 'string' ? await builtInGoal(ports, goal) : goal,
  );
  const pathway: Pathway = { ...draft, status: 'active', ...plan };
  await ownRef(ports.db, caller.uid, pathwayPath(pathway.id)).set(pathway);
  return { pathway, outline: await readOutline(ports.db, pathway.courseId) };
}
