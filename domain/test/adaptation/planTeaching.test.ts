import { adjustmentsFor } from '@stepwell/domain/adaptation/adjustments';
import { strengthSchema, type Strength } from '@stepwell/domain/adaptation/answerTraits';
import { EMPTY_LEARNER_MODEL } from '@stepwell/domain/adaptation/learnerModel';
import { planTeaching, STANDARD_PLAN, type ChoiceKey } from '@stepwell/domain/adaptation/planTeaching';
import { PUZZLES } from '@stepwell/domain/adaptation/puzzleBank';
import { nextRound, scoreOf } from '@stepwell/domain/adaptation/strengths';
import type { TeachingPlan } from '@stepwell/domain/adaptation/teachingPlan';
import {
  newProfile,
  preferenceSchema,
  supportNeedSchema,
  type Profile,
} from '@stepwell/domain/profile/profile';
import type { MarkedAnswer } from '@stepwell/domain/progress/event';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { answersLike, learnerAfter } from './builders';

const teach = (fields: Partial<Profile>, learner = EMPTY_LEARNER_MODEL) =>
  planTeaching({ ...newProfile('u1', 0), ...fields }, learner);
const choiceOf = (key: ChoiceKey, ...args: Parameters<typeof teach>) =>
  teach(...args).choices.find((choice) => choice.key === key);
const missed = (strength: Strength) => ({
  puzzleAnswers: { [`${strength}-1`]: '9', [`${strength}-2`]: '9' },
});

/** A learner who does well, except on answers with these fields. */
const worseWhen = (fields: Partial<MarkedAnswer>, usual: Partial<MarkedAnswer> = {}) =>
  learnerAfter(12, () => ({ answers: [...answersLike('RRRRR', usual), ...answersLike('RRWWW', fields)] }));

describe('each part of the profile changes the plan', () => {
  it('starts from the standard plan', () => expect(teach({}).plan).toEqual(STANDARD_PLAN));

  it.each<[Partial<Profile>, Partial<TeachingPlan>]>([
    [{ preferences: ['audio'] }, { lead: 'audio', audioFirst: true }],
    [{ preferences: ['visual', 'handsOn'] }, { lead: 'diagram' }],
    [{ preferences: ['handsOn', 'visual'] }, { lead: 'task' }],
    [{ preferences: ['audio', 'reading'] }, { lead: 'text', audioFirst: true }],
    [
      { supportNeeds: ['adhd'] },
      { shortSessions: true, oneThingOnScreen: true, variedTasks: true, smallRewards: true },
    ],
    [
      { supportNeeds: ['dyslexia'] },
      { lead: 'audio', audioFirst: true, readableText: true, visualPathway: true },
    ],
    [{ supportNeeds: ['autism'] }, { fixedStructure: true, plainWording: true, explicitInstructions: true }],
    [
      { supportNeeds: ['dyscalculia'] },
      { visualNumbers: true, stepByStep: true, calculator: true, noTimePressure: true },
    ],
    [{ careerGoal: 'Run a café' }, { workExamples: true }],
    [{ careerJobId: 'chef' }, { workExamples: true, careerJobId: 'chef' }],
    [{ adjustments: { creamPage: true } }, { creamPage: true }],
    [missed('memory'), { stepByStep: true, extraRecaps: true }],
    [missed('words'), { plainWording: true }],
    [missed('numbers'), { visualNumbers: true }],
    [missed('patterns'), { examplesFirst: true }],
  ])('%j', (fields, changes) => expect(teach(fields).plan).toEqual({ ...STANDARD_PLAN, ...changes }));

  it('drops what was inferred as soon as the profile is reset', () => {
    expect(teach({ resetAt: 1 }, worseWhen({ atMinute: 15 })).plan).toEqual(STANDARD_PLAN);
  });

  it('keeps variety inside a fixed structure when needs combine', () => {
    expect(teach({ supportNeeds: ['adhd', 'autism'] }).plan).toMatchObject({
      variedTasks: true,
      fixedStructure: true,
    });
  });
});

