import { bulleted } from '../core/wording';
import type { Block, Lesson } from '../courses/lesson';
import { tutorsOrder } from '../tutors/method';
import { conceptToRevisit } from './revisit';
import {
  keyPointsOf,
  lessonIn,
  questionsOf,
  taughtLessons,
  taughtQuestions,
  type SessionContext,
} from './context';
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

const blockStep = (block: Block): Planned => ({ kind: 'block', block, revealed: 0, given: null, notes: '' });

export function teachingSteps({ blocks }: Lesson, session: Session, { plan }: SessionContext): Planned[] {
  return tutorsOrder(session.characterId, blocks, plan).filter(teaches).map(blockStep);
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
  const hasQuestions = questionsOf(lesson, context).length > 0;
  const blocks = tutorsOrder(session.characterId, lesson.blocks, context.plan).filter((block) =>
    hasQuestions ? !(stage.questionsFirst && teaches(block)) : block.type !== 'question',
  );
  const perBlock = Math.ceil(PRACTICE_QUESTIONS / blocks.filter(({ type }) => type === 'question').length);
  const steps = blocks.flatMap((block) =>
    block.type === 'question' ? asks('practice', lesson.conceptId, perBlock) : blockStep(block),
  );

  const revisitId = conceptToRevisit(stage, session, context);
  const recapPlace = steps.length - (blocks.at(-1)?.type === 'recap' ? 1 : 0);
  if (revisitId) steps.splice(recapPlace, 0, ...asks('revisit', revisitId));

  const last = lessonIn(context, session.finishedLessonIds.at(-1) ?? context.lastLessonId);
  const recap =
    context.plan.extraRecaps && last && last !== lesson ? reminderOf('lastLesson', last.title, [last]) : [];
  const offer = hasQuestions ? openingOffer(stage, session, context) : [];
  return [...offer, ...recap, ...steps, { kind: 'milestone' }];
}

/** Takes the session's concepts in turn, for as long as they have questions left. */
function checkSteps(session: Session, context: SessionContext): Planned[] {
  const conceptIds = [...new Set(lessonStagesOf(session).map(({ conceptId }) => conceptId))];
  const left = (conceptId: string) =>
    taughtQuestions(conceptId, session, context).filter(({ id }) =>
      session.asked.every(({ question }) => question.id !== id),
    ).length;
  const turns = Array.from({ length: CHECK_QUESTIONS }, (_, round) =>
    conceptIds.filter((id) => left(id) > round),
  );
  const chosen = turns.flat().slice(0, CHECK_QUESTIONS);
  return chosen.length > 0 ? [{ kind: 'offerCheck', asks: chosen.flatMap((id) => asks('check', id)) }] : [];
}
