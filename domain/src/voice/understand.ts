import { rulesFor } from '../questions/kinds';
import type { Response } from '../questions/question';
import type { ShownQuestion } from '../questions/shown';
import { spokenQuestion } from '../questions/spoken';
import { requestIn } from '../tutors/requests';
import { needsSupport } from '../tutors/safeguarding/needsSupport';
import { commandIn, type Command } from './commands';

type Meaning =
  | { kind: 'command'; command: Command }
  | { kind: 'answer'; response: Response }
  /** An answer that is not finished, or nothing that can be used. Ask again. */
  | { kind: 'partial'; picked: string[] }
  | { kind: 'message' };

/** With a question open, a phrase this short is more likely a misheard answer than a message. */
const LONGEST_MUMBLE = 2;

/** What the learner means by a phrase. `picked` is what they have said so far of an answer in several pieces. */
export function understand(phrase: string, open: ShownQuestion | null, picked: string[] = []): Meaning {
  if (needsSupport(phrase)) return { kind: 'message' };
  const command = commandIn(phrase);
  if (!open) return command ? { kind: 'command', command } : { kind: 'message' };
  // With a question open, these two may be options.
  if (command && command !== 'yes' && command !== 'no') return { kind: 'command', command };

  const heard = rulesFor(open).hear(open, phrase, picked);
  if (heard)
    return heard.done
      ? { kind: 'answer', response: heard.response }
      : { kind: 'partial', picked: heard.response };
  const isMumble = phrase.trim().split(/\s+/).length <= LONGEST_MUMBLE && !requestIn(phrase);
  return isMumble ? { kind: 'partial', picked } : { kind: 'message' };
}

/** What to say next. */
export const howToAnswer = (open: ShownQuestion, picked: string[] = []) =>
  rulesFor(open).askAloud(open, picked);

export const askedAgain = (open: ShownQuestion) => `${spokenQuestion(open)}\n${howToAnswer(open)}`;
