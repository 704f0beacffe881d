import { modelMarker } from '@stepwell/backend/assessments/modelMarker';
import { chatCompletion } from '@stepwell/backend/model/chatCompletion';
import { submitAttempt } from '../../dev/seed/attempts';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { startModelServer } from '../support/modelServer';
import { expectAccessible } from './support/accessibility';
import { assessmentUrl, decide, markMyself, storedAttempts } from './support/assessments';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';

test('Promise: a dangerous answer is quoted, called unsafe and corrected, and passes under no marker', async ({
  page,
}) => {
  const assessmentId = 'food-safety-birthday-table';
  const sam = await createLearner(ports, { profile: { aiConsent: true } });
  const food = await startPathway(ports, sam, 'food-safety');
  const quotes = {
    flatbread: 'Read the label',
    plate: 'Make a new meal',
    sheet: 'Check the fridge',
    emergency: 'Use her pen',
  };
  const mistakes = [{ quote: 'not bother 999', id: 'emergency-m1', unsafe: true, follows: 'Harm.' }];
  const criteria = Object.entries(quotes).map(([id, quote]) => ({
    id,
    marks: 2,
    quotes: [quote],
    ...(id === 'emergency' && { mistakes }),
  }));
  const server = await startModelServer();
  server.respondWith(() => ({ json: { criteria, confidence: 0.9 } }));
  const texts = [`${Object.values(quotes).join('. ')} and not bother 999.`];
  // Playwright does not compile a file that is first met in `import()`, as the adapter's is.
  const model = { ...server.model, reply: (prompt) => chatCompletion(server.settings, prompt, {}) };
  await submitAttempt({ ...ports, marker: modelMarker(model) }, sam, food, assessmentId, { texts });
  await server.close();

  async function expectCorrected(quote: string) {
    await expect(page.getByRole('progressbar', { name: 'Your score' })).toHaveText('75%');
    for (const words of [
      /^Not passed yet$/,
      /^This is not safe$/,
      quote,
      /Without an ambulance, Leila could die/,
      /I would call 999 and say/,
    ])
      await expect(shown(page, words)).toBeVisible();
    await expect(shown(page, 'Good judgement')).toHaveCount(0);
  }
  await signIn(page, sam, assessmentUrl(food.pathway, assessmentId));
  await press(page, /^Not passed yet/);
  await expectCorrected('“not bother 999”');
  await expectAccessible(page);

  // The server that the app calls has no model, so a query ends in self-marking.
  await press(page, 'I think this mark is wrong');
  await press(page, 'Query the mark');
  await markMyself(page, /^Do not call 999/);
  await expectCorrected('“Do not call 999, or wait to see if she improves.”');
  await expect.poll(() => storedAttempts(sam)).toMatchObject([{ status: 'failed', mark: { kind: 'self' } }]);
});

test('a scenario in stages follows each choice, and is marked offline and again by the server', async ({
  page,
  context,
}) => {
  const sam = await createLearner(ports);
  const { pathway } = await startPathway(ports, sam, 'adult-care');
  await signIn(page, sam, assessmentUrl(pathway, 'adult-care-tea-time-visit'));
  await press(page, 'Start scenario');
  await decide(page, /^Explain the risk/, 'Carry on');
  await decide(page, /^Take both her hands/);
  await expect(shown(page, /Her legs give way/)).toBeVisible();
  await page.reload();
  await press(page, 'Carry on');

  await context.setOffline(true);
  await decide(page, /^Call 999/, 'Carry on');
  await decide(page, /^Tell the office/, 'See my result');
  await expect(page.getByRole('progressbar', { name: 'Your score' })).toHaveText('75%');
  await expect(shown(page, /^You cannot pass with an unsafe choice, whatever/)).toBeVisible();
  await expect(shown(page, /^Ask her to stay seated/)).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => storedAttempts(sam)).toMatchObject([{ status: 'failed', score: 75 }]);
});
