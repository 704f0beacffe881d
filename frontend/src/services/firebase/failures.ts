import { Failure, FAILURE_KINDS, isFailure, type FailureKind } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

const ownRefusal = z.object({ details: z.object({ kind: z.enum(FAILURE_KINDS), message: z.string() }) });

const BY_CODE: Record<string, [FailureKind, string]> = {
  unauthenticated: ['signedOut', MESSAGES.signInAgain],
  'permission-denied': ['forbidden', MESSAGES.signInAgain],
  'invalid-argument': ['invalid', 'Stepwell could not save that. It may be too large.'],
  'deadline-exceeded': ['timeout', MESSAGES.timeout],
  'auth/user-token-expired': ['signedOut', MESSAGES.signInAgain],
};

/** Firestore's `unknown` can also be a 500, so `openConnection` checks before it believes any of these. */
const NO_REPLY_CODES = ['unknown', 'functions/internal', 'auth/network-request-failed'];
/** A function's error ends with the HTTP status, which is 0 when no reply came. */
const HTTP_STATUS = /\[\d{3}\]$/;

export function toFailure(cause: unknown): Failure {
  if (isFailure(cause)) return cause;
  const refusal = ownRefusal.safeParse(cause);
  if (refusal.success) return new Failure(refusal.data.details.kind, refusal.data.details.message);
  if (cause instanceof FirebaseError) {
    const known = BY_CODE[cause.code.replace('functions/', '')];
    if (known) return new Failure(...known, { cause });
    if (NO_REPLY_CODES.includes(cause.code) && !HTTP_STATUS.test(cause.message))
      return new Failure('offline', MESSAGES.offline, { cause });
  }
  return new Failure('unavailable', MESSAGES.ourFault, { cause });
}
