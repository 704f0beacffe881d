/** A set from words separated by spaces or line breaks. */
export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Left out of titles and queries alike. */
export const JOINING_WORDS = wordSet(`
  a an and the of in on at to for with by from as or is are be its their that this these those into
  such eg etc including which when where how what they them
`);

/** Most of the catalogue's 200,000 names are plain words with single spaces, and need only lower case. */
const NEEDS_FOLDING = /[^\w ,()/&-]|^ | $| {2}/;

/** Lower case with no accents or apostrophes, so that every way of typing a title agrees. */
export function fold(text: string): string {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
  return text
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\b(?:[a-z]\.){1,4}[a-z]\b\.?/g, (initials) => initials.replaceAll('.', ''))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits folded text. Symbols that are part of a name stay: c++, c#, .net and h&s. */
export function splitWords(folded: string): string[] {
  const british = folded.replace(/z(?<=[a-z]{3}[iy]z)(?=e|ing|ation)/g, 's');
  const unspaced = british.replace(/ (?=\+\+|#)(?<=\b[a-z] )/g, '');
  return unspaced.match(/\b[a-z](?:\+\+|#|&[a-z]\b)|[a-z0-9]+|(?<!\w)\.net\b/g) ?? [];
}

/** An import reads half a million texts. Few have a z, a symbol or a full stop before their end. */
const NEEDS_CARE = /[^a-yA-Y0-9 ,()/:;.-]|\.\S/;

/** The words by which a title is found, once each and in order. */
export function keyWords(text: string): string[] {
  const words = NEEDS_CARE.test(text) ? splitWords(fold(text)) : text.toLowerCase().match(/[a-z0-9]+/g);
  const kept: string[] = [];
  for (const word of words ?? []) if (!JOINING_WORDS.has(word) && !kept.includes(word)) kept.push(word);
  return kept;
}
