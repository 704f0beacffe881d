import { hashText } from '../core/random';
import type { Brief } from './brief';
import { materialsOf, promptsOf, taskOf } from './completeness';
import { choicesAt } from './stages';

export const TASK_CHANGED =
  'We corrected this task after you downloaded it, so your work has not been marked. It is kept. Read the new task, then submit again.';

/** Changes whenever what the learner is asked changes, so that no answer is marked against another task. */
export function briefVersionOf(brief: Brief): number {
  if (brief.type === 'staged') {
    const offered = brief.stages.map((stage) => [
      stage.id,
      stage.text,
      choicesAt(stage).map(({ text, next }) => [text, next]),
    ]);
    return hashText(JSON.stringify([brief.situation, offered]));
  }
  const steps = brief.type === 'practical' ? brief.steps.map(({ id, text }) => [id, text]) : [];
  const titles = materialsOf(brief).map(({ title }) => title);
  return hashText(JSON.stringify([taskOf(brief), promptsOf(brief), steps, ...titles]));
}
