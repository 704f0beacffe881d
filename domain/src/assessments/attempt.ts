import { z } from 'zod';
import { localDateSchema } from '../core/dates';
import { countSchema, formatVersion, fractionSchema, idSchema, instantSchema } from '../core/fields';
import { assessmentTypeSchema, authorshipSchema, type AssessmentOutline } from '../courses/outline';
import type { Pathway } from '../pathways/pathway';
import { responseSchema } from '../questions/question';
import { choiceKindSchema } from './choice';
import { barTo, criterionMarkSchema } from './criterionMark';
import { evidenceSchema, MAX_FILES, MAX_NOTES } from './evidence';
import { guideSchema } from './guide';

export const MAX_TEXT_LENGTH = 4000;
export const MAX_DISPUTE_LENGTH = 1000;

export const ATTEMPTS = 'attempts';
export const attemptPath = (attemptId: string) => `${ATTEMPTS}/${attemptId}`;

export const writtenWorkSchema = z.object({
  /** A scenario's one answer, or the reply to each reflection prompt. */
  texts: z.array(z.string().max(MAX_TEXT_LENGTH)).max(4),
  stepsDone: z.array(idSchema).max(10),
  evidence: z.array(evidenceSchema).max(MAX_FILES + MAX_NOTES),
  /** Which of its skills a portfolio is about. Empty means all of them. */
  skillIds: z.array(idSchema).max(30).default([]),
});
export type WrittenWork = z.infer<typeof writtenWorkSchema>;
export const NO_WORK: WrittenWork = { texts: [], stepsDone: [], evidence: [], skillIds: [] };

const statusSchema = z.enum(['submitted', 'marking', 'passed', 'failed', 'needsReview', 'notCounted']);
export type AttemptStatus = z.infer<typeof statusSchema>;

/** What a learner hands in. They write it once, and until then it is a draft on their device. */
export const submissionSchema = writtenWorkSchema.extend({
  v: formatVersion(1),
  id: idSchema,
  userId: z.string(),
  pathwayId: idSchema,
  assessmentId: idSchema,
  type: assessmentTypeSchema,
  status: statusSchema,
  /** From 1. It decides a quiz's questions, so the server checks it. */
  number: z.number().int().min(1),
  submittedAt: instantSchema,
  localDate: localDateSchema,
  /** The version of the bank from which a quiz was drawn, or the id of a sealed paper. */
  bankVersion: idSchema.nullable(),
  /** The version of the task that written work answers. */
  briefVersion: z.number().int().nullable().default(null),
  /** One for each question asked, in order. */
  answers: z.array(z.object({ questionId: idSchema, response: responseSchema })).max(60),
});
export type Submission = z.infer<typeof submissionSchema>;

const quizMarkSchema = z.object({
  kind: z.literal('quiz'),
  /** Empty for an assigned quiz that was not passed. */
  concepts: z.array(z.object({ id: idSchema, right: countSchema, outOf: countSchema })),
  /** Null for an assigned quiz, where it would give the keys away. */
  questions: z.record(z.string(), z.enum(['right', 'wrong', 'leftOut'])).nullable(),
});

const rubricMarkSchema = z.object({
  kind: z.literal('rubric'),
  marker: authorshipSchema,
  confidence: fractionSchema,
  criteria: z.array(criterionMarkSchema),
  /** Part of the answer spoke to the marker, and was left out. */
  ignoredInstructions: z.boolean(),
});
export type RubricMark = z.infer<typeof rubricMarkSchema>;

const ownMarkSchema = z.object({ kind: z.literal('self'), criteria: z.array(criterionMarkSchema) });
export type WrittenMark = RubricMark | z.infer<typeof ownMarkSchema>;

/** The key points and the mistakes that a learner finds in their own answer. The server adds them up. */
const selfMarkSchema = z.object({
  madeIds: z.array(idSchema).max(36),
  mistakeIds: z.array(idSchema).max(24),
});
export type SelfMark = z.infer<typeof selfMarkSchema>;

