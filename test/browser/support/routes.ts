import type { Page } from '@playwright/test';
import { press } from './fixtures';

const PASS = 'GCSE grade 4 to 9, or A* to C';

/** Age, English, maths and highest qualification. */
export const STARTS = {
  grade3: ['17', PASS, 'GCSE grade 1 to 3, or D to G', 'A few GCSEs, or level 1'],
  graduate: ['24 or over', PASS, PASS, 'A degree or higher'],
  noGcses: ['24 or over', 'None of these yet', 'None of these yet', 'No qualifications yet'],
};

export async function answerQuestions(page: Page, answers: string[]) {
  for (const answer of answers) await press(page, answer);
}

export const routeStep = (page: Page, words = '') =>
  page.getByRole('button', { name: new RegExp(`^Step \\d+: ${words}`) });
