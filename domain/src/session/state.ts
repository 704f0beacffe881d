import { z } from 'zod';
import { helpKindSchema } from '../adaptation/helpKind';
import { countSchema, idSchema, instantSchema } from '../core/fields';
import { blockSchema } from '../courses/lesson';
import { diagramSchema } from '../diagrams/diagram';
import { loggedAnswerSchema, sessionLogSchema } from '../progress/sessionLog';
import { questionSchema, responseSchema } from '../questions/question';
import { tutorIdSchema } from '../tutors/tutorId';
import { sessionSummarySchema } from './summary';

const lessonStageSchema = z.object({
  kind: z.literal('lesson'),
  id: idSchema,
  conceptId: idSchema,
  title: z.string(),
  /** The learner chose to skip ahead. The teaching comes back if they miss a question. */
  questionsFirst: z.boolean(),
});
export type LessonStage = z.infer<typeof lessonStageSchema>;

/** A session is a list of stages. Each becomes a list of steps when the learner reaches it. */
const stageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('agenda') }),
  z.object({ kind: z.literal('warmUp'), conceptIds: z.array(idSchema) }),
  lessonStageSchema,
  z.object({ kind: z.literal('revise'), id: idSchema, title: z.string() }),
  z.object({ kind: z.literal('check') }),
]);
export type Stage = z.infer<typeof stageSchema>;

const purposeSchema = z.enum(['warmUp', 'tryIt', 'practice', 'revisit', 'revise', 'check']);
export type Purpose = z.infer<typeof purposeSchema>;

/** A question that is not chosen until its turn, so that it suits every answer before it. */
const askSchema = z.object({
  kind: z.literal('ask'),
  purpose: purposeSchema,
  conceptId: idSchema,
  /** The only questions that will do. */
  questionIds: z.array(idSchema).optional(),
  /** It comes with its picture and steps, if it has them. */
  guided: z.boolean().optional(),
});

const asideSchema = z.object({
  kind: z.literal('aside'),
  why: z.enum(['lastLesson', 'keyPoints', ...helpKindSchema.options]),
  heading: z.string(),
  text: z.string(),
  diagram: diagramSchema.optional(),
});

const blockStepSchema = z.object({
  kind: z.literal('block'),
  block: blockSchema,
  /** A diagram that shares the step. */
  picture: z.object({ block: blockSchema, isFirst: z.boolean() }).optional(),
  /** How many of its pieces the learner has asked to see. */
  revealed: z.number(),
  /** In a faded example, how many steps are given before the learner works out the rest. */
  given: z.number().nullable(),
  notes: z.string(),
});

const stepSchema = z.discriminatedUnion('kind', [
  /** The stage's content is not on the device yet. */
  z.object({ kind: z.literal('waiting') }),
  z.object({ kind: z.literal('agenda') }),
  blockStepSchema,
  z.object({
    kind: z.literal('question'),
    purpose: purposeSchema,
    question: questionSchema,
    example: blockSchema.nullable(),
    guided: z.boolean().optional(),
    response: responseSchema,
    hints: z.number(),
    seconds: z.number(),
    /** The first try, if it was wrong. */
    missed: responseSchema.nullable(),
    marked: z.boolean(),
    /** Why the last press did not go through. */
    nudge: z.enum(['unfinished', 'unchanged', 'sure', 'tryFirst']).nullable(),
  }),
  /** Goes over a concept that has no question to ask. */
  z.object({
    kind: z.literal('recall'),
    conceptId: idSchema,
    heading: z.string(),
    points: z.array(z.string()),
    revealed: z.boolean(),
  }),
  asideSchema,
  z.object({
    kind: z.literal('offerHelp'),
    help: z.array(z.union([asideSchema, askSchema, blockStepSchema])),
  }),
  z.object({ kind: z.literal('offerSkip'), why: z.enum(['run', 'skillsShown']), lesson: lessonStageSchema }),
  z.object({ kind: z.literal('offerCheck'), asks: z.array(askSchema) }),
  /** Counts the stage as finished. It shows only as a small reward. */
  z.object({ kind: z.literal('milestone') }),
  z.object({ kind: z.literal('end') }),
]);
export type Step = z.infer<typeof stepSchema>;

const plannedSchema = z.union([stepSchema, askSchema]);
export type Planned = z.infer<typeof plannedSchema>;
export type StepOf<Kind extends Planned['kind']> = Extract<Planned, { kind: Kind }>;

/** How much a session held at one moment. */
const checkpointSchema = z.object({
  at: instantSchema,
  seconds: z.number(),
  lessons: countSchema,
  revisits: countSchema,
  answers: countSchema,
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** A session in progress. Steps hold their own content, so a saved session reopens just as it was left. */
export const sessionSchema = sessionLogSchema
  .pick({
    id: true,
    kind: true,
    pathwayId: true,
    courseId: true,
    characterId: true,
    startedAt: true,
    messages: true,
  })
  .extend({
    /** The pathway's own tutor, while another has been chosen for this session only. */
    usualTutorId: tutorIdSchema.optional(),
    lastActiveAt: instantSchema,
    activeSeconds: z.number(),
    /** It holds only the rest of a lesson that an earlier session began. */
    isCarriedOver: z.boolean(),
    stages: z.array(stageSchema),
    /** The current stage's place in `stages`. */
    place: z.number(),
    /** `past`, `step` and `queue` are all of the current stage. */
    past: z.array(stepSchema),
    step: stepSchema,
    stepStartedAt: instantSchema,
    queue: z.array(plannedSchema),
    asked: z.array(z.object({ question: questionSchema, answer: loggedAnswerSchema })),
    /** How many questions have come one straight after another. */
    questionRun: z.number(),
    /** How many steps have gone by since the last question. */
    unmarkedRun: countSchema.default(0),
    finishedLessonIds: z.array(idSchema),
    revisitedIds: z.array(idSchema),
    /** One for each finished lesson. Each ends a log. */
    checkpoints: z.array(checkpointSchema).default([]),
    /** How many of those logs have been counted, and what they earned. */
    counted: z.object({ logs: countSchema, summary: sessionSummarySchema }).nullable().default(null),
  });
export type Session = z.infer<typeof sessionSchema>;

export const stageOf = ({ stages, place }: Session): Stage | undefined => stages[place];

export function lessonStagesOf({ stages }: Pick<Session, 'stages'>): LessonStage[] {
  return stages.filter((stage) => stage.kind === 'lesson');
}

/** A question that was right first time, with no hint. */
export const isFlawless = (step: Step) => step.kind === 'question' && !step.missed && step.hints === 0;

export type Offer = StepOf<'offerHelp' | 'offerSkip' | 'offerCheck'>;
export const isOffer = (step: Step): step is Offer => step.kind.startsWith('offer');
