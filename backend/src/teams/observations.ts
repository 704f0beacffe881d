import { accountSchema } from '@stepwell/domain/account/account';
import type { InputOf } from '@stepwell/domain/core/callable';
import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import type { Change } from '@stepwell/domain/teams/changes';
import {
  MAX_OBSERVATIONS,
  newestFirst,
  observationSchema,
  observedBy,
  sightingSchema,
  signedOffStandards,
  signOffsSchema,
  type Observation,
} from '@stepwell/domain/teams/observation';
import { listed } from '@stepwell/domain/teams/person';
import type { observationsView } from '@stepwell/domain/teams/recordViews';
import { roleIn } from '@stepwell/domain/teams/roles';
import type { Signature } from '@stepwell/domain/teams/signature';
import { memberSchema, type Member, type Team } from '@stepwell/domain/teams/team';
import { isDeepStrictEqual } from 'node:util';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { opened, parsed, userRef } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { inStaffTransaction, staffedTeam } from './access';
import { withCurrentNames } from './names';
import { noteSigner } from './signers';
import { observationsIn, readEach, signOffsRef, teamRefs } from './store';

function foundMember(snapshot: DocumentSnapshot | undefined): Member {
  const member = parsed(memberSchema, snapshot);
  if (!member || member.leaving) throw new Failure('notFound', 'This person is not in the team now.');
  return member;
}

interface Signing {
  team: Team;
  member: Member;
  signature: Signature;
  /** The observation that already has this id, whoever it is about. */
  stored: Observation | null;
}

/** Saves the observation that `write` returns, and keeps the member's own copy in step. Null changes nothing. */
function sign(
  { db, now }: CorePorts,
  signerId: string,
  { teamId, memberId: uid, observationId }: Change<'observe' | 'strikeOut'>,
  write: (signing: Signing) => Observation | null,
): Promise<void> {
  const { members, observations } = teamRefs(db, teamId);
  const ref = observations.doc(observationId);
  return inStaffTransaction(db, signerId, teamId, async (transaction, team) => {
    if (uid === signerId) throw new Failure('forbidden', 'You cannot observe or sign off your own work.');
    const [signer, account, member, stored] = await transaction.getAll(
      userRef(db, signerId),
      userRef(db, uid),
      members.doc(uid),
      ref,
    );
    const name = parsed(accountSchema, signer)?.displayName;
    if (name === undefined) throw new Failure('signedOut', MESSAGES.signInAgain);
    const observation = write({
      team,
      member: foundMember(account?.exists ? member : undefined),
      signature: { uid: signerId, name, at: now() },
      stored: parsed(observationSchema, stored),
    });
    if (!observation) return;

    const others = (await transaction.get(observationsIn(db, teamId, uid))).docs
      .filter(({ id }) => id !== observationId)
      .map((snapshot) => opened(observationSchema, snapshot));
    if (others.length >= MAX_OBSERVATIONS) {
      throw new Failure('limit', `One person can have ${MAX_OBSERVATIONS} observations in a team.`);
    }
    const standards = signedOffStandards([observation, ...others]);
    transaction.set(ref, observation);
    transaction.set(
      signOffsRef(db, teamId, uid),
      signOffsSchema.parse({ v: 1, teamId, teamName: team.name, standards }),
    );
    noteSigner(db, transaction, { teamId, uid, signerId });
  });
}

/** The app picks the id, so a second tap or a retry records nothing more. */
export function observe(ports: CorePorts, uid: string, change: Change<'observe'>) {
  const { observationId: id, teamId, sighting } = change;
  return sign(ports, uid, change, ({ member, signature: signed, stored }) => {
    if (stored) {
      if (stored.uid === member.uid && isDeepStrictEqual(sightingSchema.safeParse(stored).data, sighting))
        return null;
      throw new Failure(
        'conflict',
        'This observation was already saved, without your latest changes. Go back to check it.',
      );
    }
    const [fault] = observedBy(ukDateOf(signed.at)).safeParse(sighting.observedOn).error?.issues ?? [];
    if (fault) throw new Failure('invalid', fault.message);
    return { v: 1, id, teamId, ...listed(member), ...sighting, signed, struckOut: null };
  });
}

export function strikeOut(ports: CorePorts, uid: string, change: Change<'strikeOut'>) {
  return sign(ports, uid, change, ({ team, member, signature, stored }) => {
    if (stored?.uid !== member.uid) throw new Failure('notFound', 'That observation is not in their record.');
    if (stored.signed.uid !== uid && roleIn(team, uid) !== 'manager') {
      throw new Failure('forbidden', 'Only a manager, or the person who recorded it, can strike it out.');
    }
    return stored.struckOut ? null : { ...stored, note: '', struckOut: signature };
  });
}

/** For the member themselves, and for the team's managers and assessors. */
export async function readObservations(
  ports: CorePorts,
  uid: string,
  { teamId, memberId }: InputOf<typeof observationsView>,
) {
  const { db } = ports;
  const team = uid === memberId ? null : await staffedTeam(db, uid, teamId);
  const member = foundMember(await teamRefs(db, teamId).members.doc(memberId).get());
  const signs = team && !team.closedOn;
  const [[person = member], rows] = await Promise.all([
    signs ? withCurrentNames(ports, [member]) : [],
    readEach(observationSchema, observationsIn(db, teamId, memberId)),
  ]);
  return { person, rows: newestFirst(rows), signsAs: signs ? roleIn(team, uid) : null };
}
