import assert from 'node:assert/strict';
import type { Caller } from '@stepwell/backend/core/endpoint';
import type { Ports } from '@stepwell/backend/ports';
import { addDays } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { membersView, queueView } from '@stepwell/domain/teams/views';
import { passRequired, submitAttempt } from './attempts';
import { createLearner } from './learners';
import { builtInGoal, startPathway } from './pathways';
import { assignedPathwayCourse, takeLessons, teamCalls } from './teamCalls';
import { HAZARD_SURVEY } from './teamWork';

const INDUCTION = ['fire-safety', 'manual-handling'];
const TO_CHANGE = 'Good start. Say who you would tell about the cracked tub.';

interface Kitchen {
  teamId: string;
  code: string;
  manager: Caller;
  /** Food safety. */
  assignmentId: string;
}

/** The kitchen's last few days: an induction, a new cook who has studied already, a removal and some returned work. */
export async function seedInduction(ports: Ports, kitchen: Kitchen, emailDomain = 'example.test') {
  const { teamId, code, manager } = kitchen;
  const { change, join, read } = teamCalls(ports);
  const { assessmentId, texts } = HAZARD_SURVEY;

  async function training(search: string, assignmentId: string) {
    const [found] = (await read(manager, membersView, { view: 'members', teamId, search })).rows;
    assert(found, `The kitchen has no ${search}.`);
    const member = { ...found, signedInAt: ports.now() };
    return [ports, member, await assignedPathwayCourse(ports, member, { teamId, assignmentId })] as const;
  }

  const pat = await createLearner(ports, { name: 'Pat O’Brien', email: `pat@${emailDomain}` });
  await join(pat, code);
  await change(manager, { action: 'removeMember', teamId, memberId: pat.uid });

  const lukasz = await createLearner(ports, { name: 'Łukasz Wójcik', email: `lukasz@${emailDomain}` });
  const own = await startPathway(ports, lukasz, 'food-safety');
  await takeLessons(ports, lukasz, own, 4);
  await submitAttempt(ports, lukasz, own, assessmentId, { texts });
  await join(lukasz, code);

  const courses = await Promise.all(
    INDUCTION.map(async (slug) => ({ ...(await builtInGoal(ports, slug)), assignmentId: slug })),
  );
  const terms = {
    dueDate: addDays(ukDateOf(ports.now()), 42),
    renewMonths: null,
    extraProof: [],
    memberIds: null,
  };
  await change(manager, { action: 'assignTogether', teamId, courses, ...terms });
  const mei = await training('Mei', 'fire-safety');
  await takeLessons(...mei);
  await passRequired(...mei);
  await takeLessons(...(await training('Callum', 'manual-handling')), 1);

  const ben = await training('Ben', kitchen.assignmentId);
  const { id: attemptId } = await submitAttempt(...ben, assessmentId, { texts });
  const { rows } = await read(manager, queueView, { view: 'queue', teamId });
  const reviewId = rows.find((review) => review.attemptId === attemptId)?.id ?? '';
  await change(manager, {
    action: 'decide',
    teamId,
    reviewId,
    attemptId,
    decision: { approved: false, comment: TO_CHANGE },
  });
}
