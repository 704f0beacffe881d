import { z } from 'zod';
import { countSchema } from '../core/fields';
import { assessmentTypeSchema } from '../courses/outline';
import type { ProgressEvent } from './event';
import { isOwnStudy } from './sessionLog';

/** Lifetime counts, so that no screen or badge has to read the learner's history. */
export const totalsSchema = z.object({
  sessions: countSchema,
  revisions: countSchema,
  minutes: countSchema,
  rightAnswers: countSchema,
  lessons: countSchema,
  concepts: countSchema,
  links: countSchema,
  pathwaysCompleted: countSchema,
  passes: z.record(assessmentTypeSchema, countSchema),
  /** Assessments that were passed at a second or later attempt. */
  passesOnRetry: countSchema,
  tutorsMet: z.array(z.string()),
});
type Totals = z.infer<typeof totalsSchema>;

export const NO_TOTALS: Totals = {
  sessions: 0,
  revisions: 0,
  minutes: 0,
  rightAnswers: 0,
  lessons: 0,
  concepts: 0,
  links: 0,
  pathwaysCompleted: 0,
  passes: { quiz: 0, scenario: 0, portfolio: 0, practical: 0 },
  passesOnRetry: 0,
  tutorsMet: [],
};

/** What an event did for the first time. */
interface Firsts {
  lessons: number;
  concepts: number;
  links: number;
  pass: boolean;
  completion: boolean;
}

export function totalsAfter(totals: Totals, event: ProgressEvent, firsts: Firsts): Totals {
  const next = {
    ...totals,
    lessons: totals.lessons + firsts.lessons,
    concepts: totals.concepts + firsts.concepts,
    links: totals.links + firsts.links,
    pathwaysCompleted: totals.pathwaysCompleted + Number(firsts.completion),
  };
  if (event.type === 'attempt') {
    if (!firsts.pass) return next;
    const passes = { ...totals.passes, [event.assessmentType]: totals.passes[event.assessmentType] + 1 };
    return { ...next, passes, passesOnRetry: totals.passesOnRetry + Number(event.attemptNumber > 1) };
  }
  if (event.kind === 'placement') return next;
  return {
    ...next,
    sessions: totals.sessions + Number(event.completed && !event.earlier),
    revisions:
      totals.revisions + Number(event.completed && (event.kind === 'revision' || event.kind === 'cards')),
    minutes: totals.minutes + event.minutes,
    rightAnswers: totals.rightAnswers + event.answers.filter(({ right }) => right).length,
    tutorsMet: isOwnStudy(event)
      ? totals.tutorsMet
      : [...new Set([...totals.tutorsMet, event.characterId])].sort(),
  };
}
