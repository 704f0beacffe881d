import type { Ports } from '@stepwell/backend/ports';
import { addDays, localDateOf } from '@stepwell/domain/core/dates';
import { emulatorAdmin } from '../emulators/admin';
import { devPorts } from '../functions/ports';
import { selfMarkAttempt, submitAttempt } from './attempts';
import { createLearner } from './learners';
import { startPathway } from './pathways';
import { study } from './study';
import { MANAGER_EMAIL, seedSampleTeam } from './team';
import { ASSESSOR_EMAIL, seedSampleAssessor } from './teamStaff';

const LEARNER_EMAIL = 'learner@example.test';

/** By how many days ago: each assessment, and the share that was right. */
const ATTEMPTS: Record<number, [string, number][]> = {
  17: [['foundations-quiz', 0.6]],
  14: [
    ['foundations-quiz', 0.9],
    ['sandwich-shop', 1],
  ],
  7: [['clean-kitchen-quiz', 0.85]],
  4: [['hazard-survey', 1]],
};

async function seedSampleLearner(ports: Ports): Promise<void> {
  const daysAgo = (days: number) => addDays(localDateOf(new Date()), -days);
  const maya = await createLearner(ports, {
    name: 'Maya Okafor',
    email: LEARNER_EMAIL,
    profile: { preferences: ['visual', 'handsOn'], careerGoal: 'Chef' },
  });
  const maths = await startPathway(ports, maya, 'functional-maths', {
    characterId: 'coach',
    startDate: daysAgo(14),
    weekdays: [2, 6],
  });
  const food = await startPathway(ports, maya, 'food-safety', {
    characterId: 'builder',
    startDate: daysAgo(21),
  });
  for (const days of [21, 19, 17, 14, 13, 12, 10, 9, 7, 6, 4, 3, 2, 1]) {
    await study(ports, maya, [13, 9, 6, 3, 2].includes(days) ? maths : food, [daysAgo(days)]);
    for (const [assessment, shareRight] of ATTEMPTS[days] ?? []) {
      const attempt = await submitAttempt(ports, maya, food, `food-safety-${assessment}`, {
        shareRight,
        localDate: daysAgo(days),
      });
      await selfMarkAttempt(ports, maya, attempt);
    }
  }
}

/** Each list is made in order, because an account can depend on the one before it. */
const SAMPLES = [
  [{ email: LEARNER_EMAIL, about: 'three weeks into Food Safety in Catering', seed: seedSampleLearner }],
  [
    { email: MANAGER_EMAIL, about: 'runs a kitchen team, with work to review', seed: seedSampleTeam },
    { email: ASSESSOR_EMAIL, about: 'observes and signs off in that team', seed: seedSampleAssessor },
  ],
];
export const SAMPLE_LOGINS = SAMPLES.flat();

/** Adds the sample accounts, and leaves whatever is there already. */
export async function seedWhatIsMissing(): Promise<void> {
  // No environment, so that making the samples never calls a paid model.
  const ports = devPorts(emulatorAdmin().app, {});
  await Promise.all(
    SAMPLES.map(async (logins) => {
      for (const { email, seed } of logins) {
        const { users } = await ports.auth.getUsers([{ email }]);
        if (users.length === 0) await seed(ports);
      }
    }),
  );
}
