import { addDays, daysBetween, type LocalDate } from '../core/dates';
import type { LivePathway } from '../pathways/livePathway';
import { sessionDates, type Calendar } from '../pathways/schedule';
import type { Progress } from '../progress/state';
import type { Rating } from './ratings';

export interface Topic {
  id: string;
  label: string;
  moduleTitle: string;
  /** Missing on a pathway that began as a study guide. The catalogue has them. */
  keyPoints?: string[];
  rating: Rating | null;
  studiedAt: number | null;
}

/** A skill that was held at the start counts as confident, until the learner says otherwise. */
export function topicsOf(
  { courseMap, pathway }: Pick<LivePathway, 'courseMap' | 'pathway'>,
  ratings: Record<string, Rating>,
  concepts: Progress['concepts'],
): Topic[] {
  return courseMap.modules.flatMap((module) =>
    module.concepts.map(({ id, label, keyPoints }) => ({
      id,
      label,
      keyPoints,
      moduleTitle: module.title,
      rating: ratings[id] ?? (pathway.heldConceptIds.includes(id) ? 'confident' : null),
      studiedAt: concepts[id]?.lastReviewed ?? null,
    })),
  );
}

export const isConfident = ({ rating }: Topic) => rating === 'confident';

const NEEDIEST_FIRST: Topic['rating'][] = ['notYet', 'partly', null, 'confident'];

/** Topics take turns, so none is left out. The least sure goes first, and confident ones wait for the rest. */
export function studyOrder(topics: readonly Topic[]): Topic[] {
  return [...topics].sort(
    (a, b) =>
      Number(isConfident(a)) - Number(isConfident(b)) ||
      (a.studiedAt ?? 0) - (b.studiedAt ?? 0) ||
      NEEDIEST_FIRST.indexOf(a.rating) - NEEDIEST_FIRST.indexOf(b.rating),
  );
}

/** A topic for each of the plan's next sessions. Missed days leave no backlog. */
export function comingUp(
  { pathway, today, dueToday }: Pick<LivePathway, 'pathway' | 'today' | 'dueToday'>,
  topics: readonly Topic[],
  count: number,
): { date: LocalDate; topic: Topic }[] {
  const dates = [
    ...Array<LocalDate>(dueToday).fill(today),
    ...sessionDates(addDays(today, 1), count, pathway),
  ];
  const unsure = topics.filter((topic) => !isConfident(topic));
  const turns = studyOrder(unsure.length > 0 ? unsure : topics);
  return dates.slice(0, count).flatMap((date, place) => {
    const topic = turns[place % turns.length];
    return topic ? { date, topic } : [];
  });
}

/** How many sessions a plan has from today until the day before an exam, counted up to `enough`. */
export function sessionsBefore(
  exam: LocalDate,
  today: LocalDate,
  calendar: Calendar,
  enough: number,
): number {
  return sessionDates(today, enough, calendar).filter((date) => daysBetween(date, exam) > 0).length;
}
