import type { Lexicon } from '../index/lexicon';
import { LONGEST_WORD } from '../text/editCost';
import { JOINING_WORDS } from '../text/words';
import { UNDERSTOOD_WORDS } from './understoodWords';

const MOST_PARTS = 5;
const SHORTEST_REJOINED = 8;

/** Mends "in formation" and "be haviour" before their first halves are dropped as joining words. */
export function rejoined(words: string[], lexicon: Lexicon): string[] {
  return words.map((word, at) => {
    const before = words[at - 1] ?? '';
    const whole = JOINING_WORDS.has(before) ? lexicon.find(before + word) : undefined;
    const isLikelier = whole && whole.count > (lexicon.find(word)?.count ?? 0);
    return isLikelier && (whole.text.length >= SHORTEST_REJOINED || !lexicon.isTrusted(word))
      ? whole.text
      : word;
  });
}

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
