import { randomUUID } from 'node:crypto';
import {
  attemptRef,
  nextAttemptNumber,
  readAttempt,
  readAttemptContext,
  type AttemptContext,
} from '@stepwell/backend/assessments/attempts';
import { makeGetQuiz } from '@stepwell/backend/assessments/getQuiz';
import { makeMarkQuiz } from '@stepwell/backend/assessments/markQuiz';
import { makeMarkScenario } from '@stepwell/backend/assessments/markScenario';
import type { AssessmentPorts } from '@stepwell/backend/assessments/ports';
import { readIssuedBank } from '@stepwell/backend/assessments/quizBanks';
import { findPaper, questionsOn } from '@stepwell/backend/assessments/sealedPapers';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { readParts } from '@stepwell/backend/courses/store';
import {
  newSubmission,
  type Attempt,
  type Submission,
  type WrittenWork,
} from '@stepwell/domain/assessments/attempt';
import type { StagedBrief, WrittenBrief } from '@stepwell/domain/assessments/brief';
import { briefVersionOf } from '@stepwell/domain/assessments/briefVersion';
import { promptsOf } from '@stepwell/domain/assessments/completeness';
import { drawQuiz } from '@stepwell/domain/assessments/draw';
import type { Evidence } from '@stepwell/domain/assessments/evidence';
import { pointsOf } from '@stepwell/domain/assessments/rubric';
import { answerFor, choicesAt, pathOf } from '@stepwell/domain/assessments/stages';
import { atLocalTime, type LocalDate } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import type { PathwayCourse } from '@stepwell/domain/progress/reducer';
import { rightResponse } from '@stepwell/domain/questions/score';

export interface Effort extends Partial<WrittenWork> {
  /** The share of the questions, or of the rubric's criteria, to get right. */
  shareRight?: number;
  localDate?: LocalDate;
  number?: number;
}

type OnPathway = Pick<PathwayCourse, 'pathway'>;

const note = (stepId: string | null, text: string): Evidence => ({
  kind: 'note',
  id: randomUUID(),
  stepId,
  text,
});

/** Complete work that makes the key points of the first criteria. */
function workFor(brief: WrittenBrief, shareRight: number): WrittenWork {
  const points = brief.rubric.slice(0, Math.round(brief.rubric.length * shareRight)).map((criterion) =>
    pointsOf(criterion)
      .map(({ text }) => text)
      .join(' '),
  );
  const prompts = promptsOf(brief);
  const steps = brief.type === 'practical' ? brief.steps : [];
  const stepNotes = steps
    .filter(({ needsEvidence }) => needsEvidence)
    .map(({ id }) => note(id, 'I did this at the start of my shift.'));
  return {
    texts: prompts.map(
      (_, place) =>
        points.filter((__, index) => index % prompts.length === place).join('\n') || 'I am not sure.',
    ),
    stepsDone: steps.map(({ id }) => id),
    skillIds: [],
    evidence:
      brief.type === 'portfolio' ? [note(null, 'I listed what I found, and what I changed.')] : stepNotes,
  };
}

function bestPath(brief: StagedBrief, answers: Submission['answers'] = []): Pick<Submission, 'answers'> {
  const { ahead } = pathOf(brief, answers);
  const best = ahead && choicesAt(ahead).find(({ kind }) => kind === 'best');
  return best ? bestPath(brief, [...answers, answerFor(ahead, best.id)]) : { answers };
}

async function quizAnswers(
  ports: AssessmentPorts,
  caller: Caller,
  context: AttemptContext,
  number: number,
  shareRight: number,
) {
  const { pathway, assessment } = context;
  const given = await makeGetQuiz(ports).run(caller, { pathwayId: pathway.id, assessmentId: assessment.id });
  if ('writing' in given) throw new Error(`${assessment.id} is not written yet.`);
  const { version } = given;
  if (given.sealed && given.hold) throw new Error('The next paper needs revision and a wait.');
  const paper = given.sealed && (await findPaper(ports.db, context));
  const asked = paper
    ? await questionsOn(ports.db, paper)
    : drawQuiz(
        (await readIssuedBank(ports.db, pathway.courseId, version))?.questions ?? [],
        caller.uid,
        number,
      );
  const answers = asked.map((question, index) => ({
    questionId: question.id,
    response: index < Math.round(asked.length * shareRight) ? rightResponse(question) : [],
  }));
  return { bankVersion: version, answers };
}

