import { randomInt } from 'node:crypto';
import { Failure } from '@stepwell/domain/core/failure';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import type { Assignment } from '@stepwell/domain/teams/assignment';
import type { Change } from '@stepwell/domain/teams/changes';
import { newJoinCode } from '@stepwell/domain/teams/joinCode';
import { NAME_KEYS } from '@stepwell/domain/teams/person';
import { managersOf } from '@stepwell/domain/teams/roles';
import { MAX_TEAMS, teamSchema, type Team } from '@stepwell/domain/teams/team';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { inAccountTransaction, parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { inManagerTransaction } from './access';
import { deliver } from './deliver';
import { reviewRole, staffedBy } from './staff';
import { assignmentsOf, codeRef, findTeam, teamRefs } from './store';

const secureRandom = () => randomInt(2 ** 32) / 2 ** 32;

/** Reads and then writes, so it comes after the transaction's other reads. */
async function claimCode(db: Firestore, transaction: Transaction, teamId: string): Promise<string> {
  const ref = codeRef(db, newJoinCode(secureRandom));
  if ((await transaction.get(ref)).exists) return claimCode(db, transaction, teamId);
  transaction.create(ref, { v: 1, teamId });
  return ref.id;
}

export async function createTeam(
  { db, now }: CorePorts,
  uid: string,
  { teamId: id, name }: Change<'create'>,
) {
  const { size: running } = await staffedBy(db, uid).select().get();
  await inAccountTransaction(db, uid, async (transaction, account) => {
    const existing = await transaction.get(teamRefs(db, id).team);
    if (existing.get('managerId') === uid) return;
    if (existing.exists)
      throw new Failure('conflict', 'That team could not be made. Go back, then try again.');
    if (running >= MAX_TEAMS) {
      throw new Failure('limit', `You have ${MAX_TEAMS} teams. Hand one over, or delete a closed one.`);
    }
    const joinCode = await claimCode(db, transaction, id);
    const team: Team = {
      v: 2,
      id,
      name,
      managerId: uid,
      otherManagerIds: [],
      assessorIds: [],
      joinCode,
      createdAt: now(),
      closedOn: null,
      nameKeys: NAME_KEYS,
    };
    transaction.create(existing.ref, team);
    transaction.update(account.ref, { role: 'manager' });
  });
}

export function replaceCode({ db }: CorePorts, uid: string, { teamId }: Change<'replaceCode'>) {
  return inManagerTransaction(db, uid, teamId, async (transaction, team) => {
    const joinCode = await claimCode(db, transaction, teamId);
    if (team.joinCode) transaction.delete(codeRef(db, team.joinCode));
    transaction.update(teamRefs(db, teamId).team, { joinCode });
  });
}

export async function renameTeam(ports: CorePorts, uid: string, { teamId, name }: Change<'rename'>) {
  const { db } = ports;
  await inManagerTransaction(db, uid, teamId, async (transaction) => {
    await changeOpenAssignments(db, transaction, teamId, { teamName: name });
    transaction.update(teamRefs(db, teamId).team, { name });
  });
  await deliverAll(ports, teamId);
}

/** Ends the code, assignments and assessors, and keeps the records. Running it again finishes what a failure left. */
export async function closeTeam(ports: CorePorts, teamId: string): Promise<void> {
  const { db, now } = ports;
  const ref = teamRefs(db, teamId).team;
  const assessorIds = await db.runTransaction(async (transaction) => {
    const team = parsed(teamSchema, await transaction.get(ref));
    if (!team?.joinCode) return [];
    await changeOpenAssignments(db, transaction, teamId, { withdrawnOn: ukDateOf(now()) });
    transaction.delete(codeRef(db, team.joinCode));
    transaction.update(ref, { joinCode: null, assessorIds: [], closedOn: ukDateOf(now()) });
    return team.assessorIds;
  });
  for (const uid of assessorIds) await reviewRole(db, uid);
  await deliverAll(ports, teamId);
}

/** The team's own document goes last, so that a second run can find whatever a failure left. */
export async function eraseTeam(ports: CorePorts, teamId: string): Promise<void> {
  await closeTeam(ports, teamId);
  const closed = await findTeam(ports.db, teamId);
  const { team, ...collections } = teamRefs(ports.db, teamId);
  for (const collection of Object.values(collections)) await ports.db.recursiveDelete(collection);
  await team.delete();
  for (const uid of closed ? managersOf(closed) : []) await reviewRole(ports.db, uid);
}

async function changeOpenAssignments(
  db: Firestore,
  transaction: Transaction,
  teamId: string,
  change: Partial<Assignment>,
) {
  const { docs } = await transaction.get(teamRefs(db, teamId).assignments.where('withdrawnOn', '==', null));
  for (const { ref } of docs) transaction.update(ref, { ...change, delivered: false });
}

async function deliverAll(ports: CorePorts, teamId: string): Promise<void> {
  const assignments = await assignmentsOf(ports.db, teamId);
  for (const assignment of assignments.filter(({ delivered }) => !delivered))
    await deliver(ports, assignment);
}
