import type { Callable } from '@stepwell/domain/core/callable';
import { Failure } from '@stepwell/domain/core/failure';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** What every handler needs. */
export interface CorePorts {
  db: Firestore;
  /** Epoch milliseconds. */
  now: () => number;
}

/** Taken from the verified token, never from the request's body. */
export interface Caller {
  uid: string;
  email: string;
  /** When they last gave a password or used a provider, in epoch milliseconds. */
  signedInAt: number;
}

/** What a deploy must know of a callable, without loading its code. */
export interface Listing<Ports> {
  load: () => Promise<(ports: Ports) => Endpoint>;
  /** Its contract's `timeoutSeconds`, where that is not the default. */
  waitSeconds?: number;
  /** The function is given the model's key. */
  model?: boolean;
  memory?: '512MiB' | '1GiB';
}

export interface Endpoint<C extends Callable = Callable> {
  callable: C;
  run: (caller: Caller, input: unknown) => Promise<z.input<C['output']>>;
}

/** Joins a callable's contract to its handler, which only ever sees input that fits the contract. */
export function endpoint<C extends Callable>(
  callable: C,
  handle: (caller: Caller, input: z.output<C['input']>) => Promise<z.input<C['output']>>,
): Endpoint<C> {
  const run = async (caller: Caller, input: unknown) => {
    const parsed = callable.input.safeParse(input);
    if (!parsed.success) throw new Failure('invalid', describeFirstIssue(parsed.error));
    return handle(caller, parsed.data as z.output<C['input']>);
  };
  return { callable, run };
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  const place = issue?.path.length ? ` at "${issue.path.join('.')}"` : '';
  return `That request is not valid${place}. ${issue?.message}`;
}
