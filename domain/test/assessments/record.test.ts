import { expect, it } from 'vitest';
import { attemptSchema, newSubmission, NO_WORK, type Attempt } from '../../src/assessments/attempt';
import { attemptEventOf } from '../../src/assessments/attemptEvent';
import { standardsCovered } from '../../src/assessments/coverage';
import { standardIdOf, standardNumberOf } from '../../src/assessments/evidenceEntry';
import { recordOf } from '../../src/assessments/record';
import { sharedRecord, USUAL_SHARING } from '../../src/assessments/sharedRecord';
import { assessmentTypeSchema, type AssessmentType, type CourseOutline } from '../../src/courses/outline';
import { newPathway } from '../../src/pathways/newPathway';
import { applyEvent } from '../../src/progress/reducer';
import { NO_PROGRESS, progressOn } from '../../src/progress/state';

const TODAY = '2027-01-11';
const conceptIds = ['chill', 'cook'];
const assessment = (type: AssessmentType) => ({ id: type, type, title: type, conceptIds, passMark: 70 });
const model = { id: 'model', notice: null };
const outline: CourseOutline = {
  v: 1,
  id: 'course',
  title: 'Food',
  level: null,
  builtIn: false,
  author: model,
  modules: [
    {
      id: 'module',
      title: 'Heat',
      requires: [],
      concepts: conceptIds.map((id) => ({ id, label: id, related: [], lessons: [{ id, title: id }] })),
      assessments: assessmentTypeSchema.options.map(assessment),
    },
  ],
};
const goal = { goalType: 'job', goalRef: 'cook', title: 'Cook' } as const;
const pathway = newPathway({
  id: 'p',
  userId: 'sam',
  heldConceptIds: [],
  createdAt: 0,
  today: TODAY,
  goal,
  outline,
});

function passed(type: AssessmentType, verdict: Partial<Attempt> = {}): Attempt {
  const handed = { ...NO_WORK, id: type, number: 1, briefVersion: 1, submittedAt: 1, localDate: TODAY };
  return attemptSchema.parse({
    ...newSubmission(pathway, assessment(type), handed),
    status: 'passed',
    score: 75,
    ...verdict,
  });
}

function recordAfter(...attempts: Attempt[]) {
  const progress = attempts.reduce(
    (before, attempt) => applyEvent(before, attemptEventOf(attempt, outline, assessment(attempt.type))),
    NO_PROGRESS,
  );
  return recordOf(
    [{ pathway, outline, progress: progressOn(progress, pathway.id) }],
    progress.concepts,
    attempts,
  );
}

it('tells marked, signed-off and self-recorded work apart', () => {
  const [record] = recordAfter(
    passed('quiz'),
    passed('scenario', {
      mark: { kind: 'rubric', marker: model, confidence: 1, criteria: [], ignoredInstructions: false },
    }),
    passed('portfolio'),
    passed('practical', { score: null, decision: { approved: true, comment: '', reviewerId: 'jo', at: 2 } }),
  );
  expect(record?.passes.map(({ basis, score }) => `${basis} ${score}`)).toEqual([
    'key 75',
    'model 75',
    'self null',
    'manager null',
  ]);
});

it('says that details are missing when a pass has arrived and its attempt has not', () => {
  const { assessmentId } = passed('practical');
  const progress = {
    ...progressOn(NO_PROGRESS, pathway.id),
    assessments: { [assessmentId]: { passedOn: '2027-01-04' } },
  };
  expect(recordOf([{ pathway, outline, progress }], {}, [])).toMatchObject([
    { passes: [{ basis: 'unknown' }], notices: [expect.stringContaining('details are missing')] },
  ]);
  const [{ notices }] = recordOf([{ pathway, outline, progress }], {}, [], [], true);
  expect(notices.at(-1)).toContain('added yourself may be missing');
  const assessments = Object.fromEntries(
    Object.entries(progress.assessments).map(([id, result]) => [id, { ...result, selfMarked: true }]),
  );
  expect(recordOf([{ pathway, outline, progress: { ...progress, assessments } }], {}, [])).toMatchObject([
    { passes: [{ basis: 'selfMarked' }], notices: [expect.stringContaining('details are missing')] },
  ]);
});

