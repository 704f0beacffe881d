import { DEFAULT_TIMEOUT_SECONDS } from '@stepwell/domain/core/callable';
import { Failure, isFailure, type FailureKind } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { HttpsError, onCall, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { Caller, Endpoint, Listing } from './endpoint';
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
export function serve<Ports>(
  listings: Record<string, Listing<Ports>>,
  ports: Ports,
  { region, modelSecrets }: Deployment,
) {
  const entries = Object.entries(listings).map(([name, listing]) => {
    const options = {
      region,
      memory: listing.memory ?? '512MiB',
      timeoutSeconds: (listing.waitSeconds ?? DEFAULT_TIMEOUT_SECONDS) + GRACE_SECONDS,
      secrets: listing.model ? modelSecrets : [],
    };
    // Made once, because a handler may keep a cache.
    let endpoint: Promise<Endpoint> | undefined;
    const cloudFunction = onCall(options, async (request) => {
      try {
        const caller = callerOf(request);
        endpoint ??= listing.load().then((make) => make(ports));
        return await (await endpoint).run(caller, request.data);
      } catch (error) {
        throw toHttpsError(error, name);
      }
    });
    return [name, cloudFunction] as const;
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
