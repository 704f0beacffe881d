import { ownRef, userRef } from '@stepwell/backend/core/documents';
import { conceptsOf, lessonsIn } from '@stepwell/domain/courses/outline';
import { DECLARED_SKILLS_PATH } from '@stepwell/domain/profile/declaredSkills';
import { submitAttempt } from '../../dev/seed/attempts';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { loadCourse } from '../../scripts/content/loadCourse';
import { expectAccessible } from './support/accessibility';
import { expect, openFromMenu, ports, press, setSettings, shown, signIn, test } from './support/fixtures';
import { gate, results, searchFor, watchCalls } from './support/goals';
import { BIOLOGY } from './support/selfStudy';

const GOAL_WITH_NO_COURSE = `/goals/qualification/${BIOLOGY.goalRef}`;
/** It has no course, and has a next level. */
const GCSE_BIOLOGY = '/goals/qualification/60187529';

test('Acceptance 2: searching for a qualification finds it, and opening it shows its skills and a gap analysis', async ({
  page,
}) => {
  const learner = await createLearner(ports);
  // A quiz passed on the way to the job shows skills that the qualification needs too.
  const pathwayCourse = await startPathway(ports, learner, { goalType: 'job', goalRef: 'adult-care-worker' });
  const [passed, next] = pathwayCourse.outline.modules;
  const [quizId] = pathwayCourse.pathway.requiredAssessmentIds;
  const ticked = next?.concepts[0];
  if (!passed || !ticked || !quizId) throw new Error('The course needs two modules and a quiz.');
  await submitAttempt(ports, learner, pathwayCourse, quizId);
  const shownCount = passed.concepts.length;
  const skillCount = conceptsOf(pathwayCourse.outline).length;

  await signIn(page, learner);
  await openFromMenu(page, 'Find a goal');
  await searchFor(page, 'Preparing to Work in Adult Social Care');
  await results(page, /^Preparing to Work in Adult Social Care/).click();

  await expect(shown(page, 'Level 2 · like GCSE grades 4 to 9')).toBeVisible();
  await expect(shown(page, 'It does not award it.')).toBeVisible();
  await expect(shown(page, `You already have ${shownCount} of ${skillCount} skills`)).toBeVisible();
  await expect(shown(page, /^Shown$/)).toHaveCount(shownCount);
  await page.getByRole('button', { name: next.title }).click();
  await page.getByRole('checkbox', { name: `${ticked.label}. To learn` }).click();
  await expect(page.getByRole('checkbox', { name: `${ticked.label}. You said` })).toBeChecked();
  await expect(shown(page, `You already have ${shownCount + 1} of ${skillCount} skills`)).toBeVisible();
  const stored = ownRef(ports.db, learner.uid, DECLARED_SKILLS_PATH);
  await expect.poll(async () => (await stored.get()).get('held')).toEqual({ [ticked.id]: true });
  await expectAccessible(page);

  await press(page, `About this skill: ${ticked.label}`);
  await press(page, /^Adult care worker\. Job/);
  await press(page, 'Open my pathway');
  await expect(page).toHaveURL(/\/pathway$/);
});

