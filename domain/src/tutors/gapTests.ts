import { blocksOf, type Lesson } from '../courses/lesson';
import { soundOf } from '../search/text/sounds';
import { withDigits } from '../voice/numberWords';
import { sentencesOf } from '../voice/speakable';
import { keyWords, shareFound } from './keyWords';

const KEY_TERM = /\*\*(?!\s|not\*)([^*]{1,29}[^*:.\s])\*\*/;
const FEWEST_OTHER_WORDS = 3;

interface GapTest {
  ask: string;
  term: string;
  sentence: string;
}

/** Each sentence of the explanation that stresses a term, with that term left out. Nothing here is marked. */
export function gapTests(lesson: Lesson | null): GapTest[] {
  return blocksOf(lesson, 'explanation')
    .flatMap(({ text }) => sentencesOf(text))
    .map((sentence) => sentence.replace(/^(?:[-*]|\d+\.) /, ''))
    .flatMap((sentence) => {
      const term = KEY_TERM.exec(sentence)?.[1];
      if (!term || keyWords(term).length === 0) return [];
      if (keyWords(sentence).length - keyWords(term).length < FEWEST_OTHER_WORDS) return [];
      return { term, sentence, ask: `What goes in the gap?\n\n${sentence.replace(KEY_TERM, '**(gap)**')}` };
    });
}

const soundsOf = (text: string) =>
  keyWords(withDigits(text)).map((word) => (/\d/.test(word) ? word : soundOf(word)));

/** Spelling does not count. Where the term has numbers, they are what must be right. */
export function replyToGapTest({ term, sentence }: GapTest, answer: string): string {
  const numbers = soundsOf(term).filter((word) => /\d/.test(word));
  const isRight = shareFound(numbers.length > 0 ? numbers : soundsOf(term), soundsOf(answer)) === 1;
  return `${isRight ? 'Yes, that is it.' : 'Compare your answer with the lesson’s words.'}\n\n${sentence}`;
}
