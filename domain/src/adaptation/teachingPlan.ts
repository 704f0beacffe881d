import type { DayPart } from './patterns';

/** How Stepwell teaches one learner. It names adjustments only, never a condition, so it is safe in a prompt. */
export interface TeachingPlan {
  /** What a lesson opens with. */
  lead: 'audio' | 'diagram' | 'text' | 'task';
  /** Sessions last ten minutes at most. */
  shortSessions: boolean;
  /** Finished blocks leave the screen. */
  oneThingOnScreen: boolean;
  /** No interaction type comes three times running. */
  variedTasks: boolean;
  /** Small rewards along the way, and "one more?" at the end. */
  smallRewards: boolean;
  /** Each block is read aloud, with the current sentence marked. */
  audioFirst: boolean;
  /** The dyslexia-friendly font, with wider spacing. */
  readableText: boolean;
  creamPage: boolean;
  /** The pathway is drawn with pictures on Home and at the start of a session. */
  visualPathway: boolean;
  /** An agenda first, the same order every time, and no change without asking. */
  fixedStructure: boolean;
  /** Short, literal sentences. */
  plainWording: boolean;
  /** Every screen says exactly what to do. */
  explicitInstructions: boolean;
  /** Explanations and examples come one step at a time. */
  stepByStep: boolean;
  /** The last lesson is recapped before the next begins. */
  extraRecaps: boolean;
  /** Number lines and bar models come with questions about numbers. */
  visualNumbers: boolean;
  calculator: boolean;
  noTimePressure: boolean;
  /** A worked example comes before each question. */
  examplesFirst: boolean;
  /** A very fast answer is met with "Sure?" before it is marked. */
  pauseBeforeAnswer: boolean;
  /** A try is invited before the first hint. */
  tryBeforeHints: boolean;
  /** The tutor links ideas to working life. */
  workExamples: boolean;
  /** The catalogue job that those links are about. A goal in the learner's own words is never passed on. */
  careerJobId: string | null;
  /** The part of the day in which the learner's answers are clearly better. */
  bestTime: DayPart | null;
}

/** The parts of a plan that are simply on or off. */
export type Adjustment = {
  [Field in keyof TeachingPlan]: TeachingPlan[Field] extends boolean ? Field : never;
}[keyof TeachingPlan];