test('three taps after typing, with no model call, today’s session is on Home', async ({ page }) => {
  const learner = await createLearner(ports);
  await signIn(page, learner);
  const preparations = watchCalls(page, 'prepareCourse');
  await press(page, 'Find a goal');
  await searchFor(page, 'food hygiene');

  await results(page, /^Food Safety in Catering/).click();
  await press(page, 'Make this my goal');
  await press(page, 'Start my pathway');

  await expect(shown(page, /^Today · \d+ minutes/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
  const pathways = userRef(ports.db, learner.uid).collection('pathways');
  await expect
    .poll(async () => (await pathways.get()).docs.map((pathway) => pathway.get('status')))
    .toEqual(['active']);
  expect(preparations.map(({ draftSkills }) => draftSkills)).toEqual([false]);
});

test('a career changer confirms a past job’s skills, which count towards the jobs close to them', async ({
  page,
}) => {
  const learner = await createLearner(ports, { profile: { careerGoal: 'adult care worker' } });
  await signIn(page, learner);
  await press(page, 'Find a goal');
  await press(page, 'Add my past jobs');
  await searchFor(page, 'retail assistant');
  await results(page, /^Retail assistant/).click();
  await press(page, 'Tick all 12: essential skills');
  await page.getByRole('checkbox', { name: 'Take payments. You said' }).click();
  await press(page, 'See jobs close to me');

  await expect(shown(page, '11 of 12 skills confirmed')).toBeVisible();
  await expect(shown(page, 'What you already bring')).toBeVisible();
  for (const kind of ['Steps up', 'Sideways moves', 'Fresh starts'])
    await expect(page.getByRole('heading', { name: kind })).toBeVisible();
  const moves = page.getByRole('button', { name: /£.*away\. You can already/ });
  await expect(moves.filter({ hasText: 'Customer service adviser' })).toBeVisible();
  await expect(moves.filter({ hasText: /Sales assistant|Butcher/ })).toHaveCount(0);
  const brought = await shown(page, /^You bring \d+ of/)
    .first()
    .innerText();
  await expectAccessible(page);
  const stored = ownRef(ports.db, learner.uid, DECLARED_SKILLS_PATH);
  await expect
    .poll(async () => (await stored.get()).get('pastJobs'))
    .toEqual([expect.stringMatching(/^retail-assistant/)]);

  await moves.first().click();
  await expect(page.getByRole('button', { name: 'Make this my goal' })).toBeVisible();
  await expect(shown(page, brought.replace('bring', 'already have'))).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Remove Retail assistant');
  await press(page, /^Adult care worker\. Job/);
  await expect(shown(page, 'A first course for this job')).toBeVisible();
});

test('two goals are compared at the pace of the learner’s own plan', async ({ page }) => {
  const learner = await createLearner(ports);
  await startPathway(ports, learner, 'team-leading', { weekdays: [2], sessionMinutes: 20 });
  await signIn(page, learner, '/goals/qualification/50051866');
  await press(page, 'Compare');
  await searchFor(page, 'functional skills maths level 2');
  await results(page, /^Functional Skills Mathematics.*Level 2.*Course ready/).click();

  const figure = (name: string) => page.getByRole('group', { name });
  await expect(figure('Level: Food Safety in Catering. Level 2')).toBeVisible();
  await expect(figure('Guided hours: Functional Skills Mathematics')).toContainText('typical');
  const [food, maths] = ['food-safety', 'functional-maths'].map((slug) => loadCourse(slug).outline);
  await expect(
    figure(`Your gap: Food Safety in Catering. ${conceptsOf(food).length} to learn`),
  ).toContainText('Smaller gap');
  // Lessons of 5 minutes, at 20 minutes a week.
  const weeks = (outline) => Math.ceil(lessonsIn(outline).length / 4);
  await expect(figure(`At your pace: Food Safety in Catering. ${weeks(food)} weeks`)).toContainText('Sooner');
  await expect(figure(`At your pace: Functional Skills Mathematics. ${weeks(maths)} weeks`)).toBeVisible();
  await expectAccessible(page);
});

test('a goal with no skills leads elsewhere, until its drafted list arrives', async ({ page }) => {
  // Every starter goal has skills, so these replies hide them until the draft is let through.
  const draft = gate();
  let drafted = false;
  await page.route(/\/(readCatalogue|prepareCourse)$/, async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    if (route.request().postDataJSON().data.draftSkills) {
      await draft.opened;
      result.drafted = drafted = true;
    }
    if (!drafted && result.goal)
      Object.assign(result.goal, { basis: 'none', skills: [], nearest: result.goal.nextLevel });
    if (!drafted && result.outline) result.outline = null;
    await route.fulfill({ response, json: { result } });
  });
  await signIn(page, await createLearner(ports), GCSE_BIOLOGY);

  await expect(shown(page, 'AI is drafting a list of skills')).toBeVisible();
  await expect(shown(page, 'Nearest goals with skills')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Make this my goal' })).toBeHidden();
  await expectAccessible(page);
  draft.open();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Make this my goal' })).toBeVisible();
  await expect(shown(page, 'AI is drafting a list of skills')).toBeHidden();
});

test('"Make this my goal" wraps and grows at 320 px with 200% text in the readable font', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setSettings(page, { textScale: 2, theme: 'light' });
  const learner = await createLearner(ports, { profile: { adjustments: { readableText: true } } });
  await signIn(page, learner, GOAL_WITH_NO_COURSE);
  await expect(shown(page, 'typical guided hours')).toBeVisible();
  await expect(shown(page, 'No lessons yet')).toBeVisible();

  const button = page.getByRole('button', { name: 'Make this my goal' });
  const label = button.getByText('Make this my goal');
  await expect(label).toHaveCSS('font-size', '32px');
  await expect(label).toHaveCSS('font-family', /Lexend/);
  await expect(label).toBeInViewport({ ratio: 1 });
  expect((await button.boundingBox())?.height).toBeGreaterThan(100);
  await expectAccessible(page);

  await page.goto('/goals/qualification/60146084');
  await press(page, /^Choose from \d+ versions/);
  await page.getByRole('radio', { name: /Pearson/ }).click();
  await expect(page).not.toHaveURL(/60146084/);
  await button.click();
  await expect(page.getByRole('button', { name: 'Start my pathway' })).toBeVisible();
});
