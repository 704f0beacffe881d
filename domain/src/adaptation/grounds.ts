import { countOf, listOf } from '../core/wording';
import { supportNeedSchema, type Profile, type SupportNeed } from '../profile/profile';
import { strengthSchema, type Strength } from './answerTraits';
import { NO_TALLY, type Tally } from './evidence';
import type { LearnerModel } from './learnerModel';
import { LATE_FROM_MINUTE, sidesOf, type Pattern, type Patterns } from './patterns';
import { scoreOf, type StrengthScore } from './strengths';
import type { Adjustment } from './teachingPlan';

/** One fact about a learner, in words for them, and the switches that it turns on. */
export interface Ground {
  reason: string;
  adjustments: Adjustment[];
}

/** One wrong puzzle out of two leaves a score above this, and two wrong leave it below. */
const HELP_BELOW = 0.45;
/** One puzzle is too little to change anything. Two are enough. */
const LEAST_CERTAINTY = 0.3;

const NEEDS: Record<SupportNeed, Ground> = {
  adhd: {
    reason: 'You asked for ADHD support.',
    adjustments: ['shortSessions', 'oneThingOnScreen', 'variedTasks', 'smallRewards'],
  },
  dyslexia: {
    reason: 'You asked for dyslexia support.',
    adjustments: ['audioFirst', 'readableText', 'visualPathway'],
  },
  autism: {
    reason: 'You asked for autism support.',
    adjustments: ['fixedStructure', 'plainWording', 'explicitInstructions'],
  },
  dyscalculia: {
    reason: 'You asked for dyscalculia support.',
    adjustments: ['visualNumbers', 'stepByStep', 'calculator', 'noTimePressure'],
  },
};

const STRENGTH_HELP: Record<Strength, { noun: string; adjustments: Adjustment[] }> = {
  memory: { noun: 'memory', adjustments: ['stepByStep', 'extraRecaps'] },
  words: { noun: 'word', adjustments: ['plainWording'] },
  numbers: { noun: 'number', adjustments: ['visualNumbers'] },
  patterns: { noun: 'pattern', adjustments: ['examplesFirst'] },
};

const PATTERN_HELP: Partial<Record<Pattern, Adjustment[]>> = {
  fadesLate: ['shortSessions'],
  guessesFast: ['pauseBeforeAnswer'],
  leansOnHints: ['tryBeforeHints'],
  helpedByExamples: ['examplesFirst'],
};

/** The same help as naming these needs, for a learner who would rather not have them stored. */
export function adjustmentsForNeeds(needs: SupportNeed[]): Profile['adjustments'] {
  return Object.fromEntries(needs.flatMap((need) => NEEDS[need].adjustments).map((key) => [key, true]));
}

/** The switches that stand in for a need which is not stored: those of any need that has most of its own on. */
export function unnamedSupport({ adjustments, supportNeeds }: Profile): Adjustment[] {
  return supportNeedSchema.options.flatMap((need) => {
    const own = NEEDS[need].adjustments;
    const on = own.filter((key) => adjustments[key]);
    return !supportNeeds.includes(need) && on.length > own.length / 2 ? on : [];
  });
}

/** What the learner has told us. */
export function statedGrounds({ supportNeeds, preferences, careerGoal, careerJobId }: Profile): Ground[] {
  const grounds = supportNeeds.map((need) => NEEDS[need]);
  if (preferences.includes('audio')) {
    grounds.push({ reason: 'You said you like to listen.', adjustments: ['audioFirst'] });
  }
  if (careerGoal.trim() || careerJobId) {
    grounds.push({ reason: 'You told us what you are aiming for.', adjustments: ['workExamples'] });
  }
  return grounds;
}

/** What their answers have shown. */
export function inferredGrounds({ puzzleAnswers }: Profile, learner: LearnerModel): Ground[] {
  const fromPatterns = learner.patterns.found.map((pattern) => ({
    reason: describePattern(pattern, learner.patterns),
    adjustments: PATTERN_HELP[pattern] ?? [],
  }));
  const fromStrengths = strengthSchema.options.flatMap((strength) => {
    const result = scoreOf(strength, puzzleAnswers, learner);
    const { noun, adjustments } = STRENGTH_HELP[strength];
    return result.score < HELP_BELOW && result.certainty >= LEAST_CERTAINTY
      ? { reason: describeScore(noun, result), adjustments }
      : [];
  });
  return [...fromPatterns, ...fromStrengths];
}

export function describePattern(pattern: Pattern, { tallies }: Patterns): string {
  const outOf = ({ hits, tried }: Tally = NO_TALLY) => `${hits} of ${tried}`;
  const [high, low] = sidesOf(pattern, tallies).map(outOf);
  switch (pattern) {
    case 'fadesLate':
      return `You got ${high} right in the first ${LATE_FROM_MINUTE} minutes, and ${low} after that.`;
    case 'guessesFast':
      return `You got ${high} right when you took your time, and ${low} when you answered at once.`;
    case 'helpedByExamples':
      return `You got ${high} right after an example, and ${low} without.`;
    case 'leansOnHints':
      return `You opened a hint on ${high} questions. Trying first helps you to remember.`;
    default:
      return `You got ${high} right in the ${pattern}, and ${low} at other times.`;
  }
}

function describeScore(noun: string, { puzzles, realAnswers }: StrengthScore): string {
  if (realAnswers === 0) {
    return `You got ${puzzles.right} of ${countOf(puzzles.tried, `${noun} puzzle`)} right. That is only a first guide.`;
  }
  const sources = [countOf(realAnswers, `${noun} question`)];
  if (puzzles.tried > 0) sources.push(countOf(puzzles.tried, 'puzzle'));
  return `Your answers to ${listOf(sources)} suggest that this will help.`;
}
