import { z } from 'zod';
import { DAY_MS } from '../core/dates';
import { countSchema, instantSchema } from '../core/fields';
import type { MarkedAnswer } from '../progress/event';
import { isUnaided } from './answerTraits';
import { helpKindSchema, LADDER, type HelpKind } from './helpKind';

export const REST_DAYS = 3;
const RUN_TO_RECOVER = 3;
const TRIES_TO_JUDGE = 3;
/** These take longest or stop the work, so they never move up the ladder. */
const LAST_RESORTS: HelpKind[] = ['lessonAgain', 'rest'];

/** Where a learner has got to with a concept that they are missing. It lasts from one day to the next. */
export const struggleSchema = z.object({
  /** In a row, since the last help. */
  misses: countSchema,
  /** Unaided, in a row. */
  rights: countSchema,
  tried: z.array(helpKindSchema),
  /** The help that the next answer will judge. */
  latest: helpKindSchema.nullable(),
  restUntil: instantSchema,
});
type Struggle = z.infer<typeof struggleSchema>;

export const NO_STRUGGLE: Struggle = { misses: 0, rights: 0, tried: [], latest: null, restUntil: 0 };

export function struggleAfter(before: Struggle, answer: MarkedAnswer, at: number): Struggle {
  const { helpGiven: latest = null } = answer;
  if (latest === 'rest') return { ...NO_STRUGGLE, latest, restUntil: at + REST_DAYS * DAY_MS };
  const rights = isUnaided(answer) ? before.rights + 1 : 0;
  const tried = rights >= RUN_TO_RECOVER ? [] : before.tried;
  return {
    ...before,
    misses: answer.right || latest ? 0 : before.misses + 1,
    rights,
    tried: latest ? [...new Set([...tried, latest])] : tried,
    latest,
  };
}

/** For each kind of help, how often the next answer on that concept was right with no hint. */
export const helpRecordSchema = z.partialRecord(
  helpKindSchema,
  z.object({ tried: countSchema, worked: countSchema }),
);
type HelpRecord = z.infer<typeof helpRecordSchema>;

export function helpRecordAfter(
  before: HelpRecord,
  answers: readonly MarkedAnswer[],
  latestBefore: (conceptId: string) => HelpKind | null | undefined,
): HelpRecord {
  const record = { ...before };
  const previous = new Map<string, MarkedAnswer>();
  for (const answer of answers) {
    const last = previous.get(answer.conceptId);
    const kind = last ? last.helpGiven : latestBefore(answer.conceptId);
    previous.set(answer.conceptId, answer);
    if (!kind) continue;
    const { tried = 0, worked = 0 } = record[kind] ?? {};
    record[kind] = { tried: tried + 1, worked: worked + Number(isUnaided(answer)) };
  }
  return record;
}

/** The kinds that have been tried, best first. One that has mostly worked `comesFirst` from then on. */
export function helpRanking(record: HelpRecord = {}) {
  const scoreOf = ({ tried, worked }: { tried: number; worked: number }) => (worked + 1) / (tried + 2);
  return helpKindSchema.options
    .flatMap((kind) => {
      const { tried = 0, worked = 0 } = record[kind] ?? {};
      const canMove = kind !== 'repair' && !LAST_RESORTS.includes(kind);
      return tried > 0
        ? { kind, tried, worked, comesFirst: canMove && tried >= TRIES_TO_JUDGE && worked > tried / 2 }
        : [];
    })
    .sort((a, b) => scoreOf(b) - scoreOf(a));
}

/** The ladder in one learner's order. */
export function ladderFor(record?: HelpRecord): HelpKind[] {
  const proven = helpRanking(record).flatMap(({ kind, comesFirst }) => (comesFirst ? kind : []));
  return [...new Set([...proven, ...LADDER])];
}
