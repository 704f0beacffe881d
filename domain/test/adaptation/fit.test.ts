import { fitWeights } from '@stepwell/domain/adaptation/fit';
import { chanceOfRight, DAY_ONE_WEIGHTS, weightsSchema } from '@stepwell/domain/adaptation/predictor';
import { refitCourses, type CourseAnswer } from '@stepwell/domain/adaptation/refit';
import { replay } from '@stepwell/domain/adaptation/replay';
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

describe('a refit', () => {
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
