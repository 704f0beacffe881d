import type { Page } from '@playwright/test';
import { practiceIn } from '@stepwell/domain/courses/pools';
import type { Question, Response } from '@stepwell/domain/questions/question';
import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { showQuestion } from '@stepwell/domain/questions/shown';
import type { Askable } from '@stepwell/domain/templates/template';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { gesturesFor } from '../../support/gestures';
import { MAIN_BUTTON, OPEN_QUESTION, questionShownIn } from '../../support/sessionScreen';
import { expect } from './fixtures';

export const thisStep = (page: Page) => page.getByRole('region', { name: 'This step' });
const mainButton = (page: Page) => page.getByRole('button', { name: MAIN_BUTTON });

export const VERDICTS = { right: /That is right/, wrong: /Not quite|\d of \d+ marks/ };

/** A verdict is drawn first. This waits for the buttons that follow it. */
export async function afterVerdict(page: Page, how: keyof typeof VERDICTS = 'right') {
  const goesOn = mainButton(page).filter({ hasNotText: /^Check$/ });
  const givesUp = page.getByRole('button', { name: 'Show the answer' });
  await (how === 'right' ? goesOn : goesOn.or(givesUp)).first().waitFor();
}

export function questionsIn(slug: string): Askable[] {
  return loadCourse(slug).parts.flatMap(({ part }) => (part.kind === 'bank' ? practiceIn(part) : []));
}

/** Gives a response through the controls of any screen that shows a question. */
export async function respond(page: Page, question: Question, response: Response) {
  for (const { role, name, text, turn = 0, within } of gesturesFor(showQuestion(question, ''), response)) {
    const scope = within ? page.getByRole('group', { name: within, exact: true }) : page;
    const control = scope.getByRole(role, { name, exact: true }).nth(turn);
    await (text === undefined ? control.click() : control.fill(text));
  }
}

/** Plays a session as a learner who knows these questions' answers. */
export function player(page: Page, questions: Askable[]) {
  const question = async () =>
    questionShownIn(await thisStep(page).getByTestId(OPEN_QUESTION).getAttribute('data-testid'), questions);

  let taps = 0;
  /** The app ignores a quick second tap on one spot. Tapping two spots in turn saves waiting that out. */
  async function tap(name: string) {
    const button = page.getByRole('button', { name, exact: true });
    await button.click((taps += 1) % 2 ? { position: { x: 14, y: 24 } } : {});
  }

  async function answer(how: 'right' | 'wrong') {
    const asked = await question();
    await respond(page, asked, how === 'right' ? rightResponse(asked) : wrongResponse(asked));
    await tap('Check');
    await expect(thisStep(page).getByText(VERDICTS[how]).first()).toBeVisible();
    await afterVerdict(page, how);
    return asked;
  }

  /** Answers rightly and turns down every offer, until the step has these words or the summary opens. */
  async function playUntil(words?: string | RegExp) {
    for (;;) {
      const button = (await mainButton(page).getAttribute('aria-label')) ?? '';
      if (button === 'Done' && !words) return;
      if (button === 'Done') throw new Error(`The session ended without showing ${words}.`);
      if (words && (await thisStep(page).getByText(words, { exact: true }).count()) > 0) return;
      await (button === 'Check' ? answer('right') : tap(button));
      if (button === 'Finish')
        await expect(page.getByRole('button', { name: button, exact: true })).toBeHidden();
    }
  }

  /** Gets the open question wrong, sees its answer and moves on. */
  async function miss() {
    await answer('wrong');
    const showAnswer = page.getByRole('button', { name: 'Show the answer' });
    if (await showAnswer.isVisible()) await showAnswer.click();
    await tap('Continue');
  }

  return { question, answer, miss, playUntil };
}
