import type { Adjustment, TeachingPlan } from '../adaptation/teachingPlan';
import type { MockChoices } from '../profile/mockChoices';

const HABITS: [Adjustment, string][] = [
  ['audioFirst', 'I have text read aloud to me.'],
  ['readableText', 'I use a clear font with wide spacing.'],
  ['creamPage', 'I read on a cream background.'],
  ['shortSessions', 'I work for about ten minutes, then take a break.'],
  ['oneThingOnScreen', 'I see one thing at a time.'],
  ['plainWording', 'I use plain, literal wording.'],
  ['explicitInstructions', 'I am told exactly what to do at each step.'],
  ['visualNumbers', 'I use pictures and small steps for numbers.'],
  ['calculator', 'I use a calculator where it is allowed.'],
];

/** How the learner usually works, in their own voice. It comes from their settings, and names no condition. */
export function usualWayOf(plan: TeachingPlan, textScale: number, mocks: Partial<MockChoices>): string[] {
  const lines = [
    ...HABITS.map(([adjustment, line]) => plan[adjustment] && line),
    textScale > 1 && `I enlarge text to ${Math.round(textScale * 100)}%.`,
    mocks.inSections && 'I sit mock papers in sections of about ten minutes.',
    mocks.timed === false && 'I sit mock papers with no time limit.',
    mocks.timed && !!mocks.extraPercent && `I sit mock papers with ${mocks.extraPercent}% extra time.`,
  ];
  return lines.filter((line) => typeof line === 'string');
}
