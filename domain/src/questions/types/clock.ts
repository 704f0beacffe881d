import { z } from 'zod';
import { countOf } from '../../core/wording';
import { withoutLeadIn } from '../../voice/leadIn';
import { spokenValue } from '../../voice/spokenNumber';
import { shownAs, written } from '../fields';
import { questionKind } from '../kind';
import { faceTime, HALF_DAY, readTime } from '../maths/times';
import { typedFields, typedRules } from './typed';

/** The long hand is set from one number to the next. */
export const CLOCK_STEP = 5;

const schema = written('clock', { ...typedFields, read: z.boolean().default(false) });

/** Minutes after 12 o'clock. A clock face cannot tell morning from afternoon. */
export function readFace(text = ''): number | null {
  const given = readTime(text);
  return given && given.minutes % HALF_DAY;
}

/** Where the hands are, as the eye sees them. */
export function handsInWords(minutes: number): string {
  const [hour, past] = [Math.floor(minutes / 60), minutes % 60];
  const short = past === 0 ? `points to ${hour || 12}` : `is between ${hour || 12} and ${hour + 1}`;
  const long = past % CLOCK_STEP === 0 ? 'points to' : `is ${countOf(past % CLOCK_STEP, 'mark')} after`;
  return `The short hand ${short}. The long hand ${long} ${Math.floor(past / CLOCK_STEP) || 12}.`;
}

const typed = typedRules<z.infer<typeof schema>, number>({
  read: (text) => readFace(text),
  isSame: (one, other) => one === other,
  formFault: () => false,
  write: faceTime,
  other: (key) => faceTime(key + 60),
});

/** `hands` is the time that is drawn, where the learner reads it, and null where they set it. */
export const clock = questionKind(schema, shownAs('clock', { hands: z.number().int().nullable() }), {
  ...typed,
  show: ({ read, answer }) => ({ hands: read ? readFace(answer) : null }),
  direction: ({ hands }) =>
    hands === null ? 'Choose a hand. Then tap the clock, or use the arrows.' : 'Give a time.',
  missing({ hands }, [given]) {
    if (readFace(given) !== null) return null;
    return hands === null ? 'Set the hands of the clock.' : 'Type a time, such as 4:05.';
  },
  answer: (question) => `${typed.answer(question)}. ${handsInWords(readFace(question.answer) ?? 0)}`,
  spoken: ({ hands }) => (hands === null ? [] : ['A clock.', handsInWords(hands)]),
  askAloud({ hands }, soFar) {
    if (hands !== null) return 'Say the time.';
    return soFar.length === 0
      ? 'Which number is the short hand on, or just past?'
      : 'Which number does the long hand point to?';
  },
  hear({ hands }, said, [hour]) {
    if (hands !== null) {
      const minutes = readFace(withoutLeadIn(said));
      return minutes === null ? null : { response: [faceTime(minutes)], done: true };
    }
    const number = spokenValue(said) ?? 0;
    if (!Number.isInteger(number) || number < 1 || number > 12) return null;
    if (!hour) return { response: [String(number)], done: false };
    return { response: [faceTime(Number(hour) * 60 + (number % 12) * CLOCK_STEP)], done: true };
  },
  faults: (question) => [
    ...typed.faults(question),
    !question.read &&
      (readFace(question.answer) ?? 0) % CLOCK_STEP > 0 &&
      'A clock is set in steps of five minutes.',
  ],
});
