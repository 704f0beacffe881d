import { assessmentsOf } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { percentOf } from '@stepwell/domain/assessments/score';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import { asksQuestions, type Exam, type ExamPart, type ExamTopic } from '@stepwell/domain/exams/exam';
import { gradeFor, type ExamReadiness, type Prediction } from '@stepwell/domain/exams/readiness';
import { seriesHue } from '../../theme/colours';

const LEVELS = {
  unknown: 'Would you pass? Too early to say',
  notYet: 'Not ready yet',
  nearly: 'Nearly ready',
  ready: 'Likely to pass',
};

export const calculatorRule = ({ calculator }: ExamPart) =>
  calculator !== undefined && (calculator ? 'calculator allowed' : 'no calculator');

export const mockTitle = ({ parts }: Exam, part: ExamPart) =>
  parts.length > 1 ? `Mock paper, ${part.title}` : 'Mock paper';

export const taskTitle = ({ outline }: LivePathway, assessmentId: string) =>
  assessmentsOf(outline).find(({ id }) => id === assessmentId)?.title ?? 'Writing';

/** The accent is kept for the gauge. */
export const hueOfTopic = ({ topics }: Exam, topic: ExamTopic) => seriesHue(topics.indexOf(topic) + 1);

export const rangeOf = ({ low, high, outOf }: Prediction, between = '–') =>
  `${percentOf(low, outOf)}${between}${percentOf(high, outOf)}%`;

function describeGrades(exam: Exam, { low, high, outOf }: Prediction) {
  const [least, most] = [low, high].map((marks) => gradeFor(exam, marks, outOf));
  if (!most) return null;
  if (!least) return `That is up to grade ${most}.`;
  return `That is about grade ${least === most ? most : `${least} to ${most}`}.`;
}

export function describeReadiness(exam: Exam, readiness: ExamReadiness): { title: string; detail: string } {
  if (readiness.level === 'unknown') {
    const more = countOf(readiness.answersNeeded, 'more new question');
    return {
      title: LEVELS.unknown,
      detail: `Answer ${more} on different skills, in lessons, practice or a mock. Then you will see your likely marks here.`,
    };
  }
  const leftOut = exam.parts.filter((part) => !asksQuestions(part)).map(({ title }) => title);
  const scope = leftOut.length > 0 ? `This leaves out ${listOf(leftOut)}.` : describeGrades(exam, readiness);
  return {
    title:
      readiness.level === 'ready' && leftOut.length > 0 ? 'Ready for part of it' : LEVELS[readiness.level],
    detail: [scope, 'Not yet checked against real results.'].filter(Boolean).join(' '),
  };
}

/** What a mock's score does and does not stand for. */
export function describeMockScope(
  exam: Exam,
  part: ExamPart,
  { marks, outOf, minutesLeft }: { marks: number; outOf: number; minutesLeft: number },
): string {
  if (minutesLeft > 0) return `About ${countOf(minutesLeft, 'minute')} to go. You can stop here.`;
  const grade = gradeFor(exam, marks, outOf);
  return [
    grade && `That is about grade ${grade}.`,
    exam.parts.length > 1 && `This is for ${part.title} only.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function spokenReadiness(exam: Exam, readiness: ExamReadiness): string {
  const { title, detail } = describeReadiness(exam, readiness);
  if (readiness.level === 'unknown') return `${title}. ${detail}`;
  return [
    `${title}. If you sat it today, you would probably get ${rangeOf(readiness, ' to ')}.`,
    `The usual pass mark is ${exam.passMark}%. ${detail}`,
    `You can gain most in ${readiness.topics[0]?.topic.title}.`,
  ].join('\n');
}
