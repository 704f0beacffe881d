import { z } from 'zod';
import { countSchema, fractionSchema, idSchema } from '../core/fields';
import { coveredIds } from '../progress/conceptChanges';
import type { SessionEvent } from '../progress/event';
import { linksOf } from '../progress/links';
import { sessionLogSchema } from '../progress/sessionLog';
import { progressOn, type Progress } from '../progress/state';
import { streakOn } from '../progress/streak';

/** What one session changed. */
export const sessionSummarySchema = sessionLogSchema
  .pick({ id: true, kind: true, pathwayId: true, characterId: true, minutes: true })
  .extend({
    lessons: countSchema,
    /** The lessons that were finished for the first time. */
    newLessonIds: z.array(idSchema),
    answered: countSchema,
    right: countSchema,
    /** The concept of each first try that was wrong. */
    missedConceptIds: z.array(idSchema).default([]),
    stars: countSchema,
    concepts: z.array(
      z.object({
        id: idSchema,
        label: z.string(),
        isNew: z.boolean(),
        before: fractionSchema,
        after: fractionSchema,
      }),
    ),
    links: z.array(z.object({ fromId: idSchema, toId: idSchema, isNew: z.boolean() })),
    streak: z.object({ before: countSchema, after: countSchema }),
    badgeCodes: z.array(z.string()),
  });
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

interface Counted {
  event: SessionEvent;
  before: Progress;
  after: Progress;
}

/** What one log changed. */
export function summaryOf({ event, before, after }: Counted, stars: number): SessionSummary {
  const { id, kind, pathwayId, characterId, minutes, lessons, answers, localDate } = event;
  const covered = coveredIds(event);
  const doneBefore = pathwayId ? progressOn(before, pathwayId).lessonsDone : [];
  return {
    id,
    kind,
    pathwayId,
    characterId,
    minutes,
    stars,
    lessons: lessons.length,
    newLessonIds: lessons.map((lesson) => lesson.id).filter((lessonId) => !doneBefore.includes(lessonId)),
    answered: answers.length,
    right: answers.filter(({ right }) => right).length,
    missedConceptIds: answers.flatMap(({ right, conceptId }) => (right ? [] : conceptId)),
    concepts: covered
      .flatMap((conceptId) => after.concepts[conceptId] ?? [])
      .map((concept) => {
        const was = before.concepts[concept.id];
        return {
          id: concept.id,
          label: concept.label,
          isNew: !was,
          before: was?.mastery ?? 0,
          after: concept.mastery,
        };
      }),
    links: linksOf(after.concepts).flatMap(({ fromId, toId, strength }) => {
      const was = before.concepts[fromId]?.links[toId];
      return was?.strength === strength ? [] : { fromId, toId, isNew: !was };
    }),
    streak: {
      before: streakOn(localDate, before.summary.streak),
      after: streakOn(localDate, after.summary.streak),
    },
    badgeCodes: Object.keys(after.summary.achievements).filter(
      (code) => !(code in before.summary.achievements),
    ),
  };
}

/** A session's summary so far, with its next log's added. */
export function summaryAfter(soFar: SessionSummary | undefined, next: SessionSummary): SessionSummary {
  if (!soFar) return next;
  const concepts = new Map(soFar.concepts.map((concept) => [concept.id, concept]));
  for (const concept of next.concepts) {
    concepts.set(concept.id, { ...concept, ...concepts.get(concept.id), after: concept.after });
  }
  return {
    ...next,
    id: soFar.id,
    minutes: soFar.minutes + next.minutes,
    lessons: soFar.lessons + next.lessons,
    newLessonIds: [...soFar.newLessonIds, ...next.newLessonIds],
    answered: soFar.answered + next.answered,
    right: soFar.right + next.right,
    missedConceptIds: [...soFar.missedConceptIds, ...next.missedConceptIds],
    concepts: [...concepts.values()],
    links: [...soFar.links, ...next.links],
    streak: { before: soFar.streak.before, after: next.streak.after },
    badgeCodes: [...soFar.badgeCodes, ...next.badgeCodes],
  };
}
