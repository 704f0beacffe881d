import { z } from 'zod';
import { statesNumber } from '../../tutors/statedNumbers';
import { shownAs, unitSchema, written } from '../fields';
import { questionKind } from '../kind';
import { asFraction, isNear, readAmount, type Amount } from '../number';
import { amountIn, oneNumber } from './number';
import { typedFields, typedRules } from './typed';

const schema = written('fraction', {
  ...typedFields,
  unit: unitSchema,
  /** Without it, any equal fraction is right. `mixed` and `improper` are also in their lowest terms. */
  form: z.enum(['simplest', 'mixed', 'improper']).optional(),
});
type Ask = z.infer<typeof schema>;

const typed = typedRules<Ask, Amount>({
  read: readAmount,
  isSame: (one, other) => isNear(one.value, other.value),
  formFault({ fraction, value }, _, { form }) {
    if (!form || !fraction) return false;
    const { whole, top, bottom } = fraction;
    if (form === 'improper' && whole > 0) return 'Write it as an improper fraction.';
    if (Number(asFraction(value).d) !== bottom || bottom === 1) return 'Write it in its simplest form.';
    return top > bottom && (form === 'mixed' || whole > 0) && 'Write it as a mixed number.';
  },
  write: ({ value, fraction }, { form, answer }) =>
    fraction && !form
      ? answer
      : asFraction(value).toFraction(form === 'mixed' || (form !== 'improper' && !!fraction?.whole)),
  other: ({ value }, { mistakes }) =>
    asFraction(readAmount(mistakes[0]?.value ?? '')?.value ?? value + 1).toFraction(),
});

export const fraction = questionKind(schema, shownAs('fraction', {}), {
  ...typed,
  show: ({ unit }) => ({ unit }),
  direction: () => 'Give a fraction.',
  directs: /\b(?:type|give) a fraction/i,
  missing(shown, response) {
    const amount = amountIn(shown, response, 'fraction');
    return typeof amount === 'string' ? amount : null;
  },
  judge(question, response) {
    const amount = amountIn(question, response, 'fraction');
    return typeof amount === 'string' && response.length > 0
      ? { share: 0, notes: [amount] }
      : typed.judge(question, response);
  },
  answer: (question) => `${typed.answer(question).replace('-', '−')} ${question.unit}`.trim(),
  askAloud: () => 'Say the fraction, with "over" between its top and its bottom.',
  hear: oneNumber.hear,
  formulaKey: { stored: (value) => value.toFraction(), style: 'fraction' },
  isUntidy: ({ answer }) => /\/\d{4}/.test(answer) && !answer.endsWith('/1000'),
  leaks: (question, reply) =>
    typed.leaks(question, reply) ||
    statesNumber(reply, { ...question, answer: readAmount(question.answer)?.value ?? NaN, tolerance: 0 }),
  needsScaffold: () => true,
  keyIs: ({ answer }, value) => isNear(readAmount(answer)?.value ?? NaN, value),
  withKey: (question, value) => ({ ...question, answer: value.toFraction() }),
});
