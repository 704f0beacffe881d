import type { TeamChange } from '@stepwell/domain/teams/changes';
import { MAX_REVIEW_COUNT } from '@stepwell/domain/teams/views';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { managedTeam } from './access';
import { teamRefs } from './store';

const countOf = async (query: Query) => (await query.count().get()).data().count;

/** Nobody can review their own work, so it is counted apart. */
export async function countReviews(db: Firestore, teamId: string, uid: string) {
  const { reviews } = teamRefs(db, teamId);
  const all = await countOf(reviews.limit(MAX_REVIEW_COUNT));
  const own = all > 0 ? await countOf(reviews.where('uid', '==', uid)) : 0;
  return { own, others: all < MAX_REVIEW_COUNT ? all - own : all };
}

/** How many pieces of work a change would take out of the review queue, unless the manager has agreed to that. */
export async function waitingWorkEndedBy(db: Firestore, uid: string, change: TeamChange): Promise<number> {
  if (!('evenIfWaiting' in change) || change.evenIfWaiting) return 0;
  await managedTeam(db, uid, change.teamId);
  const { reviews } = teamRefs(db, change.teamId);
  if (change.action === 'close') return countOf(reviews);
  if (change.action === 'removeMember') return countOf(reviews.where('uid', '==', change.memberId));

  const onAssignment = reviews.where('assignmentId', '==', change.assignmentId);
  if (change.action === 'withdraw') return countOf(onAssignment);
  const { memberIds } = change;
  if (!memberIds) return 0;
  const { docs } = await onAssignment.select('uid').get();
  return docs.filter((review) => !memberIds.includes(review.get('uid'))).length;
}
