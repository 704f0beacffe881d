import { Failure } from '@stepwell/domain/core/failure';
import type { Change } from '@stepwell/domain/teams/changes';
import {
  MAX_STAFF,
  roleIn,
  staffOf,
  withRole,
  type Staff,
  type StaffRole,
} from '@stepwell/domain/teams/roles';
import { MAX_TEAMS, teamSchema, type Team } from '@stepwell/domain/teams/team';
import { Filter, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { parsed, userRef } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { asManager, managedTeam } from './access';
import { teamRefs } from './store';

const manages = (uid: string) =>
  Filter.or(Filter.where('managerId', '==', uid), Filter.where('otherManagerIds', 'array-contains', uid));

const assesses = (uid: string) => Filter.where('assessorIds', 'array-contains', uid);

/** The teams in which someone is a manager or an assessor. */
export const staffedBy = (db: Firestore, uid: string) =>
  db.collection('teams').where(Filter.or(manages(uid), assesses(uid)));

export function setRole({ db }: CorePorts, uid: string, { teamId, memberId, role }: Change<'setRole'>) {
  return changeRoles(db, uid, teamId, [[memberId, role]]);
}

export async function handOver({ db }: CorePorts, uid: string, { teamId, memberId }: Change<'handOver'>) {
  await managedTeam(db, uid, teamId);
  if (memberId === uid) throw new Failure('invalid', 'Choose another member of this team.');
  await changeRoles(db, uid, teamId, [
    [memberId, 'manager'],
    [uid, null],
  ]);
}

type NewRole = [uid: string, role: StaffRole | null];

/** A manager can change anyone's role, and an assessor can only give up their own. */
async function changeRoles(db: Firestore, callerId: string, teamId: string, changes: NewRole[]) {
  const ref = teamRefs(db, teamId).team;
  await db.runTransaction(async (transaction) => {
    const found = parsed(teamSchema, await transaction.get(ref));
    const stepsDown = changes.every(([uid, role]) => uid === callerId && !role);
    const team = found && stepsDown && roleIn(found, callerId) ? found : asManager(found, callerId);

    let staff: Staff | null = team;
    for (const [uid, role] of changes) {
      if (role) await checkCanServe(db, transaction, team, uid);
      staff = staff && withRole(staff, uid, role);
    }
    if (!staff) throw new Failure('conflict', 'A team needs a manager. Make someone else a manager first.');
    if (staffOf(staff).length > MAX_STAFF) {
      throw new Failure('limit', `A team can have ${MAX_STAFF} managers and assessors. Remove one first.`);
    }
    transaction.set(ref, { ...team, ...staff });
    for (const [uid, role] of changes)
      if (role) transaction.update(userRef(db, uid), role === 'manager' ? { role } : { assesses: true });
  });
  for (const [uid] of changes) await reviewRole(db, uid);
}

async function checkCanServe(db: Firestore, transaction: Transaction, team: Team, uid: string) {
  const [member, account] = await transaction.getAll(
    teamRefs(db, team.id).members.doc(uid),
    userRef(db, uid),
  );
  const isNew = !roleIn(team, uid);
  if (team.closedOn)
    throw new Failure('conflict', 'This team is closed, so nobody can take a new role in it.');
  if (!account?.exists || (isNew && member?.get('leaving') !== false)) {
    throw new Failure('invalid', 'Choose another member of this team.');
  }
  if (isNew && (await staffedBy(db, uid).select().get()).size >= MAX_TEAMS) {
    throw new Failure('limit', 'They cannot take on another team. Choose someone else.');
  }
}

/** Takes from an account any role that it no longer has in a team. */
export function reviewRole(db: Firestore, uid: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    // Gaining a team writes the account, so holding the account is enough to keep this answer true.
    const account = await transaction.get(userRef(db, uid));
    const inNoTeam = async (has: Filter) => (await db.collection('teams').where(has).limit(1).get()).empty;
    if (account.get('role') === 'manager' && (await inNoTeam(manages(uid))))
      transaction.update(account.ref, { role: 'learner' });
    if (account.get('assesses') && (await inNoTeam(assesses(uid))))
      transaction.update(account.ref, { assesses: false });
  });
}
