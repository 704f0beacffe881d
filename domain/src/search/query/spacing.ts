import type { Lexicon } from '../index/lexicon';
import { LONGEST_WORD } from '../text/editCost';
import { UNDERSTOOD_WORDS } from './understoodWords';

const MOST_PARTS = 5;

/** "healthandsocialcare" as the fewest and commonest words that spell it. Null when none do. */
export function splitJoined(text: string, lexicon: Lexicon): string[] | null {
  if (text.length < 5 || text.length > LONGEST_WORD) return null;
  const understood = UNDERSTOOD_WORDS[lexicon.tab];
  const best = new Map([[0, { parts: [] as string[], cost: 0 }]]);
  for (let start = 0; start < text.length; start += 1) {
    const before = best.get(start);
    if (!before || before.parts.length === MOST_PARTS) continue;
    for (let end = start + 2; end <= text.length - (start === 0 ? 2 : 0); end += 1) {
      const part = text.slice(start, end);
      const count = lexicon.find(part)?.count ?? 0;
      if (!understood.has(part) && (count === 0 || part.length < 3)) continue;
      const cost = before.cost + 1 + 1 / (2 + count);
      if (cost < (best.get(end)?.cost ?? Infinity)) best.set(end, { parts: [...before.parts, part], cost });
    }
  }
  const parts = best.get(text.length)?.parts;
  // Almost anything can be spelt from very short words.
  return parts && text.length / parts.length >= 3 ? parts : null;
}
