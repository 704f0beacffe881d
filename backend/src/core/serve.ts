import { Failure, isFailure, type FailureKind } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { HttpsError, onCall, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { Caller, Endpoint } from './endpoint';
import { wholeNumberSetting } from './settings';

export interface Deployment {
  region: string;
  /** The names of the secrets that functions which use the model are given. */
  modelSecrets: string[];
}

/** The server outlasts the app's wait, so work that has begun is finished and stored. */
const GRACE_SECONDS = 60;

const DEFAULT_MAX_INSTANCES = 20;

/** For each function, so that a flood of requests has a bounded bill. */
export const maxInstancesFrom = (setting: string | undefined) =>
  wholeNumberSetting('FUNCTIONS_MAX_INSTANCES', setting, 1) ?? DEFAULT_MAX_INSTANCES;

const STATUS: Record<FailureKind, FunctionsErrorCode> = {
  offline: 'unavailable',
  timeout: 'deadline-exceeded',
  signedOut: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid: 'invalid-argument',
  notFound: 'not-found',
  conflict: 'failed-precondition',
  limit: 'resource-exhausted',
  unavailable: 'unavailable',
};

/** Turns endpoints into Cloud Functions, keyed by name. Each refuses anyone who is not signed in. */
export function serve(endpoints: Endpoint[], { region, modelSecrets }: Deployment) {
  const entries = endpoints.map(({ callable, needs, run }) => {
    const options = {
      region,
      memory: needs.memory ?? '512MiB',
      timeoutSeconds: callable.timeoutSeconds + GRACE_SECONDS,
      secrets: needs.model ? modelSecrets : [],
    };
    const cloudFunction = onCall(options, async (request) => {
      try {
        return await run(callerOf(request), request.data);
      } catch (error) {
        throw toHttpsError(error, callable.name);
      }
    });
    return [callable.name, cloudFunction] as const;
  });
  return Object.fromEntries(entries);
}

function callerOf({ auth }: CallableRequest): Caller {
  if (!auth) throw new Failure('signedOut', MESSAGES.signInAgain);
  return { uid: auth.uid, email: auth.token.email ?? '', signedInAt: auth.token.auth_time * 1000 };
}

// The SDK reports a crash and a lost connection with one code, so our own errors carry their kind.
function toHttpsError(error: unknown, name: string): HttpsError {
  if (!isFailure(error)) logger.error(`${name} failed`, error);
  const { kind, message } = isFailure(error) ? error : new Failure('unavailable', MESSAGES.ourFault);
  return new HttpsError(STATUS[kind], message, { kind, message });
}
