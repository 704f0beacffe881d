import { showQuestion } from '@stepwell/domain/questions/shown';
import { spokenChoices } from '@stepwell/domain/voice/spokenAnswer';
import { spokenNumber } from '@stepwell/domain/voice/spokenNumber';
import { heardInBrief, NOTHING_HEARD, readBack, responseIn } from '@stepwell/domain/voice/hearing';
import { understand } from '@stepwell/domain/voice/understand';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CHOOSE_ONE, CHOOSE_SEVERAL, MATCH, numberQuestion, ORDER } from '../../../test/support/tutorLesson';

const opened = (question, choices) => ({ ...showQuestion(question, ''), choices });
const SHELVES = opened(CHOOSE_ONE, ['Beside the salad', 'On the bottom shelf', 'On the top shelf']);
const afterSaying = (open, ...phrases: string[]) =>
  phrases.reduce(({ hearing }, phrase) => understand(phrase, open, hearing), { hearing: NOTHING_HEARD });

it.each([
  ['Next.', 'next'],
  ['OK, carry on please', 'done'],
  ['can you say that again', 'repeat'],
  ['slow down', 'slower'],
  ['I’m stuck', 'hint'],
  ['Stop', 'stop'],
])('takes "%s" as the command %s', (phrase, command) => {
  expect(understand(phrase, SHELVES)).toEqual({ kind: 'command', command });
});

it.each([
  'B',
  'bee',
  'option b',
  'I think it’s B',
  'the second one',
  'the 2nd',
  'number two',
  'the bottom shelf',
  'bottom',
])('takes "%s" as the second option shown', (phrase) => {
  expect(understand(phrase, SHELVES)).toEqual({ kind: 'answer', response: ['On the bottom shelf'] });
});

it.each([
  'what happens next',
  'why not the top shelf',
  'not the top shelf',
  'my fridge at home has salad in a drawer',
  'how do I stop the drips',
  'test me',
  'suicidal',
])('passes "%s" to the tutor, and marks nothing', (phrase) => {
  expect(understand(phrase, SHELVES)).toEqual({ kind: 'message' });
});

it.each(['A and B', 'F', 'banana'])('asks again after "%s"', (phrase) => {
  expect(understand(phrase, SHELVES)).toEqual({ kind: 'partial', hearing: NOTHING_HEARD });
});

it.each([
  ['three quarters', '', '3/4'],
  ['half', '', '1/2'],
  ['two and a half', '', '2 1/2'],
  ['five over thirteen', '', '5/13'],
  ['minus two point five', '', '-2.5'],
  ['nought point oh five', '', '0.05'],
  ['one thousand two hundred and fifty-six', '', '1256'],
  ['a hundred and five', '', '105'],
  ['the answer is 1,200', '', '1,200'],
  ['four pounds fifty', '£', '4.50'],
  ['£4.50', '£', '4.50'],
  ['seventy five pence', '£', '0.75'],
  ['sixty three degrees Celsius', '°C', '63'],
  ['25%', '%', '25'],
  ['twelve square centimetres', 'cm²', '12'],
  ['nine boxes', 'boxes', '9'],
  ['2:50', 'ml', '250'],
  ['two fifty', 'ml', '250'],
  ['to fifty millilitres', 'ml', '250'],
  ['one oh five', 'g', '105'],
  ['one two five', '', '125'],
  ['two point five thousand', '', '2500'],
  ['2.5 thousand', '', '2500'],
  ['two and a half thousand pounds', '£', '2500'],
  ['half a million', '', '500000'],
  ['two hundred thousand', '', '200000'],
  ['25k', '£', '25000'],
  ['1.5 million', 'million', '1.5'],
  ['12 000', '', '12000'],
  ['hundred and fifty pounds', '£', '150'],
  ['thousand', '', '1000'],
  ['ate', '', '8'],
  ['ate hundred', '', '800'],
  ['twenty for', '', '24'],
  ['won point to metres', 'm', '1.2'],
  ['three twenty fifths', '', '3/25'],
  ['one pound fifty', 'p', '150'],
  ['two litres', 'ml', '2 litres'],
  ['two fifty', '£', null],
  ['two to three', '', null],
  ['for me', '', null],
  ['do I divide by four', '', null],
  ['one moment', '', null],
  ['ten is too many', '', null],
  ['three or four', '', null],
])('hears "%s" (%s) as %s', (phrase, unit, digits) => {
  expect(spokenNumber(phrase, unit)).toBe(digits);
});

it('accepts a number with a word from its question', () => {
  const open = opened(numberQuestion(9, 'How many trays are needed?'), []);
  expect(understand('nine trays', open)).toEqual({ kind: 'answer', response: ['9'] });
});

