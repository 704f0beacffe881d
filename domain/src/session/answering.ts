import { FAST_ANSWER_SECONDS } from '../adaptation/patterns';
import type { TeachingPlan } from '../adaptation/teachingPlan';
import { isComplete } from '../questions/complete';
import { isRight, luckOf } from '../questions/score';
import type { Session, StepOf } from './state';

type Open = StepOf<'question'>;

const changed = (session: Session, step: Open, changes: Partial<Open>): Session => ({
  ...session,
  step: { ...step, ...changes },
});

/** A first miss earns a second try, except in the quick check or where only one option would be left. */
function allowsSecondTry({ purpose, question }: Open): boolean {
  return purpose !== 'check' && luckOf(question) < 1 / 2;
}

export const canGiveUp = (step: Open) =>
  !step.marked && (step.missed !== null || step.hints === step.question.hints.length);

export function check(session: Session, step: Open, plan: TeachingPlan): Session {
  const { question, response, missed, seconds, nudge } = step;
  if (!isComplete(question, response)) return changed(session, step, { nudge: 'unfinished' });
  if (missed) {
    const isSame = missed.join('\n') === response.join('\n');
    return changed(session, step, { marked: !isSame, nudge: isSame ? 'unchanged' : null });
  }
  if (plan.pauseBeforeAnswer && seconds < FAST_ANSWER_SECONDS && nudge !== 'sure') {
    return changed(session, step, { nudge: 'sure' });
  }
  const right = isRight(question, response);
  return changed(withFirstTry(session, step), step, {
    missed: right ? null : response,
    marked: right || !allowsSecondTry(step),
    nudge: null,
  });
}

/** Asking for the answer without a try counts as a miss. */
export function giveUp(session: Session, step: Open): Session {
  if (!canGiveUp(step)) return session;
  const missed = step.missed ?? [];
  const logged = step.missed ? session : withFirstTry(session, { ...step, response: missed });
  return changed(logged, step, { missed, response: missed, marked: true, nudge: null });
}

export const showsScaffold = (step: Open, plan: TeachingPlan) => plan.visualNumbers || !!step.guided;

export function hint(session: Session, step: Open, plan: TeachingPlan): Session {
  const hasTried = step.hints > 0 || step.missed !== null || step.nudge === 'tryFirst';
  if (plan.tryBeforeHints && !hasTried) return changed(session, step, { nudge: 'tryFirst' });
  const { hints, scaffold } = step.question;
  // A scaffold's first step is on screen already, so saying it again would be no help.
  const isOnScreen = showsScaffold(step, plan) && hints[step.hints] === scaffold?.steps[0];
  const shown = Math.min(hints.length, step.hints + (isOnScreen ? 2 : 1));
  return changed(session, step, { hints: shown, nudge: null });
}

function withFirstTry(session: Session, { question, response, hints, seconds, example }: Open): Session {
  const before = session.past.at(-1);
  const answer = {
    questionId: question.id,
    conceptId: question.conceptId,
    response,
    hints,
    seconds,
    afterExample: example !== null || (before?.kind === 'block' && before.block.type === 'example'),
    atMinute: session.activeSeconds / 60,
  };
  return { ...session, asked: [...session.asked, { question, answer }] };
}
