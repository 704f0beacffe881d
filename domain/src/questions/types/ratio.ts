import type Fraction from 'fraction.js';
import { z } from 'zod';
import { withDigits } from '../../voice/numberWords';
import { withoutLeadIn } from '../../voice/leadIn';
import { shownAs, written } from '../fields';
import { questionKind } from '../kind';
import { asFraction, parseNumber, plainDigits } from '../number';
import { typedFields, typedRules } from './typed';

const schema = written('ratio', { ...typedFields, form: z.enum(['simplest', '1:n']).optional() });

function readRatio(text: string): Fraction[] | null {
  const terms = plainDigits(text)
    .split(/:| to /)
    .map((term) => parseNumber(term) ?? 0);
  return terms.length > 1 && terms.every((term) => term >= 1e-6) ? terms.map(asFraction) : null;
}

const inWords = (terms: Fraction[]) =>
  terms.map((term) => (term.toString().includes('(') ? term.toFraction() : term.toString())).join(':');

const dividedBy = (terms: Fraction[], divisor: Fraction | number) => terms.map((term) => term.div(divisor));
const IN_FORM = {
  simplest: (terms: Fraction[]) =>
    inWords(
      dividedBy(
        terms,
        terms.reduce((a, b) => a.gcd(b)),
      ),
    ),
  '1:n': (terms: Fraction[]) => inWords(dividedBy(terms, terms[0] ?? 1)),
};
const ADVICE = { simplest: 'Write it in its simplest form.', '1:n': 'Write it so that it starts with 1.' };

export const ratio = questionKind(schema, shownAs('ratio', {}), {
  ...typedRules<z.infer<typeof schema>, Fraction[]>({
    read: readRatio,
    isSame: (one, other) => IN_FORM.simplest(one) === IN_FORM.simplest(other),
    formFault: (given, key, { form }) => !!form && inWords(given) !== IN_FORM[form](key) && ADVICE[form],
    write: (key, { form }) => (form ? IN_FORM[form](key) : inWords(key)),
    other: (key) => inWords(key.map((term, place) => (place === 0 ? term : term.add(1)))),
  }),
  show: () => ({}),
  direction: () => 'Give a ratio.',
  missing: (_, [typed = '']) => (readRatio(typed) ? null : 'Type a ratio, with a colon between its numbers.'),
  askAloud: () => 'Say the ratio, with "to" between its numbers.',
  hear(_, said) {
    const terms = readRatio(withDigits(withoutLeadIn(said)));
    return terms && { response: [inWords(terms)], done: true };
  },
  needsScaffold: () => true,
});
