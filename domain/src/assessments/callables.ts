import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { formatVersion, fractionSchema, idSchema } from '../core/fields';
import type { AssessmentType } from '../courses/outline';
import { writingProgressSchema } from '../courses/writing';
import { difficultySchema, questionSchema } from '../questions/question';
import { shownQuestionSchema } from '../questions/shown';
import { verdictSchema } from './attempt';
import { holdSchema } from './sights';

const sealedQuestionSchema = shownQuestionSchema.and(z.object({ difficulty: difficultySchema }));
const bankBase = z.object({ v: formatVersion(1), version: idSchema });

/** Everything from which one quiz is drawn. An assigned quiz's bank is sealed: it has no keys. */
export const quizBankSchema = z.discriminatedUnion('sealed', [
  bankBase.extend({ sealed: z.literal(false), questions: z.array(questionSchema) }),
  bankBase.extend({
    sealed: z.literal(true),
    questions: z.array(sealedQuestionSchema),
    /** The server drew these as one paper, and `version` is its id. A bank that 1.0.0 saved is whole. */
    drawn: z.boolean().optional(),
    /** Given with no questions. */
    hold: holdSchema.optional(),
  }),
]);
export type QuizBank = z.infer<typeof quizBankSchema>;

export const getQuiz = defineCallable({
  name: 'getQuiz',
  input: z.strictObject({
    pathwayId: idSchema,
    assessmentId: idSchema,
    /** The question types that the app can ask. The server leaves the others out, so that both make one draw. */
    types: z.array(z.string().max(40)).max(100).optional(),
    ahead: z.boolean().optional(),
  }),
  output: z.union([quizBankSchema, z.object({ writing: writingProgressSchema })]),
});

const attemptKey = z.strictObject({ attemptId: idSchema });
const outcome = verdictSchema.pick({ status: true, score: true });

export const markQuiz = defineCallable({ name: 'markQuiz', input: attemptKey, output: outcome });

/** Marks a scenario, checks and marks a portfolio or practical, and takes up a dispute or the owner's own marks. */
export const markScenario = defineCallable({
  name: 'markScenario',
  input: attemptKey.extend({
    /** Leaves the marking to the learner or, for assigned work, to their manager. */
    withoutModel: z.boolean().optional(),
    /** Asks the model after all, for work that was left to the learner. */
    late: z.boolean().optional(),
  }),
  output: outcome.extend({ confidence: fractionSchema.nullable() }),
  timeoutSeconds: 90,
});

/** Deletes the files of an attempt that has been checked. */
export const deleteEvidence = defineCallable({
  name: 'deleteEvidence',
  input: attemptKey,
  output: z.object({}),
});

export const markingCallFor = (type: AssessmentType) => (type === 'quiz' ? markQuiz : markScenario);
