import { blocksOf, type Lesson } from '../../courses/lesson';
import { soundOf } from '../../search/text/sounds';
import { withDigits } from '../../voice/numberWords';
import { sentencesOf } from '../../voice/speakable';
import { keyWords, shareFound } from '../keyWords';
import { saying, type Move } from '../move';
import { factsOf, standsAlone } from './material';

const KEY_TERM = /\*\*(?!\s|not\*)([^*]{1,29}[^*:.\s])\*\*/;
const FEWEST_OTHER_WORDS = 3;
const SHORTEST_GAP = 5;

interface Gap {
  term: string;
  sentence: string;
}

const leavesEnough = ({ term, sentence }: Gap) =>
  keyWords(term).length > 0 && keyWords(sentence).length - keyWords(term).length >= FEWEST_OTHER_WORDS;

/** A key point with its longest word stressed. */
function withStress(point: string): string {
  const [longest = ''] = (point.match(/\p{L}+/gu) ?? []).sort((a, b) => b.length - a.length);
  const isUsable =
    longest.length >= SHORTEST_GAP && point.split(longest).length === 2 && !point.includes('*');
  return isUsable ? point.replace(longest, `**${longest}**`) : point;
}

/** The explanation's sentences that stress a term, then the key points. */
function gapsOf(lesson: Lesson): Gap[] {
  const stressed = blocksOf(lesson, 'explanation')
    .flatMap(({ text }) => sentencesOf(text))
    .map((sentence) => sentence.replace(/^(?:[-*]|\d+\.) /, ''))
    .filter((sentence) => standsAlone(sentence) && !sentence.endsWith(':'));
  return [...stressed, ...factsOf(lesson).map(withStress)]
    .map((sentence) => ({ term: KEY_TERM.exec(sentence)?.[1] ?? '', sentence }))
    .filter(leavesEnough);
}

const soundsOf = (text: string) =>
  keyWords(withDigits(text)).map((word) => (/\d/.test(word) ? word : soundOf(word)));

/** Spelling does not count. Where the term has numbers, they are what must be right. */
function fills({ term }: Gap, answer: string): boolean {
  const numbers = soundsOf(term).filter((word) => /\d/.test(word));
  return shareFound(numbers.length > 0 ? numbers : soundsOf(term), soundsOf(answer)) === 1;
}

const PLAIN = {
  ask: 'What goes in the gap?',
  right: 'Yes, that is it.',
  wrong: 'Compare your answer with the lesson’s words.',
};

/** Sentences of the lesson with a term left out. Nothing here is marked. */
export function gapTests(lesson: Lesson, { ask, right, wrong } = PLAIN): Move[] {
  return gapsOf(lesson).map((gap) => ({
    ...saying(ask, gap.sentence.replace(KEY_TERM, '**(gap)**')),
    hear: (answer) => saying(fills(gap, answer) ? right : wrong, gap.sentence),
    solution: gap.sentence,
  }));
}
