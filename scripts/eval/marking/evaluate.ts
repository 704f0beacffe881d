import { markAnswer, type AnswerToMark, type Marker } from '@stepwell/backend/assessments/marker';
import type { Verdict } from '@stepwell/domain/assessments/attempt';
import { isFailure } from '@stepwell/domain/core/failure';
import { DEFAULT_PASS_MARK } from '@stepwell/domain/courses/outline';
import { z } from 'zod';
import { describeAgreement } from './agreement';

const AT_ONCE = 4;
const MARKS = 4;

const markedAnswerSchema = z.object({
  question: z.string(),
  reference: z.string(),
  answer: z.string(),
  score: z.number().min(0).max(1),
  split: z.string().optional(),
});
type MarkedAnswer = z.infer<typeof markedAnswerSchema>;

export function parseMarkedAnswers(text: string): MarkedAnswer[] {
  return text.split('\n').flatMap((line, index) => {
    try {
      return line.trim() ? [markedAnswerSchema.parse(JSON.parse(line))] : [];
    } catch (cause) {
      throw new Error(
        `Line ${index + 1} must be JSON with a question, reference, answer and score from 0 to 1.`,
        { cause },
      );
    }
  });
}

/** The file has a reference answer where a course has a rubric, so that becomes one criterion. */
function jobFor({ question, reference, answer }: MarkedAnswer): AnswerToMark {
  const criterion = {
    id: 'answer',
    title: 'The answer',
    description: 'Answers every part of the question correctly.',
    marks: MARKS,
    keyPoints: [reference],
    nextStep: '',
  };
  return { task: '', questions: [question], rubric: [criterion], answer, passMark: DEFAULT_PASS_MARK };
}

/** Marks each answer as the app would. One that the model fails on is left out of `results`. */
export async function markAll<Answer>(
  marker: Marker,
  answers: Answer[],
  jobOf: (answer: Answer) => AnswerToMark,
) {
  const results: { answer: Answer; verdict: Verdict }[] = [];
  const waiting = answers.values();
  async function work() {
    for (const answer of waiting) {
      try {
        results.push({ answer, verdict: await markAnswer(marker, jobOf(answer)) });
      } catch (error) {
        if (!isFailure(error)) throw error;
      }
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  if (results.length === 0)
    throw new Error('The model marked none of the answers. Check its address, name and key.');
  const heading = [
    `Marker: ${marker.authorship.id}`,
    `Answers: ${answers.length}, of which ${answers.length - results.length} could not be marked`,
  ];
  return { results, heading };
}

/** Compares a marker's marks with the given ones. */
export async function evaluateMarker(marker: Marker, answers: MarkedAnswer[]): Promise<string[]> {
  const { results: marked, heading } = await markAll(marker, answers, jobFor);
  const results = marked.map(({ answer, verdict }) => ({ ...verdict, given: answer.score }));

  const scored = results.flatMap(({ given, score, status }) =>
    score === null ? [] : [{ given, predicted: score / 100, status }],
  );
  const reviewed = results.filter(({ status }) => status === 'needsReview').length;
  const agreement = (pairs: typeof scored) => describeAgreement(pairs, DEFAULT_PASS_MARK);
  return [
    ...heading,
    `Sent to review: ${((reviewed * 100) / results.length).toFixed(1)}%`,
    `Every mark: ${agreement(scored)}`,
    `Marks not sent to review: ${agreement(scored.filter(({ status }) => status !== 'needsReview'))}`,
    `Always full marks: ${agreement(scored.map((pair) => ({ ...pair, predicted: 1 })))}`,
  ];
}