describe('patterns in real sessions', () => {
  it.each<[ChoiceKey, typeof EMPTY_LEARNER_MODEL, string]>([
    ['shortSessions', worseWhen({ atMinute: 15 }), '60 of 60 right in the first 10 minutes, and 24 of 60'],
    ['pauseBeforeAnswer', worseWhen({ seconds: 1 }), '24 of 60 when you answered at once'],
    [
      'examplesFirst',
      worseWhen({}, { afterExample: true }),
      '60 of 60 right after an example, and 24 of 60 without',
    ],
    ['tryBeforeHints', worseWhen({ hints: 2 }), 'a hint on 60 of 120 questions'],
  ])('switch on %s alone, with the evidence', (key, learner, evidence) => {
    expect(teach({}, learner).plan).toEqual({ ...STANDARD_PLAN, [key]: true });
    expect(choiceOf(key, {}, learner)?.reason).toContain(evidence);
  });

  it('suggest a better time of day', () => {
    const learner = learnerAfter(16, (day) =>
      day % 2
        ? { localHour: 8, answers: answersLike('RRRRRRRR') }
        : { localHour: 21, answers: answersLike('RWRWRWRW') },
    );
    expect(teach({}, learner).plan.bestTime).toBe('morning');
    expect(teach({ adjustments: { bestTime: false } }, learner).plan.bestTime).toBeNull();
  });

  it('are not stated when harder questions explain the drop', () => {
    const easyEarly = answersLike('RRRRRRRRWW', { difficulty: 1 });
    const hardLate = answersLike('RRRRRWWWWW', { difficulty: 3, atMinute: 15 });
    expect(learnerAfter(100, () => ({ answers: [...easyEarly, ...hardLate] })).patterns.found).toEqual([]);
  });

  it('are withdrawn when the evidence turns', () => {
    const steady = () => ({ answers: [...answersLike('RRRRW'), ...answersLike('RRRRW', { atMinute: 15 })] });
    expect(learnerAfter(80, steady, worseWhen({ atMinute: 15 })).patterns.found).toEqual([]);
  });

  it('are only offered to a learner who wants no change without being asked', () => {
    const choice = choiceOf('shortSessions', { supportNeeds: ['autism'] }, worseWhen({ atMinute: 15 }));
    expect(choice).toMatchObject({ on: false, source: 'offered' });
  });
});

describe('for any profile', () => {
  const keys = teach({}).choices.map(({ key }) => key);
  const profiles = fc.record({
    preferences: fc.shuffledSubarray(preferenceSchema.options),
    supportNeeds: fc.subarray(supportNeedSchema.options),
    careerGoal: fc.constantFrom('', 'I am Sam, sam@example.test, and I have ADHD'),
    adjustments: fc.dictionary(fc.constantFrom(...keys), fc.boolean()),
  });

  it("the learner's own switch wins", () => {
    const learner = worseWhen({ atMinute: 15, seconds: 1, hints: 1 });
    fc.assert(
      fc.property(
        profiles,
        (fields) => void expect(teach(fields, learner).plan).toMatchObject(fields.adjustments),
      ),
    );
  });

  it('neither the plan nor its adjustments name a condition or the learner', () => {
    fc.assert(
      fc.property(profiles, (fields) => {
        const { plan } = teach(fields);
        expect(JSON.stringify([plan, adjustmentsFor(plan)])).not.toMatch(
          /adhd|dyslexi|autis|dyscalcul|\bsam\b|@/i,
        );
      }),
    );
  });
});

describe('strengths', () => {
  it('start at (2 + right) / (4 + tried), and ignore a skipped puzzle', () => {
    const answers = { 'words-1': PUZZLES.words[0]?.key ?? '', 'words-2': '' };
    expect(scoreOf('words', {}, EMPTY_LEARNER_MODEL)).toMatchObject({ score: 0.5, certainty: 0 });
    expect(scoreOf('words', answers, EMPTY_LEARNER_MODEL)).toMatchObject({ score: 3 / 5, certainty: 1 / 5 });
    expect(nextRound('words', answers).map(({ id }) => id)).toEqual(['words-2', 'words-3', 'words-4']);
  });

  it('move with real answers, which outweigh a poor start', () => {
    const learner = learnerAfter(4, () => ({ answers: answersLike('RRRRW', { strength: 'words' }) }));
    expect(teach(missed('words'), learner).plan.plainWording).toBe(false);
    expect(teach(missed('numbers'), learner).plan.visualNumbers).toBe(true);
  });

  it.each(strengthSchema.options)('has %s puzzles with distinct options and a key among them', (strength) => {
    for (const { options, key } of PUZZLES[strength]) {
      expect(new Set(options.map(({ label }) => label)).size).toBe(options.length);
      expect(key).toMatch(new RegExp(`^[0-${options.length - 1}]{1,8}$`));
    }
  });
});

it('changes nothing for one missed puzzle', () => {
  const profile = { ...newProfile('sam', 0), puzzleAnswers: { 'numbers-1': '9' } };
  expect(planTeaching(profile, EMPTY_LEARNER_MODEL).plan.visualNumbers).toBe(false);
});
