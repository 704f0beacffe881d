import { verdictOf, type Verdict } from '@stepwell/domain/assessments/attempt';
import type { Criterion } from '@stepwell/domain/assessments/rubric';
import type { WrittenBrief } from '@stepwell/domain/assessments/brief';
import { promptsOf, taskInWords } from '@stepwell/domain/assessments/completeness';
import type { Guide } from '@stepwell/domain/assessments/guide';
import { withoutInstructions } from '@stepwell/domain/assessments/instructions';
import {
  checkJudgement,
  needsSecondMarking,
  verdictFrom,
  type Judgement,
} from '@stepwell/domain/assessments/judgement';
import { fractionSchema } from '@stepwell/domain/core/fields';
import type { Authorship } from '@stepwell/domain/courses/outline';
import { markAnswerPrompt, type MarkingJob } from '@stepwell/prompts/markAnswer';
import { z } from 'zod';
import { askForJson } from '../model/askForJson';
import type { ReaderOfWords } from '../model/consent';
import { Refusal } from '../model/failures';
import type { Model } from '../model/model';

export interface Marker extends ReaderOfWords {
  authorship: Authorship;
  /** Its work counts against the learner's allowance. */
  metered: boolean;
  judge(job: MarkingJob): Promise<Judgement>;
}

/** Points a learner who is marking their own work to the sentence that may make each key point. */
export type Guesser = (job: Omit<MarkingJob, 'second'>) => Guide['guesses'];

const sentence = z.string().trim().min(1).max(400);

function judgementSchemaFor(rubric: Criterion[]) {
  const judged = z.object({
    id: z.string(),
    quotes: z.array(z.string()).max(6),
    marks: z.number().int().min(0),
    made: z.array(z.string()).optional(),
    mistakes: z
      .array(
        z.object({ quote: z.string(), id: z.string().nullish(), unsafe: z.boolean(), follows: sentence }),
      )
      .max(6)
      .optional(),
    comments: z
      .array(z.object({ quote: z.string(), comment: sentence }))
      .max(4)
      .optional(),
  });
  const fitsRubric = (criteria: z.infer<typeof judged>[]) =>
    criteria.length === rubric.length &&
    rubric.every((wanted) => criteria.some(({ id, marks }) => id === wanted.id && marks <= wanted.marks));
  return z.object({
    criteria: z
      .array(judged)
      .refine(fitsRubric, 'Give every criterion once, with no more marks than it is out of.'),
    confidence: fractionSchema,
  });
}

export const askToJudge = (model: Model, job: MarkingJob): Promise<Judgement> =>
  askForJson(model, markAnswerPrompt(job), judgementSchemaFor(job.rubric));

export type AnswerToMark = Omit<MarkingJob, 'second'> & { passMark: number };

export function answerToMark(brief: WrittenBrief, texts: readonly string[], passMark: number): AnswerToMark {
  return {
    task: taskInWords(brief),
    questions: promptsOf(brief),
    rubric: brief.rubric,
    answer: texts.join('\n\n'),
    passMark,
    ...(brief.type === 'writing' && { writing: { words: brief.words, spoken: !!brief.spoken } }),
  };
}

/** Marks one answer, twice if it is near the pass mark. If the marker fails, so does this, with no score. */
export async function markAnswer(marker: Marker, { passMark, ...job }: AnswerToMark): Promise<Verdict> {
  const answer = withoutInstructions(job.answer);
  const query = job.query && withoutInstructions(job.query);
  const mark = async (second: boolean) =>
    checkJudgement(await marker.judge({ ...job, answer, query, second }), job.rubric, answer);
  try {
    const first = await mark(false);
    const second = needsSecondMarking(first, passMark) ? await mark(true) : null;
    const ignoredInstructions = answer !== job.answer.trim();
    return verdictFrom({ first, second, passMark, marker: marker.authorship, ignoredInstructions });
  } catch (error) {
    // It would decline again, so waiting would never end.
    if (error instanceof Refusal) return verdictOf({ status: 'needsReview', reviewReason: 'declined' });
    throw error;
  }
}
