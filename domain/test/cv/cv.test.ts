import { expect, it } from 'vitest';
import { CV_SKILLS_ID, cvItemsOf } from '../../src/cv/items';
import { cvPageOf, spokenCv } from '../../src/cv/page';
import { cvAboutFormSchema, NO_CV, savedCvSchema } from '../../src/cv/savedCv';
import { startingPointSchema } from '../../src/routes/startingPoint';

const NOTHING = { goals: [], pastJobs: [], start: null, marks: {} };
const itemsOf = (facts, saved = {}) => cvItemsOf({ ...NO_CV, ...saved }, { ...NOTHING, ...facts });
const wordsOf = (facts, saved = {}) => spokenCv(cvPageOf({ ...NO_CV, ...saved }, itemsOf(facts, saved)));
const work = (title, dates = '') => ({ kind: 'work', title, dates, place: '', details: '' });
const care = {
  title: 'Level 2 Diploma in Care',
  standing: 'In progress · Assigned by Oak House',
  course: { id: 'adult-care', title: 'Starting in Adult Care', selfStudy: false },
  finishedOn: null,
  skills: [
    { label: 'Dignity', standing: 'shown' },
    { label: 'Medicines', standing: 'selfMarked' },
    { label: 'Records', standing: null },
  ],
};

it('names a course once, as study, with only the skills that were shown', () => {
  expect(wordsOf({ goals: [{ ...care, finishedOn: '2027-03-01' }, care] }).split('\n')).toEqual([
    'Independent study',
    'Unsupervised study in the Stepwell learning app. These are not qualifications.',
    'Starting in Adult Care (Stepwell course)',
    'Finished in 2027',
    'Skills shown: Dignity',
  ]);
});

it('lists what is held, and never an age, a doubt, a tick or a fail', () => {
  const start = startingPointSchema.parse({
    statedOn: '2027-01-01',
    age: '17',
    english: 'functional2',
    maths: 'none',
  });
  const result = (title, grade) => ({ title, result: { grade, on: '2026-08-20' } });
  const marks = {
    a: result('GCSE Maths', '3'),
    b: result('GCSE Science', 'U'),
    c: result('Access course', 'Not passed'),
    d: { title: 'Apply', ticked: true, result: null },
  };
  expect(wordsOf({ start, marks })).toBe(
    'Education and qualifications\nGCSE Maths\n2026\nGrade 3\nEnglish\nFunctional Skills level 2',
  );
});

it('puts the learner’s words in place of a past job, until they remove them', () => {
  const facts = { pastJobs: [{ goalRef: 'chef', title: 'Chef' }] };
  const [{ id }] = itemsOf(facts);
  expect(itemsOf(facts, { entries: { [id]: work('Commis chef') } })).toMatchObject([
    { title: 'Commis chef' },
  ]);
  expect(itemsOf(facts, { entries: { [id]: null } })).toMatchObject([{ title: 'Chef' }]);
});

it('leaves out whatever is switched off', () => {
  const facts = { goals: [care] };
  expect(wordsOf(facts, { hidden: { [CV_SKILLS_ID]: true } })).toMatch(/In progress$/);
  expect(wordsOf(facts, { hidden: { [itemsOf(facts)[0].id]: true } })).toBe('');
});

it('puts the newest first', () => {
  const entries = {
    a: work('Undated'),
    b: work('Old', '2019 to 2021'),
    c: work('Current', '2018 to now'),
    d: work('Recent', 'May 2025'),
  };
  expect(itemsOf({}, { entries }).map(({ title }) => title)).toEqual(['Current', 'Recent', 'Old', 'Undated']);
});

it('keeps the rest when one stored entry is bad', () => {
  const entries = { good: work('Cook'), bad: { ...work('Diploma'), kind: 'study' } };
  expect(savedCvSchema.parse({ v: 1, entries }).entries).toEqual({ good: work('Cook'), bad: null });
});

it.each([
  [{}, true],
  [{ phone: '+44 (0)7700 900123', email: ' sam@example.com ' }, true],
  [{ phone: 'ring me' }, false],
  [{ email: 'sam@' }, false],
  [{ name: ' ' }, false],
])('checks the contact details %j', (change, accepted) => {
  expect(cvAboutFormSchema.safeParse({ ...NO_CV, name: 'Sam', ...change }).success).toBe(accepted);
});
