import { Failure } from '@stepwell/domain/core/failure';
import { teamSchema, type Team } from '@stepwell/domain/teams/team';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parsed } from '../core/documents';
import { findTeam, teamRefs } from './store';

/** One answer whether or not the team exists, so that nobody can probe for teams. */
function asManager(team: Team | null, uid: string): Team {
  if (team?.managerId !== uid)
    throw new Failure('forbidden', 'Only this team’s manager can see or change it.');
  return team;
}

export async function managedTeam(db: Firestore, uid: string, teamId: string): Promise<Team> {
  return asManager(await findTeam(db, teamId), uid);
}

/** A change that needs the team to be open, and the caller to be its manager, at the moment that it is made. */
export function inManagerTransaction<T>(
  db: Firestore,
  uid: string,
  teamId: string,
  work: (transaction: Transaction, team: Team) => Promise<T>,
): Promise<T> {
  return db.runTransaction(async (transaction) => {
    const team = asManager(parsed(teamSchema, await transaction.get(teamRefs(db, teamId).team)), uid);
    if (team.closedOn) throw new Failure('conflict', 'This team is closed. You can still read its records.');
    return work(transaction, team);
  });
}
