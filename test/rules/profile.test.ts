import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { DAY_ONE_WEIGHTS, weightsPath } from '@stepwell/domain/adaptation/predictor';
import { PUZZLES } from '@stepwell/domain/adaptation/puzzleBank';
import { newProfile, PROFILE_PATH } from '@stepwell/domain/profile/profile';
import { NO_PROGRESS } from '@stepwell/domain/progress/state';
import { beforeEach, describe, it } from 'vitest';
import { freshRules } from '../support/rules';

const { as, seed } = await freshRules();
const PROFILE = `users/sam/${PROFILE_PATH}`;
const SUMMARY = 'users/sam/progress/summary';
const WEIGHTS = weightsPath('course');

const change = (fields: object, uid: string | null = 'sam') =>
  as(uid).doc(PROFILE).set(fields, { merge: true });

beforeEach(() =>
  seed({
    'users/sam': { v: 1 },
    [PROFILE]: newProfile('sam', 1),
    [SUMMARY]: NO_PROGRESS.summary,
    [WEIGHTS]: DAY_ONE_WEIGHTS,
  }),
);

describe('a profile', () => {
  const everyPuzzle = Object.fromEntries(
    Object.values(PUZZLES)
      .flat()
      .map(({ id, key }) => [id, key]),
  );

  it.each([
    [
      'preferences and a career goal',
      { preferences: ['visual', 'audio'], careerGoal: 'Chef', careerJobId: 'chef' },
    ],
    ['support needs with consent', { supportNeeds: ['adhd'], supportConsentAt: 5 }],
    ['an answer to every puzzle', { puzzleAnswers: everyPuzzle, discoverCard: 14 }],
    ['switches', { adjustments: { calculator: true, smallRewards: false, stepByStep: null } }],
    ['an answer about the AI', { aiConsent: false }],
    ['mock choices', { mockChoices: { inSections: true, timed: true, extraPercent: 25 } }],
    ['a reset', { ...newProfile('sam', 2), resetAt: 2 }],
  ])('takes %s from its owner', (_, fields) => assertSucceeds(change(fields)));

  it.each([
    ['an answer about the AI that is not yes or no', { aiConsent: 'yes' }],
    ['too much extra time', { mockChoices: { extraPercent: 101 } }],
    ['an unknown mock choice', { mockChoices: { reason: 'dyslexia' } }],
    ['support needs without consent', { supportNeeds: ['adhd'] }],
    ['an unknown need', { supportNeeds: ['other'], supportConsentAt: 5 }],
    ['a repeated preference', { preferences: ['audio', 'audio'] }],
    ['a career goal of 201 characters', { careerGoal: 'x'.repeat(201) }],
    ['cognitive scores', { cognitiveScores: { words: 1 } }],
    ['a puzzle answer that is not digits', { puzzleAnswers: { 'words-1': 'right' } }],
    ['a puzzle answer that is a map', { puzzleAnswers: { 'words-1': { right: true } } }],
    ['a switch that is text', { adjustments: { calculator: 'on' } }],
    ['a card before the first', { discoverCard: -1 }],
    ['a reset that is not a time', { resetAt: 'now' }],
    ['another owner', { userId: 'kim' }],
  ])('refuses %s', (_, fields) => assertFails(change(fields)));

  it('cannot keep support needs once consent is withdrawn', async () => {
    await change({ supportNeeds: ['autism'], supportConsentAt: 5 });
    await assertFails(change({ supportConsentAt: null }));
    await assertSucceeds(change({ supportNeeds: [], supportConsentAt: null }));
  });

  it.each(['kim', null])('is closed to %s', async (uid) => {
    await assertFails(as(uid).doc(PROFILE).get());
    await assertFails(change({ careerGoal: 'Chef' }, uid));
  });
});

describe('what Stepwell infers', () => {
  it('can be read by its learner, but not written', async () => {
    await assertSucceeds(as('sam').doc(SUMMARY).get());
    await assertFails(
      as('sam')
        .doc(SUMMARY)
        .update({ 'learner.patterns.found': ['morning'] }),
    );
  });

  it('about questions can be read by anyone signed in, and written by nobody', async () => {
    await assertSucceeds(as('kim').doc(WEIGHTS).get());
    await assertFails(as(null).doc(WEIGHTS).get());
    await assertFails(as('sam').doc(WEIGHTS).set(DAY_ONE_WEIGHTS));
  });

  it('from too few learners to share can be neither read nor written', async () => {
    for (const path of ['jobs/refitPredictor', 'jobs/refitPredictor/ledgers/course']) {
      await assertFails(as('sam').doc(path).get());
      await assertFails(as('sam').doc(path).set({ v: 1 }));
    }
  });
});
