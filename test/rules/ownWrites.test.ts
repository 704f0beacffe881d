import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { tutorIdSchema } from '@stepwell/domain/tutors/tutorId';
import { beforeEach, describe, it } from 'vitest';
import { aLog, aPathwayCourse } from '../support/livePathways';
import { freshRules } from '../support/rules';

const { as, seed } = await freshRules();
const [sam, kim, nobody] = [as('sam'), as('kim'), as(null)];
const merge = (db, path, data) => db.doc(`users/sam${path}`).set(data, { merge: true });
const log = (id, changes = {}) => ({ ...aLog(id, '2027-01-11', ['m0c0l0']), ...changes });
const earlier = { lessonIds: ['m0c0l1'], revisitedConceptIds: [] };
const mock = { paperId: 'paper', partId: 'a', minutesLeft: 0 };
const examReport = { examDate: '2027-06-01', outcome: 'passed', saidOn: '2027-06-02' };

beforeEach(() =>
  seed({
    'users/sam': { v: 1, displayName: 'Sam', email: 'sam@example.test', role: 'learner' },
    'users/kim': { v: 1, role: 'manager' },
    'users/sam/profile/skills': { v: 1, held: {} },
    'users/sam/pathways/p': aPathwayCourse().pathway,
    'users/sam/pathways/draft': aPathwayCourse({ status: 'draft' }).pathway,
    'users/sam/pathways/done': aPathwayCourse({ status: 'completed' }).pathway,
  }),
);

describe('only its owner can write', () => {
  it.each([
    ['a display name', '', { displayName: 'Samira' }],
    ['a ticked skill', '/profile/skills', { held: { 'skill-1': true } }],
    [
      'a plan',
      '/pathways/p',
      { weekdays: [2], timeSlots: ['07:30', '18:00'], moduleIds: ['m0', 'm2', 'm1'], status: 'paused' },
    ],
    [
      'the skills that a draft starts with',
      '/pathways/draft',
      { status: 'active', heldConceptIds: ['m0c0'] },
    ],
    ['a session log', '/sessionLogs/own', log('own')],
    ['a later log of a session', '/sessionLogs/own-2', log('own-2', { earlier })],
    ['the answers to a mock', '/sessionLogs/paper-1', log('paper-1', { kind: 'mock', mock })],
    ['how an exam went', '/pathways/done', { examReport }],
    ...tutorIdSchema.options.map((characterId) => [
      `the tutor ${characterId}`,
      '/pathways/p',
      { characterId },
    ]),
  ])('%s', async (_, path, data) => {
    await assertFails(merge(kim, path, data));
    await assertFails(merge(nobody, path, data));
    await assertSucceeds(merge(sam, path, data));
  });
});

describe('not even its owner can write', () => {
  it.each([
    ['a role', '', { role: 'manager' }],
    ['an email', '', { email: 'other@example.test' }],
    ['an empty name', '', { displayName: ' ' }],
    ['a long name', '', { displayName: 'a'.repeat(61) }],
    ['a skill as shown', '/profile/skills', { held: { a: 'shown' } }],
    ['a new pathway', '/pathways/new', aPathwayCourse().pathway],
    ['a completion', '/pathways/p', { status: 'completed' }],
    ['a completed pathway as active', '/pathways/done', { status: 'active' }],
    ['an assignment', '/pathways/p', { assignment: { id: 'a' } }],
    ['another course', '/pathways/p', { courseId: 'other' }],
    ['skipped lessons', '/pathways/p', { heldConceptIds: ['m0c0'] }],
    ['skills that are not a list', '/pathways/draft', { heldConceptIds: 'm0c0' }],
    ['a pathway as a draft again', '/pathways/p', { status: 'draft' }],
    ['fewer required assessments', '/pathways/p', { requiredAssessmentIds: [] }],
    ['fewer modules', '/pathways/p', { moduleIds: ['m0'] }],
    ['no days', '/pathways/p', { weekdays: [] }],
    ['a time that does not exist', '/pathways/p', { timeSlots: ['25:00'] }],
    ['a length that is not offered', '/pathways/p', { sessionMinutes: 45 }],
    ['an exam result with a grade', '/pathways/p', { examReport: { ...examReport, grade: 9 } }],
    [
      'earlier work that is not a list',
      '/sessionLogs/a',
      log('a', { earlier: { ...earlier, lessonIds: 'a' } }),
    ],
    ['a log as already counted', '/sessionLogs/a', log('a', { pendingSync: false })],
    ['a mock with its marks', '/sessionLogs/a', log('a', { kind: 'mock', mock: { ...mock, marks: 30 } })],
    ['a mock result', '/pathwayProgress/p', { mocks: [mock] }],
    ['a log with a score', '/sessionLogs/a', log('a', { mastery: 1 })],
    ['a log in another name', '/sessionLogs/a', log('a', { userId: 'kim' })],
    ['a log with too many messages', '/sessionLogs/a', log('a', { messages: Array(61).fill({}) })],
  ])('%s', (_, path, data) => assertFails(merge(sam, path, data)));

  it('a log for a second time', async () => {
    await seed({ 'users/sam/sessionLogs/counted': log('counted', { pendingSync: false }) });
    await assertFails(merge(sam, '/sessionLogs/counted', log('counted')));
  });

  it('a log after the account is deleted', () =>
    assertFails(
      as('gone')
        .doc('users/gone/sessionLogs/a')
        .set(log('a', { userId: 'gone' })),
    ));
});
