import { z } from 'zod';
import { localDateSchema } from '../core/dates';
import { countSchema } from '../core/fields';
import { sumBy } from '../core/numbers';
import type { SessionEvent } from '../progress/event';
import { mockPlaceSchema } from '../progress/sessionLog';
import { marksOf } from './unseen';

const MOCKS_KEPT = 8;

/** Mock papers and exam practice are planned in rounds of this length. */
export const ROUND_MINUTES = 10;
export const roundsIn = (minutes: number) => Math.max(1, Math.round(minutes / ROUND_MINUTES));

const mockResultSchema = mockPlaceSchema.extend({
  date: localDateSchema,
  concepts: z.record(z.string(), z.object({ marks: countSchema, outOf: countSchema })),
});
export type MockResult = z.infer<typeof mockResultSchema>;

/** What a pathway's progress holds of getting ready for its exam. */
export const preparationSchema = z.object({
  /** Newest last. */
  mocks: z.array(mockResultSchema).optional(),
  /** The last date with a revision or a mock. */
  lastPractised: z.object({ date: localDateSchema, rounds: countSchema }).optional(),
});
type Preparation = z.infer<typeof preparationSchema>;

/** Over the whole paper, or over some of its concepts. */
export function scoreOf({ concepts }: MockResult, conceptIds = Object.keys(concepts)) {
  const total = (field: 'marks' | 'outOf') => sumBy(conceptIds, (id) => concepts[id]?.[field] ?? 0);
  return { marks: total('marks'), outOf: total('outOf') };
}

/** The sections of one paper add up to one result, in whatever order they arrive. */
function mocksAfter(mocks: MockResult[], { mock, answers, localDate }: SessionEvent): MockResult[] {
  if (!mock) return mocks;
  const soFar = mocks.find(({ paperId }) => paperId === mock.paperId);
  const concepts = { ...soFar?.concepts };
  for (const answer of answers) {
    const { marks = 0, outOf = 0 } = concepts[answer.conceptId] ?? {};
    const earned = marksOf(answer);
    concepts[answer.conceptId] = { marks: marks + earned.marks, outOf: outOf + earned.outOf };
  }
  const latest = soFar && soFar.minutesLeft < mock.minutesLeft ? soFar : { ...mock, date: localDate };
  return [...mocks.filter((other) => other !== soFar), { ...latest, concepts }].slice(-MOCKS_KEPT);
}

/** Only the fields that the event changes. */
export function preparationAfter(
  { mocks = [], lastPractised }: Preparation,
  event: SessionEvent,
): Preparation {
  const { localDate: date, mock } = event;
  if (!event.completed || event.earlier || (!mock && event.kind !== 'revision')) return {};
  const before = lastPractised?.date === date ? lastPractised.rounds : 0;
  const rounds = before + (mock ? roundsIn(event.minutes) : 1);
  return {
    ...(date >= (lastPractised?.date ?? '') && { lastPractised: { date, rounds } }),
    ...(mock && { mocks: mocksAfter(mocks, event) }),
  };
}
