import type { Preference, Profile } from '../profile/profile';
import { describePattern, inferredGrounds, statedGrounds, type Ground } from './grounds';
import { afterReset, EMPTY_LEARNER_MODEL, type LearnerModel } from './learnerModel';
import { DAY_PARTS } from './patterns';
import type { Adjustment, TeachingPlan } from './teachingPlan';

type Opening = Exclude<TeachingPlan['lead'], 'audio'>;

/** What a learner can switch on or off, by its key in `profile.adjustments`. */
export type ChoiceKey = Adjustment | `${Opening}First` | 'bestTime';

export interface Choice {
  key: ChoiceKey;
  on: boolean;
  /** `offered` is off and waits for a yes. `none` is off because nothing suggests it. */
  source: 'learner' | 'stepwell' | 'offered' | 'none';
  /** For the learner's eyes only: it can name a condition. */
  reason: string;
}

export interface Teaching {
  plan: TeachingPlan;
  choices: Choice[];
}

const ALL_OFF: Record<Adjustment, boolean> = {
  shortSessions: false,
  oneThingOnScreen: false,
  variedTasks: false,
  smallRewards: false,
  audioFirst: false,
  readableText: false,
  creamPage: false,
  visualPathway: false,
  fixedStructure: false,
  plainWording: false,
  explicitInstructions: false,
  stepByStep: false,
  extraRecaps: false,
  visualNumbers: false,
  calculator: false,
  noTimePressure: false,
  examplesFirst: false,
  pauseBeforeAnswer: false,
  tryBeforeHints: false,
  workExamples: false,
};
const ADJUSTMENTS = Object.keys(ALL_OFF) as Adjustment[];

/** The plan of a learner about whom nothing is known. */
export const STANDARD_PLAN: TeachingPlan = { ...ALL_OFF, lead: 'text', careerJobId: null, bestTime: null };

const LEADS: Record<Exclude<Preference, 'audio'>, { lead: Opening; reason: string }> = {
  visual: { lead: 'diagram', reason: 'You said you like to see it.' },
  reading: { lead: 'text', reason: 'You said you like to read.' },
  handsOn: { lead: 'task', reason: 'You said you like to try it.' },
};

/** Turns what a learner has said, switched and shown into how they are taught, with a reason for each choice. */
export function planTeaching(profile: Profile, history: LearnerModel): Teaching {
  const learner = afterReset(history, profile.resetAt);
  const stated = statedGrounds(profile);
  const allGrounds = [...stated, ...inferredGrounds(profile, learner)];
  const groundsAtDiscover = [...stated, ...inferredGrounds(profile, EMPTY_LEARNER_MODEL)];
  // A fixed structure means no change without asking, so what sessions show is only offered.
  const asksFirst = decide(profile, 'fixedStructure', reasonIn(stated, 'fixedStructure')).on;
  const applied = asksFirst ? groundsAtDiscover : allGrounds;

  const plan = { ...STANDARD_PLAN };
  const choices = ADJUSTMENTS.map((key) => {
    const choice = decide(profile, key, reasonIn(applied, key), reasonIn(allGrounds, key));
    plan[key] = choice.on;
    return choice;
  });
  if (plan.workExamples) plan.careerJobId = profile.careerJobId;

  // Reading aloud goes with any opening, so it leads only when nothing else was picked.
  if (plan.audioFirst) plan.lead = 'audio';
  const preference = profile.preferences.find((picked) => picked !== 'audio');
  if (preference) {
    const { lead, reason } = LEADS[preference];
    const choice = decide(profile, `${lead}First`, reason);
    if (choice.on) plan.lead = lead;
    choices.unshift(choice);
  }

  const bestTime = DAY_PARTS.find((part) => learner.patterns.found.includes(part));
  if (bestTime) {
    const choice = decide(profile, 'bestTime', describePattern(bestTime, learner.patterns));
    if (choice.on) plan.bestTime = bestTime;
    choices.push(choice);
  }
  return { plan, choices };
}

/** The switch that makes a "no" come true. Where nothing asks for the adjustment, it leaves room for support that is chosen later. */
export function switchForNo(key: Adjustment, profile: Profile, learner: LearnerModel): false | null {
  const unswitched = { ...profile, adjustments: { ...profile.adjustments, [key]: null } };
  return planTeaching(unswitched, learner).plan[key] ? false : null;
}

function reasonIn(grounds: Ground[], key: Adjustment): string | undefined {
  return grounds.find(({ adjustments }) => adjustments.includes(key))?.reason;
}

/** The learner's own switch always wins. */
function decide({ adjustments }: Profile, key: ChoiceKey, toApply?: string, toOffer?: string): Choice {
  const own = adjustments[key];
  if (typeof own === 'boolean') {
    const reason = [toApply ?? toOffer, `You switched this ${own ? 'on' : 'off'}.`].filter(Boolean).join(' ');
    return { key, on: own, source: 'learner', reason };
  }
  if (toApply) return { key, on: true, source: 'stepwell', reason: toApply };
  if (toOffer)
    return { key, on: false, source: 'offered', reason: `${toOffer} It stays off unless you switch it on.` };
  return { key, on: false, source: 'none', reason: 'Nothing so far suggests that you need this.' };
}
