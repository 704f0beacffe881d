import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { DECLARED_SKILLS_PATH, MAX_PAST_JOBS } from '@stepwell/domain/profile/declaredSkills';
import { beforeEach, it } from 'vitest';
import { freshRules } from '../support/rules';

const PATH = `users/sam/${DECLARED_SKILLS_PATH}`;

const { as, seed } = await freshRules();
const save = (uid: string | null, pastJobs: unknown) => as(uid).doc(PATH).set({ pastJobs }, { merge: true });
const jobs = (length: number) => Array.from({ length }, (_, place) => `job-${place}_title`);

beforeEach(() => seed({ 'users/sam': { v: 1 }, 'users/kim': { v: 1 }, [PATH]: { v: 1, held: {} } }));

it('lets only the learner list their past jobs', async () => {
  await assertFails(save('kim', jobs(1)));
  await assertFails(save(null, jobs(1)));
  await assertSucceeds(save('sam', jobs(MAX_PAST_JOBS)));
  await assertSucceeds(save('sam', []));
});

it('refuses too many past jobs, and anything but a list of ids', async () => {
  await assertFails(save('sam', jobs(MAX_PAST_JOBS + 1)));
  await assertFails(save('sam', ['chef/cook']));
  await assertFails(save('sam', 'chef'));
});
