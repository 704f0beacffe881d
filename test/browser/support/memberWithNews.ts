import { DAY_MS } from '@stepwell/domain/core/dates';
import { queueView } from '@stepwell/domain/teams/views';
import { submitAttempt } from '../../../dev/seed/attempts';
import { createLearner } from '../../../dev/seed/learners';
import { builtInGoal, startPathway } from '../../../dev/seed/pathways';
import {
  assignedPathwayCourse,
  assignGoal,
  createTeam,
  takeLessons,
  teamCalls,
} from '../../../dev/seed/teamCalls';
import { daysFromToday, ports } from './fixtures';

/** Their food safety is overdue, with a practical returned and 24 lessons done on a copy of their own. Fire safety is withdrawn. */
export async function memberWithNews(member) {
  const own = await startPathway(ports, member, 'food-safety');
  await takeLessons(ports, member, own, 4);
  await submitAttempt(ports, member, own, 'food-safety-hazard-survey');

  const lastMonth = { ...ports, now: () => ports.now() - 30 * DAY_MS };
  const manager = await createLearner(ports, { name: 'Priya Nair' });
  const team = await createTeam(lastMonth, manager, 'Harbour Kitchen', [member]);
  const assign = async (slug) =>
    assignGoal(lastMonth, team, { ...(await builtInGoal(ports, slug)), dueDate: daysFromToday(-2) });
  const { change, read } = teamCalls(ports);
  await change(manager, { action: 'withdraw', ...(await assign('fire-safety')) });

  const assigned = await assignedPathwayCourse(ports, member, await assign('food-safety'));
  await submitAttempt(ports, member, assigned, 'food-safety-clean-start');
  const { teamId } = team;
  const [{ id: reviewId, attemptId }] = (await read(manager, queueView, { view: 'queue', teamId })).rows;
  const decision = { approved: false, comment: 'Please show the contact time.' };
  await change(manager, { action: 'decide', teamId, reviewId, attemptId, decision });
}
