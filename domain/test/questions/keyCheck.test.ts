import { calculate } from '@stepwell/domain/questions/maths/evaluate';
import { optionNamedBy, sumFault } from '@stepwell/domain/questions/keyCheck';
import { questionSchema } from '@stepwell/domain/questions/question';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const evaluateSum = (sum: string) => calculate(sum)?.valueOf() ?? null;

describe('a sum', () => {
  it.each([
    ['80 * 15 / 100', 12],
    ['10 - 4 - 3', 3],
    ['(2 + 3) × 4 ÷ .5', 40],
    ['5 − -3', 8],
    ['-2 ^ 2', -4],
    ['2 ^ 3 ^ 2', 512],
    ['2 ^ -1', 0.5],
    ['pi * 3 ^ 2', Math.PI * 9],
  ])('works out %s', (sum, value) => {
    expect(evaluateSum(sum)).toBeCloseTo(value, 12);
  });

  it.each([
    '',
    '1 +',
    '(1',
    '1)',
    '2 3',
    '2(3)',
    '1,000',
    '1 / 0',
    '1 / (1 / 0)',
    'x ^ 0',
    '9 ^ 9 ^ 9',
    'Math.PI',
  ])('refuses "%s"', (sum) => {
    expect(evaluateSum(sum)).toBeNull();
  });

  it('follows the usual order of operations', () => {
    const whole = fc.integer({ min: -999, max: 999 });
    fc.assert(
      fc.property(whole, whole, whole, (a, b, c) => {
        expect(evaluateSum(`${a} - ${b} * (${c} + ${a})`)).toBe(a - b * (c + a));
      }),
    );
  });
});

it.each([
  ['Option C', ['8', '12', '15'], '15'],
  ['4.5', ['£4.05', '£4.50'], '£4.50'],
  ['A', ['C', 'D', 'A'], 'A'],
  ['2', ['8', '12', '15'], null],
  ['0.5', ['1/2', '2/4'], null],
])('reads the key %s among %j as %s', (key, options, named) => {
  expect(optionNamedBy(key, options)).toBe(named);
});

it.each([
  ['£1,250.50', '2501 / 2', true],
  ['28.3 cm²', 'pi * 9', true],
  ['1 1/2 hours', '90 / 60', true],
  ['−3°C', '2 - 5', true],
  ['3°C', '2 - 5', false],
  ['28.2 cm²', 'pi * 9', false],
  ['3/4', '2 / 3', false],
])('holds the option %s against the sum %s: %s', (text, sum, agrees) => {
  const question = questionSchema.parse({
    id: 'q',
    conceptId: 'c',
    type: 'chooseOne',
    difficulty: 1,
    prompt: 'Work it out.',
    explanation: 'It follows from the sum.',
    hints: ['One.', 'Two.', 'Three.'],
    sum,
    options: [
      { text, right: true },
      { text: '0', feedback: 'Too small.' },
    ],
  });
  expect(sumFault(question) === null).toBe(agrees);
});
