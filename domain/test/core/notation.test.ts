import { aroundFractions, withPowersRaised, withSumsUnbroken } from '@stepwell/domain/core/notation';
import { speakable } from '@stepwell/domain/voice/speakable';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const marked = (text: string, [open, close] = ['[', ']']) =>
  aroundFractions(text)
    .map((piece) =>
      typeof piece === 'string'
        ? piece
        : `${open}${piece.whole && `${piece.whole} `}${piece.top}/${piece.bottom}${close}`,
    )
    .join('');

it.each([
  'Sam saves [3/4] of £40.',
  'It is [1 3/4] feet, or [7/4].',
  '[d/4] and [(x + 1)/2] and [3/?]',
  'Write [24/7] as a mixed number',
  '[24/7] = [3 3/7]',
  '−[1/2] and [7/1,000]',
  'Count on [3/4] of an hour',
  's = [d/t]',
  '[x^5/x^2]',
])('finds the fractions in %s', (text) => {
  expect(marked(text.replace(/[[\]]/g, ''))).toBe(text);
});

it.each([
  'Open 24/7',
  'Use by 12/03',
  'Born 1/2/2009',
  'Closed on 25/12',
  'The 2026/27 tax year',
  'A 50/50 split',
  'Level 1/2',
  'and/or, n/a',
  'speed = 5 m/s or 18 km/h',
  '£12/h',
  'Number 601/4608/4',
  'gov.uk/a/b',
])('leaves %s as it was written', (text) => {
  expect(marked(text)).toBe(text);
});

it('loses no letter of any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'120/ x().,^=') });
  fc.assert(
    fc.property(text, (written) => marked(written, ['', '']) === written),
    { seed: 1 },
  );
});

it('raises powers, and leaves one that it cannot raise whole', () => {
  expect(withPowersRaised('3 × 10^-4, x^2, 2^(n + 1), 2^10.5')).toBe('3 × 10⁻⁴, x², 2ⁿ⁺¹, 2^10.5');
});

it.each([
  ['Use by 12/03', 'Use by 12 slash 03.'],
  ['Open 24/7', 'Open 24 7.'],
  ['(x + 1)/2', 'open bracket x plus 1 close bracket over 2.'],
  ['10^-3 or 2⁵ or 2¹²', '10 to the power of minus 3 or 2 to the power of 5 or 2 to the power of 12.'],
])('says %s as it is shown', (written, spoken) => {
  expect(speakable(written)).toBe(spoken);
});

it.each([
  'Mark (−3,~2).',
  'Split 10 into 2~×~5.',
  'So 83~−~47~=~36, and x~+~2~=~9.',
  'A long one may wrap: 1,250 + 3,400 + 275 = 4,925.',
])('keeps only a short sum on one line: %s', (text) => {
  expect(withSumsUnbroken(text.replaceAll('~', ' '))).toBe(text.replaceAll('~', '\u00A0'));
});
