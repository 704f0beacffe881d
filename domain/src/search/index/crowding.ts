import type { Row } from './shapes';

/** A word such as "diploma" or "manage" keeps about this many rows. The rest are found by their other words. */
export const ROWS_UNDER_A_WORD = 300;

/** Near enough the score that a row gets when the word is the whole query. */
function meritOf({ standing, words, family }: Row, inTitle: boolean): number {
  // Filters must be able to reach every open qualification from any of its words.
  if (family?.availability === 'open') return Number.MAX_VALUE;
  return standing + (inTitle ? 1 / words.length : 0);
}

/** Chooses the words that each row is filed under, and lists those that lost some of their rows. */
export function thinCrowds(rows: Row[], wordCount: number) {
  const crowds = new Uint32Array(wordCount);
  const crowdOf = (id: number) => crowds[id] ?? 0;
  for (const { words, context } of rows) {
    for (const id of words) crowds[id] = crowdOf(id) + 1;
    for (const id of context) crowds[id] = crowdOf(id) + 1;
  }
  const merits = Array.from(crowds, (crowd): number[] | null => (crowd > ROWS_UNDER_A_WORD ? [] : null));
  // The earlier row wins a tie.
  const merit = (row: Row, place: number, inTitle: boolean) => meritOf(row, inTitle) - place / 1e9;
  rows.forEach((row, place) => {
    for (const id of row.words) merits[id]?.push(merit(row, place, true));
    for (const id of row.context) merits[id]?.push(merit(row, place, false));
  });
  const crowded = [...merits.keys()].filter((id) => merits[id]);
  const least = new Float64Array(wordCount).fill(-Infinity);
  for (const id of crowded)
    least[id] =
      Float64Array.from(merits[id] ?? [])
        .sort()
        .at(-ROWS_UNDER_A_WORD) ?? 0;

  function visitWords(row: Row, place: number, visit: (id: number) => void): void {
    let rarest = Infinity;
    for (const id of row.words) rarest = Math.min(rarest, crowdOf(id));
    for (const id of row.words)
      if (crowdOf(id) === rarest || merit(row, place, true) >= (least[id] ?? 0)) visit(id);
    for (const id of row.context) if (merit(row, place, false) >= (least[id] ?? 0)) visit(id);
  }
  return { crowded, visitWords };
}
