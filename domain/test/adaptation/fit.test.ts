import { fitWeights } from '@stepwell/domain/adaptation/fit';
import { chanceOfRight, DAY_ONE_WEIGHTS, weightsSchema } from '@stepwell/domain/adaptation/predictor';
import { publishable, refit, type CourseAnswer } from '@stepwell/domain/adaptation/refit';
import { replay } from '@stepwell/domain/adaptation/replay';
import { chunked } from '@stepwell/domain/core/lists';
import { mean } from '@stepwell/domain/core/numbers';
import { seededRandom, shuffled } from '@stepwell/domain/core/random';
import { describe, expect, it } from 'vitest';

const TRUE_CHANCE = { hard: 0.3, fair: 0.6, plain: 0.7, easy: 0.9 };

const answer = (learnerId: string, questionId: string, right: boolean): CourseAnswer => ({
  learnerId,
  courseId: 'course',
  conceptId: 'concept',
  questionId,
  difficulty: 2,
  at: 0,
  right,
});

function crowd(size: number): CourseAnswer[][] {
  const random = seededRandom('crowd');
  return Array.from({ length: size }, (_, place) =>
    shuffled(Object.entries(TRUE_CHANCE), random).map(([id, chance]) =>
      answer(`u${place}`, id, random() < chance),
    ),
  );
}

describe('fitting', () => {
  it('keeps the day-one weights when there are no answers', () => {
    expect(fitWeights([]).features).toEqual(DAY_ONE_WEIGHTS.features.map((weight) => expect.closeTo(weight)));
  });

  it("recovers each question's real difficulty", () => {
    const weights = fitWeights(crowd(2000).flat());
    const firstTries = Object.keys(TRUE_CHANCE).map((id) => answer(`new to ${id}`, id, true));
    expect([...replay(firstTries)].map(([, occasion]) => chanceOfRight(occasion, weights))).toEqual(
      Object.values(TRUE_CHANCE).map((chance) => expect.closeTo(chance, 1)),
    );
  });

  it('stays finite when every answer is right', () => {
    const weights = fitWeights(Array.from({ length: 2000 }, () => answer('u1', 'easy', true)));
    expect(weightsSchema.parse(weights)).toEqual(weights);
  });

  it('predicts each answer before seeing it', () => {
    const occasions = (lastIsRight: boolean) =>
      [...replay([answer('u1', 'a', true), answer('u1', 'a', lastIsRight)])].map(([, occasion]) => occasion);
    expect(occasions(true)).toEqual(occasions(false));
  });
});

describe('the day-one weights', () => {
  it.each([0.3, 0.6, 0.95])('come to forecast %f for a learner who is right that often', (share) => {
    const random = seededRandom('one learner');
    const answers = Array.from({ length: 600 }, (_, place) => ({
      ...answer('u1', `q${place}`, random() < share),
      conceptId: `c${place % 200}`,
    }));
    const later = [...replay(answers)].slice(100);
    expect(
      mean(later.map(([{ right }, occasion]) => chanceOfRight(occasion, DAY_ONE_WEIGHTS) - Number(right))),
    ).toBeCloseTo(0, 1);
  });
});

describe('a refit', () => {
  const refitCourses = (histories: CourseAnswer[][]) => publishable(refit(histories));

  it('comes within two points of one large fit after ten small ones, and stores no more', () => {
    const learners = crowd(1000);
    const weekly = chunked(learners, 100).reduce((learned, week) => refit(week, learned), refit([]));
    const forecasts = (learned: typeof weekly) =>
      [...replay(crowd(3).flat())].map(([, occasion]) =>
        chanceOfRight(occasion, publishable(learned).get('course') ?? DAY_ONE_WEIGHTS),
      );
    const gaps = (learned: typeof weekly) => {
      const whole = forecasts(refit(learners));
      return mean(forecasts(learned).map((chance, place) => Math.abs(chance - (whole[place] ?? NaN))));
    };
    expect(gaps(weekly)).toBeLessThan(0.02);
    expect(gaps(refit(learners.slice(-100)))).toBeGreaterThan(2 * gaps(weekly));
    expect(Object.keys(weekly.ledgers.get('course')?.questions ?? {})).toHaveLength(4);
  });

  it('adds up learners across weeks, and counts nobody twice', () => {
    const [first = [], ...others] = crowd(5);
    const again = others.map((history) => [
      ...history.map((old) => ({ ...old, wasCounted: true })),
      ...history,
    ]);
    const learned = refit(again, refit(others));
    expect(publishable(learned).size).toBe(0);
    expect(publishable(refit([first], learned)).size).toBe(1);
  });

  it('is barely moved by one learner who answers a question wrongly a thousand times', () => {
    const offset = (histories: CourseAnswer[][]) =>
      refitCourses(histories).get('course')?.questions.easy ?? NaN;
    const flood = Array.from({ length: 1000 }, () => answer('flood', 'easy', false));
    expect(offset(crowd(50))).toBeGreaterThan(0.5);
    expect(Math.abs(offset([...crowd(50), flood]) - offset(crowd(50)))).toBeLessThan(0.1);
  });

  it('shares nothing that rests on fewer than five learners', () => {
    expect(refitCourses(crowd(4)).size).toBe(0);
    const weights = refitCourses([...crowd(5), [answer('loner', 'rare', true)]]).get('course');
    expect(Object.keys(weights?.questions ?? {}).sort()).toEqual(Object.keys(TRUE_CHANCE).sort());
  });
});
