import { userRef } from '@stepwell/backend/core/documents';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { ensureCourse } from '@stepwell/backend/courses/ensureCourse';
import { outlineRef } from '@stepwell/backend/courses/store';
import { earn } from '@stepwell/backend/progress/earn';
import { readEach } from '@stepwell/backend/teams/store';
import type { InputOf } from '@stepwell/domain/core/callable';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { pathwaySchema } from '@stepwell/domain/pathways/pathway';
import type { AttemptEvent } from '@stepwell/domain/progress/event';
import type { Terms } from '@stepwell/domain/teams/assignment';
import { dashboardView, queueView, recordsView, standingsView, teamView } from '@stepwell/domain/teams/views';
import { randomUUID } from 'node:crypto';
import { beforeEach } from 'vitest';
import { seedCatalogue } from '../../dev/catalogue/seed';
import { builtInGoal } from '../../dev/seed/pathways';
import {
  assignedPathwayCourse,
  assignGoal,
  createTeam,
  FIRST_PAGE,
  takeLessons,
  teamCalls,
} from '../../dev/seed/teamCalls';
import { folderFileStore } from '../../dev/standIns/folderFileStore';
import { keyPointMarker } from '../../dev/standIns/keyPointMarker';
import { freshBackend } from './backend';

export const PORTFOLIO_ID = 'food-safety-hazard-survey';

/** A fresh backend whose food safety course is cut to its first module, so that it is quick to finish. */
export async function teamBackend(otherCourses: string[] = []) {
  const backend = freshBackend();
  const { db, now, clock, signUp } = backend;
  const ports = { db, now, author: null, marker: keyPointMarker, files: folderFileStore() };
  await seedCatalogue(db, ['food-safety', ...otherCourses]);
  const goal = await builtInGoal(ports, 'food-safety');
  const { outline } = await ensureCourse(ports, goal);
  await outlineRef(db, outline.id).update({ modules: outline.modules.slice(0, 1) });
  const calls = teamCalls(ports);

  const setTime = (time: string) => void (clock.time = Date.parse(time));
  beforeEach(() => setTime('2027-01-11T12:00Z'));

  /** A manager and their team, with a member for each name. */
  async function newTeam<const Names extends string[]>(...names: Names) {
    const members = (await Promise.all(names.map((name) => signUp(name)))) as {
      [Place in keyof Names]: Caller;
    };
    const team = await createTeam(ports, await signUp('Priya Nair'), 'Harbour Kitchen', members);
    const { teamId, manager } = team;

    async function assign(terms: Partial<Terms> = {}, assignmentId?: string) {
      const usual = { dueDate: '2027-06-30', renewMonths: null, extraProof: [], memberIds: null };
      const key = await assignGoal(ports, team, { ...goal, ...usual, ...terms }, assignmentId);
      const asked = { ...key, ...goal, ...usual, ...terms };
      const pathwayCourse = (member: Caller) => assignedPathwayCourse(ports, member, key);
      const dashboard = () => calls.read(manager, dashboardView, { view: 'dashboard', ...key });
      const table = (asked: Partial<InputOf<typeof standingsView>> = {}) =>
        calls.read(manager, standingsView, { view: 'standings', ...key, ...FIRST_PAGE, ...asked });

      async function finish(member: Caller, score?: number) {
        await takeLessons(ports, member, await pathwayCourse(member));
        await scoreInQuiz(member, score);
      }

      async function scoreInQuiz(member: Caller, score = 100) {
        const enrolled = await pathwayCourse(member);
        const event: AttemptEvent = {
          type: 'attempt',
          id: randomUUID(),
          at: now(),
          localDate: ukDateOf(now()),
          concepts: [],
          shownIds: [],
          conceptScores: {},
          attemptNumber: 1,
          score,
          passed: score >= 70,
          pathwayId: enrolled.pathway.id,
          assessmentId: enrolled.pathway.requiredAssessmentIds[0] ?? '',
          assessmentType: 'quiz',
        };
        await db.runTransaction((transaction) =>
          earn(ports, transaction, { uid: member.uid, event, pathwayCourse: enrolled }),
        );
      }

      /** Only the statuses that someone has. */
      const totals = async () =>
        Object.fromEntries(Object.entries((await dashboard()).totals).filter(([, count]) => count !== 0));
      return {
        key,
        asked,
        scoreInQuiz,
        pathwayCourse,
        dashboard,
        totals,
        table,
        rows: async () => (await table()).rows,
        finish,
      };
    }

    const queue = async () => (await calls.read(manager, queueView, { view: 'queue', teamId })).rows;
    async function signOff() {
      const decision = { approved: true, comment: '' };
      for (const { id: reviewId, attemptId } of await queue())
        await calls.change(manager, { action: 'decide', teamId, reviewId, attemptId, decision });
    }

    return {
      ...team,
      members,
      assign,
      queue,
      signOff,
      overview: () => calls.read(manager, teamView, { view: 'team', teamId }),
      records: async (search = '') =>
        (await calls.read(manager, recordsView, { view: 'records', teamId, search })).rows,
    };
  }

  const pathwaysOf = ({ uid }: Caller) =>
    readEach(pathwaySchema, userRef(db, uid).collection('pathways').orderBy('createdAt'));
  const roleOf = async ({ uid }: Caller) => (await userRef(db, uid).get()).get('role');

  return { ...backend, ...calls, ports, goal, courseId: outline.id, setTime, newTeam, pathwaysOf, roleOf };
}
