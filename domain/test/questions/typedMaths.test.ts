import { whatIsMissing } from '@stepwell/domain/questions/complete';
import { answerOf } from '@stepwell/domain/questions/feedback';
import { calculate } from '@stepwell/domain/questions/maths/evaluate';
import { isRight, markOf } from '@stepwell/domain/questions/score';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ask } from '../../../test/support/questionExamples';

it.each([
  ['63C', 63, '°C'],
  ['-4 degrees', -4, '°C'],
  ['minus 4', -4, ''],
  ['18 metres', 18, 'm'],
  ['2 mins', 2, 'minutes'],
  ['15 percent', 15, '%'],
  ['١٨', 18, ''],
  ['12 square metres', 12, 'm²'],
  ['4.50 pounds', 4.5, '£'],
  ['3 inches', 3, 'inches'],
])('"%s" is right for %d %s', (typed, answer, unit) => {
  expect(isRight(ask({ type: 'number', answer, unit }), [typed])).toBe(true);
});

it.each([
  ['0,250', { answer: 250 }, /^Type a number/],
  ['18 cm', { answer: 18, unit: 'm' }, /unit.* in m\./],
  ['12 m', { answer: 12, unit: 'm²' }, /unit/],
  ['63F', { answer: 63, unit: '°C' }, /unit/],
  ['£45', { answer: 45, unit: 'p' }, /unit/],
  ['0.35%', { answer: 0.35, prompt: 'Write 35% as a decimal.' }, /no unit/],
  ['3/8', { answer: 0.375, prompt: 'Write 3/8 as a decimal.' }, /asks for a decimal/],
  ['0.35', { answer: 0.35, prompt: 'Write 35% as a fraction. Type a fraction.' }, /asks for a fraction/],
  ['0.35', { type: 'fraction', answer: '7/20' }, /asks for a fraction/],
])('"%s" gets a message and no mark for %j', (typed, fields, message) => {
  const question = ask({ type: 'number', ...fields });
  expect(whatIsMissing(question, [typed])).toMatch(message);
  expect(isRight(question, [typed])).toBe(false);
});

it.each([
  [{ type: 'number', answer: 0.375, prompt: 'How much? Type a fraction, such as 1/2.' }, '3/8'],
  [{ type: 'fraction', answer: '6/16', form: 'simplest' }, '3/8'],
  [{ type: 'fraction', answer: '7/3', form: 'mixed' }, '2 1/3'],
  [{ type: 'ratio', answer: '4:10', form: '1:n' }, '1:2.5'],
  [{ type: 'time', answer: '00:05', form: '12-hour' }, '12:05 am'],
  [{ type: 'time', answer: '135 min' }, '2 hours 15 minutes'],
])('the answer to %j is shown as %s', (fields, words) => {
  expect(answerOf(ask(fields))).toBe(words);
});

// Each row: the type, the key and its form, then answers that earn both marks, one and none.
it.each([
  ['fraction', '3/8', undefined, ['6/16', '⅜', 'three eighths'], [], ['8/3', '0.375', '1.5/4']],
  ['fraction', '7/4', 'simplest', ['7/4', '1 3/4'], ['14/8', '1 6/8'], ['13/4']],
  ['fraction', '7/4', 'mixed', ['1¾'], ['7/4'], []],
  ['fraction', '1 3/4', 'improper', ['7/4'], ['1 3/4'], []],
  ['ratio', '2:3', 'simplest', ['2 : 3', '2 to 3'], ['4:6', '1:1.5'], ['3:2', '2:3:1', '0:0']],
  ['time', '14:35', undefined, ['2.35pm', '1435', '25 to 3 pm'], ['2:35'], ['14:53', '14:60']],
  ['time', '09:05', '24-hour', ['0905', '09:05'], ['9:05', '9:05 am'], []],
  ['time', '12:30', '12-hour', ['12:30 pm'], ['12:30', '12:30 am'], []],
  [
    'time',
    '1h 30min',
    'mixed',
    ['1 h 30 min', '1:30', '1 hour 30'],
    ['90 mins', '1.5 hours'],
    ['1.3 h', '90'],
  ],
  ['expression', '3x + 6', undefined, ['3(x+2)', '6 + X×3'], [], ['3x + 2', '9x', '3y + 6']],
  ['expression', 'x^2 + x - 6', 'expanded', ['x² − 6 + x'], ['(x+3)(x-2)', 'x²+3x-2x-6'], ['-x² + x - 6']],
  [
    'expression',
    '4x(x + 2)',
    'factorised',
    ['(2+x)4x', '-4x(-x-2)'],
    ['2x(2x+4)', '4(x²+2x)', '(4x²+8x)'],
    [],
  ],
  ['expression', '(x + 3)^2', 'factorised', ['(x+3)(3+x)'], ['x(x+3)+3(x+3)'], ['x²+9']],
  ['expression', 'x/2', 'simplest', ['0.5x', '1/2x'], ['2x/4', 'x - x/2'], ['2/x']],
  ['expression', 'y = 2x + 1', undefined, ['1+2x', 'y=2x+1'], [], ['x=2x+1']],
  ['expression', '-1 < x <= 3', undefined, ['3 ≥ x > −1'], [], ['-1<x<3', 'x≤3', 'x']],
  ['expression', '3.2 × 10^-4', 'standard', ['3.2×10⁻⁴'], ['0.00032', '32×10^-5'], ['3.2×10^4']],
  ['expression', '√(y − 17)', undefined, ['√(y-17)', '√(-17+y)'], [], ['√(y-16)', '√y-17', '√(17-y)']],
  ['expression', '√(1 − x²)', undefined, ['√((1-x)(1+x))'], [], ['1-x']],
  ['expression', '2√3', undefined, ['√12'], [], ['3.46']],
  ['expression', '2√3', 'simplest', ['√3×2'], ['√12'], []],
])('%s %s is marked by value, and by the form %s', (type, answer, form, both, one, none) => {
  const question = ask({ type, answer, form, marks: 2 });
  const earning = (marks) =>
    [...both, ...one, ...none].filter((typed) => markOf(question, [typed]).marks === marks);
  expect([2, 1, 0].map(earning)).toEqual([both, one, none]);
});

it('any two brackets equal their expansion, and nothing one away from it', () => {
  const whole = fc.integer({ min: -20, max: 20 });
  fc.assert(
    fc.property(whole, whole, (a, b) => {
      const question = ask({ type: 'expression', answer: `(x + ${a})(x + ${b})` });
      expect([0, 1].map((off) => isRight(question, [`x² + ${a + b}x + ${a * b + off}`]))).toEqual([
        true,
        false,
      ]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it.each([
  ['0.1 + 0.2 = 0.3', '1'],
  ['price * (1 + rate / 100)', '253/50'],
  ['round(1.005, 2)', '101/100'],
  ['round(-2.5)', '-3'],
  ['round(1250, -2)', '1300'],
  ['gcd(12, 18) + lcm(4, 6) + max(1, 2, 3)', '21'],
  ['rate % 5 == 0 && !(price > 5)', '1'],
  ['rate > 10 ? 1 / 0 : sqrt(9 / 4)', '3/2'],
  ['sin(30) + 8 ^ (2 / 3)', '9/2'],
  ['constructor', undefined],
  ['toString()', undefined],
  ['"1" + 1', undefined],
  ['tan(90)', undefined],
  ['sqrt(-1)', undefined],
])('the formula %s is exactly %s', (formula, value) => {
  expect(calculate(formula, { price: 4.6, rate: 10 })?.toFraction()).toBe(value);
});
