import { MINUTE_MS } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';

interface OutageDetails {
  /**
   * `busy`: it asked us to slow down. `down`: an error, or no connection. `slow`: no whole reply in time.
   * `resting`: it was not asked, because it has been failing. `misconfigured`: it refuses the key, model or a field.
   * `rejected`: it will not take this one request.
   */
  reason: 'busy' | 'down' | 'slow' | 'resting' | 'misconfigured' | 'rejected';
  /** How long to leave it, when that is known. */
  retryAfterMs?: number;
  status?: number;
  /** The fields of the request that the provider's error names. */
  refusedFields?: string[];
  /** The server read only this many tokens of a longer prompt. */
  promptCutTo?: number;
}

function wordsFor({ reason, retryAfterMs = 0 }: OutageDetails): string {
  if (reason === 'slow') return 'The AI took too long to answer. Please try again.';
  if (reason === 'misconfigured' || reason === 'rejected')
    return 'The AI did not accept our request. The fault is ours, and trying again now will not help.';
  const minutes = Math.ceil(retryAfterMs / MINUTE_MS);
  return `The AI is not answering just now. Please try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
}

/** The model gave no reply. */
export class Outage extends Failure {
  readonly details: OutageDetails;

  constructor(details: OutageDetails) {
    super(details.reason === 'slow' ? 'timeout' : 'unavailable', wordsFor(details));
    this.details = details;
  }
}

/** The model declined. Asking again in the same words would not help. */
export class Refusal extends Failure {
  constructor() {
    super('unavailable', 'The AI would not do that. Nothing is lost. Please try again later.');
  }
}
