import { EMPTY_CONCEPT_MEMORY } from '../adaptation/learnerModel';
import { isATry } from './answeredLessons';
import type { ProgressEvent, SessionEvent } from './event';
import { masteryAfterAssessment, masteryAfterSegment, strengthAfterSegment } from './mastery';
import { withProof, withWorkKey } from './proof';
import type { Concept } from './state';

/** Keeps a concept's record a bounded size. No course has this many concepts. */
const MAX_LINKS = 400;

/** The concepts that a finished session taught or went over again. */
export function coveredIds(event: SessionEvent): string[] {
  if (!event.completed) return [];
  return [
    ...new Set([
      ...event.lessons.map(({ conceptId }) => conceptId),
      ...event.revisitedIds,
      ...(event.earlier?.coveredIds ?? []),
    ]),
  ];
}

interface Lessons {
  /** What the event's pathway held before it. */
  lessonsDone: readonly string[];
  /** Those of the event's that the learner had finished nowhere. */
  newLessonIds: readonly string[];
}

/** The event's own concepts as they stand after it. */
export function conceptsAfter(
  concepts: Record<string, Concept>,
  event: ProgressEvent,
  { revision, ...lessons }: Lessons & { revision: number },
): Record<string, Concept> {
  const changed = event.concepts.map((ref) => {
    const before = concepts[ref.id];
    const met: Concept = {
      v: 1,
      mastery: 0,
      metOn: event.localDate,
      links: {},
      memory: EMPTY_CONCEPT_MEMORY,
      ...before,
      // A check taken outside any pathway leaves a known concept where it can be revised.
      ...(before && event.pathwayId === null ? before : { ...ref, pathwayId: event.pathwayId }),
      revision,
      lastReviewed: Math.max(before?.lastReviewed ?? 0, event.at),
      shownOn: before?.shownOn ?? (event.shownIds.includes(ref.id) ? event.localDate : null),
    };
    const concept = withProof(met, before, event);
    if (event.type === 'session') return afterSession(withPractice(concept, event), event, lessons);
    const score = event.conceptScores[ref.id];
    return score === undefined
      ? concept
      : { ...withWorkKey(concept, event.workKey), mastery: masteryAfterAssessment(concept.mastery, score) };
  });
  return Object.fromEntries(changed.map((concept) => [concept.id, concept]));
}

function withPractice(concept: Concept, { kind, answers }: SessionEvent): Concept {
  const isTaught = kind === 'lesson' || kind === 'revision';
  const wasTried = answers.some((answer) => answer.conceptId === concept.id && isATry(answer));
  return isTaught && wasTried ? { ...concept, practised: (concept.practised ?? 0) + 1 } : concept;
}

function afterSession(
  concept: Concept,
  event: SessionEvent,
  { lessonsDone, newLessonIds }: Lessons,
): Concept {
  const covered = coveredIds(event);
  if (!covered.includes(concept.id)) return concept;

  // Two devices can each finish the same lesson, as if for the first time.
  const isRepeat =
    !event.retaken && event.lessons.length > 0 && event.lessons.every(({ id }) => lessonsDone.includes(id));
  const links = { ...concept.links };
  const wasCovered = (id: string) => event.earlier?.coveredIds.includes(id);
  for (const otherId of covered.filter((id) => id > concept.id)) {
    if (wasCovered(concept.id) && wasCovered(otherId)) continue;
    const link = links[otherId];
    if (link ? isRepeat : Object.keys(links).length >= MAX_LINKS) continue;
    links[otherId] = {
      strength: strengthAfterSegment(link?.strength ?? 0),
      madeOn: link?.madeOn ?? event.localDate,
    };
  }
  const firstCompletion =
    !event.earlier?.taughtIds.includes(concept.id) &&
    event.lessons.some(({ id, conceptId }) => conceptId === concept.id && newLessonIds.includes(id));
  return {
    ...concept,
    links,
    mastery: firstCompletion ? masteryAfterSegment(concept.mastery) : concept.mastery,
  };
}
