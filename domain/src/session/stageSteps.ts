import { bulleted } from '../core/wording';
import { blocksOf, type Lesson } from '../courses/lesson';
import { recallsFirst } from '../tutors/method';
import { DEFAULT_TUTOR } from '../tutors/tutorId';
import { cardsOf, stepOf } from './cards';
import { conceptToRevisit } from './revisit';
import {
  awaitsQuestions,
  keyPointsOf,
  lessonIn,
  questionsOf,
  taughtLessons,
  taughtQuestions,
  unaskedQuestions,
  type SessionContext,
} from './context';
import { lookBack } from './pacing';
import { openingOffer, teaches } from './skipping';
import {
  lessonStagesOf,
  type LessonStage,
  type Planned,
  type Purpose,
  type Session,
  type Stage,
  type StepOf,
} from './state';

const PRACTICE_QUESTIONS = 2;
const CHECK_QUESTIONS = 3;
const REVISION_QUESTIONS = { alone: 3, each: 1 };

export function asks(purpose: Purpose, conceptId: string, count = 1): StepOf<'ask'>[] {
  return Array.from({ length: count }, () => ({ kind: 'ask', purpose, conceptId }));
}

export function reminderOf(
  why: StepOf<'aside'>['why'],
  heading: string,
  lessons: Lesson[],
): StepOf<'aside'>[] {
  const text = bulleted(keyPointsOf(lessons));
  return text ? [{ kind: 'aside', why, heading, text }] : [];
}

export function teachingSteps(lesson: Lesson, session: Session, { plan }: SessionContext): StepOf<'block'>[] {
  return cardsOf(lesson, session.characterId, plan, true)
    .filter(({ block }) => teaches(block))
    .map(stepOf);
}

/** A stage's steps, or null while it waits for its content. */
export function stepsFor(stage: Stage, session: Session, context: SessionContext): Planned[] | null {
  const hasQuestions = (conceptId: string) => taughtQuestions(conceptId, session, context).length > 0;
  switch (stage.kind) {
    case 'agenda':
      return [{ kind: 'agenda' }];
    case 'warmUp':
      if (context.awaitsRevision) return null;
      return stage.conceptIds
        .filter((id) => hasQuestions(id) || taughtLessons(id, session, context).length > 0)
        .flatMap((id) => asks('warmUp', id));
    case 'lesson':
      return lessonSteps(stage, session, context);
    case 'revise': {
      if (context.awaitsRevision) return null;
      if (!hasQuestions(stage.id)) return [...asks('revisit', stage.id), { kind: 'milestone' }];
      const isAlone = session.stages.filter(({ kind }) => kind === 'revise').length === 1;
      // The key points come last, because remembering unaided is what makes revision work.
      return [
        ...asks('revise', stage.id, REVISION_QUESTIONS[isAlone ? 'alone' : 'each']),
        ...reminderOf('keyPoints', stage.title, taughtLessons(stage.id, session, context)),
        { kind: 'milestone' },
      ];
    }
    case 'check':
      return checkSteps(session, context);
  }
}

function lessonSteps(stage: LessonStage, session: Session, context: SessionContext): Planned[] | null {
  const lesson = lessonIn(context, stage.id);
  if (!lesson) return null;
  const hasQuestions = questionsOf(lesson, context).length > 0 || awaitsQuestions(stage, context);
  const isSkipping = hasQuestions && stage.questionsFirst;
  const { characterId, unmarkedRun, finishedLessonIds } = session;

  // After a recap, the link back comes first, to break up the reading. With none left to ask, the explanation does.
  const followsReading = hasQuestions && unmarkedRun > 0 && !isSkipping;
  const revisitId = conceptToRevisit(stage, session, context);
  const linksFirst = followsReading || recallsFirst(characterId, context.plan);
  const opening = linksFirst ? lookBack(session, context, revisitId) : undefined;
  const cards =
    followsReading && !opening
      ? cardsOf(lesson, DEFAULT_TUTOR, { ...context.plan, lead: 'text' }, hasQuestions)
      : cardsOf(lesson, characterId, context.plan, hasQuestions);

  const practiceBlocks = blocksOf(lesson, 'question').filter(({ tryIt }) => !tryIt).length;
  const steps = cards.flatMap((card): Planned[] => {
    const { block } = card;
    if (block.type !== 'question') return isSkipping && teaches(block) ? [] : [stepOf(card)];
    if (!block.tryIt)
      return asks('practice', lesson.conceptId, Math.ceil(PRACTICE_QUESTIONS / practiceBlocks));
    const { questionIds } = block;
    return isSkipping ? [] : [{ kind: 'ask', purpose: 'tryIt', conceptId: lesson.conceptId, questionIds }];
  });

  const recapPlace = steps.length - (cards.at(-1)?.block.type === 'recap' ? 1 : 0);
  if (revisitId && revisitId !== opening?.conceptId)
    steps.splice(recapPlace, 0, ...asks('revisit', revisitId));

  // A lesson that ended in this session has only just had its recap.
  const last = finishedLessonIds.length === 0 ? lessonIn(context, context.lastLessonId) : undefined;
  const recap =
    context.plan.extraRecaps && last && last !== lesson ? reminderOf('lastLesson', last.title, [last]) : [];
  const offer = hasQuestions ? openingOffer(stage, session, context) : [];
  return [...offer, ...(opening ? [opening] : []), ...recap, ...steps, { kind: 'milestone' }];
}

/** Takes the session's concepts in turn, for as long as they have questions left. */
function checkSteps(session: Session, context: SessionContext): Planned[] {
  const conceptIds = [...new Set(lessonStagesOf(session).map(({ conceptId }) => conceptId))];
  const turns = Array.from({ length: CHECK_QUESTIONS }, (_, round) =>
    conceptIds.filter((id) => unaskedQuestions(id, session, context).length > round),
  );
  const chosen = turns.flat().slice(0, CHECK_QUESTIONS);
  return chosen.length > 0 ? [{ kind: 'offerCheck', asks: chosen.flatMap((id) => asks('check', id)) }] : [];
}
