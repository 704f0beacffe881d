import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { observationRowSchema } from '@stepwell/domain/teams/observation';
import { roleIn, withRole } from '@stepwell/domain/teams/roles';
import { completionRowSchema, standingRow } from '@stepwell/domain/teams/rows';
import { teamSchema } from '@stepwell/domain/teams/team';
import { forgetReviewer } from '../assessments/review';
import { parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { eraseTeam } from './lifecycle';
import { everyStandingOf, forgetMember, teamsLeftBy } from './members';
import { forgetSigner, whereSigned } from './signers';
import { staffedBy } from './staff';
import { completionsOf, findTeam, membershipsOf, observationsOf, readEach, teamRefs } from './store';

/**
 * Removes someone from every team, records included. A team with no other manager is erased, because its members
 * never agreed to share their marks with a colleague picked by us. Each member keeps their own work.
 * Call it once `users/{uid}` is gone, so that nothing new can appear. It is safe to run again.
 */
export async function forgetTeamsOf(ports: CorePorts, uid: string): Promise<void> {
  const { db } = ports;
  for (const { id } of (await staffedBy(db, uid).get()).docs) await leaveStaff(ports, id, uid);
  await forgetMember(ports, uid);
  for (const records of [completionsOf(db, uid), observationsOf(db, uid)])
    await Promise.all((await records.get()).docs.map(({ ref }) => ref.delete()));
  await forgetSigner(db, uid);
  await forgetReviewer(db, uid);
}

async function leaveStaff(ports: CorePorts, teamId: string, uid: string): Promise<void> {
  const ref = teamRefs(ports.db, teamId).team;
  const wasLastManager = await ports.db.runTransaction(async (transaction) => {
    const team = parsed(teamSchema, await transaction.get(ref));
    const staff = team && withRole(team, uid, null);
    if (staff) transaction.set(ref, { ...team, ...staff });
    return team !== null && !staff;
  });
  if (wasLastManager) await eraseTeam(ports, teamId);
}

/** What teams hold about one person, for their data export. Other people appear only as signers. */
export async function teamDataOf({ db, now }: CorePorts, uid: string) {
  const [staffed, members, left, completions, observations] = await Promise.all([
    readEach(teamSchema, staffedBy(db, uid)),
    membershipsOf(db, uid),
    teamsLeftBy(db, uid),
    readEach(completionRowSchema, completionsOf(db, uid)),
    readEach(observationRowSchema, observationsOf(db, uid)),
  ]);
  const managed = staffed.map(({ name, createdAt, closedOn, ...staff }) => ({
    name,
    createdAt,
    closedOn,
    role: roleIn(staff, uid),
  }));
  const memberships = [...members, ...left].map(async ({ teamId, name, email, joinedOn, ...rest }) => ({
    team: (await findTeam(db, teamId))?.name ?? null,
    name,
    email,
    joinedOn,
    ...('leftOn' in rest && { leftOn: rest.leftOn, removed: rest.removed }),
    assignments: (await everyStandingOf(db, teamId, uid)).map(
      ({ assignment: { title, withdrawnOn }, standing }) => ({
        title,
        ...standingRow(standing, withdrawnOn ?? ukDateOf(now())),
        firstScores: standing.firstScores,
      }),
    ),
  }));
  return {
    managed,
    memberships: await Promise.all(memberships),
    completions,
    observations,
    signedIn: await whereSigned(db, uid),
  };
}
