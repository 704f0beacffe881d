import { sumBy } from '@stepwell/domain/core/numbers';
import { countOf } from '@stepwell/domain/core/wording';
import type { Questions } from '@stepwell/domain/courses/pools';
import {
  drawPaper,
  isProblem,
  marksIn,
  marksOwed,
  ROUNDING,
  worthOf,
} from '@stepwell/domain/exams/drawPaper';
import { asksQuestions, type Exam, type ExamPart } from '@stepwell/domain/exams/exam';
import { MAX_LOGGED_ANSWERS } from '@stepwell/domain/progress/sessionLog';
import type { Question } from '@stepwell/domain/questions/question';
import { luckOf } from '@stepwell/domain/questions/score';

export const FRESH_MOCKS = 3;
const SHORTER_SIZES = [2 / 3, 1 / 3];
const FEWEST_MARKS = 5;
/** How far below the exam's share of problems the mocks may fall, in points. */
const PROBLEM_LEEWAY = 10;
/** The least of its share that a topic may get, since questions come in whole marks. */
const TOPIC_FLOOR = 0.6;
/** For a course with no mock questions to measure. */
const USUAL_QUESTION = { marks: 2, luck: 0.05, difficulty: 2.5 };

type Described = Omit<Exam, 'typical'>;
interface Trial {
  part: ExamPart;
  papers: Question[][];
  /** The marks that a topic still has after those papers. */
  spareIn: (topicId: string) => number;
}

function tryPart(exam: Described, part: ExamPart, banks: Questions[], earlier: Trial[]): Trial {
  const papers: Question[][] = [];
  function drawNext(shape: ExamPart): Question[] {
    const askedIds = [...earlier.flatMap((trial) => trial.papers), ...papers].flat().map(({ id }) => id);
    const key = `${part.id}/${papers.length}`;
    return drawPaper({ exam, part: shape, banks, askedIds, key, sector: null, mayRepeat: false });
  }
  while (papers.length < FRESH_MOCKS) papers.push(drawNext(part));
  return { part, papers, spareIn: (topicId) => marksIn(drawNext({ ...part, topicIds: [topicId] })) };
}

function marksNeeded({ topics }: Described, { part, papers, spareIn }: Trial): string[] {
  const short = papers.filter((paper) => marksIn(paper) < part.mockMarks).length;
  if (part.sets.length > 0) return short > 0 ? [`${part.title} needs ${countOf(short, 'more set')}.`] : [];
  const kind = part.calculator === undefined ? '' : ` ${part.calculator ? 'without' : 'with'} noCalculator`;
  const drawn = papers.flatMap((paper) => marksOwed(topics, part, paper));
  const needs = marksOwed(topics, part, []).flatMap(({ topic, owed: share }) => {
    const owed = sumBy(drawn, (row) => (row.topic === topic ? row.owed : 0));
    const leeway = short > 0 ? ROUNDING : Math.max(2, FRESH_MOCKS * share * (1 - TOPIC_FLOOR));
    const lacking = owed > leeway ? Math.ceil(owed - spareIn(topic.id) - ROUNDING) : 0;
    return lacking > 0 ? `${part.title}: ${topic.id} needs ${countOf(lacking, 'more mark')}${kind}.` : [];
  });
  if (needs.length > 0 || short === 0) return needs;
  const size = papers.some(({ length }) => length === MAX_LOGGED_ANSWERS) ? 'larger' : 'more one-mark';
  return [`${part.title} needs ${size} questions${kind}, to reach its total exactly.`];
}

function problemsNeeded({ problemSolving = 0 }: Described, asked: Question[]): string[] {
  const lacking = (points: number) => (marksIn(asked) * points) / 100 - marksIn(asked.filter(isProblem));
  if (lacking(problemSolving - PROBLEM_LEEWAY) <= 0) return [];
  return [`Problem solving needs ${countOf(Math.ceil(lacking(problemSolving)), 'more mark')}.`];
}

function typicalOf(asked: Question[]): Exam['typical'] {
  if (asked.length === 0) return USUAL_QUESTION;
  const average = (of: (question: Question) => number) =>
    Number((sumBy(asked, (question) => of(question) * worthOf(question)) / marksIn(asked)).toFixed(2));
  return { marks: average(worthOf), luck: average(luckOf), difficulty: average((one) => one.difficulty) };
}

/** Gives each part the longest mock that can be drawn three times, in shape and with no question repeated. */
export function tryMocks(exam: Described, banks: Questions[]): { exam: Exam; needs: string[] } {
  const kept: Trial[] = [];
  const needs: string[] = [];
  const parts = exam.parts.map((part) => {
    if (!asksQuestions(part)) return part;
    for (const size of [1, ...(part.sets.length > 0 ? [] : SHORTER_SIZES)]) {
      const mockMarks = Math.round((part.marks ?? 0) * size);
      if (size < 1 && mockMarks < FEWEST_MARKS) break;
      const trial = tryPart(exam, { ...part, mockMarks }, banks, kept);
      const lacking = marksNeeded(exam, trial);
      if (size === 1) needs.push(...lacking);
      if (lacking.length > 0 && part.sets.length === 0) continue;
      kept.push(trial);
      return trial.part;
    }
    return part;
  });
  const asked = kept.flatMap(({ papers }) => papers.flat());
  return {
    exam: { ...exam, parts, typical: typicalOf(asked) },
    needs: [...needs, ...problemsNeeded(exam, asked)],
  };
}
