import { join } from 'node:path';
import type { Page } from '@playwright/test';

interface Utterance {
  text: string;
  rate: number;
  pitch: number;
  lang: string;
}

/** Gives every later page load a voice and a recogniser that the test controls. */
export async function withSpeech(page: Page) {
  await page.addInitScript({ path: join(__dirname, 'speechStandIn.js') });
  const untilListening = () => page.waitForFunction('room.recogniser?.lang === "en-GB"');
  return {
    untilListening,
    /** Waits for the microphone, says one phrase, then pauses. */
    async say(phrase: string) {
      await untilListening();
      await page.evaluate(`room.recogniser.hear(${JSON.stringify(phrase)})`);
    },
    /** What the app has said since this was last called. */
    takeSpoken: () => page.evaluate<Utterance[]>('room.spoken.splice(0)'),
    overheard: () => page.evaluate<string[]>('room.overheard'),
    set: (changes: { slow?: boolean; denied?: boolean }) =>
      page.evaluate(`void Object.assign(room, ${JSON.stringify(changes)})`),
  };
}
