import { LEVEL_IN_PLAIN_WORDS, levelName } from '@stepwell/domain/catalogue/levels';
import { countOf, durationOf } from '@stepwell/domain/core/wording';
import { placeOfSmaller } from '@stepwell/domain/goals/comparison';
import { spokenLine } from '../goalWords';
import type { Measure, Pair } from './measure';
import { describeJobOutcome, REAL_MEASURES } from './realMeasures';

export const NOT_STATED = { figure: 'Not stated', note: '' };

const MEASURES: Measure[] = [
  ...REAL_MEASURES,
  {
    name: 'Level',
    icon: 'podium',
    read: ({ goal: { level } }) => level && { figure: levelName(level), note: LEVEL_IN_PLAIN_WORDS[level] },
  },
  {
    name: 'Guided hours',
    icon: 'time',
    read({ goal }) {
      if (goal.goalType === 'job' || goal.guidedHours === null) return null;
      return {
        figure: countOf(goal.guidedHours, 'hour'),
        note: goal.hoursAreTypical ? 'typical for its kind' : 'on the official course',
      };
    },
  },
  {
    name: 'Your gap',
    icon: 'layers',
    read: ({ gap }) =>
      gap
        ? {
            figure: `${gap.toLearn} to learn`,
            note: `you have ${gap.held} of ${countOf(gap.needed, 'skill')}`,
          }
        : { figure: 'Not known', note: 'no skills are listed' },
    smaller: { label: 'Smaller gap', amount: ({ gap }) => gap?.toLearn },
  },
  {
    name: 'At your pace',
    icon: 'calendar',
    read({ goal, time }) {
      if (goal.goalType === 'job') return null;
      return time
        ? { figure: countOf(time.weeks, 'week'), note: `${durationOf(time.minutes)} of Stepwell lessons` }
        : { figure: 'Not known', note: 'no lessons yet' };
    },
    smaller: {
      label: 'Sooner',
      amount: ({ goal, time }) => (goal.goalType === 'job' ? undefined : time?.weeks),
    },
  },
];

/** Those that say something of either goal. */
export const measuresFor = (pair: Pair) => MEASURES.filter(({ read }) => pair.some(read));

export function describeOutcome(pair: Pair): string {
  const ofJobs = describeJobOutcome(pair);
  if (ofJobs) return ofJobs;
  const [{ time: first }, { time: second }] = pair;
  if (!first || !second)
    return 'Stepwell cannot say which is sooner, because it has no lessons for one or both.';
  const sooner = placeOfSmaller([first.weeks, second.weeks]);
  if (sooner === null) return `The lessons for each would take you ${countOf(first.weeks, 'week')}.`;
  const name =
    pair[0].goal.title === pair[1].goal.title
      ? ['the first goal', 'the second goal'][sooner]
      : pair[sooner].goal.title;
  return `The lessons for ${name} would end ${countOf(Math.abs(first.weeks - second.weeks), 'week')} sooner.`;
}

export function spokenComparison(pair: Pair): string {
  const sides = pair.flatMap((side) => [
    side.goal.title,
    ...measuresFor(pair).map(({ name, read }) => `${name}: ${(read(side) ?? NOT_STATED).figure}`),
  ]);
  return spokenLine(...sides, describeOutcome(pair));
}
