import { sentencesOf, speakable } from '@stepwell/domain/voice/speakable';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const heard = (markdown: string) => sentencesOf(markdown).map(speakable).join(' ');

it('speaks no markup and loses no operator', () => {
  expect(heard('## Area\n**Multiply:** 3*4 = 12 cm²')).toBe(
    'Area. Multiply: 3 times 4 equals 12 square centimetres.',
  );
});

it.each([
  ['3/4 + 1/2', '3 quarters plus 1 half.'],
  ['2½ or 3/2 or 5/13', '2 and 1 half or 3 halves or 5 over 13.'],
  ['Use by 12/03/2027', 'Use by 12 slash 03 slash 2027.'],
  ['£4.50, £1, £0.05 and 75p', '4 pounds 50 pence, 1 pound, 5 pence and 75 pence.'],
  ['A £20 note and £1,200.00', 'A 20 pound note and 1,200 pounds.'],
  ['Keep it at 0–5°C or -18°C', 'Keep it at 0 to 5 degrees Celsius or minus 18 degrees Celsius.'],
  ['Wait 10-15 min', 'Wait 10 to 15 minutes.'],
  ['10-4 = 6', '10 minus 4 equals 6.'],
  ['5--3 = 8', '5 minus minus 3 equals 8.'],
  ['60 km/h and 2 g/cm³', '60 kilometres per hour and 2 grams per cubic centimetre.'],
  ['1 kg costs £2 per kg', '1 kilogram costs 2 pounds per kilogram.'],
  ['Mix 2:3 at 12:30', 'Mix 2 to 3 at 12:30.'],
  ['The scale is 1:50', 'The scale is 1 to 50.'],
  ['C = 12 + 3g', 'C equals 12 plus 3 times g.'],
  ['n/4 ≤ 2³', 'n over 4 is less than or equal to 2 cubed.'],
  ['- See [the guide](https://example.com) & `rest`, e.g. _now_', 'See the guide and rest, for example now.'],
  ['Call 999 or 116 123', 'Call 9 9 9 or 1 1 6 1 2 3.'],
  ['I’m well-trained', 'I’m well-trained.'],
])('reads "%s" as "%s"', (written, spoken) => {
  expect(heard(written)).toBe(spoken);
});

it('keeps every word, in order, in pieces that Android can speak', () => {
  const word = fc.constantFrom('wash', 'hands.', '3.5', 'Dr.', 'why?', 'and\n', 'x'.repeat(400));
  fc.assert(
    fc.property(fc.array(word, { maxLength: 60, size: 'max' }), (words) => {
      const pieces = sentencesOf(words.join(' '));
      expect(pieces.join('').replace(/\s/g, '')).toBe(words.join('').replace(/\s/g, ''));
      expect(pieces.every((piece) => speakable(piece).length < 4000)).toBe(true);
    }),
  );
});

it.each([
  ['£1.5m', '1.5 million pounds.'],
  ['£25k', '25 thousand pounds.'],
  ['£1.25bn', '1.25 billion pounds.'],
  ['It costs £ (gap 1) or £x', 'It costs (gap 1) pounds or x pounds.'],
  ['£2 m a year', '2 million pounds a year.'],
  ['£20-25k', '20 thousand pounds to 25 thousand pounds.'],
  ['24/7 care', '24 7 care.'],
  ['use by 12/03', 'use by 12 slash 03.'],
  ['an 80/20 split', 'an 80 20 split.'],
  ['a 70/30 mix', 'a 70 30 mix.'],
  ['a 20/80 split', 'a 20 80 split.'],
  ['best before 5/11', 'best before 5 slash 11.'],
  ['20 − (2 + 4) ÷ 2', '20 minus open bracket 2 plus 4 close bracket divided by 2.'],
  ['(−3)²', 'open bracket minus 3 close bracket squared.'],
  ['2(1 + 3(x − 1))', '2 open bracket 1 plus 3 open bracket x minus 1 close bracket close bracket.'],
  ['a^3b ≡ c', 'a cubed b is identical to c.'],
  ['A′ ∩ B', 'A dash intersection B.'],
  ['Add them (2 + 4) first', 'Add them (2 plus 4) first.'],
  ['Plot A(2, −3) now', 'Plot A(2, minus 3) now.'],
])('keeps the meaning of %s', (written, said) => {
  expect(speakable(written)).toBe(said);
});
