import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { attemptSchema, newSubmission, NO_WORK } from '@stepwell/domain/assessments/attempt';
import type { AssessmentType } from '@stepwell/domain/courses/outline';
import { beforeAll, it } from 'vitest';
import { freshRules } from '../support/rules';

const { as, seed } = await freshRules();

function submission(id: string, type: AssessmentType = 'scenario', userId = 'sam') {
  const assessment = { id: 'task', type, title: 'Task', conceptIds: ['skill'], passMark: 70 };
  const work = {
    ...NO_WORK,
    id,
    number: 1,
    briefVersion: 1,
    texts: ['My answer'],
    submittedAt: 1,
    localDate: '2027-01-11',
  };
  return newSubmission({ id: 'pathway', userId }, assessment, work);
}
const marked = (id: string, type?: AssessmentType) =>
  attemptSchema.parse({ ...submission(id, type), status: 'failed', score: 40 });
const attempt = (id: string, uid: string | null = 'sam') => as(uid).doc(`users/sam/attempts/${id}`);
const dispute = { dispute: { note: 'I did say that.' } };

beforeAll(() =>
  seed({
    'users/sam': { v: 1 },
    'users/alex': { v: 1, role: 'manager' },
    'users/sam/attempts/waiting': submission('waiting'),
    'users/sam/attempts/marked': marked('marked'),
    'users/sam/attempts/guided': { ...marked('guided'), status: 'needsReview', guide: {} },
    'users/sam/attempts/quiz': marked('quiz', 'quiz'),
    'users/sam/attempts/decided': { ...marked('decided'), decision: { approved: false } },
  }),
);

it.each(['quiz', 'scenario', 'portfolio', 'practical'] as const)(
  'lets an owner hand in and read a %s',
  async (type) => {
    await assertSucceeds(attempt(`new-${type}`).set(submission(`new-${type}`, type)));
    await assertSucceeds(attempt(`new-${type}`).get());
  },
);

it.each([
  ['a score', { score: 100 }],
  ['a verdict', { status: 'passed' }],
  ['a pass mark', { passMark: 1 }],
  ['a sign-off', { decision: { approved: true } }],
  ['a time of receipt', { receivedAt: 0 }],
  ['another owner', { userId: 'alex' }],
  ['no number', { number: 0 }],
  ['too much text', { texts: ['a'.repeat(16_001)] }],
  ['too much evidence', { evidence: Array(21).fill({}) }],
])('refuses an attempt with %s', async (_, fields) => {
  await assertFails(attempt('bad').set({ ...submission('bad'), ...fields }));
});

it('lets nobody change or remove what was submitted', async () => {
  for (const id of ['waiting', 'marked']) {
    for (const change of [
      { texts: ['Better'] },
      { answers: [{}] },
      { evidence: [{}] },
      { score: 100 },
      { status: 'passed' },
    ]) {
      await assertFails(attempt(id).update(change));
    }
    await assertFails(attempt(id).delete());
  }
});

it('keeps everyone else out, managers too', async () => {
  for (const uid of ['alex', null]) {
    await assertFails(attempt('marked', uid).get());
    await assertFails(attempt('marked', uid).update(dispute));
    await assertFails(attempt('planted', uid).set(submission('planted')));
    await assertFails(as(uid).collectionGroup('attempts').get());
  }
});

it('allows one dispute of a marker’s verdict, with nothing else changed', async () => {
  for (const id of ['waiting', 'quiz', 'decided']) await assertFails(attempt(id).update(dispute));
  await assertFails(attempt('marked').update({ ...dispute, score: 100 }));
  await assertSucceeds(attempt('marked').set(dispute, { merge: true }));
  await assertFails(attempt('marked').update({ dispute: { note: 'Again.' } }));
});

it('allows an owner one set of ticks, once the server has given them the key points', async () => {
  const selfMark = { madeIds: ['egg-p1'], mistakeIds: [] };
  for (const id of ['waiting', 'quiz', 'decided']) await assertFails(attempt(id).update({ selfMark }));
  await assertFails(attempt('guided', 'alex').update({ selfMark }));
  for (const change of [
    { selfMark, status: 'passed' },
    { selfMark: { ...selfMark, score: 100 } },
    { selfMark: { ...selfMark, madeIds: [{}] } },
    { lookedAgain: true },
  ])
    await assertFails(attempt('guided').update(change));
  await assertSucceeds(attempt('guided').set({ selfMark }, { merge: true }));
  await assertFails(attempt('guided').update({ selfMark: { ...selfMark, madeIds: [] } }));
});

it('closes remembered marks, issued banks and a deleted account’s attempts', async () => {
  await assertFails(as('sam').doc('users/sam/marks/key').set({ status: 'passed', score: 100 }));
  await assertFails(as('sam').doc('courses/food/quizBanks/version').get());
  await assertFails(
    as('gone')
      .doc('users/gone/attempts/late')
      .set(submission('late', 'quiz', 'gone')),
  );
});
