import { clamp } from '../core/numbers';
import type { Response } from '../questions/question';
import type { TutorId } from '../tutors/tutorId';
import { adapted, withHelp } from './adapt';
import { advance } from './advance';
import { check, giveUp, hint } from './answering';
import { piecesOf } from './pieces';
import type { SessionContext } from './context';
import { skippingInto } from './skipping';
import { isOffer, type Session } from './state';

/** A longer gap between two actions is a break, and only this much of it counts as study. */
const LONGEST_PAUSE_SECONDS = 180;

export type Action =
  /** The main button: shows the next piece, checks the answer, accepts the offer or moves on. */
  | { type: 'next' }
  | { type: 'decline' }
  | { type: 'respond'; response: Response }
  | { type: 'hint' }
  | { type: 'giveUp' }
  | { type: 'note'; notes: string }
  /** `isUsual` says that it is now the pathway's tutor too. */
  | { type: 'switchTutor'; characterId: TutorId; isUsual?: boolean };

/** The pathway's tutor, as the session last knew it. */
export const usualTutorOf = ({ usualTutorId, characterId }: Session) => usualTutorId ?? characterId;

/** Undoes a switch of tutor that was made inside the session. */
export const withUsualTutor = (session: Session): Session => ({
  ...session,
  characterId: usualTutorOf(session),
});

/** The one way in which a session changes, whether by touch or by voice. An action that does not apply does nothing. */
export function act(before: Session, action: Action, context: SessionContext, now: number): Session {
  const session = withTimePassed(before, now);
  const { step } = session;
  const open = step.kind === 'question' && !step.marked ? step : undefined;
  switch (action.type) {
    case 'next':
      return next(session, context);
    case 'decline':
      return isOffer(step) ? advance(session, context) : session;
    case 'respond':
      return open ? { ...session, step: { ...open, response: action.response, nudge: null } } : session;
    case 'hint':
      return open ? hint(session, open, context.plan) : session;
    case 'giveUp':
      return open ? giveUp(session, open) : session;
    case 'note':
      return step.kind === 'block' ? { ...session, step: { ...step, notes: action.notes } } : session;
    case 'switchTutor': {
      const { characterId, isUsual } = action;
      return { ...session, characterId, usualTutorId: isUsual ? characterId : usualTutorOf(session) };
    }
  }
}

function withTimePassed(session: Session, now: number): Session {
  const { step, lastActiveAt, activeSeconds } = session;
  const seconds = clamp((now - lastActiveAt) / 1000, 0, LONGEST_PAUSE_SECONDS);
  return {
    ...session,
    lastActiveAt: now,
    activeSeconds: activeSeconds + seconds,
    step: step.kind === 'question' ? { ...step, seconds: step.seconds + seconds } : step,
  };
}

function next(session: Session, context: SessionContext): Session {
  const { step } = session;
  switch (step.kind) {
    case 'waiting':
    case 'end':
      return session;
    case 'block': {
      const { shown, total } = piecesOf(step, context.plan);
      const further = { ...session, step: { ...step, revealed: shown + 1 } };
      return shown < total ? further : advance(further, context);
    }
    case 'recall':
      return step.revealed || step.points.length === 0
        ? advance(session, context)
        : { ...session, step: { ...step, revealed: true } };
    case 'question':
      return step.marked
        ? advance(adapted(session, step, context), context)
        : check(session, step, context.plan);
    case 'offerHelp':
      return advance(withHelp(session, step.help), context);
    case 'offerCheck':
      return advance({ ...session, queue: step.asks }, context);
    case 'offerSkip':
      return advance(skippingInto(step.lesson, session), context);
    default:
      return advance(session, context);
  }
}
