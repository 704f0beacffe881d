import { JOINING_WORDS, splitWords, wordSet } from '../text/words';

/** Words that people put round what they want. A title may have one, but need not. */
export const CHATTER = wordSet(`
  i im id ive ill me my myself we our you your he she his her am was were been being do does did doing
  dont have has had having can cant could would should will shall may might must want wants wanted wanna
  gonna need needs needed like love enjoy prefer fancy hope hoping wish dream think thinking thought
  look looking find search searching show tell give get getting got go going become becoming start
  starting try trying take taking interested interest keen learn learning study studying retrain
  training trained qualify qualified improve improving better best good great know understand help helps
  helping work working job jobs career careers role roles course courses class classes lesson lessons
  qualification qualifications exam exams resit retake pass skill skills apprenticeship apprenticeships
  something anything someone somebody somewhere thing things stuff sort kind type some any more about
  around there here who why really very just maybe perhaps probably actually basically always also still
  again now then please thanks thank hello hi hey um umm uh er erm ok okay yeah yes well so but because
  if up out it one able use using involves involving involve related lets let where whats ways way bit
  lot lots day properly beginner beginners basic basics near all own other new level after retraining
  retrained wanting needing loves likes liked enjoys fancied considering wondering wonder suggest
  recommend available possible possibly ideally suitable gain earn paid enrol complete redo resits
  resitting retakes retaking passing failed dunno sure quite too only eventually soon someday future
  next hopefully currently theres thats didnt doesnt wont not no than apprentice trainee junior senior
  freelance remote online free cheap short quick easy evening college studies certificate certification
`);

/** Chatter made of words that, on their own, could be what is wanted. */
const CHATTY_PHRASES = [
  /\b(?:re)?train(?= (?:as|to|in|for)\b)/g,
  /\b(?:join(?:ing)? the|teach (?:me|myself)|brush up|passionate about|(?:mov|break|switch)(?:e|ing)? into)\b/g,
  /\bwork(?:ing)? out(?= \w)/g,
  /\b(?:person|people|man|woman) (?:who|that)\b/g,
  /\b(?:your|peoples|someones)(?= \w)/g,
  /\b(?:rubbish|bad|terrible|useless|awful|hopeless|poor|good|struggle|struggling) (?:at|with|to)\b/g,
  /\b(?:(?:part|full)[ -]time|for a living|from scratch|first(?= job))\b/g,
  /(?<=\b(?:failed|did|liked|loved|enjoyed|hated)\b.*) (?:at|in) school\b/g,
  /\b(?:(?:change|switch) (?:of )?careers?|career change)\b/g,
];

/** Said in several words, but one thing to a search. */
const PHRASES: [RegExp, string][] = [
  [/\b(?:look(?:s|ing)? after|tak(?:es?|ing) care of|car(?:es|ing) for)\b/g, 'care'],
  [/\bmak(?:es?|ing) sure\b/g, 'check'],
  [/\byear[ -]olds\b/g, 'children'],
  [/\bwell[ -]being\b/g, 'wellbeing'],
  [/\bc plus plus\b/g, 'c++'],
  [/\b([cf])[ -]?sharp\b/g, '$1#'],
  [/\bdot ?net\b/g, '.net'],
  [/\b([b-hj-z])(?: ?& ?| and )([a-z])\b(?![+#])/g, '$1&$2'],
];

/** A speech recogniser's "g c s e". */
const SPELT_OUT = /(?<![\w&])(?:[b-hj-z](?: [a-z]\b){1,4}(?<! [ai])(?![+#])|i (?:c )?t\b)/g;

const ASKS =
  /\b(?:wan[tn]\w*|need|(?:like|love|hope|hoping) to|would like|id like|looking for|how (?:do|can|to)|become|interested)\b/;
const CLAUSE_BREAK =
  /[.;?!] |, (?=(?:i|im|id|ive|my|what|how|can|is|do|want|need)\b)| (?:because|cos|coz|but|although|so|since)\b| (?:and|as|now|when|if)(?= (?:now )?(?:i|im|id|ive|my|want|need|would)\b)| (?:for|at|in|like) my\b/;

/** As in "I failed maths and need it for college". */
const REFERS_BACK = /\b(?:need|want|do|get|pass|resit|retake) (?:it|them)(?= (?:for|to|again)\b|$)/;

export const namesSomething = (word: string) => !CHATTER.has(word) && !JOINING_WORDS.has(word);

/** In "I work in a shop but I want to be a nurse", only the clause that asks for something counts. */
function askingClause(text: string): string {
  if (!/\b(?:i|im|id|ive|my|me)\b/.test(text)) return text;
  const clauses = text.split(CLAUSE_BREAK).filter((clause) => splitWords(clause).some(namesSomething));
  const asking = clauses.find((clause) => ASKS.test(clause));
  return (asking && REFERS_BACK.test(asking) ? clauses[0] : asking) ?? text;
}

export const withPhrasesJoined = (text: string) =>
  PHRASES.reduce((said, [phrase, word]) => said.replace(phrase, word), text);

const LIKES = /\b(?:love|like|enjoy|good (?:at|with)|passionate about|interested in)\b/;
const DENIES = /\b(?:not|no|never|dont|didnt|used to)\b/;

/** In "I love animals and want to help sick ones", what is liked helps to describe what is asked for. */
export function likedWords(folded: string): string[] {
  return folded
    .split(CLAUSE_BREAK)
    .filter((clause) => !ASKS.test(clause) && !DENIES.test(clause))
    .flatMap((clause) => spokenWords(clause.split(LIKES)[1] ?? ''));
}

/** The words of the part of a folded sentence that says what is wanted. */
export function spokenWords(folded: string): string[] {
  const plain = CHATTY_PHRASES.reduce((said, phrase) => said.replace(phrase, ''), folded);
  const text = withPhrasesJoined(plain.trim() || folded);
  return splitWords(askingClause(text.replace(SPELT_OUT, (letters) => letters.replaceAll(' ', ''))));
}

export interface QueryWord {
  text: string;
  /** Chatter beside a word that matters. It may be part of a name, as in "social work". */
  optional: boolean;
}

/** As in "learning and development" and "work at height". */
const INSIDE_NAMES = wordSet('and for at');
const BEFORE_COMPUTING = wordSet('in an into basic learn study level and of');

/** Drops the chatter from a sentence, unless chatter is all that there is. */
export function wordsThatMatter(words: string[]): QueryWord[] {
  const meansComputing = (at: number) =>
    words[at] === 'it' && (words.length <= 4 || BEFORE_COMPUTING.has(words[at - 1] ?? ''));
  const naming = words.map((word, at) => namesSomething(word) || meansComputing(at));
  // In "I need study skills", the last words are the name.
  const matters = naming.includes(true) ? naming : words.map((_, at) => at >= words.length - 2);
  const isBeside = (at: number, step: number) =>
    matters[at + step] || (INSIDE_NAMES.has(words[at + step] ?? '') && matters[at + 2 * step]);
  const kept = words.flatMap((text, at) => {
    if (JOINING_WORDS.has(text)) return [];
    if (matters[at]) return [{ text, optional: false }];
    return isBeside(at, -1) || isBeside(at, 1) ? [{ text, optional: true }] : [];
  });
  // "an" and "the" are also how "animal" and "theatre" begin.
  return kept.length > 0 ? kept : words.slice(-1).map((text) => ({ text, optional: false }));
}
