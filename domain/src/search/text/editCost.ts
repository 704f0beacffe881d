/** Each cost is a share of one arbitrary wrong letter. */
const COST = { swapped: 0.6, doubled: 0.3, vowel: 0.6, lostConsonant: 0.85, confused: 0.65, nextKey: 0.85 };
const CONFUSED = 'bd pq bp mn mw nu ck cs sz gj fv dt kq'.split(' ');
const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const VOWELS = 'aeiouy';
export const LONGEST_WORD = 40;

const CODES = 128;
const substitution = new Float32Array(CODES * CODES).fill(1);

function setCost(pairs: string[], cost: number): void {
  for (const pair of pairs) {
    const [a, b] = [pair.charCodeAt(0), pair.charCodeAt(1)];
    substitution[a * CODES + b] = substitution[b * CODES + a] = cost;
  }
}

const neighboursIn = (keys: string) => [...keys.slice(1)].map((key, at) => keys.charAt(at) + key);
const everyPairOf = (letters: string) => [...letters].flatMap((a) => [...letters].map((b) => a + b));
setCost(KEYBOARD.flatMap(neighboursIn), COST.nextKey);
setCost(CONFUSED, COST.confused);
setCost(everyPairOf(VOWELS), COST.vowel);

const isVowel = Array.from({ length: CODES }, (_, code) => VOWELS.includes(String.fromCharCode(code)));

function gapCost(word: string, at: number, consonantCost: number): number {
  const letter = word.charCodeAt(at);
  if (at > 0 && letter === word.charCodeAt(at - 1)) return COST.doubled;
  return isVowel[letter] ? COST.vowel : consonantCost;
}

// One table serves every call: this is the hottest loop in correcting a word.
const WIDTH = 2 * LONGEST_WORD + 1;
const table = new Float32Array(WIDTH * WIDTH);
const cell = (at: number) => table[at] ?? Infinity;

/** Damerau–Levenshtein distance in which dyslexic slips are cheap. Infinity once it passes `limit`. */
export function editCost(typed: string, meant: string, limit: number): number {
  if (typed.length >= WIDTH || meant.length >= WIDTH) return Infinity;
  for (let j = 0; j < meant.length; j += 1) table[j + 1] = cell(j) + gapCost(meant, j, COST.lostConsonant);
  for (let i = 0; i < typed.length; i += 1) {
    const row = (i + 1) * WIDTH;
    const letter = typed.charCodeAt(i);
    const added = gapCost(typed, i, 1);
    let least = (table[row] = cell(row - WIDTH) + added);
    for (let j = 0; j < meant.length; j += 1) {
      const at = row + j + 1;
      const wanted = meant.charCodeAt(j);
      const swapped =
        i > 0 && j > 0 && letter === meant.charCodeAt(j - 1) && wanted === typed.charCodeAt(i - 1);
      const cost = Math.min(
        cell(at - WIDTH - 1) + (letter === wanted ? 0 : (substitution[letter * CODES + wanted] ?? 1)),
        cell(at - WIDTH) + added,
        cell(at - 1) + cell(j + 1) - cell(j),
        swapped ? cell(at - 2 * WIDTH - 2) + COST.swapped : Infinity,
      );
      table[at] = cost;
      least = Math.min(least, cost);
    }
    if (least > limit + 1 - COST.swapped) return Infinity;
  }
  const cost = cell(typed.length * WIDTH + meant.length);
  return cost > limit ? Infinity : cost;
}
