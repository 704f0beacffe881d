import { groupBy } from '../../core/lists';
import { bulleted } from '../../core/wording';
import type { Situation } from '../moment';
import { paragraphs, saying, withButtons, type Move } from '../move';
import type { ConceptNotes } from '../notes/courseNotes';
import { extractOf } from '../notes/extract';
import { answers, ENOUGH, isSure, type Findings } from '../notes/findings';
import { lessonOnSmallWords, POINTING, type Found } from '../notes/lookUp';
import { isForOtherAge } from '../notes/nearness';
import { defined, type NotesIndex, type Passage } from '../notes/notesIndex';
import type { Reading } from '../reading/readMessage';
import { toRemember } from './aboutStep';
import { handingOver } from './lessonHelp';

const MOST_TOPICS = 3;
const RUNNERS_UP = 2;
/** Another lesson is added, or offered, when it ranks this close to the best. */
const CLOSE_ENOUGH = 0.7;
/** In characters. */
const ROOM = { forDetail: 480, forGuess: 700, forTopic: 800, inAll: 750 };

/** Says which lesson it is from, unless that is the one on screen. */
function citing(situation: Situation, { lesson }: Passage, words: string, first?: string): Move {
  if (lesson.id === situation.lesson?.id)
    return handingOver(situation, paragraphs(first, 'The lesson says this.', words));
  const { example } = lesson;
  const move = saying(first, `The lesson **${lesson.title}** says this.`, words);
  const hasMore = example && example !== words && !situation.asked?.open;
  return hasMore ? withButtons(move, { 'Show an example of that': () => saying(example) }) : move;
}

/** Adds a button for each of the first few lessons. */
function offering(move: Move, others: Passage[], situation: Situation): Move {
  const buttons = [...groupBy(others, ({ lesson }) => lesson.title)]
    .slice(0, MOST_TOPICS)
    .map(([title, [best]]) => [
      `Tell me about “${title}”`,
      () => citing(situation, best, extractOf(best, [], ROOM.forTopic)),
    ]);
  return buttons.length > 0 && !situation.asked?.open ? withButtons(move, Object.fromEntries(buttons)) : move;
}

const isWorthOffering = ({ isTaught, isNear, share }: Found) =>
  isNear || (isTaught && share >= ENOUGH.toOffer);

/** A poor match is never given as an answer. It is offered by name, for the learner to judge. */
export const offeringNearest = (move: Move, { ranked }: Findings, situation: Situation) =>
  offering(move, ranked.filter(isWorthOffering), situation);

/** A lesson that is plainly about one part of a question, such as "cool" in "How long can soup cool for?". */
export const isWorthGuessing = ({ isTaught, focus }: Found, { subject, isQuestion, text }: Reading) =>
  isQuestion && subject.length > 1 && !POINTING.test(text) && isTaught && focus >= ENOUGH.toOffer;

/** The likeliest lesson, nearly always of the concept on screen, with a button for each other lesson that a question could be about. */
export function guessingLesson(
  { ranked, unknown: [word] }: Findings,
  reading: Reading,
  index: NotesIndex,
  situation: Situation,
) {
  const beside = index.passages.filter(({ concept }) => concept.id === situation.lesson?.conceptId);
  const here =
    ranked.find(({ isNear, isTaught }) => isNear && isTaught) ??
    ranked.slice(0, 1).find((best) => isWorthGuessing(best, reading)) ??
    beside.find(({ lesson }) => lesson.id === situation.lesson?.id);
  if (!here) return undefined;
  const doubt = word ? `I cannot find “${word}” in this course.` : 'I am not sure of the exact answer.';
  return offering(
    saying(
      `${doubt} Here is what **${here.lesson.title}** says, in case it helps.`,
      extractOf(here, ranked, ROOM.forGuess),
    ),
    [
      ...ranked.filter((one) => one.isNear || (reading.subject.length > 0 && one.isTaught && isSure(one))),
      ...beside,
    ].filter(({ lesson }) => lesson !== here.lesson),
    situation,
  );
}

export const mistakesIn = (concept: Pick<ConceptNotes, 'misconceptions'> | undefined): Move[] =>
  concept?.misconceptions.length
    ? [
        saying(
          'These are the usual mistakes.',
          bulleted(concept.misconceptions.slice(0, 3).map(({ name, repair }) => `**${name}.** ${repair}`)),
        ),
      ]
    : [];

const unsure = ({ unknown: [word], found }: Findings) =>
  `${word && !found?.isNear ? `I cannot find “${word}” in this course. ` : ''}This is the nearest that I have.`;

/** Replies on the subject that a message names, from anywhere in the course. */
export function fromNotes(findings: Findings, reading: Reading, situation: Situation): Move[] {
  const { ranked, found, meanings, asksMeaning, isOnlyMentioned } = findings;
  const definitions = paragraphs(...new Set(meanings.map(defined)));
  const onlyDefined = definitions ? [offering(saying(definitions), ranked.slice(0, 1), situation)] : [];
  if (!found || (isOnlyMentioned && reading.cues.length === 0)) return onlyDefined;

  const { lesson, concept, text, isTitled, rank } = found;
  if (reading.has('mistakes')) return mistakesIn(concept);
  if (reading.has('memory', 'forgetting') && !asksMeaning && (isTitled || reading.feeling || found.isAsked))
    return [toRemember(lesson, concept.glossary)];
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
  const isWeak = found.isNear
    ? found.share < ENOUGH.taught && !found.isAsked
    : !isSure(found) || !found.isTaught;
  const caution = isWeak ? unsure(findings) : undefined;
  const first = asksMeaning ? definitions : caution;
  const others = ranked.filter(
    (other) =>
      other.lesson !== lesson &&
      (other.isNear || other.isTaught) &&
      answers(other) &&
      other.rank >= CLOSE_ENOUGH * rank,
  );
  // "When do I add, and when do I subtract?" is answered by two lessons.
  const here = ranked.flatMap((one) =>
    one.lesson === lesson && one.kind === 'paragraph' ? one.matches : [],
  );
  const second = others.find(
    (other) =>
      other.kind === 'paragraph' &&
      other.concept === concept &&
      other.matches.some((term) => !here.includes(term)) &&
      !isForOtherAge(other, reading.text, situation),
  );
  const isDetail = found.shareInSentence >= ENOUGH.forDetail && found.matches.length > 1 && !isTitled;
  const extract = extractOf(
    found,
    ranked,
    asksMeaning || reading.feeling || isDetail ? ROOM.forDetail : ROOM.forTopic,
  );
  const isAdded = second && !asksMeaning && !reading.feeling && (text + second.text).length <= ROOM.inAll;
  const wordings = [
    reading.has('example') && found.isTaught && lesson.example,
    isAdded &&
      paragraphs(
        extractOf(found, ranked, ROOM.inAll - second.text.length),
        `**${second.lesson.title}** adds this.`,
        second.text,
      ),
    extract,
    text,
  ];
  return [...new Set(wordings)]
    .flatMap((words) =>
      words
        ? offering(
            citing(situation, found, words, first),
            isWeak ? others : others.slice(0, RUNNERS_UP),
            situation,
          )
        : [],
    )
    .concat(onlyDefined);
}

export function onSmallWords(index: NotesIndex, message: string, situation: Situation): Move[] {
  const passage = lessonOnSmallWords(index, message);
  return passage ? [citing(situation, passage, extractOf(passage, [], ROOM.forTopic))] : [];
}