it('shows no skill whose own questions were mostly missed', () => {
  const concepts = [
    { id: 'chill', right: 6, outOf: 6 },
    { id: 'cook', right: 3, outOf: 6 },
  ];
  const [record] = recordAfter(passed('quiz', { mark: { kind: 'quiz', concepts, questions: null } }));
  expect(record?.skills.map(({ standing }) => standing)).toEqual(['shown', null]);
});

it('holds nothing for work that failed or awaits review', () => {
  expect(
    recordAfter(passed('quiz', { status: 'failed' }), passed('scenario', { status: 'needsReview' })),
  ).toEqual([]);
});

it('says how each skill was shown, keeps the strongest way, and lets a portfolio show only its own', () => {
  const selfMarked = passed('scenario', { mark: { kind: 'self', criteria: [] } });
  const portfolio = passed('portfolio', { skillIds: ['cook', 'elsewhere'] });
  const signedOff = { ...portfolio, decision: { approved: true, comment: '', reviewerId: 'jo', at: 2 } };
  expect(recordAfter(selfMarked, portfolio)[0].skills).toMatchObject([
    { standing: 'selfMarked', how: expect.stringMatching(/^scenario.*Self-marked$/) },
    { standing: 'shown', how: expect.stringMatching(/^portfolio.*Self-recorded$/) },
  ]);
  expect(recordAfter(signedOff, selfMarked)[0].skills).toMatchObject([
    { standing: 'selfMarked' },
    { standing: 'signedOff' },
  ]);
});

it('takes a date and a score from one attempt', () => {
  const attempts = [
    passed('quiz'),
    passed('quiz', { id: 'later', number: 2, score: 100, localDate: '2027-02-01' }),
  ];
  const after = attempts.reduce(
    (before, one) => applyEvent(before, attemptEventOf(one, outline, assessment('quiz'))),
    NO_PROGRESS,
  );
  const [{ passes }] = recordOf([{ pathway, outline, progress: progressOn(after, 'p') }], {}, []);
  expect(passes).toMatchObject([{ passedOn: '2027-02-01', score: 100 }]);
});

it('covers a standard only as well as its weakest skill', () => {
  const [{ skills }] = recordAfter(passed('portfolio', { skillIds: ['cook'] }));
  const statements = [
    { number: '1.1', says: 'Cook.', conceptIds: ['cook'] },
    { number: '1.2', says: 'Both.', conceptIds },
  ];
  expect(standardsCovered({ statements }, skills, [{ standardIds: [standardIdOf('1.2')] }])).toMatchObject([
    { standing: 'shown', entries: 0 },
    { standing: null, entries: 1 },
  ]);
  expect(standardNumberOf(standardIdOf('L2_3.1 (a)'))).toBe('L2_3.1 (a)');
});

it('shares no note or entry until it is chosen', () => {
  const note = (id) => ({ kind: 'note', id, stepId: null, text: `private ${id}` });
  const [goal] = recordAfter(passed('portfolio', { evidence: [note('a'), note('b')] }));
  const goals = [{ ...goal, entries: [{ title: 'private title', evidence: [note('c')] }] }];
  const privateIn = (sharing) =>
    JSON.stringify(sharedRecord(goals, { ...USUAL_SHARING, ...sharing })).match(/private \w+/g);
  expect(privateIn({})).toBeNull();
  expect(privateIn({ evidenceIds: ['b'] })).toEqual(['private b']);
  expect(privateIn({ evidenceIds: ['b'], hiddenPathwayIds: ['p'] })).toBeNull();
});
