import type Fraction from 'fraction.js';
import { durationOf, listOf } from '../core/wording';
import { bareNumeral, clockTime, fraction, inWords, numeral, ordinal, toPlaces } from './numerals';
import { holds, inOrder, NoValue, workOut, type Scope } from './scope';
import { TemplateFault } from './template';

/** Takes what stands between the commas of `$format(…)`. What it gives may have blanks of its own. */
type Format = (inputs: string[], scope: Scope) => string;

const ofNumber =
  (write: (value: Fraction) => string): Format =>
  ([formula = ''], scope) =>
    write(workOut(formula, scope));

const signed = (value: Fraction, size = numeral(value.abs())) => `${value.lt(0) ? '−' : '+'} ${size}`;

const pluralOf = (word: string) =>
  /(?:s|x|ch|sh)$/.test(word) ? `${word}es` : `${word.replace(/(?<=[^aeiou])y$/, 'ie')}s`;

/** A word, or the one that "$name" stands for. */
const wordFrom = (input: string, scope: Scope) =>
  (input.startsWith('$') && scope.words.get(input.slice(1))) || input;

export function listed(name: string, scope: Scope, arrange = (list: Fraction[]) => list): string {
  const list = scope.lists.get(name);
  if (!list) throw new TemplateFault(`${name} is not a list, such as "5 of 1..9".`);
  return listOf(arrange(list).map((value) => numeral(value, scope.styles.get(name))));
}

export const FORMATS = new Map(
  Object.entries<Format>({
    plain: ofNumber(bareNumeral),
    frac: ofNumber(fraction),
    mixed: ofNumber((value) => fraction(value, true)),
    time: ofNumber(clockTime),
    time12: ofNumber((value) => clockTime(value, '12-hour')),
    duration: ofNumber((value) => durationOf(value.valueOf())),
    words: ofNumber((value) => inWords(value.round().valueOf())),
    nth: ofNumber((value) => ordinal(value.valueOf())),
    signed: ofNumber(signed),
    dp: ([formula = '', places = '2'], scope) =>
      toPlaces(workOut(formula, scope), workOut(places, scope).valueOf()),
    sorted: ([name = ''], scope) => listed(name, scope, inOrder),
    ratio(inputs, scope) {
      const shared = workOut(`gcd(${inputs.join()})`, scope);
      return inputs.map((formula) => bareNumeral(workOut(formula, scope).div(shared))).join(':');
    },
    terms(inputs, scope) {
      const terms = inputs.flatMap((input) => {
        const [formula = '', letters = ''] = input.split(':');
        const value = workOut(formula, scope);
        const size = letters && value.abs().equals(1) ? '' : bareNumeral(value.abs());
        return value.equals(0) ? [] : signed(value, size + letters);
      });
      return terms.join(' ').replace(/^\+ /, '').replace(/^− /, '−') || '0';
    },
    count([formula = '', one = '', many], scope) {
      const value = workOut(formula, scope);
      return `${numeral(value)} ${value.equals(1) ? one : (many ?? pluralOf(wordFrom(one, scope)))}`;
    },
    an: ([word = ''], scope) =>
      `${/^(?!uni|use|eu|one)(?:[aeiou]|hour|honest)/i.test(wordFrom(word, scope)) ? 'an' : 'a'} ${word}`,
    if: ([condition = '', yes = '', no = ''], scope) => (holds(condition, scope) ? yes : no),
    pick([formula = '', ...choices], scope) {
      const choice = choices[workOut(formula, scope).valueOf() - 1];
      if (choice === undefined)
        throw new NoValue(`In $pick, "${formula}" must be from 1 to ${choices.length}.`);
      return choice;
    },
  }),
);
