import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { NO_PROGRESS, progressOn } from '@stepwell/domain/progress/state';
import { assignmentSchema } from '@stepwell/domain/teams/assignment';
import { shelvedSchema } from '@stepwell/domain/teams/leaving';
import { isUnfinished, rightfulStanding } from '@stepwell/domain/teams/rounds';
import type { Standing } from '@stepwell/domain/teams/standing';
import { netTally, tallyOf } from '@stepwell/domain/teams/tally';
import { isDeepStrictEqual } from 'node:util';
import { parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { followTerms, releasePathway, resumeRound, startPathway, type Turn } from './memberPathways';
import { readPeople } from './readPeople';
import type { Recount } from './recount';
import { reviewRef } from './reviewQueue';
import { assignmentRefs, type AssignmentKey } from './store';
import { addToTally } from './tallies';

/**
 * Makes these people's standings and pathways agree with the assignment, in one transaction.
 * It gives back those whose work has still to be counted again.
 */
export function settle(
  { db, now }: CorePorts,
  key: AssignmentKey,
  uids: string[],
  outlineOf: Turn['outlineOf'],
): Promise<Recount[]> {
  const refs = assignmentRefs(db, key);
  return db.runTransaction(async (transaction) => {
    const assignment = parsed(assignmentSchema, await transaction.get(refs.assignment));
    if (!assignment) return [];

    const shared = { db, transaction, assignment, outlineOf, createdAt: now(), today: ukDateOf(now()) };
    const people = await readPeople(db, transaction, assignment, uids);
    const settled = await Promise.all(
      people.map((person) => settlePerson({ ...shared, ...person, newPathwayId: refs.standings.doc().id })),
    );
    const change = netTally(
      settled.map(({ after }) => tallyOf(after)),
      people.map(({ standing }) => tallyOf(standing)),
    );
    addToTally(transaction, refs.tallies, uids.join(), change);
    return settled.flatMap(({ recount }) => recount ?? []);
  });
}

async function settlePerson(turn: Turn): Promise<{ after: Standing | null; recount?: Recount }> {
  const { uid, assignment, standing: before, shelved, today } = turn;
  const after = turn.hasAccount ? rightfulStanding({ ...turn, shelved: shelved?.standing }) : null;
  if (before && before.pathwayId !== after?.pathwayId) releasePathway(turn, whyReleased(turn, before));

  if (after?.pathwayId === turn.newPathwayId) {
    await startPathway(turn, after, assignment.courseId);
  } else if (after && !before && shelved && isUnfinished(after)) {
    const resumed = storeStanding(turn, await resumeRound(turn, after, shelved));
    return { after: resumed, recount: { uid, on: today } };
  } else if (after?.pathwayId && (await followTerms(turn, after))) {
    return { after: storeStanding(turn, after), recount: { uid, on: after.workedOn ?? today } };
  }
  return { after: storeStanding(turn, after) };
}

/** Null if they need not be told: they had finished, or chose to leave. */
function whyReleased({ member }: Turn, before: Standing) {
  if (!isUnfinished(before)) return null;
  if (member?.leaving) return member.removed ? 'removed' : null;
  return 'withdrawn';
}

function storeStanding(turn: Turn, after: Standing | null): Standing | null {
  const { db, transaction, assignment, uid, standing: before, shelved, reviews, hasAccount } = turn;
  const refs = assignmentRefs(db, assignment);
  if (after && !isDeepStrictEqual(before, after)) transaction.set(refs.standings.doc(uid), after);
  if (shelved && (after || !hasAccount)) transaction.delete(refs.shelved.doc(uid));
  if (!before) return after;

  for (const review of reviews.filter(({ assessmentId }) => !after?.waitingIds.includes(assessmentId)))
    transaction.delete(reviewRef(db, { ...review, teamId: assignment.teamId }));
  if (!after) transaction.delete(refs.standings.doc(uid));
  if (!after && hasAccount) {
    const { courseId } = turn.pathway ?? assignment;
    const earned = turn.progress ?? progressOn(NO_PROGRESS, uid);
    transaction.set(
      refs.shelved.doc(uid),
      shelvedSchema.parse({ v: 1, standing: before, courseId, earned, reviews }),
    );
  }
  return after;
}
