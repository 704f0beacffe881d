import { countOf } from '../core/wording';
import { whatIsMissing } from '../questions/complete';
import { showQuestion } from '../questions/shown';
import { directionOf } from '../questions/spoken';
import { act } from './machine';
import { isLearnersTurn, piecesOf } from './pieces';
import type { SessionContext } from './context';
import type { Offer, Session, StepOf } from './state';

export const PROMPTS = {
  yourTurn: 'Work out the next step, then check it.',
  recall: 'What do you remember about this? Say it in your own words.',
  lookFor: 'A good answer includes:',
  tryAgain: 'Not quite. Try once more.',
};

export const SHOW_ANSWER = 'Show the answer';

const SKIP_HEADINGS = {
  run: 'You are getting these right. Skip ahead?',
  skillsShown: 'Do you know this lesson already?',
};

export function offerWords(step: Offer) {
  switch (step.kind) {
    case 'offerHelp':
      return {
        heading: 'Would you like some help?',
        text: `It adds ${countOf(step.help.length, 'step')}. Then the session carries on as planned.`,
        accept: 'Yes, help me',
        decline: 'No, carry on',
      };
    case 'offerSkip':
      return {
        heading: SKIP_HEADINGS[step.why],
        text: `You can go straight to the questions in “${step.lesson.title}”. If you miss one or need a hint, you get the whole lesson.`,
        accept: 'Skip to the questions',
        decline: 'Do not skip',
      };
    case 'offerCheck':
      return {
        heading: 'Ready for a quick check?',
        text: `${countOf(step.asks.length, 'question')} on what you have just learned. It is optional. Your session counts either way.`,
        accept: 'Start the quick check',
        decline: 'Finish',
      };
  }
}

export function nudgeWords({ nudge, question, response }: StepOf<'question'>): string | null {
  const words = {
    unfinished: whatIsMissing(question, response),
    unchanged: `That is the same answer. Change it, or choose ${SHOW_ANSWER}.`,
    sure: 'Sure? That was quick. Read it once more, then check.',
    tryFirst: 'Try it first. Trying helps you to remember. If you still want a hint, ask again.',
  };
  return nudge && words[nudge];
}

export const milestoneWords = ({ kind }: Session) =>
  kind === 'revision' ? 'Concept revised' : 'Lesson finished';

/** The main button's label, and the exact instruction that leads up to it. */
export function directionsFor(
  session: Session,
  context: SessionContext,
): { button: string; decline?: string; instruction: string } {
  const { step } = session;
  const then = (task: string, button: string) => ({ button, instruction: `${task} Then press ${button}.` });
  // Trying the next move can mean choosing a question, which is slow, and a card that waits is always shown.
  const isLast =
    session.queue.every(({ kind }) => kind !== 'block') &&
    act(session, { type: 'next' }, context, session.lastActiveAt).step.kind === 'end';
  const onward = isLast ? 'Finish' : 'Continue';

  switch (step.kind) {
    case 'waiting':
    case 'end':
      return { button: onward, instruction: 'Wait here. The next screen opens by itself.' };
    case 'agenda':
      return then('Read what this session holds.', 'Start');
    case 'block': {
      const { shown, total } = piecesOf(step, context.plan);
      if (step.block.type === 'task') {
        return shown < total
          ? then('Do the task.', 'Check my work')
          : then('Tick each point that you had.', onward);
      }
      if (isLearnersTurn(step, context.plan)) return then('Work out the next step.', 'Show the step');
      return then(
        step.block.type === 'diagram' ? 'Look at the picture.' : 'Read the card.',
        shown < total ? 'Next step' : onward,
      );
    }
    case 'question':
      if (step.marked) return then('Read the feedback.', onward);
      return then(
        directionOf(showQuestion(step.question, '')),
        step.nudge === 'sure' ? 'Yes, check it' : 'Check',
      );
    case 'recall':
      if (step.revealed) return then('Compare these points with what you said.', onward);
      return then('Say what you remember.', step.points.length > 0 ? 'Show the key points' : onward);
    case 'aside':
    case 'milestone':
      return then('Read the card.', onward);
    default: {
      const { accept, decline } = offerWords(step);
      return { button: accept, decline, instruction: `Press “${accept}” or “${decline}”.` };
    }
  }
}
