import { attemptPath, submissionSchema } from '@stepwell/domain/assessments/attempt';
import type { Callable, InputOf } from '@stepwell/domain/core/callable';
import { formatVersion } from '@stepwell/domain/core/fields';
import { renamed } from '@stepwell/domain/core/upgrades';
import { versioned } from '@stepwell/domain/core/versioned';
import { PROFILE_PATH } from '@stepwell/domain/profile/profile';
import { progressEventSchema } from '@stepwell/domain/progress/event';
import { sessionLogPath, sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { z } from 'zod';

const data = z.record(z.string(), z.unknown());

/** Paths are relative to `users/{uid}`. Any step may be sent more than once, so each must be safe to repeat. */
const stepSchema = z.discriminatedUnion('type', [
  /** A document that is written once and never changed by its owner. */
  z.object({ type: z.literal('create'), path: z.string(), data }),
  z.object({ type: z.literal('merge'), path: z.string(), data }),
  z.object({ type: z.literal('call'), name: z.string(), input: z.unknown(), timeoutSeconds: z.number() }),
  /** Sends a file that the device store keeps. */
  z.object({
    type: z.literal('upload'),
    folder: z.string(),
    name: z.string(),
    storagePath: z.string(),
    mime: z.string(),
  }),
]);
export type Step = z.infer<typeof stepSchema>;
export type WriteStep = Extract<Step, { type: 'create' | 'merge' }>;

const itemSchema = z.object({
  v: formatVersion(2),
  id: z.string(),
  /** Rises with each item, whatever the device's clock does. */
  sequence: z.number(),
  /** By the device's clock. */
  madeAt: z.number().nullable().default(null),
  /** What the learner would call it, such as "Your plan". */
  label: z.string(),
  steps: z.array(stepSchema),
  stepsDone: z.number(),
  /** What this work earns, shown at once and until the server's own count arrives. Sending does not need it. */
  event: progressEventSchema.nullable().catch(null),
  /** The server's progress changes when this is sent. True for every item that has an event. */
  earns: z.boolean(),
  /** Why the server refused it. A refused item is kept until the learner retries or discards it. */
  refusal: z.string().nullable(),
});
export type OutboxItem = z.infer<typeof itemSchema> & {
  /** It stands for a saved file that this version cannot read. That file is never rewritten. */
  unreadable?: true;
};

/** A change to a profile follows the profile's own upgrade. A reset named the version too, which no change may. */
function withAdjustments(step: Step): Step {
  if (step.type !== 'merge' || step.path !== PROFILE_PATH) return step;
  const { v: _, ...change } = step.data;
  return { ...step, data: renamed('overrides', 'adjustments')(change) };
}

const savedItemSchema = versioned(itemSchema, (old: Pick<OutboxItem, 'steps'>) => ({
  ...old,
  steps: old.steps.map(withAdjustments),
}));

/** The whole records that an item can hold. The rules accept each only in its current version. */
const CREATED_RECORDS = [
  { pathStart: sessionLogPath(''), schema: sessionLogSchema },
  { pathStart: attemptPath(''), schema: submissionSchema },
];

function withCurrentRecord(step: Step): Step {
  if (step.type !== 'create') return step;
  const kind = CREATED_RECORDS.find(({ pathStart }) => step.path.startsWith(pathStart));
  return kind ? { ...step, data: kind.schema.parse(step.data) } : step;
}

/** A saved file's item, upgraded. One that cannot be read is shown as refused, so it is never lost unseen. */
export function openItem(id: string, text: string): OutboxItem {
  let saved: unknown;
  try {
    saved = JSON.parse(text);
    const item = savedItemSchema.parse(saved);
    return { ...item, steps: item.steps.map(withCurrentRecord) };
  } catch {
    const label = itemSchema.pick({ label: true }).safeParse(saved).data?.label ?? 'Saved work';
    const refusal = 'Stepwell cannot read this. It is kept on this device, in case an update can read it.';
    return { ...newItem({ label, steps: [] }, id, 0), refusal, unreadable: true };
  }
}

export function newItem(
  { label, steps, event = null, earns = event !== null }: Work,
  id: string,
  sequence: number,
): OutboxItem {
  return { v: 2, id, sequence, madeAt: Date.now(), label, steps, stepsDone: 0, event, earns, refusal: null };
}

export type Work = Pick<OutboxItem, 'label' | 'steps'> & Partial<Pick<OutboxItem, 'event' | 'earns'>>;

export function callStep<C extends Callable>({ name, timeoutSeconds }: C, input: InputOf<C>): Step {
  return { type: 'call', name, input, timeoutSeconds };
}

export function pathsOf({ steps }: Pick<OutboxItem, 'steps'>): string[] {
  return steps.flatMap((step) => ('path' in step ? [step.path] : []));
}

/** The empty path is the account's own document. */
export function ownPath(uid: string, path: string): string {
  return path === '' ? `users/${uid}` : `users/${uid}/${path}`;
}
