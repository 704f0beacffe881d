import { bulleted } from '../../core/wording';
import { TUTORS } from '../tutors';
import type { Situation } from '../moment';
import { after, paragraphs, saying, type Move } from '../move';
import { findingsOn, isSure } from '../notes/findings';
import type { NotesIndex } from '../notes/notesIndex';
import { isFeeling, type Cue } from '../reading/cues';
import type { Reading } from '../reading/readMessage';
import { termOf, termsIn, termsLike } from '../reading/terms';
import { aboutExam, aboutReadiness } from './aboutExam';
import { aboutCertificate, aboutCourse, aboutPay, aboutPurpose, aboutRoute, namesGoal } from './aboutFuture';
import { aboutLength, STEP_HELP } from './aboutStep';
import { aboutSum } from './aboutSum';
import { examFactsOn } from './examFacts';
import { APP_HELP, ENCOURAGEMENT, STUDY_TIPS } from './fixedWords';
import { fromNotes, mistakesIn, onSmallWords } from './fromNotes';
import { LESSON_HELP, smallerStep } from './lessonHelp';
import { offersIn } from './offers';

const hasSums = ({ outline }: Situation) =>
  /math|numer/i.test(outline?.title ?? '') || outline?.exam?.parts.some(({ calculator }) => calculator);

/** Only what can be done in this situation. */
export function whatICanDo(situation: Situation): string {
  const { lesson, outline, myRoute } = situation;
  const things = [
    `Ask about a word or an idea${lesson ? `, such as **${lesson.title}**` : ''}.`,
    hasSums(situation) && 'Type a sum, and I will work it step by step.',
    outline?.exam && 'Ask about the exam.',
    myRoute && 'Ask about your route to a job.',
    ...offersIn(situation)
      .slice(0, 2)
      .map((offer) => `Say “${offer}”.`),
  ];
  return paragraphs(
    'Here is what you can do.',
    bulleted(things.filter((thing) => typeof thing === 'string')),
  );
}

/** In "I hate maths" and "help me with this maths", the course's own name is not a subject to look up. */
export function namesOnlyCourse({ subject }: Reading, { outline }: Situation): boolean {
  const name = termsIn(`${outline?.title ?? ''} course`);
  return subject.map(termOf).every((term) => [term, ...termsLike(term)].some((one) => name.includes(one)));
}

const ASKS_ABOUT = /^(?:how (?:do|to)|what (?:is|are)|explain)\b/;
const ASKS_PAY = /\b(?:how much .*(?:get|on)$|earn|paid|money|salary|wages?)\b/;
const POINTS_AT_IT = /\b(?:(?:do|should) i|this|it|them|these)\b/;

/** "When can I stop?" and "How do I start?" are also things that a lesson teaches. */
const ALSO_TAUGHT: Cue[] = ['goodbye', 'hint'];

type Rule = [applies: unknown, reply: () => Move[] | string | undefined];

/** The replies of the first rule that applies and has any. */
function firstOf(rules: Rule[]): Move[] {
  for (const [applies, reply] of rules) {
    const made = applies ? reply() : undefined;
    if (made?.length) return typeof made === 'string' ? [saying(made)] : made;
  }
  return [];
}

