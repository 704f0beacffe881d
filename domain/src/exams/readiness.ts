import { marksToPass, percentOf, totalOf } from '../assessments/score';
import { clamp, sumBy } from '../core/numbers';
import { questionMarksOf, type Exam, type ExamTopic } from './exam';
import { forecastOf, type Candidate } from './forecast';

/** Eight results in ten fall within this many standard deviations. */
const EIGHT_IN_TEN = 1.2816;
/** How much a good or a bad day moves a whole paper, in log-odds. */
const DAY_SPREAD = 0.2;
/** How far the marks of one question are won or lost together. */
const TOGETHER = 0.5;
/** No one concept can be more than a third of the evidence that is needed. */
export const EVIDENCE = { answers: 15, fromOneConcept: 5 };

interface TopicStanding {
  topic: ExamTopic;
  /** Of its marks, from 0 to 1. */
  share: number;
  toGain: number;
  /** Its concepts, with the most to gain first. */
  conceptIds: string[];
}

export interface Prediction {
  level: 'notYet' | 'nearly' | 'ready';
  /** The range that holds eight results in ten, in marks. */
  low: number;
  high: number;
  outOf: number;
  /** With the most to gain first. */
  topics: TopicStanding[];
}
export type ExamReadiness = Prediction | { level: 'unknown'; answersNeeded: number };

/** The marks that the learner would get on the exam's questions, if they sat it now. */
export function examReadinessOf(exam: Exam, candidate: Candidate, now: number): ExamReadiness {
  const counted = sumBy(
    exam.topics.flatMap(({ conceptIds }) => conceptIds),
    (id) => Math.min(EVIDENCE.fromOneConcept, candidate.concepts[id]?.unseen?.answers.length ?? 0),
  );
  const conceptCount = sumBy(exam.topics, ({ conceptIds }) => conceptIds.length);
  const needed = Math.min(EVIDENCE.answers, conceptCount * EVIDENCE.fromOneConcept);
  if (counted < needed) return { level: 'unknown', answersNeeded: needed - counted };

  const { expected, variance } = forecastOf(exam, candidate, now);
  const outOf = questionMarksOf(exam);
  const middle = totalOf(expected, 'marks');
  const scatter = sumBy(expected, (each) => each.marks * (1 - each.marks / each.outOf));
  const ofTheDraw = scatter * (1 + (exam.typical.marks - 1) * TOGETHER);
  const reach = EIGHT_IN_TEN * Math.sqrt(variance() + ofTheDraw + (DAY_SPREAD * scatter) ** 2);
  // Both ends count, and each whole mark stands for half a mark on either side.
  const low = clamp(Math.ceil(middle - reach), 0, Math.floor(middle));
  const high = clamp(Math.floor(middle + reach), Math.ceil(middle), outOf);

  const topics = exam.topics.map((topic) => {
    const own = expected.filter(({ topicId }) => topicId === topic.id).sort((a, b) => a.marks - b.marks);
    const [marks, worth] = [totalOf(own, 'marks'), totalOf(own, 'outOf')];
    return { topic, share: marks / worth, toGain: worth - marks, conceptIds: own.map(({ id }) => id) };
  });
  const toPass = marksToPass(outOf, exam.passMark);
  const short = high >= toPass ? 'nearly' : 'notYet';
  return {
    level: low >= toPass ? 'ready' : short,
    low,
    high,
    outOf,
    topics: topics.sort((a, b) => b.toGain - a.toGain),
  };
}

/** Null below the lowest grade, or where there are none. */
export function gradeFor({ grades }: Exam, marks: number, outOf: number): string | null {
  const reached = grades.filter(({ from }) => percentOf(marks, outOf) >= from);
  return reached.sort((a, b) => b.from - a.from)[0]?.grade ?? null;
}
