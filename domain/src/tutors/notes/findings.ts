import { shareFound } from '../keyWords';
import type { Situation } from '../moment';
import type { Reading } from '../reading/readMessage';
import { isCommon } from '../reading/spelling';
import { termOf, termsIn, termsLike } from '../reading/terms';
import { definitionsFor, isAboutIt, lookUp, POINTING, TAUGHT_FOCUS, type Found } from './lookUp';
import type { NotesIndex } from './notesIndex';

/** The share of what was asked that a passage must hold. Less will do where it teaches the subject, or is in the concept on screen. */
export const ENOUGH = {
  forDetail: 0.85,
  toBeSure: 0.66,
  mentioned: 0.7,
  taught: 0.45,
  near: 0.28,
  toOffer: 0.3,
};
/** A far lesson must hold this much more than the concept on screen, to be chosen over it. */
const TO_LEAVE_CONCEPT = 0.3;
/** Or be this much more about it, which depends on how much of the message the concept on screen has. */
const MORE_FOCUS = { thanPart: 0.15, thanAll: 0.25 };
const QUOTED = /["“][^"”]*["”]/g;
const MOST_TRIED = 8;
const ASKS_MEANING =
  /\b(?:(?:what|who)(?: \w+)? (?:is|are|was|does)|what do .* (?:mean|stand)|mean(?:s|ing)?|defin\w+|difference|explain|tell me|understand|confus\w+|sense|vs)\b|^\w+(?: \w+){0,2}$/;
const ASKS_HOW = /\b(?:how|when|why|where|should|can|goes|which|if)\b(?! you)/;
const NAMES_TOPIC =
  /^(?:\w+ ){0,2}(?:how (?:do|to)|what (?:is|are|does)|who (?:is|was)|explain|tell me|teach me)\b|\b(?:understand|get|with|about|on) \w+( \w+)?$|^\w+( \w+)?$/;

export const isSure = ({ share }: Found) => share >= ENOUGH.toBeSure;

export function answers({
  share,
  shareInSentence,
  isTaught,
  isNear,
  isAsked,
  hasHead,
  kind,
}: Found): boolean {
  if (isNear) return isAsked || share >= ENOUGH.near;
  if (isTaught) return share >= ENOUGH[hasHead || isAsked ? 'taught' : 'toBeSure'];
  // Words that are scattered through a far lesson, or are in its story, are only chance.
  return kind !== 'example' && shareInSentence >= ENOUGH.mentioned;
}

/** Most messages are about the concept on screen, so one shared word is no reason to leave it. */
function likeliestOf(ranked: Found[], { glossary }: NotesIndex, reading: Reading, { asked }: Situation) {
  const { text, subject, isTelling, isReworded } = reading;
  const said = subject.map(termOf);
  const isPointing = asked?.open || POINTING.test(text);
  const hasKeyWord = (one: Found) =>
    glossary.some(({ concept, terms }) => concept === one.concept && shareFound(terms, said) === 1);
  const isNamed = (one: Found) => NAMES_TOPIC.test(text) && (one.isTitled || hasKeyWord(one));
  const isMeant = (one: Found) => {
    if (one.isAsked) return true;
    if (isTelling)
      return isReworded || hasKeyWord(one)
        ? one.share >= ENOUGH[one.isNear ? 'taught' : 'toBeSure']
        : one.isNear && isSure(one) && one.matches.length > 1;
    const isRare = subject.some(
      (word) => !isCommon(word) && termsIn(one.text.replace(QUOTED, '')).includes(termOf(word)),
    );
    const isTelltale = isRare || isReworded || isNamed(one) || (one.isTaught && one.matches.length > 1);
    const isItsTopic = !isPointing && isAboutIt(one.focus, reading);
    return one.isNear || isItsTopic || hasKeyWord(one) || (isSure(one) && isTelltale);
  };
  const suits = (one: Found) => answers(one) && isMeant(one);
  const near = ranked.find((one) => one.isNear && suits(one));
  const best = ranked.slice(0, MOST_TRIED).find(suits) ?? near;
  if (!best || !near) return best;
  const isMoreAbout =
    best.focus >=
    Math.max(
      TAUGHT_FOCUS.forWords,
      near.focus + MORE_FOCUS[near.share < best.share ? 'thanPart' : 'thanAll'],
    );
  const holdsMore = best.share - near.share >= TO_LEAVE_CONCEPT || (!isPointing && isMoreAbout);
  const isBetter = holdsMore && (best.isAsked || !near.isAsked);
  const isAskedElsewhere = best.isAsked && !near.isAsked && !(isSure(near) && near.focus >= best.focus);
  return isBetter || (isNamed(best) && !hasKeyWord(near)) || isAskedElsewhere ? best : near;
}

/** What the course has on a message's subject. `found` is left out if the best match is a poor one. */
export function findingsOn(index: NotesIndex, reading: Reading, situation: Situation) {
  const ranked = lookUp(index, reading, situation);
  const meanings = definitionsFor(index, reading, situation.lesson);
  const [meaning, other] =
    ASKS_MEANING.test(reading.text) && !ASKS_HOW.test(reading.text) && !reading.feeling ? meanings : [];
  const explaining = ranked.find(({ text }) => !other && text === meaning?.explainedBy);
  // A definition is given anyway, so the passage should add to it.
  const passages = meaning ? ranked.filter(({ kind }) => kind === 'paragraph') : ranked;
  const found = explaining ?? likeliestOf(passages, index, reading, situation);
  const unknown = reading.subject.filter(
    (word) =>
      !isCommon(word) &&
      situation.messages.at(-1)?.text.toLowerCase().includes(word) &&
      [termOf(word), ...termsLike(termOf(word))].every((term) => index.search.search(term).length === 0),
  );
  const isExplained =
    explaining || found?.isTitled || (found?.concept === meaning?.concept && found?.matches.length);
  return {
    unknown,
    ranked,
    found,
    meanings,
    asksMeaning: !!meaning,
    isOnlyMentioned: !!meaning && !other && !isExplained,
  };
}
export type Findings = ReturnType<typeof findingsOn>;
