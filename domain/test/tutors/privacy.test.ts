import { asWritten, withoutPersonalDetails } from '@stepwell/domain/tutors/privacy';
import fc from 'fast-check';
import { expect, it } from 'vitest';

it.each([
  ['Siân O’Neill', "I'm siân o'neill, sian@example.com", "I'm [name], [email]"],
  ['Siân O’Neill', 'sian here', '[name] here'],
  ['Sam Taylor', 'Is Sam’s sample the same?', 'Is [name]’s sample the same?'],
  ['Will Cook', 'Will it pass if I cook it?', 'Will it pass if I cook it?'],
  ['Will Cook', 'im will. Thanks, Will', 'im [name]. Thanks, [name]'],
  ['Sam', 'my name is Samantha', 'my name is [name]'],
  ['Dan Glass', 'Mr Glass, or Dan Glass', 'Mr [name], or [name]'],
  ['Sam', 'I am a person with autism', 'I am a person with [a condition]'],
  ['Sam', 'As an autistic person I like lists', 'As an [a condition] person I like lists'],
  ['Sam', 'dyslexia makes this hard', '[a condition] makes this hard'],
  ['Sam', 'Do I add 3 and 4?', 'Do I add 3 and 4?'],
])('for %s, turns "%s" into "%s"', (name, typed, sent) => {
  expect(withoutPersonalDetails(typed, name)).toBe(sent);
});

it.each([
  'ADHD',
  'a.d.h.d',
  'AuDHD',
  'dyslexia',
  'dislexic',
  'dyslexsia',
  'autistic',
  'Autism',
  'dyscalculia',
  'discalcula',
  'Aspergers',
])('removes "%s"', (condition) => {
  expect(withoutPersonalDetails(`I have ${condition} so go slowly`, 'Sam')).toBe(
    'I have [a condition] so go slowly',
  );
});

it('treats any name as text, never as a pattern', () => {
  fc.assert(fc.property(fc.string(), (name) => withoutPersonalDetails('3 + 4 = 7?', name) === '3 + 4 = 7?'));
});

it('keeps a condition that the task is about, unless the learner claims it', () => {
  expect(
    withoutPersonalDetails(
      'I am autistic. Noise can distress autistic people.',
      'Sam',
      'Support a man with autism.',
    ),
  ).toBe('I am [a condition]. Noise can distress autistic people.');
});

it.each([
  'Glass could cut someone',
  'Hair, Glass and broken glass',
  'my name is not on the rota',
  'My name is missing.',
  'how do I support a resident with autism?',
  'I have a client who has ADHD',
  'what is dyspraxia?',
])('sends "%s" unchanged', (typed) => {
  expect(withoutPersonalDetails(typed, 'Dan Glass')).toBe(typed);
});

it.each([
  ['say I am [name] (the cook', 'say I am Dan Glass (the cook'],
  ['I say I am [name', 'I say I am'],
  ['name] (the cook) and sweep', '(the cook) and sweep'],
  ['name', null],
])('gives the quote "%s" in the learner’s own words', (quote, own) => {
  expect(asWritten(quote, 'I say I am Dan Glass (the cook) and sweep up.')).toBe(own);
});
