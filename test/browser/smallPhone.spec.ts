import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { expectAccessible } from './support/accessibility';
import { expect, ports, press, signIn, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

test('on a small phone, the tools share a row with the main button, and the chat keeps what was typed', async ({
  page,
}) => {
  const learner = await createLearner(ports);
  await startPathway(ports, learner, 'food-safety');
  await signIn(page, learner);
  await press(page, 'Start session');
  const ask = page.getByRole('textbox', { name: /^Ask/ });
  const send = page.getByRole('button', { name: 'Send', exact: true });
  expect((await page.getByRole('button', { name: 'Continue' }).boundingBox())?.x).toBeGreaterThan(160);
  await expectAccessible(page);

  await press(page, 'Chat with Navigator');
  await ask.fill('What is a hazard?');
  await expect(send).toBeInViewport();
  await press(page, 'Continue');
  await expect(ask).toHaveValue('What is a hazard?');
  await ask.clear();
  await press(page, 'Continue');
  await expect(send).toHaveCount(0);
});
