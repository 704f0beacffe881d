import { ukDateOf } from '@stepwell/domain/core/ukTime';
import type { Change } from '@stepwell/domain/teams/changes';
import { leaverSchema, shelvedSchema, type Leaver } from '@stepwell/domain/teams/leaving';
import { memberSchema, teamSchema, type Member, type Team } from '@stepwell/domain/teams/team';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { parsed, readAll } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { inManagerTransaction } from './access';
import { settleAll } from './deliver';
import { assignmentRefs, assignmentsOf, membershipsOf, readEach, teamRefs, workOf } from './store';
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

export function teamsLeftBy(db: Firestore, uid: string): Promise<Leaver[]> {
  return readEach(leaverSchema, db.collectionGroup('leavers').where('uid', '==', uid));
}

/** On a dashboard or shelved. */
export async function everyStandingOf(db: Firestore, teamId: string, uid: string) {
  const work = await workOf(db, teamId, uid);
  const shelved = await readAll(
    db,
    work.map(({ assignment }) => assignmentRefs(db, assignment).shelved.doc(uid)),
  );
  return work.flatMap(({ assignment, standing: shown }, index) => {
    const standing = shown ?? parsed(shelvedSchema, shelved[index])?.standing;
    return standing ? { assignment, standing } : [];
  });
}

/** Their pathways become their own, and their standings are shelved until they come back. */
export async function removeMember(ports: CorePorts, teamId: string, uid: string, { removed = false } = {}) {
  const { db, now } = ports;
  const { members, leavers, assignments, tallies } = teamRefs(db, teamId);
  const [memberRef, leaverRef] = [members.doc(uid), leavers.doc(uid)];
  const wasMember = await db.runTransaction(async (transaction) => {
    const [stored, left] = await transaction.getAll(memberRef, leaverRef);
    const [member, leaver] = [parsed(memberSchema, stored), parsed(leaverSchema, left)];
    const how = { removed: removed || leaver?.removed === true };
    if (member) transaction.update(memberRef, { leaving: true, ...how });
    if (member || leaver)
      transaction.set(
        leaverRef,
        leaverSchema.parse({ ...member, leftOn: ukDateOf(now()), ...leaver, ...how }),
      );
    return member !== null;
  });
  if (!wasMember) return;

  for (const assignment of await assignmentsOf(db, teamId)) {
    const { id, memberIds, withdrawnOn, delivered } = assignment;
    if (!withdrawnOn || !delivered) await settleAll(ports, assignment, [uid]);
    if (withdrawnOn || !memberIds?.includes(uid)) continue;
    await db
      .batch()
      .update(assignments.doc(id), { memberIds: FieldValue.arrayRemove(uid) })
      .update(leaverRef, { chosenFor: FieldValue.arrayUnion(id) })
      .commit();
  }

  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(memberRef)).get('leaving') !== true) return;
    transaction.delete(memberRef);
    addToTally(transaction, tallies, uid, { members: -1 });
  });
}

/** They still enter the code themselves, because nobody is put in a team without agreeing to it. */
export function letBackIn({ db }: CorePorts, uid: string, { teamId, memberId }: Change<'letBackIn'>) {
  return inManagerTransaction(db, uid, teamId, async (transaction) => {
    const leaver = await transaction.get(teamRefs(db, teamId).leavers.doc(memberId));
    if (leaver.exists) transaction.update(leaver.ref, { removed: false });
  });
}

/** For a deleted account: takes it out of every team that it was ever in, and off withdrawn dashboards too. */
export async function forgetMember(ports: CorePorts, uid: string): Promise<void> {
  const { db } = ports;
  for (const { teamId } of await membershipsOf(db, uid)) await removeMember(ports, teamId, uid);
  for (const { teamId } of await teamsLeftBy(db, uid)) {
    const { assignments, leavers } = teamRefs(db, teamId);
    for (const assignment of await assignmentsOf(db, teamId)) {
      await settleAll(ports, assignment, [uid]);
      if (assignment.memberIds?.includes(uid))
        await assignments.doc(assignment.id).update({ memberIds: FieldValue.arrayRemove(uid) });
    }
    await leavers.doc(uid).delete();
  }
}
