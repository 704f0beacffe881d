import { showQuestion } from '@stepwell/domain/questions/shown';
import { spokenChoices, spokenNumber } from '@stepwell/domain/voice/spokenAnswer';
import { howToAnswer, understand } from '@stepwell/domain/voice/understand';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CHOOSE_ONE, CHOOSE_SEVERAL, MATCH, numberQuestion, ORDER } from '../../../test/support/tutorLesson';

const opened = (question, choices) => ({ ...showQuestion(question, ''), choices });
const SHELVES = opened(CHOOSE_ONE, ['Beside the salad', 'On the bottom shelf', 'On the top shelf']);

it.each([
  ['Next.', 'next'],
  ['OK, carry on please', 'next'],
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
  expect(understand(phrase, SHELVES)).toEqual({ kind: 'partial', picked: [] });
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

it('takes several options at once, or across a pause', () => {
  const open = opened(CHOOSE_SEVERAL, ['Warmth', 'Light', 'Moisture', 'Salt']);
  const both = { kind: 'answer', response: ['Warmth', 'Moisture'] };
  expect(understand('A and C', open)).toEqual(both);
  expect(understand('warmth', open)).toEqual({ kind: 'partial', picked: ['Warmth'] });
  expect(understand('see', open, ['Warmth'])).toEqual(both);
});

it('takes an order as one run of letters', () => {
  const shown = ['Add soap', 'Wet your hands', 'Dry with a towel', 'Rinse well'];
  expect(understand('BADC', opened(ORDER, shown))).toEqual({
    kind: 'answer',
    response: ['Wet your hands', 'Add soap', 'Rinse well', 'Dry with a towel'],
  });
});

it('asks for pairs one at a time, and fills in the last', () => {
  const open = opened(MATCH, ['Salad', 'Raw meat', 'Raw fish']);
  expect(understand('raw meat', open)).toEqual({ kind: 'partial', picked: ['Raw meat'] });
  expect(howToAnswer(open, ['Raw meat'])).toContain('Blue');
  expect(understand('C', open, ['Raw meat'])).toEqual({
    kind: 'answer',
    response: ['Raw meat', 'Raw fish', 'Salad'],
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
