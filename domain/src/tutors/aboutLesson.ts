import { keyWords } from './keyWords';
import type { Moment } from './moment';
import { requestIn } from './requests';
import { isPersonal } from './safeguarding/needsSupport';

/** Words for asking about any lesson. */
const ASKING =
  keyWords(`give show say explain hint clue stuck another different other way not dont understand confused simpler
  again example test quiz answer question lesson work right wrong thanks thank cheers got see great yes okay hi hiya hello hey`);

const QUESTION = /\?\s*$|^\W*(?:what|why|how|when|where|which|who|is|are|do|does|can|should)(?:['’]?s)?\s/i;
const OF_ONESELF = /\b(?:i|im|ive|me|my|we|us|our)\b/i;

/** Whether a message tells the tutor something about the learner, and asks for nothing. */
export const confides = (message: string) =>
  !QUESTION.test(message) && !requestIn(message) && (OF_ONESELF.test(message) || isPersonal(message));

/** True only when there is no doubt: every word that carries meaning is from the lesson, or is a way to ask. */
export function isClearlyAboutLesson(
  message: string,
  { lesson, asked }: Pick<Moment, 'lesson' | 'asked'>,
): boolean {
  if (isPersonal(message) || confides(message) || /\bhelp\b/i.test(message)) return false;
  const known = new Set([
    ...ASKING,
    ...keyWords(JSON.stringify([{ ...lesson, askedAs: undefined }, asked?.question]).replaceAll('\\n', ' ')),
  ]);
  const words = keyWords(message);
  return /[\p{L}\d]/u.test(message) && words.every((word) => known.has(word) || /\d/.test(word));
}
