import { marksToPass } from '../../assessments/score';
import { dayInWords } from '../../core/dateWords';
import { bulleted, countOf, durationOf, listOf } from '../../core/wording';
import { assessmentsOf, type CourseOutline } from '../../courses/outline';
import type { Exam, ExamPart } from '../../exams/exam';
import type { Situation } from '../moment';
import { paragraphs } from '../move';
import type { Found } from '../notes/lookUp';
import { EXAM_DETAIL_CUES } from '../reading/cues';
import type { Reading } from '../reading/readMessage';
import { examFactsOn } from './examFacts';
import { paceOf, wordCountOf } from './examTechnique';

const ASK_CENTRE = 'Awarding bodies differ, so check with your centre.';

export function partInWords({ title, minutes, marks, calculator }: ExamPart): string {
  const facts = [
    durationOf(minutes),
    marks && countOf(marks, 'mark'),
    calculator !== undefined && (calculator ? 'calculator allowed' : 'no calculator'),
  ];
  return `**${title}**: ${facts.filter(Boolean).join(', ')}.`;
}

const partsOf = ({ title, parts }: Exam) =>
  paragraphs(
    `The exam for ${title} usually has ${countOf(parts.length, 'part')}.`,
    bulleted(parts.map(partInWords)),
  );

function passMarkOf({ passMark, passEachPart, parts, grades }: Exam): string {
  const [only] = parts.length === 1 ? parts : [];
  const inMarks = only?.marks ? ` That is ${marksToPass(only.marks, passMark)} of ${only.marks} marks.` : '';
  return paragraphs(
    `The pass mark is usually about **${passMark}%**.${inMarks}${passEachPart ? ' You must pass each part.' : ''}`,
    bulleted(grades.map(({ grade, from }) => `Grade ${grade}: from about ${from}%.`)),
    ASK_CENTRE,
  );
}

function dateOf({ livePathway }: Situation, { booking }: Exam): string {
  const date = livePathway?.pathway.examDate;
  if (date) return `The exam date in your plan is **${dayInWords(date, livePathway.today)}**.`;
  return paragraphs('Your plan has no exam date yet. Stepwell does not book the exam.', bulleted(booking));
}

function withNoExam(outline: CourseOutline): string {
  const [quiz] = assessmentsOf(outline).filter(({ type }) => type === 'quiz');
  return paragraphs(
    `Stepwell has no exam for **${outline.title}**. If you are taking a qualification, ask your centre how it is assessed.`,
    quiz &&
      `Here, each module has a quiz, in Assessments. The pass mark is ${quiz.passMark}%, and you can try again. The modules are:`,
    quiz && bulleted(outline.modules.map(({ title }) => title)),
  );
}

const examDetailsIn = ({ text }: Reading) =>
  EXAM_DETAIL_CUES.flatMap(([name, phrases]) => (text.search(phrases) >= 0 ? name : []));

