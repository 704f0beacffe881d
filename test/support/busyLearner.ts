import { randomUUID } from 'node:crypto';
import { ownRef } from '@stepwell/backend/core/documents';
import { makeReportMistake } from '@stepwell/backend/courses/reports';
import { withAllowance } from '@stepwell/backend/model/allowance';
import type { Ports } from '@stepwell/backend/ports';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { uploadPath } from '@stepwell/domain/assessments/evidence';
import { addDays } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { DECLARED_SKILLS_PATH } from '@stepwell/domain/profile/declaredSkills';
import { sessionLogPath } from '@stepwell/domain/progress/sessionLog';
import { queueView } from '@stepwell/domain/teams/views';
import { passRequired, submitAttempt } from '../../dev/seed/attempts';
import { createLearner } from '../../dev/seed/learners';
import { builtInGoal, startPathway } from '../../dev/seed/pathways';
import { nextSegmentLog } from '../../dev/seed/study';
import {
  assignedPathwayCourse,
  assignGoal,
  createTeam,
  takeLessons,
  teamCalls,
} from '../../dev/seed/teamCalls';
import type { FolderFileStore } from '../../dev/standIns/folderFileStore';

export const CHAT = 'Why does a team need a plan?';
export const REPORTED = {
  itemId: 'coach',
  note: 'Unfair.',
  quote: 'Plans waste time.',
  ownWords: 'I plan each shift.',
};
export const PDF = '%PDF-1.7 The rota';

/**
 * Someone who has used every feature: their own pathway, a chat, three reports, training completed for one team
 * with evidence awaiting review, and a team of their own in which they have signed off a colleague's work.
 */
export async function busyLearner(ports: Ports & { files: FolderFileStore }) {
  const { db, files } = ports;
  const today = ukDateOf(ports.now());
  const [learner, boss, colleague] = await Promise.all([
    createLearner(ports, {
      name: 'Imogen Okafor',
      profile: { supportNeeds: ['dyscalculia'], careerGoal: 'Head chef' },
    }),
    createLearner(ports, { name: 'Priya Nair' }),
    createLearner(ports, { name: 'Dev Patel' }),
  ]);
  const terms = {
    ...(await builtInGoal(ports, 'food-safety')),
    dueDate: addDays(today, 30),
    renewMonths: 12,
  };

  async function handInEvidence(member: Caller, manager: Caller, teamName: string) {
    const key = await assignGoal(ports, await createTeam(ports, manager, teamName, [member]), terms);
    const pathwayCourse = await assignedPathwayCourse(ports, member, key);
    const id = randomUUID();
    await files.write(uploadPath(member.uid, id), Buffer.from(PDF));
    const attempt = await submitAttempt(ports, member, pathwayCourse, 'food-safety-hazard-survey', {
      evidence: [
        { kind: 'file', id, stepId: null, name: 'Rota.pdf', mime: 'application/pdf', sizeBytes: PDF.length },
      ],
    });
    return { ...key, pathwayCourse, attempt };
  }

  const assigned = await handInEvidence(learner, boss, 'Harbour Kitchen');
  await takeLessons(ports, learner, assigned.pathwayCourse);
  await passRequired(ports, learner, assigned.pathwayCourse);

  const { teamId, attempt } = await handInEvidence(colleague, learner, 'Pastry Corner');
  const { read, change } = teamCalls(ports);
  const decision = { approved: true, comment: 'Well done, from Ms Okafor.' };
  for (const { id: reviewId, attemptId } of (await read(learner, queueView, { view: 'queue', teamId })).rows)
    await change(learner, { action: 'decide', teamId, reviewId, attemptId, decision });

  const own = await startPathway(ports, learner, 'team-leading');
  const log = await nextSegmentLog(ports, own, addDays(today, -1));
  const messages = [{ role: 'learner', text: CHAT, at: log.endedAt }];
  await ownRef(db, learner.uid, sessionLogPath(log.id)).create({ ...log, messages });
  await makeSyncProgress(ports).run(learner, { sinceRevision: 0 });
  await withAllowance(ports, learner.uid, 'tutor', async () => 'A reply.');
  await ownRef(db, learner.uid, DECLARED_SKILLS_PATH).update({ held: { 'food-safety-law': true } });
  await makeReportMistake(ports).run(learner, {
    id: 'report',
    courseId: own.outline.id,
    part: { kind: 'lesson', id: log.lessonIds[0] },
    questionId: null,
    note: 'A word is missing.',
  });
  for (const about of ['reply', 'mark'] as const)
    await makeReportMistake(ports).run(learner, { ...REPORTED, id: about, about, courseId: own.outline.id });
  return { learner, boss, colleague, own, bossTeamId: assigned.teamId, signedOff: attempt };
}
