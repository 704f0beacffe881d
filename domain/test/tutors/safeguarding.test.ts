import { needsSupport } from '@stepwell/domain/tutors/safeguarding/needsSupport';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { COURSE_TALK, DISCLOSURES } from './disclosures';

it('notices a disclosure, however it is spelt', () => {
  expect(DISCLOSURES.filter((message) => !needsSupport(message))).toEqual([]);
});

it('lets a learner study harm, and use everyday exaggeration', () => {
  expect(COURSE_TALK.filter(needsSupport)).toEqual([]);
});

it('notices a disclosure in the middle of other talk', () => {
  const other = fc.constantFrom('Thanks', 'Is it 63 degrees?', 'Sorry, I am slow today', 'ok');
  fc.assert(
    fc.property(other, fc.constantFrom(...DISCLOSURES), other, (...parts) => needsSupport(parts.join('. '))),
  );
});
