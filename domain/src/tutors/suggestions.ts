import type { Adjustment, TeachingPlan } from '../adaptation/teachingPlan';
import type { TutorId } from './tutorId';

const SUGGESTED = 3;

export interface Suggestion {
  id: TutorId;
  reason: string;
}

type Sign = Adjustment | TeachingPlan['lead'] | 'anyone';

/** The closest fits come first. Reasons name an adjustment, never a condition, as others may see the screen. */
const FITS: [Sign, TutorId, string][] = [
  ['fixedStructure', 'navigator', 'You like to know what comes next.'],
  ['task', 'builder', 'You like to try things first.'],
  ['diagram', 'artist', 'You like to see a picture first.'],
  ['shortSessions', 'coach', 'You learn in short sessions.'],
  ['visualNumbers', 'artist', 'You like numbers shown as pictures.'],
  ['examplesFirst', 'mentor', 'You get a worked example before you try.'],
  ['fixedStructure', 'analyst', 'You like clear facts in a set order.'],
  ['audioFirst', 'storyteller', 'You like to listen, and stories are easy to hear.'],
  ['extraRecaps', 'gardener', 'You get extra recaps.'],
  ['noTimePressure', 'gardener', 'You like to take your time.'],
  ['stepByStep', 'navigator', 'You like one step at a time.'],
  ['pauseBeforeAnswer', 'detective', 'You are practising a check before you answer.'],
  ['tryBeforeHints', 'questioner', 'You have a try before you take a hint.'],
  ['workExamples', 'mentor', 'You want to use this at work.'],
  ['variedTasks', 'explorer', 'You like a change of activity.'],
  ['variedTasks', 'detective', 'Finding mistakes adds variety.'],
  ['audioFirst', 'apprentice', 'You like to listen, and can answer out loud.'],
  ['task', 'apprentice', 'You like to take an active part.'],
  ['diagram', 'analyst', 'You like to see how things compare.'],
  ['anyone', 'navigator', 'Good for a new subject.'],
  ['anyone', 'mentor', 'Examples make it easier.'],
  ['anyone', 'coach', 'Practice builds memory.'],
];

/** Three tutors whose methods suit the plan, each with the reason. */
export function suggestTutors(plan: TeachingPlan): Suggestion[] {
  const switchedOn = Object.entries(plan).flatMap(([key, value]) => (value === true ? key : []));
  const signs = ['anyone', plan.lead, ...switchedOn];
  return FITS.filter(([sign]) => signs.includes(sign))
    .filter(([, id], place, fits) => fits.findIndex(([, other]) => other === id) === place)
    .slice(0, SUGGESTED)
    .map(([, id, reason]) => ({ id, reason }));
}
