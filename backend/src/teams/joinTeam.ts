import { accountSchema } from '@stepwell/domain/account/account';
import { HOUR_MS } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { formatVersion, instantSchema } from '@stepwell/domain/core/fields';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { joinTeam } from '@stepwell/domain/teams/changes';
import { leaverSchema, type Leaver } from '@stepwell/domain/teams/leaving';
import { listed } from '@stepwell/domain/teams/person';
import { staffListSchema } from '@stepwell/domain/teams/roles';
import { MAX_MEMBERS, MAX_TEAMS, type Member, type Team } from '@stepwell/domain/teams/team';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { inAccountTransaction, ownRef, parsed, readAll } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { settleAll } from './deliver';
import { joinedTeams } from './members';
import { namedStaff, refreshName } from './names';
import { assignmentsOf, codeRef, findTeam, teamRefs } from './store';
import { addToTally, countMembers } from './tallies';

const WRONG_CODES_AN_HOUR = 10;

const WRONG_CODES_PATH = 'limits/joinCodes';
export const wrongCodesSchema = z.object({ v: formatVersion(1), times: z.array(instantSchema) });

const UNKNOWN_CODE = 'No team has that code. Check it with your manager, then try again.';

export function makeJoinTeam(ports: CorePorts) {
  const { db } = ports;
  return endpoint(joinTeam, async ({ uid }, { code, confirm }) => {
    const team = await teamWithCode(ports, uid, code);
    const [member, staff] = await Promise.all([
      teamRefs(db, team.id).members.doc(uid).get(),
      namedStaff(db, team).then(staffListSchema.parse),
    ]);
    const about = { teamId: team.id, teamName: team.name, managerName: staff[0]?.name ?? '', staff };
    const isMember = member.get('leaving') === false;
    if (!isMember) await checkMayJoin(ports, uid, team);
    if (!isMember && !confirm) return { outcome: 'preview' as const, ...about };

    const joined = !isMember && (await addMember(ports, uid, team));
    // For a member too, so that entering the code again finishes a join that was cut short.
    await receiveAssignments(ports, uid, team.id);
    await refreshName(ports, uid);
    return { outcome: joined ? ('joined' as const) : ('alreadyMember' as const), ...about };
  });
}

/** The guess and its count share a transaction, so guesses sent together are all counted. */
async function teamWithCode({ db, now }: CorePorts, uid: string, code: string): Promise<Team> {
  const wrongCodes = ownRef(db, uid, WRONG_CODES_PATH);
  const teamId = await inAccountTransaction(db, uid, async (transaction) => {
    const [guesses, found] = await transaction.getAll(wrongCodes, codeRef(db, code));
    const times = (parsed(wrongCodesSchema, guesses)?.times ?? []).filter((time) => time > now() - HOUR_MS);
    if (times.length >= WRONG_CODES_AN_HOUR) {
      throw new Failure('limit', 'That is too many wrong codes. Wait one hour, then try again.');
    }
    if (found?.exists) return z.string().parse(found.get('teamId'));
    transaction.set(wrongCodes, { v: 1, times: [...times, now()] });
    return null;
  });
  const team = teamId && (await findTeam(db, teamId));
  if (!team || team.joinCode !== code) throw new Failure('notFound', UNKNOWN_CODE);
  return team;
}

async function checkMayJoin({ db }: CorePorts, uid: string, team: Team): Promise<void> {
  const [members, teams] = await Promise.all([
    countMembers(db, team.id),
    joinedTeams(db, uid),
    teamRefs(db, team.id).leavers.doc(uid).get().then(unlessRemoved),
  ]);
  if (members >= MAX_MEMBERS) throw new Failure('limit', 'This team is full. Please tell your manager.');
  if (teams.length >= MAX_TEAMS)
    throw new Failure('limit', `You are in ${MAX_TEAMS} teams. Leave one first.`);
}

/** False if another call added them first. */
function addMember({ db, now }: CorePorts, uid: string, { id: teamId, joinCode }: Team): Promise<boolean> {
  const refs = teamRefs(db, teamId);
  return inAccountTransaction(db, uid, async (transaction, account) => {
    const [team, existing, left] = await transaction.getAll(
      refs.team,
      refs.members.doc(uid),
      refs.leavers.doc(uid),
    );
    if (team?.get('joinCode') !== joinCode) throw new Failure('notFound', UNKNOWN_CODE);
    if (existing?.get('leaving') === false) return false;

    const leaver = unlessRemoved(left);
    const { displayName: name, email } = accountSchema.parse(account.data());
    // Someone who comes back starts under the name that they left with, so that a change of it is noted.
    const member: Member = {
      v: 1,
      ...listed({ uid, name, ...leaver, email }),
      teamId,
      joinedOn: leaver?.joinedOn ?? ukDateOf(now()),
      leaving: false,
    };
    const chosenFor = await readAll(
      transaction,
      (leaver?.chosenFor ?? []).map((id) => refs.assignments.doc(id)),
    );
    for (const assignment of chosenFor.filter(
      (stored) => stored.get('memberIds') && !stored.get('withdrawnOn'),
    ))
      transaction.update(assignment.ref, { memberIds: FieldValue.arrayUnion(uid) });
    if (leaver) transaction.delete(refs.leavers.doc(uid));
    transaction.set(refs.members.doc(uid), member);
    if (!existing?.exists) addToTally(transaction, refs.tallies, uid, { members: 1 });
    return true;
  });
}

function unlessRemoved(stored: DocumentSnapshot | undefined): Leaver | null {
  const leaver = parsed(leaverSchema, stored);
  if (leaver?.removed)
    throw new Failure(
      'conflict',
      'You were removed from this team. Ask a manager to let you back in, then try again.',
    );
  return leaver;
}

async function receiveAssignments(ports: CorePorts, uid: string, teamId: string): Promise<void> {
  const assignments = await assignmentsOf(ports.db, teamId);
  for (const assignment of assignments.filter(({ withdrawnOn }) => !withdrawnOn))
    await settleAll(ports, assignment, [uid]);
}
