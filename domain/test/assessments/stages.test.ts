import fc from 'fast-check';
import { expect, it } from 'vitest';
import { briefSchema } from '../../src/assessments/brief';
import { briefFaults } from '../../src/assessments/briefFaults';
import { briefVersionOf } from '../../src/assessments/briefVersion';
import { answerFor, choicesAt, markStages, offeredAt, pathOf } from '../../src/assessments/stages';

const stage = (id, next, afterUnsafe = next) => ({
  id,
  text: `At ${id}.`,
  next,
  choices: [
    { best: 'Ask.', follows: 'All is well.' },
    { fair: 'Wait a bit.', follows: 'It takes longer.' },
    { wrong: 'Ignore it.', follows: 'It gets worse.' },
    { unsafe: 'Pull him up.', follows: 'He falls.', next: afterUnsafe },
  ],
});
const STAGES = [stage('a', 'b', 'fall'), stage('fall', 'b'), stage('b', 'c'), stage('c')];
const staged = (stages = STAGES) =>
  briefSchema.parse({ id: 'visit', type: 'staged', minutes: 5, situation: 'A visit.', stages });
const brief = staged();

function answersOf(kinds) {
  return kinds.reduce((answers, kind) => {
    const { ahead } = pathOf(brief, answers);
    return ahead
      ? [...answers, answerFor(ahead, choicesAt(ahead).find((one) => one.kind === kind).id)]
      : answers;
  }, []);
}

it.each([
  [['best', 'best', 'best'], 'passed', 100],
  [['best', 'fair', 'best'], 'passed', 83],
  [['best', 'wrong', 'best'], 'failed', 66],
  [['unsafe', 'best', 'best', 'best'], 'failed', 75],
])('marks %j as %s at %i', (kinds, status, score) => {
  expect(markStages(brief, answersOf(kinds), 70)).toMatchObject({ status, score });
});

it('never passes an unsafe choice, and says what follows it and what is better', () => {
  const kinds = fc.array(fc.constantFrom('best', 'fair', 'wrong', 'unsafe'), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(kinds, fc.nat(2), (others, place) => {
      const { status, mark } = markStages(brief, answersOf(others.with(place, 'unsafe')), 1);
      expect(status).toBe('failed');
      expect(mark.decisions[place]).toMatchObject({
        text: 'Pull him up.',
        follows: 'He falls.',
        best: 'Ask.',
      });
    }),
    { seed: 1 },
  );
});

it('counts only a whole path', () => {
  const best = answersOf(['best', 'best', 'best']);
  const skipsTheFall = [...answersOf(['unsafe']), ...best.slice(1)];
  for (const answers of [
    [],
    best.slice(0, 2),
    [...best, best[2]],
    skipsTheFall,
    [{ questionId: 'a', response: ['9'] }],
  ])
    expect(markStages(brief, answers, 70)).toMatchObject({ status: 'notCounted', score: null });
});

it('offers the best choice in every place, and in one order for one attempt', () => {
  const placeFor = (id) =>
    offeredAt(brief.stages[0], `attempt-${id}`).findIndex(({ kind }) => kind === 'best');
  const places = Array.from({ length: 40 }, (_, id) => placeFor(id));
  expect(new Set(places).size).toBe(4);
  expect(places.map((_, id) => placeFor(id))).toEqual(places);
});

it('has a new version when its choices are reordered', () => {
  const reordered = STAGES.map((one) => ({ ...one, choices: one.choices.toReversed() }));
  expect(briefVersionOf(staged(reordered))).not.toBe(briefVersionOf(brief));
});

it.each([
  ['a is not a later stage', [...STAGES.slice(0, 3), stage('c', 'a')]],
  ['No choice leads to it', [...STAGES, stage('lost')]],
  ['lead to different places', [stage('a', 'b'), stage('b', 'c'), stage('c')]],
  ['in under 3 decisions', [stage('a', 'c', 'b'), stage('b', 'c'), stage('c')]],
  ['exactly one best', STAGES.map((one) => ({ ...one, choices: one.choices.slice(1) }))],
])('finds the fault "%s"', (fault, stages) => {
  expect(briefFaults(brief)).toEqual([]);
  expect(briefFaults(staged(stages)).join()).toContain(fault);
});
