/** Enough to put a goal with a built-in course first among equals, but not above a closer title. */
const COURSE_READY = 0.1;

/** 0 for none, rising ever more slowly to 1 at `plenty`. */
export function share(count: number, plenty: number): number {
  return Math.min(1, Math.log1p(count) / Math.log1p(plenty));
}

/** Rounded, so that pages stay small. */
export function prominenceOf(courseReady: boolean, ...parts: number[]): number {
  const sum = parts.reduce((total, part) => total + part, courseReady ? COURSE_READY : 0);
  return Math.round(sum * 1000) / 1000;
}

/** How often each item is in the lists. */
export function tally<T>(lists: T[][]): Map<T, number> {
  const counts = new Map<T, number>();
  for (const list of lists) for (const item of list) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}
