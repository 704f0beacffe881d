import { teamRefs } from '@stepwell/backend/teams/store';
import { addDays } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { emulatorAdmin } from '../../../dev/emulators/admin';
import { devPorts } from '../../../dev/functions/ports';
import { disputeAttempt, submitAttempt } from '../../../dev/seed/attempts';
import { createLearner } from '../../../dev/seed/learners';
import { builtInGoal, startPathway } from '../../../dev/seed/pathways';
import { assignedPathwayCourse, assignGoal, createTeam, takeLessons } from '../../../dev/seed/teamCalls';
import { SANDWICH_SHOP } from '../../../dev/seed/teamWork';
import { loadCourse } from '../../../scripts/content/loadCourse';

export const ports = devPorts(emulatorAdmin().app, {});

export const partsOf = (slug: string) => loadCourse(slug).parts.map(({ part }) => part);

export async function learnerWithPathway(plan = {}) {
  const learner = await createLearner(ports);
  const pathwayCourse = await startPathway(ports, learner, 'food-safety', { characterId: 'coach', ...plan });
  return { learner, pathwayCourse, pathwayId: pathwayCourse.pathway.id };
}

/** Has studied, taken a quiz and joined a team, and runs another team with work to review. */
export async function learnerWithEverything() {
  const { learner, pathwayCourse, pathwayId } = await learnerWithPathway();
  const [assessmentId] = pathwayCourse.pathway.requiredAssessmentIds;
  await takeLessons(ports, learner, pathwayCourse, 2);
  const attempt = await submitAttempt(ports, learner, pathwayCourse, assessmentId, { shareRight: 0.5 });

  const colleague = await createLearner(ports);
  const goal = await builtInGoal(ports, 'food-safety');
  const team = await createTeam(ports, learner, 'Kitchen', [colleague]);
  const assigned = await assignGoal(ports, team, { ...goal, dueDate: addDays(ukDateOf(Date.now()), 30) });
  const training = await assignedPathwayCourse(ports, colleague, assigned);
  await takeLessons(ports, colleague, training, 1);
  const work = await submitAttempt(ports, colleague, training, SANDWICH_SHOP.assessmentId, {
    shareRight: 0.5,
  });
  if (work.status !== 'needsReview') await disputeAttempt(ports, colleague, work, 'Please look again.');
  const [review] = await teamRefs(ports.db, team.teamId).reviews.listDocuments();

  return {
    learner,
    joinedTeamId: (await createTeam(ports, colleague, 'Front of House', [learner])).teamId,
    params: {
      ...goal,
      pathwayId,
      assessmentId,
      attemptId: attempt.id,
      courseId: pathwayCourse.outline.id,
      conceptIds: conceptsOf(pathwayCourse.outline)[0].id,
      teamId: team.teamId,
      reviewId: review.id,
    },
  };
}
