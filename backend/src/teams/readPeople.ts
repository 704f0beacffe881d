import { planTeaching, STANDARD_PLAN } from '@stepwell/domain/adaptation/planTeaching';
import { attemptPath } from '@stepwell/domain/assessments/attempt';
import { chunked } from '@stepwell/domain/core/lists';
import { pathwayPath, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { PROFILE_PATH, profileSchema } from '@stepwell/domain/profile/profile';
import { NO_PROGRESS, pathwayProgressSchema, summarySchema } from '@stepwell/domain/progress/state';
import type { Assignment } from '@stepwell/domain/teams/assignment';
import { shelvedSchema } from '@stepwell/domain/teams/leaving';
import { isFor } from '@stepwell/domain/teams/rounds';
import { completionSchema, standingSchema, type Completion } from '@stepwell/domain/teams/standing';
import { memberSchema, reviewSchema } from '@stepwell/domain/teams/team';
import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { ifReadable, ownRef, parsed, readAll, userRef } from '../core/documents';
import { progressRefs } from '../progress/records';
import { reviewRef } from './reviewQueue';
import { assignmentRefs, readEach, teamRefs } from './store';

const MOST_IN_ONE_FILTER = 30;

/** Reads some documents for each item, all in one request. */
async function readFor<Item, Found>(
  transaction: Transaction,
  items: Item[],
  refsOf: (item: Item) => DocumentReference[],
  open: (item: Item, snapshots: DocumentSnapshot[]) => Found,
): Promise<Found[]> {
  const refs = items.map(refsOf);
  const snapshots = await readAll(transaction, refs.flat());
  return items.map((item, index) => open(item, snapshots.splice(0, refs[index]?.length)));
}

/** Newest first. */
export async function passesIn(db: Firestore, teamId: string, ...uids: string[]): Promise<Completion[]> {
  const { completions } = teamRefs(db, teamId);
  const found = await Promise.all(
    chunked(uids, MOST_IN_ONE_FILTER).map((some) =>
      readEach(completionSchema, completions.where('uid', 'in', some)),
    ),
  );
  return found.flat().sort((a, b) => b.completedOn.localeCompare(a.completedOn) || b.round - a.round);
}

export type Trainee = Awaited<ReturnType<typeof readPeople>>[number];

/** All that settling an assignment needs to know about these people. */
export async function readPeople(
  db: Firestore,
  transaction: Transaction,
  assignment: Assignment,
  uids: string[],
) {
  const { teamId, id: assignmentId } = assignment;
  const refs = assignmentRefs(db, assignment);
  const people = await readFor(
    transaction,
    uids,
    (uid) => [
      userRef(db, uid),
      teamRefs(db, teamId).members.doc(uid),
      refs.standings.doc(uid),
      refs.shelved.doc(uid),
      ownRef(db, uid, PROFILE_PATH),
      progressRefs(db, uid).summary,
    ],
    (uid, [account, member, storedStanding, storedShelved, storedProfile, summary]) => {
      // Members write their own profiles, and an odd one must not hold up everyone else.
      const profile = ifReadable(profileSchema, storedProfile);
      const { learner, revision } = parsed(summarySchema, summary) ?? NO_PROGRESS.summary;
      const [standing, shelved] = [
        parsed(standingSchema, storedStanding),
        parsed(shelvedSchema, storedShelved),
      ];
      return {
        uid,
        hasAccount: account?.exists === true,
        member: parsed(memberSchema, member),
        standing,
        shelved,
        pathwayId: (standing ?? shelved?.standing)?.pathwayId,
        revision,
        teaching: profile ? planTeaching(profile, learner).plan : STANDARD_PLAN,
      };
    },
  );

  const onNewTerms = people.filter(
    ({ standing, shelved, member }) =>
      (standing ?? shelved?.standing)?.renewMonths !== assignment.renewMonths && isFor(assignment, member),
  );
  const passes = await passesIn(db, teamId, ...onNewTerms.map(({ uid }) => uid));
  return readFor(
    transaction,
    people,
    ({ uid, pathwayId, standing, shelved }) => {
      if (!pathwayId) return [];
      const waiting = standing
        ? standing.waitingIds.map((assessmentId) =>
            reviewRef(db, { teamId, assignmentId, uid, assessmentId }),
          )
        : (shelved?.reviews ?? []).map(({ attemptId }) => ownRef(db, uid, attemptPath(attemptId)));
      return [
        ownRef(db, uid, pathwayPath(pathwayId)),
        progressRefs(db, uid).pathways.doc(pathwayId),
        ...waiting,
      ];
    },
    (person, [pathway, progress, ...waiting]) => ({
      ...person,
      passes: passes.filter(({ uid }) => uid === person.uid),
      pathwayRef: pathway?.exists ? pathway.ref : null,
      pathway: ifReadable(pathwaySchema, pathway),
      progress: parsed(pathwayProgressSchema, progress) ?? undefined,
      /** Their work that waits for a decision. They may have had some marked in another way since it was shelved. */
      reviews: person.standing
        ? waiting.flatMap((review) => parsed(reviewSchema, review) ?? [])
        : (person.shelved?.reviews ?? []).filter(
            (_, place) => waiting[place]?.get('status') === 'needsReview',
          ),
    }),
  );
}
