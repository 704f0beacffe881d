import { shortened } from '../core/wording';
import { MAX_MESSAGE_LENGTH } from '../progress/sessionLog';
import { confides } from './aboutLesson';
import type { Situation } from './moment';
import { after, paragraphs, saying, type Move } from './move';
import type { CourseNotes } from './notes/courseNotes';
import { findingsOn } from './notes/findings';
import { notesOnLessons } from './notes/takeNotes';
import { indexOf, type NotesIndex } from './notes/notesIndex';
import type { Feeling } from './reading/cues';
import { readMessage, type Reading } from './reading/readMessage';
import { isCommon } from './reading/spelling';
import { aboutOwnLife } from './replies/aboutOwnLife';
import { chooseReplies, namesOnlyCourse, whatICanDo } from './replies/chooseReplies';
import { ENCOURAGEMENT, HEARD, WHERE_HELP_IS } from './replies/fixedWords';
import { guessingLesson, isWorthGuessing, offeringNearest } from './replies/fromNotes';
import { heldBack, heldBackReply, smallerStep } from './replies/lessonHelp';
import { buttonsOf, isSafe } from './replies/offers';
import { asPlainRequest } from './replies/reworded';
import { isPersonal, namesOwnPeople } from './safeguarding/needsSupport';

const WHEN_READY = 'If you want to go on with the lesson, say “help me”. We will take one small step.';
const IF_OF_LEARNING =
  'If it makes learning feel harder, you can go as slowly as you need here. Say “help me”, and we will take one small step. Or ask me about any word in the lesson.';
const CANNOT_HELP = 'I am sorry, I cannot find that in this course, and I do not want to guess.';
const LEANS_ON_LESSON =
  /\b(?:(?:can|do|should|must|am) (?:i|we)|they|them|it|this|these|s?he|someone|if|(?:what|how) about|why)\b|\d/;
const STUDY_WORRIES: Feeling[] = [
  'speaking',
  'interview',
  'breaking',
  'freezing',
  'blankPage',
  'leftBehind',
  'atWork',
];
const OF_WORK = /\b(?:residents?|clients?|customers?|users?|my (?:team|staff))\b(?!.*\bme\b)/;
const OF_OWN_CASE = /^(?!(?:how|when) do i).*\b(?:i|me|my)\b/;
const FEAR = /\b(?:scared|afraid|frightened|terrified)\b/;
/** With this many words of its own, a message is an answer even if it holds a word like "help" or "example". */
const OWN_WORDS = 3;

/** The tutor's reply with no model: the course's own words, and never a fact from anywhere else. */
export function scriptedReply(situation: Situation): Move {
  const said = [situation.pending?.says, ...situation.messages.map(({ text }) => text)];
  const safe = possibleReplies(situation).filter((move) => isSafe(move, situation));
  const [leastRecent] = (safe.length > 0 ? safe : heldBack(situation))
    .map((move) => ({ ...move, says: shortened(move.says, MAX_MESSAGE_LENGTH) }))
    .sort((a, b) => said.lastIndexOf(a.says) - said.lastIndexOf(b.says));
  return leastRecent ?? saying(heldBackReply(situation));
}

/** Until the course's notes arrive, or if they were made before this lesson was written, the lesson serves alone. */
function notesIn({ notes, lesson, material }: Situation): CourseNotes {
  const hasLesson = notes?.concepts.some(({ lessons }) => lessons.some(({ id }) => id === lesson?.id));
  if (notes && (hasLesson || !lesson)) return notes;
  const own = notesOnLessons(lesson ? [lesson] : [], () => material?.mixUps);
  return { ...own, concepts: [...own.concepts, ...(notes?.concepts ?? [])] };
}

/** The reply of the exercise that is under way, if the message is an answer to it. */
function answering({ hear, solution }: Move, message: string, reading: Reading): Move | null | undefined {
  const { has, cues, subject, feeling, isQuestion } = reading;
  if (solution && has('dontKnow', 'answer', 'hint', 'help') && subject.length === 0)
    return saying(has('dontKnow') && ENCOURAGEMENT.dontKnow, solution);
  const isGuess = has('check') || (cues.length === 0 && reading.text.split(' ').length < OWN_WORDS);
  const isStatement = !isQuestion && (cues.length === 0 || (subject.length >= OWN_WORDS && !feeling));
  return isGuess || isStatement ? hear?.(message) : null;
}

