import type { Page } from '@playwright/test';
import { checksAfter, type Checks } from '@stepwell/domain/adaptation/checkRecord';
import { conceptsShownBy, nextPlacementQuestion } from '@stepwell/domain/adaptation/placement';
import type { MarkedAnswer } from '@stepwell/domain/progress/event';
import { rightResponse } from '@stepwell/domain/questions/score';
import { answerTo } from '../../../scripts/bench/adaptation/events';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { expect, press } from './fixtures';
import { respond } from './session';

/** Takes a built-in course's skills check as someone who has just these skills. `onQuestion` runs as each one opens. */
export async function takeSkillsCheck(
  page: Page,
  slug: string,
  knownIds: string[],
  onQuestion?: (number: number) => Promise<void>,
  { earlier = [], onlyIds }: { earlier?: Checks; onlyIds?: string[] } = {},
) {
  const { outline, parts } = loadCourse(slug);
  const questions = parts
    .flatMap(({ part }) => (part.kind === 'placement' ? part.questions : []))
    .filter(({ conceptId }) => onlyIds?.includes(conceptId) ?? true);
  const answers: MarkedAnswer[] = [];
  await press(page, 'Start the check');
  for (let question; (question = nextPlacementQuestion(questions, answers, outline, earlier));) {
    const knows = knownIds.includes(question.conceptId);
    answers.push({ ...answerTo(question, knows), blank: !knows });
    await expect(page.getByRole('progressbar', { name: `Question ${answers.length} of` })).toBeVisible();
    await onQuestion?.(answers.length);
    if (knows) await respond(page, question, rightResponse(question));
    await press(page, knows ? 'Next' : 'I do not know this yet');
  }
  return checksAfter(earlier, answers, conceptsShownBy(answers, outline, earlier));
}
