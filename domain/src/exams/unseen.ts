import { z } from 'zod';
import type { ConceptMemory } from '../adaptation/learnerModel';
import { questionTrace } from '../adaptation/practiceRecord';
import { recallChance } from '../adaptation/revisionCard';
import { countSchema, fractionSchema } from '../core/fields';
import type { MarkedAnswer, ProgressEvent } from '../progress/event';

const ANSWERS_KEPT = 10;
const MOCK_IDS_KEPT = 30;

/** How a learner stands with a concept when a question on it is asked. */
const footingSchema = z.object({
  taught: z.boolean(),
  /** The chance that it had been forgotten. */
  faded: fractionSchema,
  /** Answers given on it before. */
  practised: countSchema,
});
export type Footing = z.infer<typeof footingSchema>;

/** One concept's evidence for readiness: first answers to questions that the learner had not met. */
export const unseenSchema = z.object({
  answers: z.array(
    footingSchema.extend({
      inMock: z.boolean(),
      difficulty: z.number(),
      luck: fractionSchema,
      /** The share of its marks that was earned with no hint. */
      share: fractionSchema,
    }),
  ),
  /** The mock questions that were asked, longest ago first. */
  mockIds: z.array(z.string()),
});
type Unseen = z.infer<typeof unseenSchema>;

interface Known {
  mastery: number;
  shownOn: string | null;
  memory: ConceptMemory;
  unseen?: Unseen;
}

const rounded = (share: number) => Number(share.toFixed(2));

export function footingOf(concept: Known | undefined, at: number): Footing {
  if (!concept) return { taught: false, faded: 0, practised: 0 };
  const { mastery, shownOn, unseen, memory } = concept;
  return {
    taught: mastery > 0 || shownOn !== null || !!unseen?.answers.at(-1)?.taught,
    faded: memory.card ? rounded(1 - recallChance(memory.card, at)) : 0,
    practised: memory.practice.right + memory.practice.wrong,
  };
}

/** An event that was queued by 1.0.0 has no marks. */
export const marksOf = ({ right, marks = Number(right), outOf = 1 }: MarkedAnswer) => ({ marks, outOf });

const hasMet = (concept: Known | undefined, questionId: string) =>
  !!concept &&
  (questionTrace(concept.memory.practice, questionId) !== undefined ||
    !!concept.unseen?.mockIds.includes(questionId));

/** A skills check keeps only the concepts that went well, so its answers would flatter. */
export function withUnseenAnswers<Concept extends Known & { id: string }>(
  changed: Record<string, Concept>,
  before: Record<string, Known>,
  event: ProgressEvent,
): Record<string, Concept> {
  if (event.type !== 'session' || event.kind === 'placement') return changed;
  const inMock = event.kind === 'mock';
  const updated = Object.values(changed).map((concept) => {
    const own = event.answers.filter(({ conceptId }) => conceptId === concept.id);
    if (own.length === 0) return concept;
    const earlier = before[concept.id];
    const footing = footingOf(earlier, event.at);
    const fresh = own
      .filter(({ questionId }) => !hasMet(earlier, questionId))
      .map((answer) => ({
        ...footing,
        ...(event.lessons.some(({ conceptId }) => conceptId === concept.id) && { faded: 0 }),
        taught: footing.taught || !inMock,
        inMock,
        difficulty: answer.difficulty,
        luck: rounded(answer.luck),
        share: answer.hints > 0 ? 0 : rounded(marksOf(answer).marks / marksOf(answer).outOf),
      }));
    const askedIds = inMock ? own.map(({ questionId }) => questionId) : [];
    const { answers = [], mockIds = [] } = concept.unseen ?? {};
    const unseen = {
      answers: [...answers, ...fresh].slice(-ANSWERS_KEPT),
      mockIds: [...mockIds.filter((id) => !askedIds.includes(id)), ...askedIds].slice(-MOCK_IDS_KEPT),
    };
    return { ...concept, unseen };
  });
  return Object.fromEntries(updated.map((concept) => [concept.id, concept]));
}
