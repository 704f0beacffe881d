import { stemOf } from '../../core/stems';
import { isLight, isSmall, termOf, wordsIn } from '../reading/terms';

const bareWordsIn = (text: string) => wordsIn(text).filter((word) => !/^(?:an?|the|my|your)$/.test(word));
export const stemsIn = (text: string) => bareWordsIn(text).map(stemOf);

/** Neighbouring words, small ones too, since "most at risk" says more than "risk". */
export function pairsIn(text: string): string[] {
  const words = bareWordsIn(text);
  return words.slice(1).flatMap((word, place) => {
    const pair = [words[place] ?? '', word];
    return pair.every(isSmall) ? [] : pair.map(stemOf).join(' ');
  });
}

/** These change with the way that a question is put. */
const JOINING = /^(?:and|or|to|of|i|it|is|are|am|be|do|does|can|for|in|them|they)$/;

/** The stems that a message needs, to be saying this phrase. Small words count unless two others carry it. */
function stemsNeededFor(phrase: string): string[] {
  const words = bareWordsIn(phrase).filter((word) => !JOINING.test(word));
  const telling = words.filter((word) => !isSmall(word) && !isLight(termOf(word)));
  return (telling.length > 1 ? telling : words).map(stemOf);
}

const EITHER = /(\S+) or (\S+)/;

/** "Start or end a letter" is also said by "start a letter" and "end a letter". "Add or times" needs both words. */
export function waysToSay(phrase: string): string[][] {
  const halves = ['$1', '$2'].map((half) => stemsNeededFor(phrase.replace(EITHER, half)));
  return [stemsNeededFor(phrase), ...(EITHER.test(phrase) ? halves.filter((stems) => stems.length > 1) : [])];
}
