import { placeOfSmaller } from '@stepwell/domain/goals/comparison';
import { entryInWords, payInWords, roughPounds } from '@stepwell/domain/routes/words';
import { routeLength } from '../../routes/routeLooks';
import type { Measure, Pair } from './measure';

/** What a goal takes and gives outside Stepwell. A job is measured by the way in that fits the learner best. */
export const REAL_MEASURES: Measure[] = [
  {
    name: 'Pay',
    icon: 'cash',
    read({ goal }) {
      if (goal.goalType !== 'job') return null;
      if (goal.career) {
        const { amount, label, source } = payInWords(goal.career.guide, goal.career.framework);
        const { payNote = `${label}.` } = goal.career.guide;
        return { figure: amount, note: `${payNote} ${source}` };
      }
      const { pay } = goal;
      return (
        pay && {
          figure: roughPounds(pay.median),
          note: `${pay.group}. Office for National Statistics, ${pay.year}`,
        }
      );
    },
  },
  {
    name: 'Time to the job',
    icon: 'flag',
    read: ({ route }) => route && { figure: routeLength(route), note: route.name },
    smaller: { label: 'Sooner', amount: ({ route }) => route?.months },
  },
  {
    name: 'Cost',
    icon: 'wallet',
    read({ goal, route }) {
      if (goal.goalType === 'job') return route && { figure: route.cost };
      const [cheapest] = goal.terms?.cost?.cases ?? [];
      return (
        cheapest && { figure: goal.terms?.cost?.cases.at(-1)?.label ?? cheapest.label, note: cheapest.text }
      );
    },
  },
  {
    name: 'Usual entry needs',
    icon: 'enter',
    read({ goal, route }) {
      const needs = goal.goalType === 'job' ? route && entryInWords(route.entry) : goal.terms?.entry;
      return needs && { figure: needs.map((need) => `• ${need}`).join('\n') || 'No set grades' };
    },
  },
];

/** Null unless one of the goals is a job, since lesson time is never the time to get a job. */
export function describeJobOutcome(pair: Pair): string | null {
  if (pair.every(({ goal }) => goal.goalType !== 'job')) return null;
  const [{ route: first }, { route: second }] = pair;
  if (!first || !second) return 'Here is what each goal asks of you.';
  const sooner = placeOfSmaller([first.months, second.months]);
  if (sooner === null) return 'Each job would take you about as long to reach.';
  return `${pair[sooner].goal.title} is the quicker job for you to reach.`;
}
