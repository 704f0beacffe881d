import { calculate } from '@stepwell/domain/questions/maths/evaluate';
import { numeral } from '@stepwell/domain/templates/numerals';
import { scriptedReply } from '@stepwell/domain/tutors/scriptedReply';
import { workSum } from '@stepwell/domain/tutors/sums/workSum';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LESSON, numberQuestion } from '../../../test/support/tutorLesson';

it.each([
  ['what is 15% of £80', '£12'],
  ['0.1 + 0.2', '0.3'],
  ['twelve times 3.5', '42'],
  ['1,000 take away 375', '625'],
  ['take 5 from 3', '−2'],
  ['2+3x4', '14'],
  ['7x8=?', '56'],
  ['(2 + 3) squared', '25'],
  ['-4 x -3', '12'],
  ['10 divided by 3', '3.333…'],
  ['3/4 + 1/6', '11/12'],
  ['1 1/2 ÷ 3/4', '2'],
  ['three quarters of 60', '45'],
  ['20% off £45', '£36'],
  ['80 - 15%', '68'],
  ['increase 200 by 12%', '224'],
  ['£250 plus vat', '£300'],
  ['14 out of 20 as a percentage', '70%'],
  ['percentage change from 20 to 25', '25%'],
  ['is 1/2 bigger than 2/5', '1/2 as bigger than 2/5'],
  ['0.75 as a fraction', '3/4'],
  ['simplify 12:18', '2:3'],
  ['round 3.456 to 2 dp', '3.46'],
  ['round 1,250 to the nearest hundred', '1,300'],
  ['median of 9, 2, 4 and 7', '5.5'],
  ['share £60 in the ratio 2:3', '£24 and £36'],
  ['2.5kg in grams', '2,500 g'],
  ['how many minutes in an hour', '60 minutes'],
  ['solve 3(x - 1) = x + 7', 'x = 5'],
])('works %s to %s', (typed, result) => {
  expect(workSum(typed, true)?.result).toBe(result);
});

it.each([
  '5 ÷ 0',
  'is it 5-8 degrees',
  'open 24/7',
  '3x + 2',
  '2 + 3x',
  'x^2 = 9',
  '10% of 50 + 20% of 30',
  '1 hour 30 minutes in minutes',
  '2 1/2 as a decimal',
  '1/2 of 1/4 of 80',
  '£80 after 20% off, what was the original price',
])('gives no working for %s, where it could be a wrong one', (typed) => {
  expect(workSum(typed, false)).toBeNull();
});

it('writes only true lines, and reaches the exact result', () => {
  const number = fc.oneof(
    fc.integer({ min: 1, max: 999 }),
    fc.integer({ min: 1, max: 9999 }).map((n) => n / 100),
  );
  const valueOf = (text: string) => calculate(text.replaceAll(',', ''));
  fc.assert(
    fc.property(number, fc.constantFrom('+', '-', '×', '÷'), number, (a, sign, b) => {
      const { steps, result } = workSum(`${a} ${sign} ${b}`, true);
      expect(result).toBe(numeral(valueOf(`${a} ${sign} ${b}`)));
      for (const [, sum, value] of steps
        .join('\n')
        .matchAll(/(−?\d[\d.,]*(?: [+−×÷] \d[\d.,]*)+) = (−?[\d.,]*\d…?)/g))
        expect(numeral(valueOf(sum))).toBe(value);
    }),
    { seed: 1 },
  );
});

it('works any sum but the open question, however that is put', () => {
  const asked = { question: numberQuestion(12, 'What is 15% of 80?'), open: true, hintsShown: 3 };
  const replyTo = (text: string) =>
    scriptedReply({ characterId: 'coach', lesson: LESSON, asked, messages: [{ role: 'learner', text }] })
      .says;
  for (const text of ['15% of 80', 'fifteen persent of eighty', '0.15 x 80', '80/100*15'])
    expect(replyTo(text)).toMatch(/^(?!.*12).*for you to find/s);
  expect(replyTo('15% of 60')).toContain('That gives **9**');
});