const stagedMarkSchema = z.object({
  kind: z.literal('staged'),
  decisions: z.array(
    z.object({
      situation: z.string(),
      kind: choiceKindSchema,
      text: z.string(),
      follows: z.string(),
      best: z.string(),
    }),
  ),
});

const reviewReasonSchema = z.enum([
  'lowConfidence',
  'inventedQuote',
  'disagreement',
  'declined',
  'disputed',
  'signOff',
  'noMarker',
  'seenAnswers',
]);
export type ReviewReason = z.infer<typeof reviewReasonSchema>;

/** What marking decided. Only the server writes these fields. */
export const verdictSchema = z.object({
  status: statusSchema,
  score: z.number().int().min(0).max(100).nullable().default(null),
  mark: z
    .discriminatedUnion('kind', [quizMarkSchema, rubricMarkSchema, ownMarkSchema, stagedMarkSchema])
    .nullable()
    .default(null),
  reviewReason: reviewReasonSchema.nullable().default(null),
  /** Why the attempt is `notCounted`, in words for the learner. */
  problem: z.string().nullable().default(null),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const verdictOf = (known: z.input<typeof verdictSchema>): Verdict => verdictSchema.parse(known);

export const attemptSchema = submissionSchema.extend({
  ...verdictSchema.shape,
  /** When the server first saw it. */
  receivedAt: instantSchema.nullable().default(null),
  /** The number that drew a quiz's questions, if another device had taken that number first. */
  drawnAs: z.number().int().optional(),
  /** How often 1.0.0 tried the marker. Tries are no longer counted. */
  tries: countSchema.default(0),
  dispute: z.object({ note: z.string() }).nullable().default(null),
  /** Its dispute has had its one fresh marking. */
  lookedAgain: z.boolean().default(false),
  guide: guideSchema.nullable().default(null),
  selfMark: selfMarkSchema.nullable().default(null),
  /** A manager's. The comment, the id and the name go if their account is deleted. */
  decision: z
    .object({
      approved: z.boolean(),
      comment: z.string(),
      reviewerId: z.string().nullable(),
      /** Their name on the day. */
      reviewerName: z.string().default(''),
      at: instantSchema,
    })
    .nullable()
    .default(null),
});
export type Attempt = z.infer<typeof attemptSchema>;

export type Handed = Pick<Submission, 'id' | 'number'> &
  (
    | ((WrittenWork | Pick<Submission, 'answers'>) & { briefVersion: number })
    | Pick<Submission, 'bankVersion' | 'answers'>
  );

export function newSubmission(
  pathway: Pick<Pathway, 'id' | 'userId'>,
  { id: assessmentId, type }: AssessmentOutline,
  handed: Handed & Pick<Submission, 'submittedAt' | 'localDate'>,
): Submission {
  return submissionSchema.parse({
    ...NO_WORK,
    bankVersion: null,
    answers: [],
    ...handed,
    v: 1,
    userId: pathway.userId,
    pathwayId: pathway.id,
    assessmentId,
    type,
    status: type === 'quiz' ? 'submitted' : 'marking',
  });
}

export const isWaiting = ({ status }: Pick<Attempt, 'status'>) =>
  status === 'submitted' || status === 'marking';

export const writtenMarkOf = ({ mark }: Pick<Verdict, 'mark'>): WrittenMark | null =>
  mark?.kind === 'rubric' || mark?.kind === 'self' ? mark : null;

/** What stops an attempt from passing, whatever it scores. */
export function barOn({ mark }: Pick<Verdict, 'mark'>) {
  if (mark?.kind === 'staged') return mark.decisions.some(({ kind }) => kind === 'unsafe') ? 'unsafe' : null;
  return barTo(writtenMarkOf({ mark })?.criteria ?? []);
}

/** The server has checked this attempt's files and keeps them, so a later attempt need not send them again. */
export const hasAcceptedFiles = (attempt: Attempt) => !isWaiting(attempt) && attempt.status !== 'notCounted';

/** The server or a manager has still to look at them. */
export const needsItsFiles = (attempt: Attempt, assigned: boolean) =>
  isWaiting(attempt) || (assigned && attempt.status === 'needsReview');
