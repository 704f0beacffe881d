import type { Entry, Framework, Price } from '../careers/framework';
import type { Guide, Way } from '../careers/guide';
import type { LocalDate } from '../core/dates';
import type { Marks } from './marks';
import type { StartingPoint } from './startingPoint';
import type { Step } from './steps';

export interface RouteContext {
  framework: Framework;
  /** At least the `guidesBefore` the job. */
  guides: readonly Guide[];
  /** The folders of the built-in courses that exist. */
  courses: ReadonlySet<string>;
  start: StartingPoint;
  marks: Marks;
  /** The guides of jobs that the learner has done. */
  pastJobs: readonly string[];
  today: LocalDate;
}

/** One job on the way to the goal, or the goal itself. */
export interface Leg {
  guide: Guide;
  way: Way;
}

/** `implied` follows from something later being done. `assumed` is a guess, which a screen must show as one. */
export type DoneBy = 'said' | 'ticked' | 'result' | 'studied' | 'implied' | 'assumed';

export interface LearnerStep extends Step {
  doneBy: DoneBy | null;
}

export interface TimedStep extends LearnerStep {
  /** Months from today until this and everything before it is finished. */
  byMonth: number;
  /** The youngest that the learner can be when it starts, in years. */
  ageAtStart: number;
}

export interface Milestone extends TimedStep {
  /** `selfStudy` is the job's own skills, where no built-in course teaches them. */
  status: 'done' | 'here' | 'selfStudy' | 'elsewhere';
  /** The folder of the built-in course that teaches it. */
  course: string | null;
  need: 'law' | 'usual' | null;
  price: (Price & { link: string | null }) | null;
  /** Why the government will not pay for this apprenticeship. */
  unfunded: string | null;
}

export interface Route {
  wayId: string;
  kind: Way['kind'];
  name: string;
  note: string | null;
  uncommon: boolean;
  entry: Entry;
  /** In order. The last is the job. */
  milestones: Milestone[];
  /** From today to the job. Preparation adds nothing, and steps that can overlap do. */
  months: number;
  unpaidMonths: number;
  /** `spare` has no pay, but fits around a job. */
  earning: 'paid' | 'partly' | 'spare' | 'unpaid';
  cost: string;
  /** It rests on an answer that was skipped, unknown, from another country or assumed. */
  uncertain: boolean;
  /** What to start in Stepwell today. Null only when all of that is done. */
  startHere: Milestone | null;
  /** The first thing to do outside Stepwell. */
  nextOutside: Milestone | null;
}
