export const REMOVED = { name: '[name]', email: '[email]', condition: '[a condition]' };

const EMAIL = /[^\s@]+@[^\s@]+\.\p{L}+/gu;
/** With the ways in which people spell them. */
const CONDITION =
  /\b(?:d[iy]s[lck]+[eia](?:x|ks|cs|ct)\w*|d[iy]s[ck]al\w+|d[iy]s(?:prax|graph)\w+|(?:au|or|aw)tis[mtiu]\w*|asperg\w+|aspie|au?\.?d\.?h\.?d|adh|ahdh|asd|attention[ -]deficit(?: hyperactivity)?(?: disorder)?|neuro-?diver\w+|on the spectrum)\b/gi;
const CLAIMED = /\b(?:i am|i['’]?m|i have|i['’]?ve|i was|my|as an?)(?: \w+){0,3} $/i;
const STATED_NAME = /(?<=\bmy name(?: is|['’]?s) )\p{L}+/giu;

/** Names that are also words which a learner needs: "will it pass?", "mark the line". */
const EVERYDAY_WORDS = new Set(
  `will may mark bill pat sue grace hope faith joy rose art max ray rob frank grant page long young white black brown green
  cook price rice day case field power best low short small hand the and an do so he can`.split(/\s+/),
);

const whole = (words: string) => `(?<![\\p{L}\\p{N}[])${words}(?![\\p{L}\\p{N}])`;

function patternsFor(part: string): RegExp[] {
  if (/^[a-z]$/i.test(part)) return [];
  if (!EVERYDAY_WORDS.has(part.toLowerCase())) return [new RegExp(whole(part), 'giu')];
  const capitalised = part.charAt(0).toUpperCase() + part.slice(1).toLowerCase();
  return [
    new RegExp(`(?<=[\\p{L},] )${whole(capitalised)}`, 'gu'),
    new RegExp(`(?<=\\b(?:i am|i['’]?m|call me) )${whole(part)}|^${part}(?= here\\b)`, 'giu'),
  ];
}

/**
 * A learner's words as the model may see them: with no e-mail address, no condition, and not their name.
 * A condition stays only where the `task` that they are answering names it, and they do not claim it.
 */
export function withoutPersonalDetails(text: string, displayName: string, task = ''): string {
  const parts: string[] = displayName.match(/[\p{L}\p{M}]+/gu) ?? [];
  const fullName = parts.length > 1 ? [new RegExp(whole(parts.join('\\P{L}+')), 'giu')] : [];
  const unaccented = parts.map((part) => part.normalize('NFD').replace(/\p{M}/gu, ''));
  return [...fullName, ...[...new Set([...parts, ...unaccented])].flatMap(patternsFor), STATED_NAME]
    .reduce((rest, name) => rest.replace(name, REMOVED.name), text.replace(EMAIL, REMOVED.email))
    .replace(CONDITION, (condition, at: number, rest: string) => {
      const isSubject = task.toLowerCase().includes(condition.toLowerCase().slice(0, 5));
      return isSubject && !CLAIMED.test(rest.slice(Math.max(0, at - 60), at)) ? condition : REMOVED.condition;
    });
}
