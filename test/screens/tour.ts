import type { Page } from '@playwright/test';
import type { Caller } from '@stepwell/backend/core/endpoint';
import type { NewLearner } from '../../dev/seed/learners';

/** One walk through a feature's screens and states. It is replayed at every size, in every theme. */
export type Tour = (stage: {
  page: Page;
  /** Makes an account that has this replay's font. */
  learner: (details?: NewLearner) => Promise<Caller>;
  /** Saves a picture of what is showing, and checks it. */
  capture: (name: string) => Promise<void>;
}) => Promise<void>;
