import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { roleIn, withRole } from '@stepwell/domain/teams/roles';
import { completionRowSchema, standingRow } from '@stepwell/domain/teams/rows';
import { teamSchema } from '@stepwell/domain/teams/team';
import { forgetReviewer } from '../assessments/review';
import { parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { eraseTeam } from './lifecycle';
import { removeMember } from './members';
import { staffedBy } from './staff';
import { completionsOf, findTeam, membershipsOf, readEach, teamRefs, workOf } from './store';

/**
 * Removes someone from every team, records included. A team with no other manager is erased, because its members
 * never agreed to share their marks with a colleague picked by us. Each member keeps their own work.
 * Call it once `users/{uid}` is gone, so that nothing new can appear. It is safe to run again.
 */
export async function forgetTeamsOf(ports: CorePorts, uid: string): Promise<void> {
  const { db } = ports;
  for (const { id } of (await staffedBy(db, uid).get()).docs) await leaveStaff(ports, id, uid);
  for (const { teamId } of await membershipsOf(db, uid)) await removeMember(ports, teamId, uid);
  await Promise.all((await completionsOf(db, uid).get()).docs.map(({ ref }) => ref.delete()));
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

/** What teams hold about one person, for their data export. It has nothing about anyone else. */
export async function teamDataOf({ db, now }: CorePorts, uid: string) {
  const [staffed, members, completions] = await Promise.all([
    readEach(teamSchema, staffedBy(db, uid)),
    membershipsOf(db, uid),
    readEach(completionRowSchema, completionsOf(db, uid)),
  ]);
  const managed = staffed.map(({ name, createdAt, closedOn, ...staff }) => ({
    name,
    createdAt,
    closedOn,
    role: roleIn(staff, uid),
  }));
  const memberships = members.map(async ({ teamId, name, email, joinedOn }) => ({
    team: (await findTeam(db, teamId))?.name ?? null,
    name,
    email,
    joinedOn,
    assignments: (await workOf(db, teamId, uid)).flatMap(
      ({ assignment: { title, withdrawnOn }, standing }) =>
        standing
          ? {
              title,
              ...standingRow(standing, withdrawnOn ?? ukDateOf(now())),
              firstScores: standing.firstScores,
            }
          : [],
    ),
  }));
  return { managed, memberships: await Promise.all(memberships), completions };
}
