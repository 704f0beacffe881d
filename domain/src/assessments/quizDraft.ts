import { z } from 'zod';
import { MINUTE_MS } from '../core/dates';
import { countSchema, idSchema, instantSchema } from '../core/fields';
import { responseSchema } from '../questions/question';
import { showQuestion, type ShownQuestion } from '../questions/shown';
import { quizBankSchema, type QuizBank } from './callables';
import { drawQuiz } from './draw';

export const MINUTES_PER_QUESTION = 1;

/** A quiz in progress. It holds its own questions, so a newer bank never changes it. */
export const quizDraftSchema = z.object({
  /** The attempt's, chosen now so that handing it in twice stores it once. */
  id: idSchema,
  number: z.number().int().min(1),
  paper: quizBankSchema,
  responses: z.record(z.string(), responseSchema),
  flagged: z.array(idSchema),
  /** The question that is showing. One past the last is the review page. */
  place: countSchema,
  /** The visual, step-by-step version. This choice never leaves the device. */
  visual: z.boolean(),
  /** An instant rather than a countdown, so it is still right after the app has been closed. */
  endsAt: instantSchema.nullable(),
});
export type QuizDraft = z.infer<typeof quizDraftSchema>;

export interface QuizOptions {
  visual: boolean;
  timed: boolean;
  extraPercent: number;
}

export const withExtraTime = (minutes: number, extraPercent: number) =>
  Math.ceil((minutes * (100 + extraPercent)) / 100);

export function minutesAllowed(questions: number, extraPercent: number): number {
  return withExtraTime(questions * MINUTES_PER_QUESTION, extraPercent);
}

export function paperFrom<Bank extends QuizBank>(bank: Bank, uid: string, number: number): Bank {
  if (bank.sealed && bank.drawn) return bank;
  return { ...bank, questions: drawQuiz<Bank['questions'][number]>(bank.questions, uid, number) };
}

export function startQuiz(
  bank: QuizBank,
  { id, uid, number, now }: { id: string; uid: string; number: number; now: number },
  { visual, timed, extraPercent }: QuizOptions,
): QuizDraft {
  const paper = paperFrom(bank, uid, number);
  const endsAt = timed ? now + minutesAllowed(paper.questions.length, extraPercent) * MINUTE_MS : null;
  return { id, number, paper, responses: {}, flagged: [], place: 0, visual, endsAt };
}

/** The attempt's id fixes the order of the options, so it holds when the quiz is opened again. */
export function questionsOf({ id, paper }: QuizDraft): ShownQuestion[] {
  return paper.sealed ? paper.questions : paper.questions.map((question) => showQuestion(question, id));
}

export function handedIn({ id, number, paper, responses }: QuizDraft) {
  const answers = paper.questions.map((question) => ({
    questionId: question.id,
    response: responses[question.id] ?? [],
  }));
  return { id, number, bankVersion: paper.version, answers };
}
