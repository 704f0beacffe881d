import { expect, it } from 'vitest';
import { spansOf, withMathsKept, withSentenceMarked } from '../../src/components/markdown/source';

it.each([
  ['**Volume** is 2*3*4 = 24', String.raw`**Volume** is 2\*3\*4 = 24`],
  ['(a+b)*c*(d)', String.raw`(a+b)\*c\*(d)`],
  ['2*-3*£4 and 2**3**2', String.raw`2\*-3\*£4 and 2\*\*3\*\*2`],
  ['*one* and **two**, then `2*3*4`', '*one* and **two**, then `2*3*4`'],
])('keeps the maths in %s', (written, escaped) => {
  expect(withMathsKept(written)).toBe(escaped);
});

it('marks a whole sentence, after its bullet, and not the same words inside another', () => {
  const [bullet = '', other] = withSentenceMarked('- Wash. Dry.\nNow - Wash.', '- Wash.').split('\n');
  const spans = spansOf({
    type: 'textgroup',
    content: '',
    children: [{ type: 'text', content: bullet, children: [] }],
  });
  expect(spans.map(({ text, marked }) => [text, marked])).toEqual([
    ['- ', false],
    ['Wash.', true],
    [' Dry.', false],
  ]);
  expect(other).toBe('Now - Wash.');
});
