import type { Page } from '@playwright/test';
import type { Question } from '@stepwell/domain/questions/question';
import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { expect, press, shown } from './fixtures';
import { respond } from './session';

const STOCK = loadCourse('food-safety').parts.flatMap(
  ({ part }) => (part.kind === 'bank' && part.mock) || [],
);

/** Answers six questions of a food safety mock, missing those on storage, and stops at the review page. */
export async function answerSection(page: Page): Promise<Question[]> {
  const asked: Question[] = [];
  for (let number = 1; number <= 6; number += 1) {
    await expect(shown(page, `Question ${number} of 6`)).toBeVisible();
    const text = await page.getByRole('main').innerText();
    const question = STOCK.find(({ prompt }) => text.replaceAll('’', "'").includes(prompt));
    if (!question) throw new Error(`This is not a mock question: ${text}`);
    const isMissed = question.conceptId === 'food-safety-storage';
    await respond(page, question, (isMissed ? wrongResponse : rightResponse)(question));
    await press(page, /^(Next|Review answers)$/);
    asked.push(question);
  }
  return asked;
}
