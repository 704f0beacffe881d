import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeBasis } from '../src/catalogue/basis';
import { fundingMayApply } from '../src/catalogue/funding';
import {
  jobTitleRef,
  occupationIdOf,
  parseQualificationRef,
  qualificationRef,
} from '../src/catalogue/goalRef';
import { idSchema } from '../src/core/fields';

describe('funding', () => {
  const offer = { name: 'Loan', from: '2026-08-01', to: '2027-07-31' };

  it.each([
    ['2026-07-31', 0],
    ['2026-08-01', 1],
    ['2027-07-31', 1],
    ['2027-08-01', 0],
  ])('on %s has %i offers', (today, count) => {
    expect(fundingMayApply([offer], today)).toHaveLength(count);
  });

  it('holds for good when no end is stated', () => {
    expect(fundingMayApply([{ ...offer, to: null }], '2040-01-01')).toHaveLength(1);
  });
});

describe('a goalRef', () => {
  it.each([null, 'foundation', 'higher'] as const)('carries the tier %s', (tier) => {
    expect(parseQualificationRef(qualificationRef('6030814X', tier))).toEqual({ id: '6030814X', tier });
  });

  it('is a valid id that leads back to its occupation, for any job title', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        (title) => occupationIdOf(idSchema.parse(jobTitleRef('soc-1', title))) === 'soc-1',
      ),
    );
  });
});

it('names the jobs that matched skills came from, where there are any', () => {
  expect(describeBasis({ basis: 'matched', basisSources: ['Cook', 'Baker'] })).toContain(
    'from its title, using “Cook” and “Baker”.',
  );
  expect(describeBasis({ basis: 'matched', basisSources: [] })).toContain(
    'from its title. Your syllabus may differ. This list may be AI-written.',
  );
});
