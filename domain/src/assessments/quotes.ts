function wordsOf(text: string) {
  return [...text.matchAll(/[\p{L}\p{N}]+(?:['’][\p{L}\p{N}]+)*/gu)].map(({ 0: word, index }) => ({
    word: word.toLowerCase().replace(/['’]/g, ''),
    start: index,
    end: index + word.length,
  }));
}

/** In small letters, with no punctuation. */
export const plainWordsOf = (text: string) => wordsOf(text).map(({ word }) => word);

/** The quoted words as the learner wrote them, or null if they did not. Only case and punctuation may differ. */
export function findQuote(quote: string, answer: string): string | null {
  const wanted = wordsOf(quote);
  const words = wordsOf(answer);
  const first = words.findIndex((_, at) => wanted.every(({ word }, step) => words[at + step]?.word === word));
  if (wanted.length === 0 || first === -1) return null;
  // A sign or a unit belongs to its number.
  const before = /[-−£]*$/.exec(answer.slice(0, words[first]?.start).slice(-2));
  const end = words[first + wanted.length - 1]?.end;
  const after = /^[%°]?/.exec(answer.slice(end));
  return `${before?.[0]}${answer.slice(words[first]?.start, end)}${after?.[0]}`;
}
