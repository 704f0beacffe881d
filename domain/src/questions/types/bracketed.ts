/** Cuts a text at its [square brackets]. There is one more piece outside them than inside. */
export function splitAtBrackets(text: string) {
  const pieces = text.split(/\[([^\]]*)\]/);
  return {
    outside: pieces.filter((_, place) => place % 2 === 0),
    inside: pieces.filter((_, place) => place % 2 === 1),
  };
}

/** The text again, with these in place of its brackets. */
export const filledIn = (outside: readonly string[], inside: readonly string[]) =>
  outside.map((piece, place) => piece + (inside[place] ?? '')).join('');

/** Keyboards differ in their quotation marks, and spare spaces are never what is being marked. */
export const asTyped = (text: string) =>
  text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();

/** Recognisers write "t h e i r" for a word that is spelt aloud. */
export const withLettersJoined = (said: string) =>
  said.replace(/^(?:[a-z][ -]){1,}[a-z]$/i, (letters) => letters.replace(/[ -]/g, ''));

const PUNCTUATION = new Map(
  Object.entries({
    comma: ',',
    'full stop': '.',
    'question mark': '?',
    'exclamation mark': '!',
    colon: ':',
    semicolon: ';',
    apostrophe: "'",
  }),
);

/** The mark that a phrase such as "a full stop" names. */
export const markNamed = (said: string) => PUNCTUATION.get(said.replace(/^(?:an?|the) /, ''));

/** A voice says nothing for a punctuation mark that stands alone. */
export const sayable = (text: string) => [...PUNCTUATION].find(([, mark]) => mark === text)?.[0] ?? text;
