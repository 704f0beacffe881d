import type { Page } from '@playwright/test';
import { getCourseParts } from '@stepwell/domain/courses/callables';
import type { CoursePart } from '@stepwell/domain/courses/part';
import type { Profile } from '@stepwell/domain/profile/profile';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { expectAccessible } from './support/accessibility';
import { expect, ports, press, setSettings, shown, signIn, test } from './support/fixtures';
import { thisStep } from './support/session';

const TEXT = [
  '**Volume** is 2*3*4 = 24',
  'Try parts (a), (b) and (c)',
  '> 5--3 and <b>x</b>',
  '![plan](/plan.png)',
];
const LONG_OPTION =
  'Tell your supervisor straight away, then disinfect the contaminated work surface thoroughly';

/** Opens a lesson whose text and questions are these, by changing them on their way to this one browser. */
async function openLesson(page: Page, questions: object[], profile: Partial<Profile>) {
  const explanation = {
    type: 'explanation',
    heading: 'Volume',
    text: TEXT.join('\n\n'),
    plain: TEXT,
    anotherWay: 'Count.',
  };
  const blocks = [explanation, { type: 'question' }, { type: 'recap', points: ['Multiply.'] }];
  const shared = { difficulty: 1, explanation: 'Because.', hints: ['One.', 'Two.', 'Three.'] };
  function rewritten(part: CoursePart) {
    if (part.kind === 'lesson') return { ...part, lesson: { ...part.lesson, blocks } };
    const conceptId = part.kind === 'bank' && part.questions[0]?.conceptId;
    return {
      ...part,
      templates: [],
      questions: questions.map((own, place) => ({ ...shared, conceptId, id: `q${place}`, ...own })),
    };
  }
  await page.route(`**/${getCourseParts.name}`, async (route) => {
    const response = await route.fetch();
    const { parts } = getCourseParts.output.parse((await response.json()).result);
    await route.fulfill({ response, json: { result: { parts: parts.map(rewritten) } } });
  });

  const caller = await createLearner(ports, { profile });
  await startPathway(ports, caller, 'functional-maths', { sessionMinutes: 5 });
  await signIn(page, caller);
  await press(page, 'Start session');
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('maths shows as written, and dyscalculia support adds pictures and a calculator', async ({ page }) => {
  const diagram = { kind: 'numberLine', title: 'Below zero', from: -5, to: 0, step: 1 };
  const scaffold = { diagram, steps: ['Find −5.', 'Go halfway to 0.'] };
  const questions = [
    { type: 'number', prompt: 'What is half of −5?', answer: -2.5, scaffold },
    { type: 'number', prompt: 'Write three quarters.', answer: 0.75, noCalculator: true },
  ];
  await openLesson(page, questions, { supportNeeds: ['dyscalculia'], adjustments: { stepByStep: false } });

  await expect(thisStep(page)).toContainText(['Volume is 2*3*4 = 24', ...TEXT.slice(1, 3)].join(''));
  await expect(
    thisStep(page)
      .locator('span', { hasText: /^Volume$/ })
      .last(),
  ).toHaveCSS('font-family', /SemiBold/);
  await expect(thisStep(page).locator('img, b, a')).toHaveCount(0);
  await press(page, 'Continue');

  const box = page.getByRole('textbox', { name: 'Your answer' });
  await expect(page.getByRole('img', { name: /A number line from −5 to 0/ })).toBeVisible();
  await press(page, 'Show the next step');
  await expect(shown(page, 'Go halfway to 0.')).toBeVisible();
  await press(page, 'Calculator');
  for (const name of ['Minus', '5', 'Divide', '2', 'Use as my answer'])
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(box).toHaveValue('−2.5');

  await box.fill('3x');
  await press(page, 'Check');
  await expect(shown(page, /^Type a number/)).toBeVisible();
  await expect(shown(page, 'Not quite')).toBeHidden();
  for (const key of ['Backspace', 'Backspace', 'Minus sign', '2', 'Decimal point', '5'])
    await press(page, key);
  await press(page, 'Check');
  await expect(thisStep(page)).toContainText('That is right');
  await press(page, 'Continue');

  await box.fill('3');
  await expect(page.getByRole('button', { name: 'Calculator' })).toBeHidden();
  await press(page, 'Fraction bar');
  await press(page, '4');
  await box.press('Enter');
  await expect(thisStep(page)).toContainText('That is right');
});

test('a 90-character option wraps at 320 px and 200% text, and a mistake in it can be reported', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setSettings(page, { textScale: 2 });
  const options = [
    { text: LONG_OPTION, right: true },
    { text: 'Carry on', feedback: 'No.' },
  ];
  await openLesson(page, [{ type: 'chooseOne', prompt: 'What next?', options }], {
    adjustments: { readableText: true },
  });
  await press(page, 'Continue');
  await page.getByRole('radio', { name: LONG_OPTION }).click();
  await expectAccessible(page);

  await press(page, 'Report a mistake');
  await press(page, 'Send report');
  await expect(shown(page, 'Tell us what is wrong.')).toBeVisible();
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('Both could be right.');
  const sent = page.waitForRequest('**/reportMistake');
  await press(page, 'Send report');
  expect((await sent).postDataJSON().data).toMatchObject({
    part: { kind: 'bank' },
    questionId: 'q0',
    note: 'Both could be right.',
  });
});
