import type { Caller } from '@stepwell/backend/core/endpoint';
import type { Ports } from '@stepwell/backend/ports';
import { addDays, DAY_MS, HOUR_MS } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { disputeAttempt, submitAttempt } from './attempts';
import { createLearner } from './learners';
import { builtInGoal } from './pathways';
import { reviseFor } from './study';
import { assignedPathwayCourse, assignGoal, createTeam, takeLessons, teamCalls } from './teamCalls';
import { seedInduction } from './teamInduction';
import { CLEAN_START, DISPUTE, HAZARD_SURVEY, SANDWICH_SHOP, type SampleWork } from './teamWork';

export const MANAGER_EMAIL = 'manager@example.test';

interface Story {
  name: string;
  /** Both in days before today. */
  joined: number;
  worked?: number;
  /** Every lesson, unless this says fewer. */
  sessions?: number;
  /** For each quiz in turn, the share right at each try. */
  quizzes?: number[][];
  handsIn?: SampleWork;
  leads?: boolean;
}

const FOUNDED = 380;

/** Food safety was due 350 days ago and lasts a year, so the first passes are now running out. */
const KITCHEN: Story[] = [
  { name: 'Aisha Rahman', joined: FOUNDED, worked: 352, quizzes: [[1], [0.9], [0.8], [0.9]], leads: true },
  { name: 'Callum Reid', joined: 200, worked: 181, quizzes: [[0.9], [0.8], [0.5, 0.8], [0.8]] },
  { name: 'Mei Lin Chen', joined: 120, worked: 104, quizzes: [[1], [1], [0.9], [1]], leads: true },
  { name: 'Siân O’Neill', joined: 90, worked: 57, quizzes: [[0.9], [0.6, 0.9], [0.8], [0.8]] },
  { name: 'Tomasz Nowak', joined: 30, worked: 9, quizzes: [[0.9], [0.9], [0.8], [0.9]] },
  {
    name: 'Grace Adeyemi',
    joined: 20,
    worked: 3,
    sessions: 4,
    quizzes: [[0.9], [0.8]],
    handsIn: CLEAN_START,
  },
  {
    name: 'Dev Patel',
    joined: 15,
    worked: 2,
    sessions: 2,
    quizzes: [[0.8]],
    handsIn: HAZARD_SURVEY,
  },
  { name: 'Lucía Ortega', joined: 9, worked: 1, sessions: 1, handsIn: SANDWICH_SHOP },
  { name: 'Ben Whitlock', joined: 34, worked: 22, sessions: 1, quizzes: [[0.5, 0.6, 0.65]] },
  { name: 'Yusuf Demir', joined: 2 },
];

/** A year in the life of a kitchen, played through the real handlers with the clock turned back. */
export async function seedKitchenTeam(ports: Ports, manager: Caller, emailDomain = 'example.test') {
  const daysAgo = (days: number): Ports => ({ ...ports, now: () => ports.now() - days * DAY_MS });
  const inDays = (days: number) => addDays(ukDateOf(ports.now()), days);
  const [foodSafety, teamLeading] = await Promise.all([
    builtInGoal(ports, 'food-safety'),
    builtInGoal(ports, 'team-leading'),
  ]);
  const team = await createTeam(daysAgo(FOUNDED), manager, 'Harbour Kitchen');
  const assigned = await assignGoal(daysAgo(FOUNDED), team, {
    ...foodSafety,
    dueDate: inDays(-350),
    renewMonths: 12,
  });

  const memberIds: string[] = [];
  // One at a time, because on a busy machine their transactions time out on the emulator's locks.
  for (const story of KITCHEN) {
    const { name, joined, worked, leads } = story;
    const email = `${name
      .normalize('NFD')
      .replace(/ .*|[^A-Za-z]/g, '')
      .toLowerCase()}@${emailDomain}`;
    const member = await createLearner(daysAgo(joined), { name, email });
    await teamCalls(daysAgo(joined)).join(member, team.code);
    if (worked) await play(daysAgo(worked), member, assigned, story);
    if (leads) memberIds.push(member.uid);
  }
  await assignGoal(ports, team, { ...teamLeading, dueDate: inDays(56), memberIds });
  return { ...team, ...assigned };
}

async function play(
  ports: Ports,
  member: Caller,
  assigned: { teamId: string; assignmentId: string },
  story: Story,
) {
  const pathwayCourse = await assignedPathwayCourse(ports, member, assigned);
  await takeLessons(ports, member, pathwayCourse, story.sessions);
  for (const [index, quizId] of pathwayCourse.pathway.requiredAssessmentIds.entries()) {
    for (const [tries, shareRight] of (story.quizzes?.[index] ?? []).entries()) {
      const later = { ...ports, now: () => ports.now() + tries * HOUR_MS };
      if (tries > 0) await reviseFor(later, member, pathwayCourse, quizId);
      await submitAttempt(later, member, pathwayCourse, quizId, { shareRight });
    }
  }
  if (!story.handsIn) return;
  const { assessmentId, texts } = story.handsIn;
  const attempt = await submitAttempt(ports, member, pathwayCourse, assessmentId, { texts });
  if (attempt.status !== 'needsReview') await disputeAttempt(ports, member, attempt, DISPUTE);
}

export async function seedSampleTeam(ports: Ports): Promise<void> {
  const manager = await createLearner(ports, { name: 'Priya Nair', email: MANAGER_EMAIL });
  await seedInduction(ports, await seedKitchenTeam(ports, manager));
}
