import { expect, it } from 'vitest';
import { EXAMPLES } from '../../../test/support/questionExamples';
import { render } from '../../src/templates/render';
import { templateFaults } from '../../src/templates/templateFaults';
import { aTemplate, mix, WRITTEN } from './support';

it.each(WRITTEN)('passes the manual’s example $id', (written) =>
  expect(templateFaults(aTemplate(written))).toEqual([]),
);

it.each(EXAMPLES)('can make a $type question', (example) => {
  const { question } = render(aTemplate({ ...example, prompt: '$a', let: 'a = 7' }), {
    seed: 1,
    sector: null,
  });
  expect(question).toMatchObject({ ...example, id: question.id, prompt: '7' });
});

const [first, second] = WRITTEN[0].working;
const bar = (part: object) => ({
  kind: 'barModel',
  title: 'Mix',
  bars: [{ label: 'All', parts: [{ size: 1, label: '?', ...part }] }],
});

it.each([
  [{ prompt: 'Share $totl.' }, '$totl is not set'],
  [{ let: 'total = a * 2; a = 1..2' }, 'a is not a number that has been set before it'],
  [{ if: 'a > b' }, '"a > b" is too seldom true'],
  [{ answer: 'one * a' }, 'The working ends at'],
  [{ working: [first, { Find: 'one = total / b' }] }, 'but one is'],
  [{ working: [{ Add: '$a + $b = $total' }, { Multiply: 'one * b' }] }, 'is not true'],
  [{ working: [first, second, { Share: 'one * b / 7' }] }, 'The answer is not tidy'],
  [{ mistakes: [{ 'b * one': 'No.' }] }, 'A listed mistake counts as right'],
  [{ mistakes: [{ one: 'not-listed' }] }, 'the id of a listed misconception'],
  [{ hints: ['Add.', 'Divide.', 'It is $answer.'] }, 'A hint gives the answer away'],
  [{ picture: bar({ label: '$answer' }) }, 'The scaffold gives the answer away'],
  [{ diagram: bar({ label: '$answer' }) }, 'The diagram gives the answer away'],
  [{ picture: bar({ repeat: 'total' }) }, 'bars[1].parts: Too big'],
  [{ rows: `${WRITTEN[0].rows}food | tea | milk | water | ml | 0` }, 'The row "food | tea'],
  [{ rows: `${WRITTEN[0].rows}mining | a | b | c | kg | 4` }, '"mining" is not a line of work'],
  [{ rows: 'mix | first | second | unit | one\ntea | milk | water | ml | 20' }, 'only 5 different questions'],
])('says what is wrong with %j', (changes, fault) =>
  expect(templateFaults(mix(changes)).join()).toContain(fault),
);
