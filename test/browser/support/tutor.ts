import type { Page, Route } from '@playwright/test';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { startPathway } from '../../../dev/seed/pathways';
import { expect, ports, press, signIn } from './fixtures';

export const messageBox = (page: Page) => page.getByRole('textbox', { name: /^Ask / });
const chatButton = (page: Page) => page.getByRole('button', { name: /^Chat with / });
export const thread = (page: Page) => page.getByRole('log', { name: 'Conversation' });

export async function openFirstLesson(page: Page, caller: Caller) {
  const { pathway } = await startPathway(ports, caller, 'food-safety', { sessionMinutes: 5 });
  await signIn(page, caller, `/session/${pathway.id}`);
  await expect(chatButton(page)).toBeVisible();
}

export async function openChat(page: Page) {
  if (!(await messageBox(page).isVisible())) await chatButton(page).click();
}

export async function sendMessage(page: Page, text: string) {
  await openChat(page);
  await messageBox(page).fill(text);
  await press(page, 'Send');
}

/** Makes every call to the tutor wait. The returned function answers the oldest. */
export async function holdTutorCalls(page: Page) {
  const waiting: Route[] = [];
  await page.route('**/tutorReply', (route) => void waiting.push(route));
  return async (result: object) => {
    await expect.poll(() => waiting.length).toBeGreaterThan(0);
    await waiting.shift()?.fulfill({ json: { result } });
  };
}

export const NOT_ASKED_YET = { useLesson: true, notice: '', needsConsent: true };

/** The test stack has no model, so nobody would be asked about one. */
export const claimModel = (page: Page) =>
  page.route('**/readAiStatus', (route) => route.fulfill({ json: { result: { hasModel: true } } }));
