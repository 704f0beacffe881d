import type { Callable, InputOf } from '@stepwell/domain/core/callable';
import { formatVersion } from '@stepwell/domain/core/fields';
import { renamed, versioned } from '@stepwell/domain/core/versioned';
import { PROFILE_PATH } from '@stepwell/domain/profile/profile';
import { progressEventSchema } from '@stepwell/domain/progress/event';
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

const itemSchema = z.object({
  v: formatVersion(2),
  id: z.string(),
  /** Rises with each item, whatever the device's clock does. */
  sequence: z.number(),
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
export type OutboxItem = z.infer<typeof itemSchema>;

/** A change to a profile follows the profile's own upgrade. A reset named the version too, which no change may. */
function withAdjustments(step: Step): Step {
  if (step.type !== 'merge' || step.path !== PROFILE_PATH) return step;
  const { v: _, ...change } = step.data;
  return { ...step, data: renamed('overrides', 'adjustments')(change) };
}

export const outboxItemSchema = versioned(itemSchema, (old: Pick<OutboxItem, 'steps'>) => ({
  ...old,
  steps: old.steps.map(withAdjustments),
}));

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