/** "What if they fall?" is probably about this lesson, even if it has none of its words. "Who won the football?" is not. */
function withNoAnswer(reading: Reading, index: NotesIndex, situation: Situation): Move {
  const { isTelling, isQuestion, text, subject } = reading;
  const findings = findingsOn(index, reading, situation);
  const isOfLesson = isQuestion
    ? subject.length === 0 ||
      LEANS_ON_LESSON.test(text) ||
      findings.ranked.some((one, place) => one.isNear || (place === 0 && isWorthGuessing(one, reading)))
    : !isTelling && OF_WORK.test(text);
  const plain = isTelling ? saying(HEARD, IF_OF_LEARNING) : saying(CANNOT_HELP, whatICanDo(situation));
  const move =
    (isOfLesson ? guessingLesson(findings, reading, index, situation) : undefined) ??
    offeringNearest(plain, findings, situation);
  return { ...move, says: paragraphs(move.says, WHERE_HELP_IS) };
}

/** Whether a message that sounds personal is about learning, or about the work that the course teaches. */
function isAboutStudy(message: string, reading: Reading, index: NotesIndex, situation: Situation) {
  const { isQuestion, has, cues, subject, text } = reading;
  if (isQuestion || has('exam', 'failing', 'tired', 'forgetting')) return true;
  if (namesOwnPeople(message)) return has('leftBehind');
  if (has(...STUDY_WORRIES)) return true;
  // "I am scared" does not say of what, so it may not be the lesson.
  if (cues.length > 0 && subject.length === 0) return !FEAR.test(text) || /\bthis\b/.test(text);
  const { found } = findingsOn(index, reading, situation);
  const isOnCourse = namesOnlyCourse(reading, situation) || found?.isTitled || found?.isAsked;
  return (cues.length > 0 && isOnCourse) || (!!found && OF_WORK.test(text));
}

/** "Can I leave him?" shares an everyday word with some lesson, but it may be about the learner's own life. */
function mayBeOwnLife(reading: Reading, index: NotesIndex, situation: Situation) {
  const { cues, subject, text } = reading;
  if (cues.length > 0 || !subject.every(isCommon) || !OF_OWN_CASE.test(text)) return false;
  const { found } = findingsOn(index, reading, situation);
  return subject.length > 0 && !!found && !found.isNear && !found.isAsked;
}

function sayingWhereHelpIs(reply: Move): Move {
  const room = MAX_MESSAGE_LENGTH - WHERE_HELP_IS.length - 2;
  return { ...reply, says: paragraphs(shortened(reply.says, room), WHERE_HELP_IS) };
}

function possibleReplies(given: Situation): Move[] {
  const message = given.messages.at(-1)?.text.trim() ?? '';
  const { pending } = given;
  const chosen = pending?.choices?.includes(message) && pending.hear?.(message);
  const pressed = chosen ? [chosen] : buttonsOf(given).get(message)?.(given);
  if (pressed?.length) return pressed;

  const situation = { ...given, notes: notesIn(given) };
  const index = indexOf(situation.notes, situation.outline);
  const reading = readMessage(message, index);
  // Whatever a learner tells of their own life is never met with course facts alone.
  const isPrivate = confides(message) && isPersonal(message);
  if (isPrivate && !isAboutStudy(message, reading, index, situation))
    return [...aboutOwnLife(reading, index, situation), saying(HEARD, WHERE_HELP_IS, WHEN_READY)];

  const heard = pending && !isPrivate && answering(pending, message, reading);
  if (heard) return [heard];
  const replies = chooseReplies(message, reading, index, situation);
  const reworded = asPlainRequest(reading, index, situation);
  if (replies.length === 0) {
    // The likeness to an example may be chance, so the kind words and the way to help stay.
    if (reworded.length > 0)
      return reworded.map((reply) => sayingWhereHelpIs(after(reading.isTelling && HEARD, reply)));
    if (given.asked?.open && !confides(message))
      return smallerStep(situation).map(({ says }) =>
        saying(CANNOT_HELP, `I can help with your question. ${says}`, WHERE_HELP_IS),
      );
    return [
      ...(reading.isTelling ? aboutOwnLife(reading, index, situation) : []),
      withNoAnswer(reading, index, situation),
    ];
  }
  const mayNeedHelp =
    isPrivate ||
    reading.isTelling ||
    mayBeOwnLife(reading, index, situation) ||
    reading.has('panic', 'givingUp', 'failing', 'doubt', 'tired', ...STUDY_WORRIES);
  const best = reworded.length > 0 ? reworded : replies;
  return mayNeedHelp ? best.map(sayingWhereHelpIs) : best;
}
