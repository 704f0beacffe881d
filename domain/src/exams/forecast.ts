import { sigmoid } from '../adaptation/predictor';
import { mean, sumBy } from '../core/numbers';
import type { CourseMap } from '../pathways/courseMap';
import type { Progress } from '../progress/state';
import { groupBy } from '../core/lists';
import { questionMarksOf, type Exam } from './exam';
import { addTerms, fitRegression, weighed, type Prior, type Terms } from './regression';
import { footingOf, type Footing } from './unseen';

type Concepts = Progress['concepts'];
type Asking = Footing & { inMock: boolean; difficulty: number };

/** What a learner is expected to be like, in log-odds. Their own answers then move each figure. */
const TRAITS: (Prior & { of: (asking: Asking) => number })[] = [
  { mean: 0.4, spread: 1.2, of: ({ taught }) => (taught ? 1 : 0.5) },
  { mean: -1.4, spread: 1, of: ({ taught }) => Number(!taught) },
  { mean: -0.6, spread: 0.25, of: ({ difficulty }) => difficulty - 2 },
  { mean: -2.5, spread: 1.3, of: ({ taught, faded }) => (taught ? faded : 0) },
  { mean: 0.15, spread: 0.15, of: ({ taught, practised }) => (taught ? Math.log1p(practised) : 0) },
  { mean: -0.3, spread: 0.35, of: ({ inMock }) => Number(inMock) },
];
/** How far one concept may be from the learner's others. */
const CONCEPT: Prior = { mean: 0, spread: 0.7 };
/** Being unsure of a concept draws its expected mark towards a half. */
const SOFTENING = 1 / Math.sqrt(1 + (Math.PI * CONCEPT.spread ** 2) / 8);

const termsOf = (asking: Asking, place: number): Terms => [
  ...TRAITS.map(({ of }, at): Terms[number] => [at, of(asking)]).filter(([, value]) => value !== 0),
  [TRAITS.length + place, 1],
];

/** A topic's marks are shared equally between its concepts. */
export function conceptMarksOf(exam: Exam) {
  const perWeight = questionMarksOf(exam) / 100;
  return exam.topics.flatMap(({ id: topicId, weight, conceptIds }) =>
    conceptIds.map((id) => ({ id, topicId, outOf: (weight * perWeight) / conceptIds.length })),
  );
}

/** Many screens ask about the same progress, and fitting is the slow step. */
const fits = new WeakMap<Concepts, WeakMap<Exam, ReturnType<typeof fitRegression>>>();

function fitOf(exam: Exam, concepts: Concepts) {
  const byExam = fits.get(concepts) ?? new WeakMap<Exam, ReturnType<typeof fitRegression>>();
  const examined = conceptMarksOf(exam);
  const fit =
    byExam.get(exam) ??
    fitRegression(
      [...TRAITS, ...examined.map(() => CONCEPT)],
      examined.flatMap(({ id }, place) =>
        (concepts[id]?.unseen?.answers ?? []).map((answer) => ({ ...answer, terms: termsOf(answer, place) })),
      ),
    );
  fits.set(concepts, byExam.set(exam, fit));
  return fit;
}

export interface Candidate {
  concepts: Concepts;
  courseMap: CourseMap;
}

/** The marks to expect on each concept, if the exam were sat at that time with no more study. */
export function forecastOf(exam: Exam, { concepts, courseMap }: Candidate, at: number) {
  const { weights, varianceOf } = fitOf(exam, concepts);
  const { luck, difficulty } = exam.typical;
  const lessons = groupBy(
    courseMap.modules.flatMap((module) => module.lessons),
    ({ conceptId }) => conceptId,
  );
  const slope = weights.map(() => 0);

  const expected = conceptMarksOf(exam).map((examined, place) => {
    const concept = concepts[examined.id];
    const footing = footingOf(concept, at);
    const covered = mean(lessons.get(examined.id)?.map(({ state }) => Number(state !== 'toLearn')) ?? [1]);
    const taughtShare = concept?.shownOn ? 1 : Number(footing.taught) * covered;
    const known = sumBy([true, false], (taught) => {
      const share = taught ? taughtShare : 1 - taughtShare;
      const terms = termsOf({ ...footing, taught, inMock: true, difficulty }, place);
      const chance = sigmoid(SOFTENING * weighed(terms, weights));
      addTerms(slope, terms, examined.outOf * (1 - luck) * share * SOFTENING * chance * (1 - chance));
      return share * chance;
    });
    return { ...examined, marks: examined.outOf * (luck + (1 - luck) * known) };
  });
  return { expected, variance: () => varianceOf(slope) };
}