/** Every reply that would suit a message, the best first. None, when the tutor cannot help. */
export function chooseReplies(
  message: string,
  read: Reading,
  index: NotesIndex,
  situation: Situation,
): Move[] {
  const { has, feeling, isQuestion } = read;
  const { asked, lesson, outline, notes, characterId } = situation;
  const reading =
    read.cues.some((cue) => cue !== 'certificate') && namesOnlyCourse(read, situation)
      ? { ...read, subject: [] }
      : read;

  const hasSubject = reading.subject.length > 0;
  const findings = findingsOn(index, reading, situation);
  /** "How long should it be?" has no subject, but the concept on screen expects it. */
  const isExpected =
    findings.found?.isNear &&
    (findings.found.isAsked
      ? read.cues.every((cue) => isFeeling(cue) || (!asked && ALSO_TAUGHT.includes(cue)))
      : !asked && isQuestion && read.cues.length === 0 && isSure(findings.found));
  const found = hasSubject || isExpected ? findings.found : undefined;
  /** It asks about something that the course teaches, whatever else its words suggest. */
  const isOnTopic =
    found?.isTaught &&
    (read.cues.length === 0 ||
      found.isTitled ||
      findings.asksMeaning ||
      (isSure(found) && (!feeling || isQuestion)));
  /** "Do I times them?" is about the open question, whichever lesson has those words. */
  const isOfQuestion =
    asked?.open &&
    !findings.asksMeaning &&
    POINTS_AT_IT.test(reading.text) &&
    found?.concept.id !== asked.question.conceptId;
  const asks = (...cues: Cue[]) => has(...cues) && !isOnTopic;
  /** "I do not understand" is about the lesson. "I do not understand photosynthesis" is not. */
  const asksOfLesson = (...cues: Cue[]) =>
    asks(...cues) &&
    ((!found && findings.unknown.length === 0) ||
      !!feeling ||
      /\b(?:this|it|that|these|(?:for|from|in) (?:an?|my))\b/.test(reading.text));
  const onTopic = () => fromNotes(findings, reading, situation);
  const orSmaller = (moves: Move[]) => [...moves, ...smallerStep(situation)];
  const isAsking = !feeling || isQuestion;

  /** A worry about something that the course teaches is met with that lesson. */
  const isWorryOnTopic = feeling && found && (found.isNear || (found.isTaught && found.hasHead));

  const replies = firstOf([
    [/\d|\b(?:times|plus|minus|divided|of)\b/.test(reading.text), () => aboutSum(reading, situation)],
    [asked && has('check') && (!isOnTopic || asked.open), () => LESSON_HELP.check(situation)],
    [has('ready') && !found?.isTitled, () => aboutReadiness(situation) ?? aboutCourse(situation)],
    [
      has('exam') && !isAsking && !asked?.open && !isWorryOnTopic,
      () =>
        smallerStep(situation).map((step) =>
          after(
            outline?.exam &&
              `You do not need every mark. The pass mark is usually about ${outline.exam.passMark}%.`,
            step,
          ),
        ),
    ],
    [has('length') && !has('exam'), () => aboutLength(situation)],
    [has('examRule') && outline?.exam, () => aboutExam(reading, situation, found)],
    [has('memory') && !has('exam') && !found, () => orSmaller(STEP_HELP.memory(situation))],
    [asks('studyTips') && isAsking, () => STUDY_TIPS],
    [
      has('reading') && !has('exam') && !(isOnTopic && isQuestion),
      () =>
        paragraphs(
          APP_HELP.reading,
          outline?.exam && 'For the exam, tell your centre what you need.',
          outline?.exam && bulleted(examFactsOn(reading.text, outline.exam) ?? []),
        ),
    ],
    [
      (has('exam') && isAsking) ||
        asks('passMark', 'resit', 'access') ||
        (has('calculator') && !/\bhow\b/.test(reading.text)),
      () => aboutExam(reading, situation, found),
    ],
    [
      (has('pay') || (namesGoal(reading, situation) && ASKS_PAY.test(reading.text))) &&
        (!isOnTopic || namesGoal(reading, situation)),
      () => aboutPay(situation),
    ],
    [
      asks('certificate') && !(found && ASKS_ABOUT.test(reading.text)),
      () => aboutCertificate(reading, situation),
    ],
    [
      namesGoal(reading, situation)
        ? has('route') || (!found && isAsking && !has('purpose'))
        : asks('route') && !found && isAsking && !has('purpose'),
      () => aboutRoute(situation),
    ],
    [has('course'), () => aboutCourse(situation)],
    [
      has('purpose') && (!isOnTopic || /\b(?:learn\w*|life|point\w*|ever|this)\b/.test(reading.text)),
      () => aboutPurpose(situation),
    ],
    ...(['report', 'changeTutor', 'goodbye'] as const).map((cue): Rule => [asks(cue), () => APP_HELP[cue]]),
    [has('skip') && !found?.isTitled, () => APP_HELP.skip],
    [has('markMine') && !/\bhow\b/.test(reading.text), () => APP_HELP.markMine],
    [
      has('whoAreYou'),
      () =>
        paragraphs(
          `I am ${TUTORS[characterId].name}, a computer tutor. I am not a person. Just now, I answer from your course’s own words.`,
          whatICanDo(situation),
        ),
    ],
    ...(['answer', 'whyWrong', 'question'] as const).map((cue): Rule => [
      asked && asks(cue),
      () => LESSON_HELP[cue](situation),
    ]),
    [
      reading.subject.length < 2 &&
        !isOnTopic &&
        !feeling &&
        /English/.test(outline?.title ?? '') &&
        (!hasSubject || !found),
      () => onSmallWords(index, message, situation),
    ],
    [isOfQuestion && reading.cues.length === 0 && isQuestion, () => smallerStep(situation)],
    ...(['shorter', 'picture', 'steps', 'keyWords'] as const).map((cue): Rule => [
      has(cue) && !(isOnTopic && found?.lesson.id !== lesson?.id),
      () => orSmaller(STEP_HELP[cue](situation)),
    ]),
    [isOnTopic || isWorryOnTopic || isExpected, onTopic],
    [feeling === 'forgetting', () => orSmaller(STEP_HELP.memory(situation))],
    [asksOfLesson('mistakes'), () => mistakesIn(notes?.concepts.find(({ id }) => id === lesson?.conceptId))],
    [asksOfLesson('example'), () => orSmaller(LESSON_HELP.example(situation))],
    [
      asksOfLesson('test'),
      () => (asked?.open ? 'You have a question open now. Try that one first.' : LESSON_HELP.test(situation)),
    ],
    [asksOfLesson('summary', 'question'), () => orSmaller(LESSON_HELP.summary(situation))],
    [asksOfLesson('anotherWay', 'whyWrong'), () => orSmaller(LESSON_HELP.anotherWay(situation))],
    [has('need') && !(found && isQuestion), () => APP_HELP.need],
    [hasSubject && isAsking && !has('thanks', 'success', 'complaint'), onTopic],
    [
      has('complaint'),
      () =>
        paragraphs(
          'I am sorry that I did not help. A few words work best, such as the name of the idea.',
          whatICanDo(situation),
        ),
    ],
    [
      feeling || asksOfLesson('hint', 'help', 'dontKnow') || (asked?.open && has('hint', 'dontKnow')),
      () => smallerStep(situation),
    ],
    [
      asksOfLesson('answer', 'check'),
      () => paragraphs('There is no question open now.', whatICanDo(situation)),
    ],
    [has('success'), () => 'Well done. That came from your own work. Carry on when you are ready.'],
    [has('thanks'), () => 'Good. Carry on when you are ready.'],
    [has('greeting') && !hasSubject, () => paragraphs('Hello. I am ready to help.', whatICanDo(situation))],
    [
      !hasSubject &&
        reading.cues.length === 0 &&
        (findings.asksMeaning || (findings.found?.isTitled && ASKS_ABOUT.test(reading.text))),
      onTopic,
    ],
    [
      !hasSubject &&
        (asked || (reading.words.length === 0 && !/\bif\b/.test(reading.text))) &&
        (isQuestion || /^\W+$/.test(message)),
      () => smallerStep(situation),
    ],
    [asked?.open && !hasSubject && /\d/.test(message), () => LESSON_HELP.check(situation)],
  ]);

  const mood =
    (has('complaint', 'purpose', 'route') && !feeling) || (has('need') && feeling === 'doubt')
      ? undefined
      : (feeling ?? (['dontKnow', 'help'] as const).find((cue) => has(cue)));
  if (feeling && replies.length === 0) return [saying(ENCOURAGEMENT[feeling])];
  return replies.map((reply) => after(mood && ENCOURAGEMENT[mood], reply));
}
