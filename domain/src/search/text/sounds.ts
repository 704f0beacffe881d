/** English spellings of one sound, in the order in which they apply. X is "sh" or "ch". */
const SOUND_RULES: [RegExp, string][] = [
  [/^p(?=[sn])|^[kg](?=n)|^w(?=r)|(?<=m)b(?=$|er|ing)|(?<=i)g(?=n(?:$|er|ing))|(?<=^[rw])h/g, ''],
  [/(?<=[fs])t(?=w|m|en$|le)/g, ''],
  [/[pt]h/g, 'f'],
  [/igh/g, 'i'],
  [/gh/g, ''],
  [/(?<=^s|^te|ote|me|sy|^ar|^or)ch|ch(?=r|n|l|em)/g, 'k'],
  [/(?<=..)(?:ss|[tcs])i(?=[aou]|en)|t(?=ure)|t?ch|sh/g, 'X'],
  [/s?c(?=[eiy])|z/g, 's'],
  [/d?g(?=[eiy])/g, 'j'],
  [/que$|c/g, 'k'],
  [/qu?/g, 'kw'],
  [/(?<=ng)u(?=[aei])/g, 'w'],
  [/x/g, 'ks'],
  [/(?<=[^aeiou])le$/, 'el'],
  [/(?<=[aeiouy].*[^aeiou])e(?=s?$)/, ''],
  [/(?<=[aeiouy])(?:r+|[wh])(?![aeiouyr])|w(?=y)/g, ''],
  [/[aeiouy]+/g, 'a'],
  [/(.)\1+/g, '$1'],
];

/**
 * How a word sounds in most of England, with every vowel as "a": "sycology" and "psychology" agree.
 * Metaphone drops the vowels' places and sounds every r, which loses "solisita" and joins too many short words.
 */
export function soundOf(word: string): string {
  return SOUND_RULES.reduce((sound, [spelling, as]) => sound.replace(spelling, as), word);
}
