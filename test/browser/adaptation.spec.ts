import { progressRefs } from '@stepwell/backend/progress/records';
import { createLearner } from '../../dev/seed/learners';
import { builtInGoal, startPathway } from '../../dev/seed/pathways';
import { expectAccessible } from './support/accessibility';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { takeSkillsCheck } from './support/placement';
import { thisStep } from './support/session';
import { expectStoredProfile, pick, studyBestWithExamples } from './support/profile';

test('How I learn gives evidence and a switch for each change, and the server honours a reset', async ({
  page,
}) => {
  const learner = await createLearner(ports, { profile: { supportNeeds: ['adhd'], careerGoal: 'Chef' } });
  await studyBestWithExamples(learner);
  const switchFor = (words: RegExp) => page.getByRole('switch', { name: words });
  const examples = switchFor(
    /^Worked examples first. You got \d+ of \d+ right after an example, and 0 of \d+ without/,
  );

  await signIn(page, learner, '/how-i-learn');
  await expect(examples).toBeChecked();
  await expect(switchFor(/^Small rewards. You asked for ADHD support/)).toBeChecked();
  await expectAccessible(page);
  await pick(page, 'switch', 'Small rewards');
  await expect(switchFor(/^Small rewards.* You switched this off/)).not.toBeChecked();

  await press(page, 'Support. ADHD');
  await pick(page, 'checkbox', 'None of these');
  await press(page, 'Save');
  await expectStoredProfile(learner, {
    supportNeeds: [],
    supportConsentAt: null,
    adjustments: { smallRewards: false },
  });

  await press(page, 'Play an extra round');
  await press(page, /^Numbers/);
  for (const wrongAnswer of ['16', '75', '21']) {
    await pick(page, 'radio', wrongAnswer);
    await press(page, 'Next');
  }
  await press(page, 'Done');
  await expect(switchFor(/^Numbers as pictures. You got 0 of 3 number puzzles right/)).toBeChecked();
  await expect(switchFor(/^10-minute sessions/)).toBeHidden();

  await press(page, /^Forget what Stepwell noticed/);
  await press(page, 'Forget it');
  await expect(switchFor(/./)).toHaveText([/Small rewards/, /Links to work/]);
  const summary = progressRefs(ports.db, learner.uid).summary;
  await expect
    .poll(async () => (await summary.get()).get('learner.patterns'))
    .toEqual({ tallies: {}, found: [] });

  await press(page, /^Reset my profile/);
  await press(page, 'Reset and start again');
  await expect(shown(page, 'How do you like to take in something new?')).toBeVisible();
  await expectStoredProfile(learner, { careerGoal: '', puzzleAnswers: {}, discoverFinished: false });
});

test('the skills check resumes after a reload, marks skills as shown and shortens the pathway', async ({
  page,
}) => {
  const learner = await createLearner(ports);
  const { goalType, goalRef } = await builtInGoal(ports, 'food-safety');
  const knownIds = ['food-safety-hazards', 'food-safety-bacteria'];

  await signIn(page, learner, `/goals/${goalType}/${goalRef}`);
  await press(page, 'Take the skills check');
  await takeSkillsCheck(page, 'food-safety', knownIds, async (number) => {
    if (number === 1) await expectAccessible(page);
    if (number === 2) await page.reload();
  });
  await expect(shown(page, 'You can leave out 4 lessons.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Done');
  await expect.poll(async () => (await progressRefs(ports.db, learner.uid).concepts.get()).size).toBe(2);

  await page.goto(`/goals/${goalType}/${goalRef}`);
  await expect(shown(page, /2 of 14 skills/)).toBeVisible();
  const { pathway } = await startPathway(ports, learner, 'food-safety');
  expect(pathway.heldConceptIds).toEqual(knownIds);
});

test('a module opens with its own check for someone who did well in the first', async ({ page }) => {
  const learner = await createLearner(ports);
  const { pathway, outline } = await startPathway(ports, learner, 'food-safety');
  const [first, second] = outline.modules.map(({ id, concepts }) => ({
    id,
    ids: concepts.map((concept) => concept.id),
  }));
  await signIn(page, learner, `/skills-check/${outline.id}?pathwayId=${pathway.id}&moduleId=${second.id}`);
  const earlier = await takeSkillsCheck(page, 'food-safety', second.ids, undefined, { onlyIds: second.ids });
  await expect(shown(page, /You showed/)).toBeVisible();

  await page.goto(`/session/${pathway.id}`);
  await expect(shown(page, 'Do you know some of this already?')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Check what I know');
  await takeSkillsCheck(page, 'food-safety', first.ids.slice(0, 1), undefined, {
    earlier,
    onlyIds: first.ids,
  });
  await press(page, 'Start my session');
  await expect(thisStep(page)).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    outline.modules[0].concepts[1].lessons[0].title,
  );
});
