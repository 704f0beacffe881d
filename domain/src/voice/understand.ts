import type { Question, Response } from '../questions/question';
import { showQuestion } from '../questions/shown';
import { spokenQuestion } from '../questions/spoken';
import { requestIn } from '../tutors/requests';
import { needsSupport } from '../tutors/safeguarding/needsSupport';
import { commandIn, type Command } from './commands';
import { spokenChoices, spokenNumber } from './spokenAnswer';

export interface OpenQuestion {
  question: Question;
  /** The options, items or partners, in the order in which they are lettered on screen. */
  shown: string[];
}

type Meaning =
  | { kind: 'command'; command: Command }
  | { kind: 'answer'; response: Response }
  /** An order or a set of pairs that is not finished, or nothing that can be used. Ask again. */
  | { kind: 'partial'; picked: string[] }
  | { kind: 'message' };

/** With a question open, a phrase this short is more likely a misheard answer than a message. */
const LONGEST_MUMBLE = 2;

/** What the learner means by a phrase. `picked` is what they have said so far of an order or a set of pairs. */
export function understand(phrase: string, open: OpenQuestion | null, picked: string[] = []): Meaning {
  if (needsSupport(phrase)) return { kind: 'message' };
  const command = commandIn(phrase);
  if (!open) return command ? { kind: 'command', command } : { kind: 'message' };
  // With a question open, these two may be options.
  if (command && command !== 'yes' && command !== 'no') return { kind: 'command', command };

  const isMumble = phrase.trim().split(/\s+/).length <= LONGEST_MUMBLE && !requestIn(phrase);
  return answerIn(phrase, open, picked) ?? (isMumble ? { kind: 'partial', picked } : { kind: 'message' });
}

function answerIn(phrase: string, { question, shown }: OpenQuestion, picked: string[]): Meaning | null {
  if (question.type === 'number') {
    const digits = spokenNumber(phrase, question.unit, question.prompt);
    return digits === null ? null : { kind: 'answer', response: [digits] };
  }
  const named = spokenChoices(phrase, shown);
  if (named.length === 0) return null;
  if (question.type === 'chooseOne')
    return named.length === 1 ? { kind: 'answer', response: named } : { kind: 'partial', picked: [] };

  const soFar = [...new Set([...picked, ...named])];
  // At least two options are right, so one alone means that a pause cut the learner short.
  if (question.type === 'chooseSeveral')
    return soFar.length > 1 ? { kind: 'answer', response: soFar } : { kind: 'partial', picked: soFar };
  const rest = shown.filter((text) => !soFar.includes(text));
  return rest.length > 1
    ? { kind: 'partial', picked: soFar }
    : { kind: 'answer', response: [...soFar, ...rest] };
}

/** What to say next. Orders and pairs are asked for one at a time, so nobody has to hold a list in mind. */
export function howToAnswer({ question }: OpenQuestion, picked: string[] = []): string {
  switch (question.type) {
    case 'number':
      return 'Say the number.';
    case 'chooseOne':
      return 'Say one letter.';
    case 'chooseSeveral':
      return picked.length === 0 ? 'Say all the letters that you choose.' : 'Which others do you choose?';
    case 'order':
      return `Which letter comes ${picked.length === 0 ? 'first' : 'next'}?`;
    case 'match':
      return `Which letter goes with this?\n${question.pairs[picked.length]?.left}`;
  }
}

export function askedAgain(open: OpenQuestion): string {
  return `${spokenQuestion({ ...showQuestion(open.question, ''), choices: open.shown })}\n${howToAnswer(open)}`;
}
