import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { completionRowSchema, standingRow } from '@stepwell/domain/teams/rows';
import { teamSchema } from '@stepwell/domain/teams/team';
import { forgetReviewer } from '../assessments/review';
import type { CorePorts } from '../core/endpoint';
import { eraseTeam } from './lifecycle';
import { removeMember } from './members';
import { completionsOf, findTeam, managedBy, membershipsOf, readEach, workOf } from './store';

/**
 * Removes someone from every team, records included. A team that they manage is erased, because its members
 * never agreed to share their marks with a colleague picked by us. Each member keeps their own work.
 * Call it once `users/{uid}` is gone, so that nothing new can appear. It is safe to run again.
 */
export async function forgetTeamsOf(ports: CorePorts, uid: string): Promise<void> {
  const { db } = ports;
  for (const { id } of (await managedBy(db, uid).get()).docs) await eraseTeam(ports, id);
  for (const { teamId } of await membershipsOf(db, uid)) await removeMember(ports, teamId, uid);
  await Promise.all((await completionsOf(db, uid).get()).docs.map(({ ref }) => ref.delete()));
  await forgetReviewer(db, uid);
}

/** What teams hold about one person, for their data export. It has nothing about anyone else. */
export async function teamDataOf({ db, now }: CorePorts, uid: string) {
  const [managed, members, completions] = await Promise.all([
    readEach(teamSchema.pick({ name: true, createdAt: true, closedOn: true }), managedBy(db, uid)),
    membershipsOf(db, uid),
    readEach(completionRowSchema, completionsOf(db, uid)),
  ]);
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
