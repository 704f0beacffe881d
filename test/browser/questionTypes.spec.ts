import { rightResponse } from '@stepwell/domain/questions/score';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { createLearner } from '../../dev/seed/learners';
import { gesturesFor } from '../support/gestures';
import { EXAMPLES } from '../support/questionExamples';
import { playEvery } from './support/everyQuestion';
import { expect, ports, press, setSettings, test } from './support/fixtures';
import { pressByKey } from './support/keys';
import { thisStep } from './support/session';

test('every type of question can be answered by keyboard, at 320 px and 200% text', async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 640 });
  await setSettings(page, { textScale: 2, theme: 'light' });
  await playEvery(page, await createLearner(ports), EXAMPLES, async (question) => {
    for (const { role, name, text, within } of gesturesFor(
      showQuestion(question, ''),
      rightResponse(question),
    )) {
      const control = (within ? page.getByRole('group', { name: within }) : page).getByRole(role, {
        name,
        exact: true,
      });
      await (text === undefined ? pressByKey(control, 'Space') : control.fill(text));
    }
    expect(await thisStep(page).evaluate((step) => step.scrollWidth - step.clientWidth)).toBeLessThanOrEqual(
      1,
    );
    await press(page, 'Check');
    await expect(thisStep(page)).toContainText('That is right');
  });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  /** Where to tap each drawing, as shares of its width and height. */
  const TAPS = {
    numberLine: [[0.575, 0.5]],
    scale: [[0.5, 0.38]],
    shade: [0.1, 0.4, 0.6].flatMap((x) => [0.2, 0.8].map((y) => [x, y])),
    barChart: [
      [0.25, 0.425],
      [0.55, 0.655],
      [0.85, 0.27],
    ],
  };

  test('a drawing is answered by tapping it', async ({ page }) => {
    const questions = EXAMPLES.filter(({ type }) => type in TAPS);
    await playEvery(page, await createLearner(ports), questions, async ({ type }) => {
      const drawing = thisStep(page).getByRole('img', { name: /numbered|shaded|chart with/ });
      for (const [x, y] of TAPS[type]) {
        await drawing.tap({ trial: true });
        const { width, height } = await drawing.boundingBox();
        await drawing.tap({ position: { x: x * width, y: y * height } });
      }
      await press(page, 'Check');
      await expect(thisStep(page)).toContainText('That is right');
    });
  });
});
