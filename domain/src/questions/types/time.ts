import { z } from 'zod';
import { durationOf } from '../../core/wording';
import { withoutLeadIn } from '../../voice/leadIn';
import { shownAs, written } from '../fields';
import { questionKind } from '../kind';
import { faceTime, HALF_DAY, readDuration, readTime, timeInWords, type Time } from '../maths/times';
import { isNear } from '../number';
import { typedFields, typedRules } from './typed';

/** The answer is a time of day, such as "14:35", or a length of time, such as "2h 15min". */
const schema = written('time', { ...typedFields, form: z.enum(['12-hour', '24-hour', 'mixed']).optional() });
type Ask = z.infer<typeof schema>;

const ADVICE = {
  '12-hour': 'Write it with am or pm.',
  '24-hour': 'Write it on the 24-hour clock, with four digits.',
  mixed: 'Write it in hours and minutes.',
};

const isLength = ({ answer }: Ask) => readTime(answer) === null && /[hm]/.test(answer);
const readerFor = (length: boolean) => (length ? readDuration : readTime);
const write = ({ minutes, form }: Time, question: Ask) =>
  isLength(question) ? durationOf(minutes) : timeInWords({ minutes, form: question.form ?? form });

const typed = typedRules<Ask, Time>({
  read: (text, question) => readerFor(isLength(question))(text),
  isSame: (one, other) => isNear(one.minutes, other.minutes),
  formFault: (given, _, { form }) => !!form && given.form !== form && ADVICE[form],
  write,
  other: ({ minutes }, question) => write({ minutes: (minutes + 60) % (2 * HALF_DAY) }, question),
});

export const time = questionKind(schema, shownAs('time', { isLength: z.boolean() }), {
  ...typed,
  show: (question) => ({ isLength: isLength(question) }),
  direction: (shown) => (shown.isLength ? 'Give a length of time.' : 'Give a time.'),
  missing(shown, [given = '']) {
    if (readerFor(shown.isLength)(given)) return null;
    return shown.isLength
      ? 'Type hours and minutes, such as 1 h 5 min.'
      : 'Type a time, such as 16:05 or 4:05 pm.';
  },
  judge(question, response) {
    const [given, key] = [readTime(response[0] ?? ''), readTime(question.answer)];
    if (!given || !key || Math.abs(given.minutes - key.minutes) !== HALF_DAY)
      return typed.judge(question, response);
    const judged = typed.judge(question, response);
    return judged.notes?.length
      ? judged
      : { share: 1 / 2, notes: ['Check whether it is before or after midday.'] };
  },
  askAloud: (shown) => (shown.isLength ? 'Say the hours and minutes.' : 'Say the time.'),
  hear(shown, said) {
    const heard = readerFor(shown.isLength)(withoutLeadIn(said));
    if (!heard) return null;
    if (shown.isLength) {
      return { response: [heard.form ? durationOf(heard.minutes) : `${heard.minutes} minutes`], done: true };
    }
    // Speech has no leading zero, so "nine thirty" counts as the 24-hour clock. "Half past nine" does not.
    const isOnFace = !heard.form && /past|to\b/.test(said) && heard.minutes >= 60 && heard.minutes < HALF_DAY;
    return { response: [isOnFace ? faceTime(heard.minutes) : timeInWords(heard)], done: true };
  },
  needsScaffold: () => true,
});
