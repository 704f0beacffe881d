import type { Lexicon, Word } from '../index/lexicon';
import { editCost, LONGEST_WORD } from '../text/editCost';
import { soundOf } from '../text/sounds';
import { UNDERSTOOD_WORDS } from './understoodWords';

export interface Suggestion {
  word: Word;
  /** Roughly the number of wrong letters, less for a common word. */
  doubt: number;
}

/** The words that may have been meant, likeliest first. */
export type Speller = (typed: string) => Suggestion[];

const COST = { sameSound: 0.45, nearSound: 0.55, soundStart: 1.15, jumbled: 1.1, firstLetter: 0.3 };
/** Among words that sound right, the one that also looks right wins. */
const LOOK_SHARE = 0.25;
const COMMONNESS = 0.07;
/** An everyday word counts as if this many results had it. */
const EVERYDAY_COUNT = 8;
/** A word that no title has is a guess on the way to a guess, so it must be close. */
const EVERYDAY_LIMIT = 1.2;
const MOST_SUGGESTIONS = 4;
const WIDEST_GAP = 0.6;

/** Longer words can take more mistakes and still be plain. */
const allowance = (length: number) => Math.min(2.8, 0.22 * length + 0.15);

function lettersIn(text: string): number {
  let letters = 0;
  for (let at = 0; at < text.length; at += 1) letters |= 1 << (text.charCodeAt(at) % 32);
  return letters;
}

/** Whether two sets of letters differ by at most `most`. It spares nearly every word the full comparison. */
function differBy(a: number, b: number, most: number): boolean {
  let different = a ^ b;
  for (let cleared = 0; cleared < most; cleared += 1) different &= different - 1;
  return different === 0;
}

function shapeOf(text: string) {
  const sound = soundOf(text);
  // Two words start alike if they share a first letter, its mirror image, or a first sound.
  const starts = lettersIn(text.charAt(0).replace('d', 'b').replace('q', 'p') + sound.charAt(0));
  return { text, sound, starts, letters: lettersIn(text), sounds: lettersIn(sound) };
}
type Shape = ReturnType<typeof shapeOf>;

const sortedLetters = (text: string) => [...text].sort().join('');

function costOf(typed: Shape, meant: Shape, limit: number): number {
  const lengthGap = Math.abs(typed.text.length - meant.text.length);
  const sameStart = (typed.starts & meant.starts) !== 0;
  const looksNear = lengthGap <= limit + 1 && differBy(typed.letters, meant.letters, sameStart ? 3 : 2);
  const soundsNear =
    sameStart &&
    Math.abs(typed.sound.length - meant.sound.length) <= 2 &&
    differBy(typed.sounds, meant.sounds, 2);
  const begun = sameStart && typed.sound.length >= 4 && meant.sound.startsWith(typed.sound);
  if (!looksNear && !soundsNear) return begun ? COST.soundStart : Infinity;

  const bySound = soundsNear
    ? editCost(typed.sound, meant.sound, Math.max(0, limit - COST.nearSound - 0.3))
    : Infinity;
  const jumbled =
    lengthGap === 0 &&
    typed.letters === meant.letters &&
    sortedLetters(typed.text) === sortedLetters(meant.text);
  const compared = looksNear || bySound < Infinity;
  const byLetter = compared
    ? editCost(typed.text, meant.text, bySound < Infinity ? LONGEST_WORD : limit)
    : Infinity;
  const cost = Math.min(
    byLetter,
    (bySound === 0 ? COST.sameSound : COST.nearSound + bySound) + LOOK_SHARE * Math.min(byLetter, 3),
    // However unlike it looks, a word that sounds the same is worth a try.
    bySound === 0 && typed.sound.length >= 4 ? limit : Infinity,
    begun ? COST.soundStart : Infinity,
    jumbled ? COST.jumbled : Infinity,
  );
  return sameStart ? cost : cost + COST.firstLetter;
}

const canBeMisspelt = (text: string) => text.length <= LONGEST_WORD && /^[a-z]{3,}$/.test(text);

export function makeSpeller({ words, tab }: Lexicon): Speller {
  const known = words.flatMap((word) => {
    const count = Math.max(word.count, UNDERSTOOD_WORDS[tab].has(word.text) ? EVERYDAY_COUNT : 0);
    if (count === 0 || !canBeMisspelt(word.text)) return [];
    return [{ word, shape: shapeOf(word.text), credit: COMMONNESS * Math.log(count) }];
  });

  const letters = Int32Array.from(known, ({ shape }) => shape.letters);
  const starts = Int32Array.from(known, ({ shape }) => shape.starts);
  const sounds = Int32Array.from(known, ({ shape }) => shape.sounds);
  const lengths = Uint8Array.from(known, ({ shape }) => shape.text.length);

  /** Flat arrays rule out most of the vocabulary without touching it. */
  function mayFit(at: number, typed: Shape, limit: number): boolean {
    const sameStart = ((starts[at] ?? 0) & typed.starts) !== 0;
    const sound = sounds[at] ?? 0;
    if (sameStart && (differBy(sound, typed.sounds, 2) || (sound & typed.sounds) === typed.sounds))
      return true;
    const lengthGap = Math.abs((lengths[at] ?? 0) - typed.text.length);
    return lengthGap <= limit + 1 && differBy(letters[at] ?? 0, typed.letters, sameStart ? 3 : 2);
  }

  return (text) => {
    // "aslevel" and its kin are one letter apart, and were already read with care.
    if (!canBeMisspelt(text) || text.endsWith('level')) return [];
    const typed = shapeOf(text);
    const limit = allowance(text.length);
    const suggestions: Suggestion[] = [];
    for (let at = 0; at < known.length; at += 1) {
      const candidate = mayFit(at, typed, limit) && known[at];
      if (!candidate) continue;
      const { word, shape, credit } = candidate;
      const cost = costOf(typed, shape, limit);
      if (cost > limit || (word.count === 0 && cost > EVERYDAY_LIMIT)) continue;
      if (word.text !== text) suggestions.push({ word, doubt: cost - credit });
    }
    suggestions.sort((a, b) => a.doubt - b.doubt);
    const most = (suggestions[0]?.doubt ?? 0) + WIDEST_GAP;
    return suggestions.slice(0, MOST_SUGGESTIONS).filter(({ doubt }) => doubt <= most);
  };
}
