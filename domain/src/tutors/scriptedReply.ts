import { bulleted, shortened } from '../core/wording';
import { MAX_MESSAGE_LENGTH } from '../progress/sessionLog';
import { confides } from './aboutLesson';
import { pointsOf } from './methods/material';
import type { Situation } from './moment';
import { paragraphs, saying, type Move } from './move';
import type { CourseNotes } from './notes/courseNotes';
import { notesOnLessons } from './notes/takeNotes';
import { indexOf } from './notes/notesIndex';
import type { Feeling } from './reading/cues';
import { readMessage, type Reading } from './reading/readMessage';
import { chooseReplies, whatICanDo } from './replies/chooseReplies';
import { ENCOURAGEMENT, HEARD, WHERE_HELP_IS } from './replies/fixedWords';
import { findingsOn, offeringNearest, type Findings } from './replies/fromNotes';
import { heldBack, heldBackReply, smallerStep } from './replies/lessonHelp';
import { buttonsOf, isSafe } from './replies/offers';
import { isPersonal, namesOwnPeople } from './safeguarding/needsSupport';

const WHEN_READY = 'If you want to go on with the lesson, say “help me”. We will take one small step.';
const CANNOT_HELP = 'I am sorry, I cannot find that in this course, and I do not want to guess.';
const NOT_SURE = 'I am not sure what you mean, and I do not want to guess.';
const STUDY_WORRIES: Feeling[] = ['speaking', 'interview', 'breaking', 'freezing', 'blankPage', 'leftBehind', 'atWork'];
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

/** A question in the course's own words is probably about this lesson, so it gets the key points and the likeliest topics. */
function withNoAnswer({ isTelling }: Reading, findings: Findings, situation: Situation): Move {
  const { lesson } = situation;
  const offer = (...words: string[]) => offeringNearest(saying(...words, WHERE_HELP_IS), findings, situation);
  const plain = offer(isTelling ? HEARD : CANNOT_HELP, whatICanDo(situation));
  if (isTelling || !lesson || !plain.choices) return plain;
  return offer(
    `${NOT_SURE} These are the key points of **${lesson.title}**.`,
    bulleted(pointsOf(lesson)),
    'Choose a topic below, or ask again in other words.',
  );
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
  const isAboutStudy =
    reading.isQuestion ||
    reading.has('exam', 'failing', 'tired', 'forgetting') ||
    (reading.cues.length > 0 &&
      !namesOwnPeople(message) &&
      (reading.subject.length === 0 ||
        reading.has(...STUDY_WORRIES) ||
        findingsOn(index, reading, situation).found?.isTitled));
  if (isPrivate && !isAboutStudy) return [saying(HEARD, WHERE_HELP_IS, WHEN_READY)];

  const heard = pending && !isPrivate && answering(pending, message, reading);
  if (heard) return [heard];
  const replies = chooseReplies(message, reading, index, situation);
  if (replies.length === 0) {
    if (given.asked?.open && !confides(message))
      return smallerStep(situation).map(({ says }) =>
        saying(CANNOT_HELP, `I can help with your question. ${says}`, WHERE_HELP_IS),
      );
    return [withNoAnswer(reading, findingsOn(index, reading, situation), situation)];
  }
  if (!isPrivate && !reading.isTelling && !reading.has('panic', 'givingUp', ...STUDY_WORRIES)) return replies;
  const room = MAX_MESSAGE_LENGTH - WHERE_HELP_IS.length - 2;
  return replies.map((reply) => ({ ...reply, says: paragraphs(shortened(reply.says, room), WHERE_HELP_IS) }));
}
