import { Failure } from '@stepwell/domain/core/failure';
import { roleIn, type StaffRole } from '@stepwell/domain/teams/roles';
import { teamSchema, type Team } from '@stepwell/domain/teams/team';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parsed } from '../core/documents';
import { findTeam, teamRefs } from './store';

function openTo(roles: StaffRole[]) {
  /** One answer whether or not the team exists, so that nobody can probe for teams. */
  function check(team: Team | null, uid: string): Team {
    if (!team || !roles.some((role) => role === roleIn(team, uid)))
      throw new Failure('forbidden', 'Only this team’s manager can see or change it.');
    return team;
  }

  const read = async (db: Firestore, uid: string, teamId: string) => check(await findTeam(db, teamId), uid);

  /** A change that needs the team to be open, and the caller to have the role, at the moment that it is made. */
  function inTransaction<T>(
    db: Firestore,
    uid: string,
    teamId: string,
    work: (transaction: Transaction, team: Team) => Promise<T>,
  ): Promise<T> {
    return db.runTransaction(async (transaction) => {
      const team = check(parsed(teamSchema, await transaction.get(teamRefs(db, teamId).team)), uid);
      if (team.closedOn)
        throw new Failure('conflict', 'This team is closed. You can still read its records.');
      return work(transaction, team);
    });
  }
  return { check, read, inTransaction };
}

export const {
  check: asManager,
  read: managedTeam,
  inTransaction: inManagerTransaction,
} = openTo(['manager']);

/** Only for observing and signing off. Nothing behind these may show a member's progress or other marks. */
export const { read: staffedTeam, inTransaction: inStaffTransaction } = openTo(['manager', 'assessor']);
