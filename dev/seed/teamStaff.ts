import type { Caller } from '@stepwell/backend/core/endpoint';
import type { Ports } from '@stepwell/backend/ports';
import { addDays } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { membersView, myTeamsView } from '@stepwell/domain/teams/views';
import { randomUUID } from 'node:crypto';
import { createLearner } from './learners';
import { MANAGER_EMAIL } from './team';
import { teamCalls } from './teamCalls';

export const ASSESSOR_EMAIL = 'assessor@example.test';

const SEEN = [
  {
    who: 'Aisha',
    standard: 15,
    met: true,
    note: 'Washed her hands between raw and ready-to-eat food. Changed her apron, and explained why.',
  },
  {
    who: 'Aisha',
    standard: 8,
    met: false,
    note: 'Offered drinks through lunch. Needs to check each diet sheet before she serves.',
  },
  {
    who: 'Callum',
    standard: 13,
    met: true,
    note: 'Cleaned a spill at once and put out the sign. Used the trolley for the heavy delivery.',
  },
];

/** An assessor who takes no training, with a few observations. */
export async function seedAssessor(
  ports: Ports,
  { teamId, code, manager }: { teamId: string; code: string; manager: Caller },
  assessor: Caller,
) {
  const { join, change, read } = teamCalls(ports);
  await join(assessor, code);
  await change(manager, { action: 'setRole', teamId, memberId: assessor.uid, role: 'assessor' });
  await change(assessor, { action: 'leave', teamId });
  for (const [daysAgo, { who, ...seen }] of SEEN.entries()) {
    const { rows } = await read(assessor, membersView, { view: 'members', teamId, search: who, after: null });
    const sighting = { ...seen, observedOn: addDays(ukDateOf(ports.now()), -daysAgo) };
    for (const { uid: memberId } of rows)
      await change(assessor, { action: 'observe', teamId, memberId, observationId: randomUUID(), sighting });
  }
}

export async function seedSampleAssessor(ports: Ports): Promise<void> {
  const assessor = await createLearner(ports, { name: 'Owen Hughes', email: ASSESSOR_EMAIL });
  const { uid } = await ports.auth.getUserByEmail(MANAGER_EMAIL);
  const manager = { ...assessor, uid, email: MANAGER_EMAIL };
  const [team] = (await teamCalls(ports).read(manager, myTeamsView, { view: 'myTeams' })).managed;
  if (team?.joinCode) await seedAssessor(ports, { teamId: team.id, code: team.joinCode, manager }, assessor);
}
