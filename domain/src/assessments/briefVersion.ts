import { hashText } from '../core/random';
import type { Brief } from './brief';
import { promptsOf, taskOf } from './completeness';

export const TASK_CHANGED =
  'We corrected this task after you downloaded it, so your work has not been marked. It is kept. Read the new task, then submit again.';

/** Changes whenever what the learner is asked changes, so that no answer is marked against another task. */
export function briefVersionOf(brief: Brief): number {
  const steps = brief.type === 'practical' ? brief.steps.map(({ id, text }) => [id, text]) : [];
  return hashText(JSON.stringify([taskOf(brief), promptsOf(brief), steps]));
}
