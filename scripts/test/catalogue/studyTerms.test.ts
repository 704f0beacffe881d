import { LEVELS } from '@stepwell/domain/catalogue/levels';
import { studyTermsOf } from '@stepwell/domain/catalogue/studyTerms';
import { expect, it } from 'vitest';
import { readStudyRules } from '../../careers/readStudyRules';

const rules = readStudyRules();
const termsOf = (goal) =>
  studyTermsOf(
    { title: 'Thatching', kind: 'Diploma', level: '3', availability: 'open', guidedHours: null, ...goal },
    rules,
  );

it.each([
  [{ title: 'GCSE Mathematics', kind: 'GCSE', level: '1/2' }, /assessment/, /English and maths .* free/],
  [{ title: 'GCSE English Literature', kind: 'GCSE', level: '1/2' }, /No qual/, /college charges a fee/],
  [{}, /Maths, level 2/, /under 19.*Advanced Learner Loan/],
  [{ kind: 'Access to HE' }, /English, level 2/, /cancelled when you finish a degree/],
  [{ kind: 'T Level' }, /16 to 19/, /nothing to pay/],
  [{ kind: 'Award', level: '2' }, /no qual/, /^You pay/],
  [{ level: '8' }, /A degree/, /^You pay/],
  [{ availability: 'endPoint' }, /apprenticeship/, /no fees/],
])('says what %j needs and costs', (goal, entry, cost) => {
  const terms = termsOf(goal);
  expect(terms.entry.join(' ')).toMatch(entry);
  expect(terms.cost.cases.map(({ text }) => text).join(' ')).toMatch(cost);
});

it('has a cost at every level, and none for a qualification that nobody can start', () => {
  expect(LEVELS.filter((level) => !termsOf({ level }).cost)).toEqual([]);
  expect(termsOf({ availability: 'withdrawn' })).toBeUndefined();
});
