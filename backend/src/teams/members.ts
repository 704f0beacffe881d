import { completionSchema, type Completion } from '@stepwell/domain/teams/standing';
import { teamSchema, type Member, type Team } from '@stepwell/domain/teams/team';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { parsed, readAll } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { settleAll } from './deliver';
import { membershipsOf, readEach, teamRefs, workOf } from './store';
import { addToTally } from './tallies';

/** The open teams that someone is a member of. */
export async function joinedTeams(db: Firestore, uid: string): Promise<{ team: Team; member: Member }[]> {
  const members = await membershipsOf(db, uid);
  const teams = await readAll(
    db,
    members.map(({ teamId }) => teamRefs(db, teamId).team),
  );
  return members.flatMap((member, index) => {
    const team = parsed(teamSchema, teams[index]);
    return team && !team.closedOn ? { team, member } : [];
  });
}

/** Newest first. */
export async function passesIn(db: Firestore, teamId: string, uid: string): Promise<Completion[]> {
  const passes = await readEach(completionSchema, teamRefs(db, teamId).completions.where('uid', '==', uid));
  return passes.sort((a, b) => b.completedOn.localeCompare(a.completedOn));
}

/** Their pathways become their own, and the team keeps only the records of what they completed. */
export async function removeMember(ports: CorePorts, teamId: string, uid: string): Promise<void> {
  const { db } = ports;
  const { members, assignments, tallies } = teamRefs(db, teamId);
  const ref = members.doc(uid);
  const wasMember = await db.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(ref);
    if (exists) transaction.update(ref, { leaving: true });
    return exists;
  });
  if (!wasMember) return;

  for (const { assignment, standing } of await workOf(db, teamId, uid)) {
    if (standing) await settleAll(ports, assignment, [uid]);
    if (assignment.memberIds?.includes(uid)) {
      await assignments.doc(assignment.id).update({ memberIds: FieldValue.arrayRemove(uid) });
    }
  }

  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(ref)).get('leaving') !== true) return;
    transaction.delete(ref);
    addToTally(transaction, tallies, uid, { members: -1 });
  });
}
