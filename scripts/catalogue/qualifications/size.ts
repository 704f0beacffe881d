import type { Family } from './families';

/** By guided hours: a day or two, then Ofqual's bands for an award and a certificate. */
const SKILLS_BY_HOURS = [
  { upTo: 15, skills: 6 },
  { upTo: 120, skills: 8 },
  { upTo: 360, skills: 14 },
];
const SKILLS_IN_A_DIPLOMA = 22;
/** The lowest levels are an introduction, however long they take. */
const SKILLS_IN_AN_INTRODUCTION = 10;

function usualHours(kind: string): number {
  if (/Award/.test(kind)) return 60;
  return /Diploma|T Level|NVQ|End-point/.test(kind) ? 400 : 200;
}

/** How many matched skills suit a qualification, so that a one-day award does not get a whole occupation's list. */
export function skillLimit({ members, kind, level }: Family): number {
  const hours = members.find(({ guidedHours }) => guidedHours)?.guidedHours ?? usualHours(kind);
  const bySize = SKILLS_BY_HOURS.find(({ upTo }) => hours <= upTo)?.skills ?? SKILLS_IN_A_DIPLOMA;
  return level === 'entry' || level === '1' ? Math.min(bySize, SKILLS_IN_AN_INTRODUCTION) : bySize;
}
