/** "1 lesson", "1,200 lessons". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export function listOf(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "45 minutes", "2 hours", "1 hour 30 minutes". */
export function durationOf(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = countOf(minutes % 60, 'minute');
  if (hours === 0) return rest;
  return minutes % 60 === 0 ? countOf(hours, 'hour') : `${countOf(hours, 'hour')} ${rest}`;
}

/** Short facts on one line. Those that do not apply are left out. */
export const factLine = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

/** A whole sentence has its own closing mark, so it takes no other. */
export const followedBy = (text: string, mark: string) => (/[.!?]["'”’]?$/.test(text) ? text : text + mark);

/** As a markdown list. */
export const bulleted = (points: readonly string[]) => points.map((point) => `- ${point}`).join('\n');

export const numbered = (steps: readonly string[]) =>
  steps.map((step, place) => `${place + 1}. ${step}`).join('\n');

/** A share from 0 to 1, to the nearest whole percent. */
export const percent = (share: number) => `${Math.round(share * 100)}%`;

/** Cuts text that is too long at the end of a word, and shows that it was cut. */
export function shortened(text: string, longest: number): string {
  if (text.length <= longest) return text;
  const lastSpace = text.lastIndexOf(' ', longest - 1);
  return `${text.slice(0, lastSpace > 0 ? lastSpace : longest - 1)}…`;
}
