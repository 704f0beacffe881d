// Every comparison of English words goes through these. Each takes one word in lower case.

const IRREGULAR_PLURALS = new Map([
  ['children', 'child'],
  ['childrens', 'child'],
  ['men', 'man'],
  ['mens', 'man'],
  ['women', 'woman'],
  ['womens', 'woman'],
  ['teeth', 'tooth'],
  ['feet', 'foot'],
  ['midwives', 'midwife'],
  ['knives', 'knife'],
  ['shelves', 'shelf'],
  ['buses', 'bus'],
]);

/** These only look like a shorter word with an ending: a nursery has little to do with a nurse. */
const OWN_ROOTS = new Set(
  `nursery news hospitality policy officer academy battery gallery mastery stationery factory plant
  tenant infant mother mentor motor doctor tractor major minor liver letter master matter number
  paper porter corner army party organic organist physical physician authority personality community
  university universal humanity customer department`.split(/\s+/),
);

const ENDING =
  /(?:ational|ation|ative|ator|ate|ician|icity|ical|ic|istry|ist|ism|mental|ment|ancy|ance|ant|ency|ence|ional|ion|ive|ity|ship|ery|(?<=t)ry|(?<=ur)al|(?<=[sty]|ll)or|(?<=ys)(?:is|t)|(?<=ar)ian|(?<=[^aeiou])y)$/;
const SHORTEST_ROOT = 4;

/** One short syllable, whose silent e tells "care" from "car". */
const isShort = (stem: string) => /^[^aeiou]*[aeiouy][^aeiouwxy]$/.test(stem);

function withoutEnding(word: string, ending: RegExp): string {
  const stem = word.replace(ending, '');
  if (stem === word || stem.length < 2 || !/[aeiouy]/.test(stem)) return word;
  return isShort(stem) ? `${stem}e` : stem.replace(/(?<=..)([^aeiouslf])\1$/, '$1');
}

function withoutSilentLetter(word: string): string {
  if (word.endsWith('e') && word.length > 3 && !isShort(word.slice(0, -1))) return word.slice(0, -1);
  return word.length > 5 ? word.replace(/ll$/, 'l') : word;
}

export function singularOf(word: string): string {
  const irregular = IRREGULAR_PLURALS.get(word);
  if (irregular) return irregular;
  if (word.length < 4 || !word.endsWith('s') || /(?:ss|us|is)$/.test(word) || OWN_ROOTS.has(word))
    return word;
  return word.replace(/(?<=..)ies$/, 'y').replace(/(?<=ss|x|ch|sh)es$|s$/, '');
}

const plainFormOf = (word: string) => withoutEnding(singularOf(word), /(?:ing|(?<!e)ed)$/);

/** Shared by the forms of one word: manage, manages, managed and managing. */
export function stemOf(word: string): string {
  return withoutSilentLetter(plainFormOf(word));
}

/** Shared by a family of words: manage, manager and management. */
export function rootOf(word: string): string {
  const plain = plainFormOf(word);
  if (OWN_ROOTS.has(plain)) return plain;
  const whole = plain.replace(/(?<=....)at$/, 'ate');
  const root = whole.replace(ENDING, '');
  if (root !== whole && root.length >= SHORTEST_ROOT) return withoutSilentLetter(root);
  // Twice over, so that "plasterer" meets "plaster".
  return withoutSilentLetter(withoutEnding(plain, /(?<=..[^e])(?:er){1,2}y?$/));
}
