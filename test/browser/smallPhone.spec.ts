import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { expectAccessible } from './support/accessibility';
import { expect, ports, press, signIn, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

test('on a small phone, the tutor’s box shares a row with the main button until it is used', async ({
  page,
}) => {
  const learner = await createLearner(ports);
  await startPathway(ports, learner, 'food-safety');
  await signIn(page, learner);
  await press(page, 'Start session');
  const ask = page.getByRole('textbox', { name: /^Ask/ });
  const send = page.getByRole('button', { name: 'Send', exact: true });
  await expect(ask).toBeVisible();
  expect((await ask.boundingBox())?.x).toBeGreaterThan(160);
  await expectAccessible(page);

  await ask.fill('What is a hazard?');
  await expect(send).toBeInViewport();
  await press(page, 'Continue');
  await expect(ask).toHaveValue('What is a hazard?');
  await ask.clear();
  await press(page, 'Continue');
  await expect(send).toHaveCount(0);
});
