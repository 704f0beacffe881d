import { Failure, FAILURE_KINDS, isFailure, type FailureKind } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

const ownRefusal = z.object({ details: z.object({ kind: z.enum(FAILURE_KINDS), message: z.string() }) });

const BY_CODE: Record<string, [FailureKind, string]> = {
  unauthenticated: ['signedOut', MESSAGES.signInAgain],
  'permission-denied': ['forbidden', MESSAGES.signInAgain],
  'invalid-argument': ['invalid', 'Stepwell could not save that. It may be too large.'],
  'failed-precondition': ['unavailable', MESSAGES.ourFault],
  'resource-exhausted': ['unavailable', MESSAGES.ourFault],
  'not-found': ['unavailable', MESSAGES.ourFault],
  aborted: ['unavailable', MESSAGES.ourFault],
  'deadline-exceeded': ['timeout', MESSAGES.timeout],
};

/** The SDKs report a lost connection under several codes, so any code not listed counts as offline. */
export function toFailure(cause: unknown): Failure {
  if (isFailure(cause)) return cause;
  const refusal = ownRefusal.safeParse(cause);
  if (refusal.success) return new Failure(refusal.data.details.kind, refusal.data.details.message);
  if (!(cause instanceof FirebaseError)) return new Failure('unavailable', MESSAGES.ourFault, { cause });
  const [kind, message] = BY_CODE[cause.code.replace('functions/', '')] ?? ['offline', MESSAGES.offline];
  return new Failure(kind, message, { cause });
}
