import { bulleted } from '../../core/wording';
import { standsAlone } from '../methods/material';
import type { Situation } from '../moment';
import { paragraphs, saying, withButtons, type Move } from '../move';
import type { ConceptNotes } from '../notes/courseNotes';
import { definitionsFor, lessonOnSmallWords, lookUp, type Found } from '../notes/lookUp';
import { stressedIn, type NotesIndex, type Passage } from '../notes/notesIndex';
import type { Reading } from '../reading/readMessage';
import { isCommon } from '../reading/spelling';
import { termOf, termsIn, termsLike } from '../reading/terms';
import { handingOver } from './lessonHelp';

/** The share of what was asked that a passage must hold. Less will do where it teaches the subject, or has several of its words. */
const ENOUGH = { toBeSure: 0.66, mentioned: 0.6, taught: 0.36, toOffer: 0.2 };
/** Another lesson is added, or offered, when it ranks this close to the best. */
const CLOSE = { toAdd: 0.87, toOffer: 0.75 };
/** In characters. */
const ROOM = { forDetail: 480, forTopic: 700, inAll: 800 };
const ASKS_HOW = /\b(?:how|when|why|who|where|should|can|goes|which|if)\b(?! you)/;

export const isSure = ({ share }: Found) => share >= ENOUGH.toBeSure;
const answers = ({ share, isTaught, matches }: Found) =>
  share >= ENOUGH[isTaught || matches > 1 ? 'taught' : 'mentioned'];

/** What the course has on a message's subject. `found` is left out if the best match is a poor one. */
export function findingsOn(index: NotesIndex, reading: Reading, situation: Situation) {
  const ranked = lookUp(index, reading, situation);
  const meanings = definitionsFor(index, reading, situation.lesson);
  // A key word is explained in the concept that lists it, where it is stressed.
  const [meaning, other] = ASKS_HOW.test(reading.text) ? [] : meanings;
  const explaining = ranked.find(
    ({ concept, text }) =>
      !other &&
      concept === meaning?.concept &&
      stressedIn(text).some((words) => termsIn(words).join() === meaning.terms.join()),
  );
  const found = explaining ?? ranked.slice(0, 5).find(reading.isTelling ? isSure : answers);
  const unknown = reading.subject.filter(
    (word) =>
      !isCommon(word) &&
      [termOf(word), ...termsLike(termOf(word))].every((term) => index.search.search(term).length === 0),
  );
  return {
    unknown,
    ranked,
    found,
    meanings,
    asksMeaning: !!meaning,
    isOnlyMentioned: !!meaning && !other && !explaining && !found?.isTitled,
  };
}
export type Findings = ReturnType<typeof findingsOn>;

/** A passage, with the next best of its lesson for as long as there is room. A detail comes first, and a topic keeps the lesson's order. */
function extractOf(best: Passage, ranked: Passage[], room: number): string {
  const { paragraphs: all, lists } = best.lesson;
  const matching = ranked.filter(
    ({ lesson, kind }) => lesson === best.lesson && (kind === 'paragraph' || kind === 'list'),
  );
  const leansOn = standsAlone(best.text) ? [] : all.slice(0, Math.max(0, all.indexOf(best.text))).slice(-1);
  const kept = new Set(best.kind === 'points' ? [] : [best.text]);
  for (const text of [...leansOn, ...matching.map((passage) => passage.text), ...all])
    if (kept.size === 0 || [...kept, text].join('').length <= room) kept.add(text);
  const leading = room === ROOM.forDetail ? [...leansOn, best.text] : [];
  return paragraphs(...new Set([...leading, ...all, ...lists, best.text].filter((text) => kept.has(text))));
}

/** Says which lesson it is from, unless that is the one on screen. */
function citing(situation: Situation, { lesson }: Passage, words: string, first?: string): Move {
  if (lesson.id === situation.lesson?.id)
    return handingOver(situation, paragraphs(first, 'The lesson says this.', words));
  const { example } = lesson;
  const move = saying(first, `The lesson **${lesson.title}** says this.`, words);
  const hasMore = example && example !== words && !situation.asked?.open;
  return hasMore ? withButtons(move, { 'Show an example of that': () => saying(example) }) : move;
}

const offering = (move: Move, other: Found | undefined, situation: Situation) =>
  other && !situation.asked?.open
    ? withButtons(move, {
        [`Tell me about “${other.lesson.title}”`]: () =>
          citing(situation, other, extractOf(other, [], ROOM.forTopic)),
      })
    : move;

/** A poor match is never given as an answer. It is offered by name, for the learner to judge. */
export const offeringNearest = (move: Move, { ranked: [nearest] }: Findings, situation: Situation) =>
  offering(move, nearest?.isTaught && nearest.share >= ENOUGH.toOffer ? nearest : undefined, situation);

export const mistakesIn = (concept: Pick<ConceptNotes, 'misconceptions'> | undefined): Move[] =>
  concept?.misconceptions.length
    ? [
        saying(
          'These are the usual mistakes.',
          bulleted(concept.misconceptions.slice(0, 3).map(({ name, repair }) => `**${name}.** ${repair}`)),
        ),
      ]
    : [];

const unsure = ({ unknown: [word] }: Findings) =>
  `${word ? `I cannot find “${word}” in this course. ` : ''}This is the nearest that I have.`;

/** Replies on the subject that a message names, from anywhere in the course. */
export function fromNotes(findings: Findings, reading: Reading, situation: Situation): Move[] {
  const { ranked, found, meanings, asksMeaning, isOnlyMentioned } = findings;
  const defined = paragraphs(...meanings.map(({ word, meaning }) => `**${word}**: ${meaning}`));
  const onlyDefined = defined ? [offering(saying(defined), found, situation)] : [];
  if (!found || (isOnlyMentioned && reading.cues.length === 0)) return onlyDefined;

  const { lesson, concept, text, isTitled, rank } = found;
  if (reading.has('mistakes')) return mistakesIn(concept);
  if (reading.has('test')) {
    const solution = paragraphs('Compare what you said with the key points.', bulleted(lesson.points));
    return [
      {
        says: `Without looking, what do you know about **${lesson.title}**? Tell me, and I will show you the key points.`,
        solution,
        hear: () => saying(solution),
      },
    ];
  }
  const isWeak = !isSure(found) || (!found.isTaught && found.kind !== 'paragraph');
  const caution = isWeak ? unsure(findings) : undefined;
  const first = asksMeaning ? defined : caution;
  const second = ranked.find(
    (other) => other.lesson !== lesson && answers(other) && other.rank >= CLOSE.toOffer * rank,
  );
  const extract = extractOf(
    found,
    ranked,
    !asksMeaning && (isTitled || (found.isTaught && !isSure(found))) ? ROOM.forTopic : ROOM.forDetail,
  );
  const isAdded =
    second?.kind === 'paragraph' &&
    !asksMeaning &&
    second.rank >= CLOSE.toAdd * rank &&
    (extract + second.text).length <= ROOM.inAll;
  const wordings = [
    reading.has('example') && found.isTaught && lesson.example,
    isAdded && paragraphs(extract, `**${second.lesson.title}** adds this.`, second.text),
    extract,
    text,
  ];
  return [...new Set(wordings)]
    .flatMap((words) => (words ? offering(citing(situation, found, words, first), second, situation) : []))
    .concat(onlyDefined);
}

export function onSmallWords(index: NotesIndex, message: string, situation: Situation): Move[] {
  const passage = lessonOnSmallWords(index, message);
  return passage ? [citing(situation, passage, extractOf(passage, [], ROOM.forTopic))] : [];
}
