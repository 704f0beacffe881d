import { planTeaching, STANDARD_PLAN } from '@stepwell/domain/adaptation/planTeaching';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { pathwayPath } from '@stepwell/domain/pathways/pathway';
import { PROFILE_PATH, profileSchema } from '@stepwell/domain/profile/profile';
import { NO_PROGRESS, summarySchema } from '@stepwell/domain/progress/state';
import { assignedPathway } from '@stepwell/domain/teams/assignedPathway';
import { assignmentSchema, type Assignment } from '@stepwell/domain/teams/assignment';
import { rightfulStanding } from '@stepwell/domain/teams/rounds';
import { standingSchema, type Completion, type Standing } from '@stepwell/domain/teams/standing';
import { netTally, tallyOf } from '@stepwell/domain/teams/tally';
import { memberSchema } from '@stepwell/domain/teams/team';
import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { ifReadable, ownRef, parsed, userRef } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { progressRefs } from '../progress/records';
import { reviewRef } from './reviewQueue';
import { assignmentRefs, teamRefs, type AssignmentKey } from './store';
import { addToTally } from './tallies';

interface Settling {
  uids: string[];
  /** The course for any round that starts. */
  outline: CourseOutline;
  /** Newest first. Only someone who is joining can have passed before and have no standing. */
  earlierPasses?: Completion[];
}

/** Makes these people's standings and pathways agree with the assignment, in one transaction. */
export function settle(
  { db, now }: CorePorts,
  key: AssignmentKey,
  { uids, outline, earlierPasses }: Settling,
) {
  const refs = assignmentRefs(db, key);
  const today = ukDateOf(now());
  return db.runTransaction(async (transaction) => {
    const assignment = parsed(assignmentSchema, await transaction.get(refs.assignment));
    if (!assignment) return;

    const changes = (await readPeople(db, transaction, key, uids)).map((person) => {
      const { uid, standing: before, teaching } = person;
      const earlierPass = earlierPasses?.find((pass) => pass.uid === uid && pass.assignmentId === key.id);
      const newPathwayId = refs.standings.doc().id;
      const after = rightfulStanding({ ...person, assignment, earlierPass, today, newPathwayId });

      if (before && !after) transaction.delete(refs.standings.doc(uid));
      if (after && !isDeepStrictEqual(before, after)) transaction.set(refs.standings.doc(uid), after);
      for (const assessmentId of before?.waitingIds.filter((id) => !after?.waitingIds.includes(id)) ?? []) {
        transaction.delete(reviewRef(db, { teamId: key.teamId, assignmentId: key.id, uid, assessmentId }));
      }
      if (before?.pathwayId && person.hasAccount) {
        transaction.update(
          ownRef(db, uid, pathwayPath(before.pathwayId)),
          pathwayChange(assignment, before, after),
        );
      }
      if (after?.pathwayId === newPathwayId) {
        const dueDate = after.dueOn ?? assignment.dueDate;
        const start = { id: newPathwayId, userId: uid, createdAt: now(), dueDate, today, teaching };
        transaction.create(
          ownRef(db, uid, pathwayPath(newPathwayId)),
          assignedPathway({ ...start, assignment, outline }),
        );
      }
      return netTally([tallyOf(after)], [tallyOf(before)]);
    });
    addToTally(transaction, refs.tallies, uids.join(), netTally(changes));
  });
}

/** A pathway that leaves the team becomes the learner's own, with all their work. One not begun is paused. */
function pathwayChange({ teamName }: Assignment, before: Standing, after: Standing | null) {
  if (after?.pathwayId !== before.pathwayId) {
    return {
      assignment: null,
      wasAssigned: true,
      ...(before.stage === 'notStarted' && { status: 'paused' }),
    };
  }
  return {
    'assignment.teamName': teamName,
    ...(after.stage !== 'passed' && { 'assignment.dueDate': after.dueOn }),
  };
}

async function readPeople(db: Firestore, transaction: Transaction, key: AssignmentKey, uids: string[]) {
  const refsOf = (uid: string) => [
    userRef(db, uid),
    teamRefs(db, key.teamId).members.doc(uid),
    assignmentRefs(db, key).standings.doc(uid),
    ownRef(db, uid, PROFILE_PATH),
    progressRefs(db, uid).summary,
  ];
  const snapshots = await transaction.getAll(...uids.flatMap(refsOf));
  const each = snapshots.length / uids.length;
  return uids.map((uid, index) => {
    const [account, member, standing, storedProfile, summary] = snapshots.slice(
      index * each,
      (index + 1) * each,
    );
    const hasAccount = account?.exists === true;
    // Members write their own profiles, and an odd one must not hold up everyone else.
    const profile = ifReadable(profileSchema, storedProfile);
    const { learner } = parsed(summarySchema, summary) ?? NO_PROGRESS.summary;
    return {
      uid,
      hasAccount,
      member: hasAccount ? parsed(memberSchema, member) : null,
      standing: parsed(standingSchema, standing),
      teaching: profile ? planTeaching(profile, learner).plan : STANDARD_PLAN,
    };
  });
}
