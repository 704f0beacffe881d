import { userRef } from '@stepwell/backend/core/documents';
import { forgetTeamsOf } from '@stepwell/backend/teams/personalData';
import { inspectionView, observationsView } from '@stepwell/domain/teams/recordViews';
import { queueView } from '@stepwell/domain/teams/views';
import { randomUUID } from 'node:crypto';
import { submitAttempt } from '../../dev/seed/attempts';

export const SIGHTING = { standard: 7, observedOn: '2027-01-10', note: 'Knocked and waited.', met: true };

/** Priya and Max manage, Asa assesses, and Ann and Bo are only members. */
export async function staffedTeam({ db, ports, change, read, newTeam }) {
  const team = await newTeam('Ann Ashby', 'Bo Brown', 'Max Mead', 'Asa Stone');
  const { teamId, manager } = team;
  const [ann, bo, max, asa] = team.members;
  const setRole = (by, { uid }, role) => change(by, { action: 'setRole', teamId, memberId: uid, role });
  await setRole(manager, max, 'manager');
  await setRole(manager, asa, 'assessor');

  /** The member passes the quiz, and hands in a portfolio. */
  async function workWaiting(member = ann) {
    const assigned = await team.assign({ extraProof: ['portfolio'] });
    await assigned.finish(member, 80);
    await submitAttempt(ports, member, await assigned.pathwayCourse(member), 'food-safety-hazard-survey');
    const [{ id: reviewId, attemptId }] = (await read(asa, queueView, { view: 'queue', teamId })).rows;
    const review = { teamId, reviewId, attemptId, decision: { approved: true, comment: '' } };
    return { ...assigned, review, signOff: (by) => change(by, { action: 'decide', ...review }) };
  }

  return {
    ...team,
    ...{ ann, bo, max, asa, setRole, workWaiting },
    observe: (by, { uid }, seen = {}, observationId = randomUUID()) =>
      change(by, {
        action: 'observe',
        teamId,
        memberId: uid,
        observationId,
        sighting: { ...SIGHTING, ...seen },
      }),
    observations: (by, { uid }) =>
      read(by, observationsView, { view: 'observations', teamId, memberId: uid }),
    inspect: (part, asked = {}) =>
      read(max, inspectionView, { view: 'inspection', teamId, part, search: '', ...asked }),
    async rename(person, displayName) {
      await userRef(db, person.uid).update({ displayName });
      await change(person, { action: 'refreshMyName' });
    },
    async deleteAccount({ uid }) {
      await db.recursiveDelete(userRef(db, uid));
      await forgetTeamsOf(ports, uid);
    },
  };
}
