import { stemOf } from '../core/stems';

const SMALL_WORDS = new Set(
  `a about all also am an and any are as at be because been but by can could did do does for from get had has have he
  her him his how i if in into is it its just like may me mean means might must my of ok on one or our out please
  she should so some tell than that the their them then there these they this those to too up us was we were what whats
  when where which who why will with would you your`.split(/\s+/),
);

/** The stems of the words and numbers that carry a text's meaning, in order. */
export function keyWords(text: string): string[] {
  const bare = text.toLowerCase().replace(/['’]s\b|['’]|(?<=\d),(?=\d{3})/g, '');
  const words = bare.match(/\d+(?:[./:]\d+)*|\p{L}+/gu) ?? [];
  return words.filter((word) => !SMALL_WORDS.has(word)).map(stemOf);
}

/** The share of `wanted` that is among `words`, or 0 when nothing is wanted. */
export function shareFound(wanted: readonly string[], words: readonly string[]): number {
  return wanted.length === 0 ? 0 : wanted.filter((word) => words.includes(word)).length / wanted.length;
}

/** For each text, the key words that none of the others has. */
export function tellingWords(texts: readonly string[]): string[][] {
  const all = texts.map(keyWords);
  return all.map((words) =>
    words.filter((word) => all.every((other) => other === words || !other.includes(word))),
  );
}
