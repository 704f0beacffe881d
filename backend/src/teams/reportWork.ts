import { standingSchema } from '@stepwell/domain/teams/standing';
import { netTally, tallyOf } from '@stepwell/domain/teams/tally';
import { afterWork, type Work } from '@stepwell/domain/teams/work';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { assignmentRefs, teamRefs } from './store';
import { addToTally } from './tallies';

/** Tells the team about work on a pathway that it assigned. It reads once and then writes. */
export async function reportWork(db: Firestore, transaction: Transaction, work: Work): Promise<void> {
  const { id, userId, assignment } = work.pathway;
  if (!assignment) return;
  const { standings, tallies } = assignmentRefs(db, assignment);
  const stored = await transaction.get(standings.doc(userId));
  if (stored.get('pathwayId') !== id) return;

  const before = standingSchema.parse(stored.data());
  const { standing, completion } = afterWork(before, work);
  transaction.set(stored.ref, standing);
  addToTally(transaction, tallies, userId, netTally([tallyOf(standing)], [tallyOf(before)]));
  if (completion)
    transaction.create(teamRefs(db, assignment.teamId).completions.doc(completion.id), completion);
}
