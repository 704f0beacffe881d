import { randomUUID } from 'node:crypto';
import { ownRef } from '@stepwell/backend/core/documents';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import { teamRefs } from '@stepwell/backend/teams/store';
import { addDays } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { sectionLogOf, startMock } from '@stepwell/domain/exams/mockDraft';
import { sessionLogPath } from '@stepwell/domain/progress/sessionLog';
import { emulatorAdmin } from '../../../dev/emulators/admin';
import { devPorts } from '../../../dev/functions/ports';
import { disputeAttempt, submitAttempt } from '../../../dev/seed/attempts';
import { createLearner } from '../../../dev/seed/learners';
import { builtInGoal, startPathway } from '../../../dev/seed/pathways';
import { assignedPathwayCourse, assignGoal, createTeam, takeLessons } from '../../../dev/seed/teamCalls';
import { SANDWICH_SHOP } from '../../../dev/seed/teamWork';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { BIOLOGY } from '../../../test/browser/support/selfStudy';

export const ports = devPorts(emulatorAdmin().app, {});

export const partsOf = (slug: string) => loadCourse(slug).parts.map(({ part }) => part);

export async function learnerWithPathway(plan = {}) {
  const learner = await createLearner(ports);
  const pathwayCourse = await startPathway(ports, learner, 'food-safety', { characterId: 'coach', ...plan });
  return { learner, pathwayCourse, pathwayId: pathwayCourse.pathway.id };
}

async function handInBlankMock(learner, { pathway, outline }) {
  const [part] = outline.exam.parts;
  const questions = partsOf('food-safety').flatMap(({ mock = [] }) => mock.slice(0, 1));
  const draft = startMock(
    { id: randomUUID(), part, questions, askedIds: [], now: Date.now() },
    { inSections: false, timed: false, extraPercent: 0 },
  );
  const log = sectionLogOf(draft, pathway, new Date());
  await ownRef(ports.db, learner.uid, sessionLogPath(log.id)).create(log);
  await makeSyncProgress(ports).run(learner, { sinceRevision: Number.MAX_SAFE_INTEGER });
  return { partId: part.id, paperId: draft.id };
}

/** Has studied, begun self-study, taken a quiz and a mock and joined a team, and runs another team with work to review. */
export async function learnerWithEverything() {
  const { learner, pathwayCourse, pathwayId } = await learnerWithPathway();
  const [assessmentId] = pathwayCourse.pathway.requiredAssessmentIds;
  await takeLessons(ports, learner, pathwayCourse, 2);
  const attempt = await submitAttempt(ports, learner, pathwayCourse, assessmentId, { shareRight: 0.5 });
  const mock = await handInBlankMock(learner, pathwayCourse);
  const biology = await startPathway(ports, learner, BIOLOGY);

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
    selfStudy: { pathwayId: biology.pathway.id, topicId: conceptsOf(biology.outline)[0].id },
    params: {
      ...goal,
      ...mock,
      pathwayId,
      assessmentId,
      attemptId: attempt.id,
      courseId: pathwayCourse.outline.id,
      conceptIds: conceptsOf(pathwayCourse.outline)[0].id,
      teamId: team.teamId,
      memberId: colleague.uid,
      reviewId: review.id,
    },
  };
}
