import { CUES, isFeeling, SOMEBODY_ELSE, type Cue, type Feeling } from './cues';
import type { CourseWords } from './everyday/courseWords';
import { isLight, isSmall, termOf, wordsIn } from './terms';

/** The features of a message. What to say is decided from these, and never from its exact words. */
export interface Reading {
  /** With its spelling mended, and its signs kept. */
  mended: string;
  /** The same, as words with single spaces. */
  text: string;
  has: (...cues: Cue[]) => boolean;
  cues: Cue[];
  /** The learner's own. */
  feeling?: Feeling;
  isQuestion: boolean;
  /** It says something of the learner, and asks for nothing that is known. */
  isTelling: boolean;
  /** The words that could be looked up. */
  words: string[];
  /** Those of them that say what it is about: no part of a cue, and not words that suit any subject. */
  subject: string[];
  /** Those of the subject that matter most: the course's words for an everyday phrase, or else the head noun. */
  heads: string[];
  /** It has an everyday phrase for one of the course's ideas. */
  isReworded: boolean;
}

const QUESTION =
  /^(?:(?:so|but|and|ok|okay|hi|sorry|please|wait) )*(?:what|why|how|when|where|which|who|is|are|am|do(?! not)|does|did|can|could|should|will|would|explain|tell me|define)\b|\b(?:(?:what|how|why|when|where) (?:do|does|should|is|are|can|long|many|much)|(?:can|should|do|must) (?:i|we)|can you|is (?:that|it|this) (?:ok|okay|safe|allowed|right|bad|wrong))\b/;
/** "Mean" is an average, except in a question about what something means. */
const ASKS_MEANING =
  /(?<=\b(?:does|do|did|what(?! is the mean| is mean)|that|it|this|you)\b.*)(?<!\b(?:the|(?<!\d )a|and|or|is|between|does|find|out)) mean\b(?! (?:and|or|median|mode|average))/g;
const OF_ONESELF = /\b(?:i|me|my|myself|this)\b/;
const OWN_FEELING =
  /\bi (?:am|get|feel|would|hate|dread|panic|worry)\b(?! (?:tell|say|do|not allowed))|\b(?:makes?|scares?|worries) me\b|^what if i /;
const I_WILL =
  /(?<=^|\b(?:scared|worried|afraid|nervous|think|know|sure|that|case|ok|okay|but|so) )ill(?= \w)/gi;
/** In "what if I cannot understand them?", the learner understands the lesson well enough. */
const SUPPOSING = /^(?:\w+ )?what (?:(?:do|should) i (?:do|say) )?(?:if|when)\b/;
const OF_THIS_MOMENT: Cue[] = [
  'dontKnow',
  'anotherWay',
  'answer',
  'hint',
  'help',
  'shorter',
  'goodbye',
  'test',
];
/** In "when they are confused", the learner is not. */
const STATE_OF_ANOTHER =
  /\b(?:they|them|s?he|some(?:one|body)|(?:resident|client|patient|customer|colleague|user|parent)s?|child|children|person|people|staff)(?: (?:are|is|gets?|getting|keeps?|seems?|looks?|feels?|to|be|being|starts?|always|still|really|very|so|all))* (?:confused|upset|scared|frightened|afraid|anxious|nervous|worried|stressed|tired|bored|lost|stuck|frustrated|annoyed|embarrassed|(?:cry|panic|forget|struggl)\w*|(?:do not|does not|cannot) (?:understand|remember|know|follow))\b/g;
const VERB_PLACE = /\b(?:i|you|we|they|to) $/;
const LONGEST_READ = 400;
const SHORTEST_COMPOUND = 6;

interface Lexicon {
  vocabulary: ReadonlySet<string>;
  spell: (text: string) => string;
  courseWords: CourseWords[];
}

/** "Semi colon" is one word, where the course has it as one. */
function withCompounds(words: string[], { vocabulary }: Lexicon): string[] {
  const joins = (place: number) => {
    const joined = `${words[place]}${words[place + 1]}`;
    return (
      joined.length >= SHORTEST_COMPOUND && vocabulary.has(joined) && !isLight(termOf(words[place] ?? ''))
    );
  };
  return words.flatMap((word, place) => {
    if (joins(place)) return word + words[place + 1];
    return joins(place - 1) ? [] : word;
  });
}

/** The words of a text that some patterns spell out, without those that only fill their gaps. */
function wordsTakenBy(patterns: RegExp[], text: string): string[] {
  return patterns.flatMap((phrases) =>
    (text.match(phrases) ?? [])
      .flatMap(wordsIn)
      .filter((word) => phrases.source.replaceAll(' ?', '').includes(word.slice(0, 4))),
  );
}

/** In English, that is usually the last word of the first clause, leaving out its verbs. */
function headNounOf(text: string, subject: string[]): string[] {
  const [clause = ''] = text.split(/(?<=(?:\w+ ){3})(?:if|when|because|but|so) /);
  return [...clause.matchAll(/\S+/g)]
    .filter(({ 0: word, index }) => subject.includes(word) && !VERB_PLACE.test(clause.slice(0, index)))
    .map(([word]) => word)
    .slice(-1);
}

export function readMessage(message: string, lexicon: Lexicon): Reading {
  const mended = lexicon.spell(message.slice(-LONGEST_READ).replace(I_WILL, 'i will'));
  const text = wordsIn(mended).join(' ');
  const isQuestion = message.includes('?') || QUESTION.test(text);
  const isOwn = SOMEBODY_ELSE.test(text) ? OWN_FEELING.test(text) : OF_ONESELF.test(text) || !isQuestion;
  const ofOneself = text.replace(STATE_OF_ANOTHER, 'they');
  const found = CUES.filter(
    ([cue, phrases]) =>
      ofOneself.search(phrases) >= 0 &&
      !(SUPPOSING.test(text) && OF_THIS_MOMENT.includes(cue)) &&
      (isOwn || !(isFeeling(cue) || ['access', 'dontKnow', 'answer'].includes(cue))),
  );
  const cues = found.map(([cue]) => cue);
  const everyday = lexicon.courseWords.filter(({ phrases }) => text.search(phrases) >= 0);
  const meant = everyday.flatMap(({ words }) => words);
  const taken = wordsTakenBy(
    [...found.map(([, phrases]) => phrases), ...everyday.map(({ phrases }) => phrases)],
    text,
  );
  const typed = [
    ...new Set(
      withCompounds(
        wordsIn(
          text
            .replace(ASKS_MEANING, '')
            .replace(/\b(?:stands?|short) for\b/, '')
            .replace(/\btak\w+ away\b/, 'subtract')
            .replace(/(?<=\b(?:i|you|to) )times\b|\btimesing\b/, 'multiply'),
        ),
        lexicon,
      ),
    ),
  ].filter((word) => !isSmall(word));
  const named = typed.filter((word) => !taken.includes(word) && !isLight(termOf(word)) && !/^\d/.test(word));
  return {
    mended,
    text,
    cues,
    has: (...wanted) => wanted.some((cue) => cues.includes(cue)),
    feeling: cues.find(isFeeling),
    isQuestion,
    isTelling:
      !isQuestion &&
      cues.length === 0 &&
      /\b(?:i|my|we|our)\b|^(?:nobody|no one|every\w+|s?he|they) .*\bme\b/.test(text),
    words: [...new Set([...meant, ...typed])],
    subject: [...new Set([...meant, ...named])],
    isReworded: meant.length > 0,
    heads: meant.length > 0 ? meant : headNounOf(text, named),
  };
}
