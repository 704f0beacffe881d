import type { TeachingPlan } from '../adaptation/teachingPlan';
import { describeDiagram } from '../diagrams/diagram';
import { feedbackFor } from '../questions/feedback';
import { showQuestion } from '../questions/shown';
import { spokenFeedback, spokenQuestion } from '../questions/spoken';
import { afterWrongAnswer, openingLine } from '../tutors/method';
import { sayOneOf } from '../voice/commands';
import { showsScaffold } from './answering';
import { isLearnersTurn, pictureShown, piecesOf } from './pieces';
import { currentLesson, lessonBehind, type SessionContext } from './context';
import { titleOf } from './position';
import { isOffer, stageOf, type Session, type StepOf } from './state';
import { tutorsMove } from './tutoring';
import { milestoneWords, nudgeWords, offerWords, PROMPTS } from './wording';

type Line = string | false | null | undefined;

const joined = (lines: Line[]) => lines.filter(Boolean).join('\n');

/** What the tutor says above a lesson's first block. */
export function tutorsOpening(session: Session, context: SessionContext): string | undefined {
  const stage = stageOf(session);
  const lesson = currentLesson(session, context);
  const isFirst = session.step.kind === 'block' && session.past.every(({ kind }) => kind !== 'block');
  const isTaught = stage?.kind === 'lesson' && !stage.questionsFirst;
  return lesson && isFirst && isTaught ? openingLine(session.characterId, lesson) : undefined;
}

/** After a first miss: why that answer is wrong, and the tutor's own way to help. */
export function afterMiss(
  { question, missed }: StepOf<'question'>,
  session: Session,
  context: SessionContext,
) {
  if (!missed) return undefined;
  const miss = { lesson: lessonBehind(question, session, context), question, response: missed };
  const hintsBefore = session.asked.at(-1)?.answer.hints ?? 0;
  return {
    hintsBefore,
    notes: feedbackFor(question, missed).notes,
    tutor: afterWrongAnswer(session.characterId, miss),
  };
}

/**
 * What to say now. `latest`, for hands-free use, is only what has just appeared. `whole` adds the open question after it, so
 * that it can be heard again. Choosing an option changes neither, so it never restarts the reading.
 */
export function speechOf(session: Session, context: SessionContext) {
  const { step, place, past } = session;
  const isOpen = step.kind === 'question' && !step.marked;
  const question =
    isOpen && spokenQuestion(showQuestion(step.question, session.id), showsScaffold(step, context.plan));
  const move = step.kind === 'block' ? tutorsMove(session, context) : undefined;
  const news = joined([...linesOf(session, context), move?.says]);
  const choice = sayOneOf(
    isOffer(step) ? [offerWords(step).accept, offerWords(step).decline] : move?.choices,
  );
  const latest = (isOpen && nudgeWords(step)) || joined([news || question, choice]);
  return { key: `${place}/${past.length}/${latest}`, latest, whole: joined([news, question]) };
}

function linesOf(session: Session, context: SessionContext): Line[] {
  const { step, stages } = session;
  switch (step.kind) {
    case 'waiting':
    case 'end':
      return [];
    case 'agenda':
      return ['In this session:', ...stages.slice(1).map(titleOf)];
    case 'block':
      return [step.revealed === 0 && tutorsOpening(session, context), ...cardLines(step, context.plan)];
    case 'question': {
      if (step.marked) return [spokenFeedback(feedbackFor(step.question, step.response))];
      const miss = afterMiss(step, session, context);

      return miss?.hintsBefore === step.hints
        ? [PROMPTS.tryAgain, ...miss.notes, miss.tutor]
        : [step.question.hints[step.hints - 1]];
    }
    case 'recall':
      return step.revealed ? step.points : [step.heading, PROMPTS.recall];
    case 'aside':
      return [step.heading, step.diagram && describeDiagram(step.diagram), step.text];
    case 'milestone':
      return [milestoneWords(session)];
    default: {
      const { heading, text } = offerWords(step);
      return [heading, text];
    }
  }
}

function cardLines(step: StepOf<'block'>, plan: TeachingPlan): Line[] {
  const own = blockLines(step, plan);
  const picture = pictureShown(step, plan);
  if (!picture || (picture.isFirst && step.revealed > 0)) return own;
  const described = blockLines({ ...step, block: picture.block }, plan);
  return picture.isFirst ? [...described, ...own] : [...own, ...described];
}

function blockLines(step: StepOf<'block'>, plan: TeachingPlan): Line[] {
  const { block } = step;
  const { shown } = piecesOf(step, plan);
  const isOpening = step.revealed === 0;
  const newest = (pieces: string[]) => pieces.slice(isOpening ? 0 : shown - 1, shown);
  switch (block.type) {
    case 'explanation':
      if (plan.stepByStep) return [isOpening && block.heading, ...newest(block.plain)];
      return [block.heading, ...(plan.plainWording ? block.plain : [block.text])];
    case 'example':
      return [
        ...(isOpening
          ? [block.heading, block.situation, block.diagram && describeDiagram(block.diagram)]
          : []),
        ...newest(block.steps),
        shown === block.steps.length && block.result,
        isLearnersTurn(step, plan) && PROMPTS.yourTurn,
      ];
    case 'diagram':
      return [describeDiagram(block.diagram), block.caption];
    case 'task':
      return isOpening ? [block.heading, block.instruction] : [PROMPTS.lookFor, ...block.lookFor];
    case 'recap':
      return ['Key points', ...block.points];
    case 'question':
      return [];
  }
}
