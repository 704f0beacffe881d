import type { Locator } from '@playwright/test';

/** Gives a control the focus as Tab would. With no other key between them, two quick presses count as one. */
export const reachByKey = (control: Locator) => control.press('Shift');

export async function pressByKey(control: Locator, key: 'Enter' | 'Space') {
  await reachByKey(control);
  await control.press(key);
}