/** `found` is what the course has on a subject that the message names. */
export function aboutExam(reading: Reading, situation: Situation, found?: Found): string | undefined {
  const { outline } = situation;
  const exam = outline?.exam;
  if (!exam) {
    const help =
      'Tell your centre or assessor what you need. You can ask for extra time, a reader or rest breaks. In Stepwell, open How I learn to change how you are taught.';
    return reading.has('access', 'need', 'reading') ? help : outline && withNoExam(outline);
  }
  const details = examDetailsIn(reading);
  const advice = [...exam.booking, ...exam.onTheDay];
  const adviceOn = (words: RegExp) => bulleted(advice.filter((line) => words.test(line)));

  if (details.includes('pace')) return paceOf(exam);
  if (details.includes('wordCount')) return wordCountOf(exam, situation.notes) ?? partsOf(exam);
  if (details.includes('remote'))
    return paragraphs(
      'Your centre decides where you take the exam. Ask before you book if you can take it online, from home.',
      adviceOn(/on a (?:screen|computer)|online|centre for|private candidate/),
    );
  const facts = reading.has('passMark', 'resit', 'calculator') ? undefined : examFactsOn(reading.text, exam);
  if (facts?.length)
    return paragraphs(
      details.includes('format') ? partsOf(exam) : 'This is what I know about that in the exam.',
      bulleted(facts),
      ASK_CENTRE,
    );
  if (reading.has('access', 'need'))
    return paragraphs('You can ask for support in the exam.', bulleted(exam.access));
  if (reading.has('resit'))
    return paragraphs(
      'If you do not pass, you can take the exam again. Ask your centre when, and what it costs.',
      adviceOn(/resit|retake/),
      'Your work in Stepwell is kept, so you can practise the parts that were hard.',
    );
  if (reading.has('calculator')) {
    const hasSums = exam.parts.some(({ calculator }) => calculator !== undefined);
    return hasSums
      ? paragraphs(partsOf(exam), adviceOn(/calculator/))
      : `My notes on this exam do not mention a calculator. ${ASK_CENTRE}`;
  }
  if (reading.has('passMark')) return passMarkOf(exam);

  const conceptId = found?.isTaught
    ? found.concept.id
    : /\b(?:this|that|it) (?:\w+ ){0,3}(?:on|in|for) (?:the|my)\b/.test(reading.text) &&
      situation.lesson?.conceptId;
  const topic = exam.topics.find(({ conceptIds }) => conceptId && conceptIds.includes(conceptId));
  if (facts && !topic)
    return paragraphs('My notes on this exam do not mention that, so ask your centre.', partsOf(exam));
  if (details.includes('marking'))
    return paragraphs(
      'This is what I know about the marking.',
      `The pass mark is usually about ${exam.passMark}%.`,
      bulleted(exam.parts.flatMap(({ title, note }) => (note ? `**${title}**: ${note}` : []))),
      adviceOn(/working|method|spelling/),
      ASK_CENTRE,
    );
  if (details.includes('onTheDay'))
    return paragraphs('This is what to expect on the day.', bulleted(exam.onTheDay));
  if (details.includes('when')) return dateOf(situation, exam);
  if (details.includes('booking'))
    return paragraphs(
      'Stepwell does not book the exam, and each centre sets its own price.',
      bulleted(exam.booking),
    );
  // "Can I say Z angles in the exam?" is for the lesson to answer.
  if (topic && found && /^(?:can|do|should) i\b/.test(reading.text)) return undefined;
  if (topic)
    return `Yes, **${found?.isTaught ? found.lesson.title : situation.lesson?.title}** can come up. It is part of **${topic.title}**. We estimate that this topic has about ${topic.weight}% of the marks for questions.`;
  if (details.includes('weights')) {
    const byWeight = [...exam.topics].sort((a, b) => b.weight - a.weight);
    return paragraphs(
      'This is our estimate of the marks for each topic.',
      bulleted(byWeight.map(({ title, weight }) => `${title}: about ${weight}%`)),
    );
  }
  if (details.includes('difficulty'))
    return paragraphs(
      'You do not need to get everything right.',
      passMarkOf(exam),
      aboutReadiness(situation),
    );
  if (details.includes('format'))
    return paragraphs(partsOf(exam), ...exam.parts.map(({ note }) => note), exam.varies);
  return paragraphs(
    partsOf(exam),
    'It covers these topics.',
    bulleted(exam.topics.map(({ title }) => title)),
    `The pass mark is usually about ${exam.passMark}%. ${ASK_CENTRE}`,
  );
}

export const READINESS = { notYet: 'not ready yet', nearly: 'nearly ready', ready: 'likely to pass' };

export function aboutReadiness({ readiness, outline }: Situation): string | undefined {
  const exam = outline?.exam;
  if (!readiness || !exam) return undefined;
  const named = (topics: { title: string }[]) =>
    listOf(topics.slice(0, 2).map(({ title }) => `**${title}**`));
  if (readiness.level === 'unknown') {
    return paragraphs(
      `It is too early to say how you would do. Stepwell needs ${countOf(readiness.answersNeeded, 'more answer')} from you, on different topics. A quiz in Assessments will help to show it.`,
      `The topics with most marks are ${named([...exam.topics].sort((a, b) => b.weight - a.weight))}, so they are worth your time.`,
    );
  }
  const { level, low, high, outOf, topics } = readiness;
  return paragraphs(
    `You are ${READINESS[level]}. From your answers, Stepwell estimates ${low} to ${high} marks out of ${outOf}. A pass usually needs about ${marksToPass(outOf, exam.passMark)}.`,
    `You have most to gain in ${named(topics.map(({ topic }) => topic))}.`,
  );
}
