import { z } from 'zod';
import { instantSchema } from '../core/fields';
import type { MarkedAnswer, ProgressEvent, SessionEvent } from '../progress/event';
import { isOwnStudy } from '../progress/sessionLog';
import { sourceIdOf } from '../templates/drawnId';
import { isUnaided, strengthSchema, USUAL_ACCURACY } from './answerTraits';
import { mixUpsAfter, mixUpSchema } from './mixUps';
import { NO_PATTERNS, patternsAfter, patternsSchema } from './patterns';
import {
  NO_PRACTICE,
  NO_SKILL_PRACTICE,
  overallPracticeSchema,
  skillPracticeAfter,
  skillPracticeSchema,
  type Outcome,
} from './practiceRecord';
import { overallAfterAll } from './replay';
import { cardAfter, cardSchema, settledCard } from './revisionCard';
import { helpRecordAfter, helpRecordSchema, NO_STRUGGLE, struggleAfter, struggleSchema } from './struggle';

/** What Stepwell has inferred about a learner. It uses no fitted weights, so phone and server always agree. */
export const learnerModelSchema = z.object({
  /** The learner's last reset. Nothing from before it counts. */
  resetAt: instantSchema,
  practice: overallPracticeSchema,
  patterns: patternsSchema,
  /** Real answers by the strength that they drew on. `surplus` is right answers beyond the usual for their difficulty. */
  strengths: z.partialRecord(strengthSchema, z.object({ tried: z.number().int(), surplus: z.number() })),
  help: helpRecordSchema.optional(),
});
export type LearnerModel = z.infer<typeof learnerModelSchema>;

export const EMPTY_LEARNER_MODEL: LearnerModel = {
  resetAt: 0,
  practice: NO_PRACTICE,
  patterns: NO_PATTERNS,
  strengths: {},
};

export const conceptMemorySchema = z.object({
  practice: skillPracticeSchema,
  card: cardSchema.nullable(),
  struggle: struggleSchema.optional(),
  mixUps: z.array(mixUpSchema).optional(),
});
export type ConceptMemory = z.infer<typeof conceptMemorySchema>;

export const EMPTY_CONCEPT_MEMORY: ConceptMemory = { practice: NO_SKILL_PRACTICE, card: null };

/** `concepts` holds the event's own concepts, by id. */
export function learnFrom<Concept extends { memory: ConceptMemory }>(
  event: ProgressEvent,
  learner: LearnerModel,
  concepts: Record<string, Concept>,
): { learner: LearnerModel; concepts: Record<string, Concept> } {
  // A placement check or a mock asks about things not yet taught, so it says nothing of how someone learns.
  const showsHowTheyLearn =
    event.type === 'session' &&
    event.kind !== 'placement' &&
    event.kind !== 'mock' &&
    !isOwnStudy(event) &&
    event.at >= learner.resetAt;
  const changed = Object.entries(concepts).map(
    ([id, concept]) => [id, { ...concept, memory: memoryAfter(concept.memory, id, event) }] as const,
  );
  return {
    learner: showsHowTheyLearn ? learnerAfter(learner, event, concepts) : learner,
    concepts: Object.fromEntries(changed),
  };
}

/** Honours the profile's `resetAt`. Returns the same object when there is no new reset. */
export function afterReset(learner: LearnerModel, resetAt: number): LearnerModel {
  return resetAt > learner.resetAt ? { ...EMPTY_LEARNER_MODEL, resetAt } : learner;
}

export function outcomeOf(answer: MarkedAnswer, at: number) {
  const { conceptId, difficulty } = answer;
  return { questionId: sourceIdOf(answer.questionId), conceptId, difficulty, right: isUnaided(answer), at };
}

export type Memories = Record<string, { memory: ConceptMemory }>;

/** The learner's overall record once these answers are added. */
export function overallWith(
  answers: readonly MarkedAnswer[],
  at: number,
  learner: LearnerModel,
  concepts: Memories,
) {
  const outcomes = answers.map((answer) => outcomeOf(answer, at));
  return overallAfterAll(learner.practice, (id) => concepts[id]?.memory.practice, outcomes);
}

function learnerAfter(learner: LearnerModel, session: SessionEvent, concepts: Memories): LearnerModel {
  const practice = overallWith(session.answers, session.at, learner, concepts);
  const strengths = { ...learner.strengths };
  for (const answer of session.answers) {
    const { tried = 0, surplus = 0 } = strengths[answer.strength] ?? {};
    strengths[answer.strength] = {
      tried: tried + 1,
      surplus: surplus + Number(answer.right) - USUAL_ACCURACY[answer.difficulty],
    };
  }
  const help = helpRecordAfter(
    learner.help ?? {},
    session.answers,
    (id) => concepts[id]?.memory.struggle?.latest,
  );
  return { ...learner, practice, strengths, help, patterns: patternsAfter(learner.patterns, session) };
}

/** What has been going wrong with a concept, once its own latest answers are added. */
export function troubleAfter(
  { struggle = NO_STRUGGLE, mixUps = [] }: ConceptMemory,
  answers: readonly MarkedAnswer[],
  at: number,
) {
  return {
    struggle: answers.reduce((before, answer) => struggleAfter(before, answer, at), struggle),
    mixUps: answers.reduce((before, answer) => mixUpsAfter(before, answer, at), mixUps),
  };
}

function memoryAfter(memory: ConceptMemory, conceptId: string, event: ProgressEvent): ConceptMemory {
  const answers = (event.type === 'session' ? event.answers : []).filter(
    (answer) => answer.conceptId === conceptId,
  );
  const outcomes = answers.map((answer) => outcomeOf(answer, event.at));
  const score = event.type === 'attempt' ? (event.conceptScores[conceptId] ?? null) : shareRight(outcomes);
  if (score === null && (event.type === 'attempt' || event.earlier?.coveredIds.includes(conceptId)))
    return memory;

  const card = memory.card ?? (event.shownIds.includes(conceptId) ? settledCard(event.at) : null);
  const trouble = troubleAfter(memory, answers, event.at);
  const next = cardAfter(card, score, event.at);
  return {
    ...trouble,
    practice: outcomes.reduce(skillPracticeAfter, memory.practice),
    card: { ...next, dueAt: Math.max(next.dueAt, trouble.struggle.restUntil) },
  };
}

function shareRight(outcomes: Outcome[]): number | null {
  return outcomes.length === 0 ? null : outcomes.filter(({ right }) => right).length / outcomes.length;
}