it('takes a number as an option’s value before its place', () => {
  expect(spokenChoices('two', ['4', '8', '2'])).toEqual(['2']);
  expect(spokenChoices('three', ['4', '8', '2'])).toEqual([]);
  expect(spokenChoices('option two', ['4', '8', '2'])).toEqual(['8']);
  expect(spokenChoices('a third', ['1/3', '1/2', '3/4'])).toEqual(['1/3']);
  expect(spokenChoices('the third one', ['1/3', '1/2', '3/4'])).toEqual(['3/4']);
  expect(spokenChoices('minus ten', ['10°C', '−10°C'])).toEqual(['−10°C']);
});

it.each([
  ['two fifty', '£', '250', '2.50'],
  ['2:50', '', '250', '2.50'],
  ['one eighty', 'm', '180', '1.80'],
  ['twelve ninety nine', '£', '1299', '12.99'],
  ['2:00', 'ml', '200', '2'],
])('reads back "%s" (%s), which could be two numbers', (phrase, unit, first, second) => {
  const open = { ...opened(numberQuestion(9, 'How much is it?'), []), unit };
  expect(readBack(open, afterSaying(open, phrase).hearing)).toContain(`Do you mean ${first}?`);
  expect(afterSaying(open, phrase, 'yes')).toEqual({ kind: 'answer', response: [first] });
  expect(afterSaying(open, phrase, 'no', 'yes')).toEqual({ kind: 'answer', response: [second] });
  expect(afterSaying(open, phrase, 'no', 'no')).toEqual({ kind: 'partial', hearing: NOTHING_HEARD });
});

it('waits for "done" before it marks several options, and lets any be taken back', () => {
  const open = opened(CHOOSE_SEVERAL, ['Warmth', 'Light', 'Moisture', 'Salt']);
  const shown = (...phrases: string[]) => heardInBrief(open, afterSaying(open, ...phrases).hearing);
  expect(shown('A and C')).toBe('A, C');
  expect(shown('warmth', 'see', 'salt')).toBe('A, C, D');
  expect(shown('A and B and C', 'not B')).toBe('A, C');
  expect(shown('A and B', 'remove warmth', 'done')).toBe('B');
  expect(afterSaying(open, 'A and C', 'undo')).toEqual({ kind: 'command', command: 'undo' });
  expect(afterSaying(open, 'A', 'C', 'D', 'I’m done')).toEqual({
    kind: 'answer',
    response: ['Warmth', 'Moisture', 'Salt'],
  });
});

it('keeps a part with several right answers open until "done"', () => {
  const parts = [opened(CHOOSE_SEVERAL, ['Warmth', 'Light', 'Moisture', 'Salt']), SHELVES];
  const open = { ...SHELVES, type: 'parts', choices: [], parts };
  expect(afterSaying(open, 'A and C', 'B', 'done', 'B', 'done').response).toEqual([
    'a:Warmth',
    'a:Moisture',
    'a:Light',
    'b:On the bottom shelf',
  ]);
});

it('takes an order as one run of letters', () => {
  const shown = ['Add soap', 'Wet your hands', 'Dry with a towel', 'Rinse well'];
  expect(afterSaying(opened(ORDER, shown), 'BADC', 'done')).toEqual({
    kind: 'answer',
    response: ['Wet your hands', 'Add soap', 'Rinse well', 'Dry with a towel'],
  });
});

it('asks for pairs one at a time, fills in the last, and then takes no more', () => {
  const open = opened(MATCH, ['Salad', 'Raw meat', 'Raw fish']);
  expect(readBack(open, afterSaying(open, 'raw meat').hearing)).toMatch(/Raw meat.*Blue/s);
  expect(responseIn(afterSaying(open, 'raw meat', 'C', 'B').hearing)).toEqual([
    'Raw meat',
    'Raw fish',
    'Salad',
  ]);
});

it('takes an option before a button or command with the same name', () => {
  const open = opened(CHOOSE_ONE, ['Undo', 'Check']);
  for (const option of open.choices)
    expect(understand(option, open, NOTHING_HEARD, ['Check'])).toEqual({
      kind: 'answer',
      response: [option],
    });
});

it('only ever answers with options that are shown', () => {
  const word = fc.constantFrom('a', 'b', 'f', 'last', 'zero', 'nine', 'and', 'top', 'option', '(');
  fc.assert(
    fc.property(fc.array(word), (words) =>
      spokenChoices(words.join(' '), SHELVES.choices).every((text) => SHELVES.choices.includes(text)),
    ),
  );
});

it('takes "no" as an answer only while a question is open', () => {
  expect(understand('No thanks', null)).toEqual({ kind: 'command', command: 'no' });
  expect(understand('no', opened(CHOOSE_ONE, ['Yes', 'No']))).toEqual({
    kind: 'answer',
    response: ['No'],
  });
});
