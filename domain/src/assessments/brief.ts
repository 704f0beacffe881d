import { z } from 'zod';
import { idSchema } from '../core/fields';
import type { AssessmentOutline } from '../courses/outline';
import { diagramSchema } from '../diagrams/diagram';
import { hasOneKind, writtenChoiceSchema } from './choice';
import { rubricSchema } from './rubric';

const line = z.string().min(1).max(400);
const situation = z.string().min(1).max(1500);
/** Texts, tables or pictures to study first. */
const materials = z.array(diagramSchema).min(1).max(3).optional();
/** At about six characters a word, the most still fits in one answer. */
const wordCount = z.number().int().min(20).max(600);

const briefBase = z.object({ id: idSchema, minutes: z.number().int().min(1).max(120) });

const markedBrief = briefBase.extend({
  /** Marks the scenario's answer, or the reflection of a portfolio or practical. */
  rubric: rubricSchema,
  /** An answer that would earn every mark. Briefs from 1.0.0 have none. */
  goodAnswer: z.string().min(1).max(2000).optional(),
});

const evidenceBrief = markedBrief.extend({
  task: z.string().min(1).max(1200),
  reflectionPrompts: z.array(line).min(1).max(4),
});

/** One part of a good answer, and why it works. */
export const passageSchema = z.object({ text: z.string().min(1).max(2000), note: line.optional() });
export type Passage = z.infer<typeof passageSchema>;

const writingBrief = markedBrief.extend({
  type: z.literal('writing'),
  task: situation,
  materials,
  /** The fewest and the most to aim for. Neither is enforced. */
  words: z.tuple([wordCount, wordCount]),
  /** A talk or a turn in a discussion, rehearsed through the microphone. */
  spoken: z.boolean().optional(),
  plan: z.array(line).min(2).max(6),
  starters: z.array(z.string().min(1).max(80)).min(2).max(8),
  goodAnswer: z.array(passageSchema).min(2).max(12).optional(),
});

const stageSchema = z.object({
  id: idSchema,
  text: z.string().min(1).max(800),
  diagram: diagramSchema.optional(),
  /** The question, where "What do you do?" does not fit. */
  ask: line.optional(),
  /** Where a choice leads if it has no `next` of its own. With neither, the scenario ends. */
  next: idSchema.optional(),
  choices: z
    .array(
      writtenChoiceSchema
        .extend({ next: idSchema.optional() })
        .refine(hasOneKind, 'Give one of `best`, `fair`, `wrong` and `unsafe`.'),
    )
    .min(2)
    .max(4),
});
export type Stage = z.infer<typeof stageSchema>;

const stagedBrief = briefBase.extend({
  type: z.literal('staged'),
  situation,
  stages: z.array(stageSchema).min(3).max(12),
});
export type StagedBrief = z.infer<typeof stagedBrief>;

/** A task that is answered in words and marked against a rubric. */
export const writtenBriefSchema = z.discriminatedUnion('type', [
  markedBrief.extend({
    type: z.literal('scenario'),
    situation,
    materials,
    question: line,
  }),
  evidenceBrief.extend({
    type: z.literal('portfolio'),
    evidenceIdeas: z.array(line).min(1).max(5),
    /** A part of the app that the task uses, and links to. */
    uses: z.enum(['cv']).optional(),
  }),
  evidenceBrief.extend({
    type: z.literal('practical'),
    steps: z
      .array(z.object({ id: idSchema, text: line, needsEvidence: z.boolean() }))
      .min(3)
      .max(10),
  }),
  writingBrief,
]);
export type WrittenBrief = z.infer<typeof writtenBriefSchema>;

/** What an assessment asks. A quiz has none: it is drawn from its concepts' banks. */
export const briefSchema = z.discriminatedUnion('type', [...writtenBriefSchema.options, stagedBrief]);
export type Brief = z.infer<typeof briefSchema>;
export type BriefOf<Type extends Brief['type']> = Extract<Brief, { type: Type }>;

export const asksForEvidence = (brief: Brief) => brief.type === 'portfolio' || brief.type === 'practical';

/** A scenario in stages and a piece of writing are forms of scenario, and count as one. */
export function assessmentKindOf(type: Brief['type'] | 'quiz'): Pick<AssessmentOutline, 'type' | 'form'> {
  return type === 'staged' || type === 'writing' ? { type: 'scenario', form: type } : { type };
}

export function goodAnswerOf({ goodAnswer = [] }: Pick<WrittenBrief, 'goodAnswer'>): Passage[] {
  return typeof goodAnswer === 'string' ? [{ text: goodAnswer }] : goodAnswer;
}

/** The brief as a learner has it before they answer. A scenario in stages is marked on the phone, so it stays whole. */
export function withoutAnswers(brief: Brief): Brief {
  if (brief.type === 'staged') return brief;
  const { goodAnswer: _goodAnswer, ...task } = brief;
  return {
    ...task,
    rubric: brief.rubric.map((criterion) => ({ ...criterion, keyPoints: [], mistakes: [] })),
  };
}
