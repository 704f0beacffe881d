import { Failure } from '@stepwell/domain/core/failure';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { isDueToRenew } from '@stepwell/domain/teams/rounds';
import { standingRow } from '@stepwell/domain/teams/rows';
import { memberSchema, teamSchema, type Member, type Team } from '@stepwell/domain/teams/team';
import type { Firestore } from 'firebase-admin/firestore';
import { parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { withCounts } from './managerViews';
import { joinedTeams } from './members';
import { namedStaff, nameOf } from './names';
import { passesIn } from './readPeople';
import { renew } from './renewals';
import { staffedBy } from './staff';
import { findTeam, readEach, teamRefs, workOf } from './store';

async function asMember(db: Firestore, { id, name, managerId }: Team, { joinedOn }: Member) {
  return { id, name, joinedOn, managerName: await nameOf(db, managerId) };
}

export async function readMyTeams({ db }: CorePorts, uid: string) {
  const [managed, joined] = await Promise.all([
    readEach(teamSchema, staffedBy(db, uid)),
    joinedTeams(db, uid),
  ]);
  managed.sort(
    (a, b) => Number(a.closedOn !== null) - Number(b.closedOn !== null) || a.name.localeCompare(b.name),
  );
  return {
    managed: await Promise.all(managed.map((team) => withCounts(db, team, uid))),
    joined: await Promise.all(joined.map(({ team, member }) => asMember(db, team, member))),
  };
}

async function renewIn(ports: CoursePorts, teamId: string, uid: string): Promise<boolean> {
  const work = await workOf(ports.db, teamId, uid);
  const due = work.filter(({ standing }) => standing && isDueToRenew(standing, ukDateOf(ports.now())));
  for (const { assignment } of due) await renew(ports, assignment, [uid]);
  return due.length > 0;
}

/** Starts one person's renewals that have fallen due, and says whether there were any. */
export async function startOwnRenewals(ports: CoursePorts, uid: string): Promise<boolean> {
  const teams = await joinedTeams(ports.db, uid);
  return (await Promise.all(teams.map(({ team }) => renewIn(ports, team.id, uid)))).includes(true);
}

export async function readMembership(ports: CoursePorts, uid: string, teamId: string) {
  const { db, now } = ports;
  const [team, stored] = await Promise.all([
    findTeam(db, teamId),
    teamRefs(db, teamId).members.doc(uid).get(),
  ]);
  const member = parsed(memberSchema, stored);
  if (!team || team.closedOn || !member) throw new Failure('forbidden', 'You are not in this team.');

  const today = ukDateOf(now());
  await renewIn(ports, teamId, uid);
  const [about, work, records, staff] = await Promise.all([
    asMember(db, team, member),
    workOf(db, teamId, uid),
    passesIn(db, teamId, uid),
    namedStaff(db, team),
  ]);
  const open = work.flatMap(({ assignment: { id, title, withdrawnOn }, standing }) =>
    standing && !withdrawnOn
      ? { id, title, pathwayId: standing.pathwayId, row: standingRow(standing, today) }
      : [],
  );
  return { ...about, work: open, records, staff };
}
