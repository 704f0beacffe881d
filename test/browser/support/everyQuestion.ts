import type { Page } from '@playwright/test';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { getCourseParts } from '@stepwell/domain/courses/callables';
import type { CoursePart } from '@stepwell/domain/courses/part';
import type { Question } from '@stepwell/domain/questions/question';
import { startPathway } from '../../../dev/seed/pathways';
import { MAIN_BUTTON } from '../../support/sessionScreen';
import { ports, signIn } from './fixtures';
import { afterVerdict, player } from './session';

/** Plays a lesson that asks these questions, by changing it on its way to this one browser. `answer` must leave each marked. */
export async function playEvery(
  page: Page,
  caller: Caller,
  questions: Question[],
  answer: (question: Question) => Promise<unknown>,
) {
  const blocks = questions.map(({ id }) => ({ type: 'question', questionIds: [id] }));
  function rewritten(part: CoursePart) {
    if (part.kind === 'lesson') return { ...part, lesson: { ...part.lesson, blocks } };
    const conceptId = part.kind === 'bank' && part.questions[0]?.conceptId;
    return { ...part, questions: questions.map((question) => ({ ...question, conceptId })) };
  }
  await page.route(`**/${getCourseParts.name}`, async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, parts: result.parts.map(rewritten) } } });
  });
  const { pathway } = await startPathway(ports, caller, 'functional-maths', { sessionMinutes: 10 });
  await signIn(page, caller, `/session/${pathway.id}`);

  const main = page.getByRole('button', { name: MAIN_BUTTON });
  const left = new Set(questions);
  while (left.size > 0) {
    const label = await main.getAttribute('aria-label');
    if (label === 'Done') throw new Error(`Never asked: ${[...left].map(({ id }) => id)}`);
    if (label !== 'Check') await main.click();
    else {
      const asked = await player(page, questions).question();
      await (left.delete(asked) ? answer(asked) : player(page, questions).answer('right'));
      await afterVerdict(page);
    }
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
