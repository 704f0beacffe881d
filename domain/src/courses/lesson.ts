import { z } from 'zod';
import { idSchema } from '../core/fields';
import { diagramSchema } from '../diagrams/diagram';

const MOST_LISTED_QUESTIONS = 24;
export const LONGEST_LESSON_TITLE = 200;

const markdown = z.string().min(1).max(1200);
const line = z.string().min(1).max(400);
const heading = z.string().min(1).max(80);

export const blockSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('explanation'),
    heading,
    text: markdown,
    /** The same facts in short, literal sentences, one a step. */
    plain: z.array(line).min(2).max(7),
    /** A different way in, for a learner who is stuck. */
    anotherWay: markdown,
  }),
  z.object({
    type: z.literal('example'),
    heading,
    situation: markdown,
    diagram: diagramSchema.optional(),
    steps: z.array(line).min(2).max(6),
    result: line,
  }),
  z.object({ type: z.literal('diagram'), diagram: diagramSchema, caption: line }),
  z.object({
    type: z.literal('task'),
    heading,
    instruction: markdown,
    /** What a good attempt includes. The learner checks their own against it. */
    lookFor: z.array(line).min(1).max(5),
    /** It needs nothing that the lesson teaches, so it may come first. */
    opener: z.boolean().optional(),
  }),
  /** Asks one of these from the concept's bank, chosen to suit the learner. With none listed, any may be asked. */
  z.object({
    type: z.literal('question'),
    questionIds: z.array(idSchema).max(MOST_LISTED_QUESTIONS).default([]),
    /** A marked "Try it": one guided question, on top of the lesson's practice. */
    tryIt: z.boolean().optional(),
  }),
  z.object({ type: z.literal('recap'), points: z.array(line).min(1).max(5) }),
]);
export type Block = z.infer<typeof blockSchema>;

export const glossarySchema = z.array(z.object({ word: heading, meaning: line })).max(30);

export const lessonSchema = z.object({
  id: idSchema,
  conceptId: idSchema,
  title: z.string().min(1).max(LONGEST_LESSON_TITLE),
  blocks: z.array(blockSchema).min(3).max(6),
  /** Its concept's key words. */
  glossary: glossarySchema.optional(),
  /** How learners ask about it, as everyday phrases parted by commas. They lead the tutor here, and are never shown. */
  askedAs: line.optional(),
});
export type Lesson = z.infer<typeof lessonSchema>;

/** A model's question carries the id of the lesson that it was written for. */
export const testsLesson = (question: { id: string }, lessonId: string) =>
  question.id.startsWith(`${lessonId}-q`);

export type BlockOf<Type extends Block['type']> = Extract<Block, { type: Type }>;

export function blocksOf<Type extends Block['type']>(
  lesson: Pick<Lesson, 'blocks'> | null,
  type: Type,
): BlockOf<Type>[] {
  return (lesson?.blocks ?? []).filter((block): block is BlockOf<Type> => block.type === type);
}
