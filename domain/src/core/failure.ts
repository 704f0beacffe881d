export const FAILURE_KINDS = [
  /** The request did not reach the server, or no reply came. Only the app raises this. */
  'offline',
  /** No reply came within the time allowed. */
  'timeout',
  /** Not signed in, or the account is gone. */
  'signedOut',
  'forbidden',
  'invalid',
  'notFound',
  /** The request is well formed, but the record's state does not allow it. */
  'conflict',
  /** A rate limit or allowance is used up. */
  'limit',
  /** Our fault or a supplier's. The same request may work later. */
  'unavailable',
] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];

/** An expected failure. Its message is shown as it is, so it says what happened and what to do. */
export class Failure extends Error {
  override readonly name = 'Failure';
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}

export function isFailure(error: unknown, ...kinds: FailureKind[]): error is Failure {
  return error instanceof Failure && (kinds.length === 0 || kinds.includes(error.kind));
}
