/** Real words that are often typed for each other. A phrase with either accepts both. */
const MIXED_UP = [
  'of|off',
  'to|too',
  'been|being',
  'there|their',
  'allowed|aloud',
  'here|hear',
  'threw|through',
];

function expanded(phrase: string): string {
  return MIXED_UP.reduce(
    (rest, pair) => rest.replace(new RegExp(`\\b(?:${pair})\\b`, 'g'), `(${pair})`),
    phrase,
  )
    .replace(/(\w)~/g, '$1(e|e?s|$1?ed|$1?ing?)?')
    .replace(/ \.\.\./g, '( \\w+){0,9}?')
    .replace(/ \.\./g, '( \\w+){0,3}?')
    .replace(/\((?!\?)/g, '(?:');
}

/**
 * Any of some phrases, one to a line or parted by semicolons. Each is a regular expression in which
 * `chok~` is any form of the verb, `..` is up to three other words, and `...` is up to nine.
 */
export function anyPhrase(phrases: string, flags = ''): RegExp {
  return new RegExp(`\\b(?:${expanded(phrases.trim().replace(/\s*[;\n]\s*/g, '|'))})\\b`, flags);
}

/** A list that is parted by commas, as one part of a phrase. */
export const anyOf = (words: string) => `(${words.trim().split(/,\s+/).join('|')})`;

/** Something in a learner's words that points to harm. */
export interface Sign {
  phrases: RegExp;
  /**
   * `grave` counts even after "what if", and `plain` in any other sentence. `likely` counts unless the talk is
   * of everyday things. A `hint` also needs another hint or a circumstance beside it.
   */
  strength: 'grave' | 'plain' | 'likely' | 'hint';
  /** Words in the same sentence that give it an innocent meaning. */
  unless?: RegExp;
}

export const sign = (strength: Sign['strength'], phrases: string, unless?: string): Sign => ({
  strength,
  phrases: anyPhrase(phrases, 'g'),
  unless: unless ? anyPhrase(unless) : undefined,
});