/** What a phone would hand in, for any kind of assessment. */
export async function prepareAttempt(
  ports: AssessmentPorts,
  caller: Caller,
  { pathway }: OnPathway,
  assessmentId: string,
  { shareRight = 1, localDate, number: chosenNumber, ...work }: Effort = {},
): Promise<Submission> {
  const key = { userId: caller.uid, pathwayId: pathway.id, assessmentId };
  const context = await readAttemptContext(ports.db, key);
  const number = chosenNumber ?? (await nextAttemptNumber(ports.db, key));
  const briefKeys = context.assessment.type === 'quiz' ? [] : [{ kind: 'brief' as const, id: assessmentId }];
  const [part] = await readParts(ports.db, pathway.courseId, briefKeys);
  return newSubmission(pathway, context.assessment, {
    id: randomUUID(),
    number,
    submittedAt: localDate ? atLocalTime(localDate, '08:45').getTime() : ports.now(),
    localDate: localDate ?? ukDateOf(ports.now()),
    ...(part
      ? {
          ...(part.brief.type === 'staged' ? bestPath(part.brief) : workFor(part.brief, shareRight)),
          ...work,
          briefVersion: briefVersionOf(part.brief),
        }
      : await quizAnswers(ports, caller, context, number, shareRight)),
  });
}

/** Asks the real handler to mark a stored attempt, and returns it as it then stands. */
export async function markAttempt(
  ports: AssessmentPorts,
  caller: Caller,
  { id, type }: Submission,
): Promise<Attempt> {
  await (type === 'quiz' ? makeMarkQuiz : makeMarkScenario)(ports).run(caller, { attemptId: id });
  return readAttempt(ports.db, caller.uid, id);
}

export async function handIn(
  ports: AssessmentPorts,
  caller: Caller,
  submission: Submission,
): Promise<Attempt> {
  await attemptRef(ports.db, submission).create(submission);
  return markAttempt(ports, caller, submission);
}

export async function submitAttempt(
  ports: AssessmentPorts,
  caller: Caller,
  pathwayCourse: OnPathway,
  assessmentId: string,
  effort?: Effort,
): Promise<Attempt> {
  return handIn(ports, caller, await prepareAttempt(ports, caller, pathwayCourse, assessmentId, effort));
}

export async function disputeAttempt(ports: AssessmentPorts, caller: Caller, attempt: Attempt, why: string) {
  await attemptRef(ports.db, attempt).update({ dispute: { note: why } });
  return markAttempt(ports, caller, attempt);
}

/** Ticks each key point that the answer has word for word. An attempt that has its mark already is left alone. */
export async function selfMarkAttempt(ports: AssessmentPorts, caller: Caller, attempt: Attempt) {
  if (!attempt.guide || attempt.status === 'passed') return attempt;
  const made = attempt.guide.rubric
    .flatMap(pointsOf)
    .filter(({ text }) => attempt.texts.join().includes(text));
  await attemptRef(ports.db, attempt).update({
    selfMark: { madeIds: made.map(({ id }) => id), mistakeIds: [] },
  });
  return markAttempt(ports, caller, attempt);
}

/** Hands in full-marks work for everything that the pathway requires. */
export async function passRequired(
  ports: AssessmentPorts,
  caller: Caller,
  pathwayCourse: OnPathway,
  effort?: Effort,
) {
  for (const id of pathwayCourse.pathway.requiredAssessmentIds)
    await submitAttempt(ports, caller, pathwayCourse, id, effort);
}
