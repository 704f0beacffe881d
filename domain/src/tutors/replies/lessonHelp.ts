import { bulleted, numbered } from '../../core/wording';
import { blocksOf } from '../../courses/lesson';
import { feedbackFor } from '../../questions/feedback';
import { showQuestion } from '../../questions/shown';
import { directionOf } from '../../questions/spoken';
import { sentencesOf } from '../../voice/speakable';
import { openQuestion } from '../methods/exercises';
import { gapTests } from '../methods/gapTests';
import { lessonAlone, plainOf, pointsOf } from '../methods/material';
import { METHODS } from '../methods/methods';
import { guardedQuestion, type Moment, type Situation } from '../moment';
import { paragraphs, saying, type Move } from '../move';
import { exampleInWords } from '../notes/takeNotes';

/** Every reply that would do, the best first. None, if the situation has nothing to make one from. */
export type Help = (situation: Situation) => Move[];

/** In characters, so that it fits in a message with the words around it. */
const LONGEST_BORROWED = 750;

const materialIn = ({ material, lesson }: Situation) =>
  material ?? (lesson ? lessonAlone(lesson) : undefined);

/** What a tutor says in place of a reply that would give the answer. */
export function heldBackReply({ characterId }: Pick<Moment, 'characterId'>): string {
  return `I will leave this answer for you to find. Ask for a hint if you need one.\n\n${METHODS[characterId].nudge}`;
}

/** Ends a passage in the tutor's own way. */
export function handingOver(situation: Situation, passage: string): Move {
  if (situation.asked?.open) return saying(passage, 'Now look at your question again.');
  const { handOver, hearOwnWords } = METHODS[situation.characterId];
  const material = materialIn(situation);
  const { says, hear } = openQuestion(paragraphs(passage, handOver), passage);
  return {
    says,
    hear: (message) =>
      (material && hear?.(message) && hearOwnWords?.(material, message)) ?? hear?.(message) ?? null,
  };
}

const nextHint = ({ asked }: Moment) =>
  asked?.open ? (asked.question.hints[asked.hintsShown] ?? asked.question.hints[2]) : undefined;

export const heldBack: Help = (situation) => [
  saying('I will leave this answer for you to find. Here is a place to start.', nextHint(situation)),
];

const explained: Help = ({ asked, tried }) => {
  if (!asked || asked.open) return [];
  const { notes, answer, explanation } = feedbackFor(asked.question, tried ?? []);
  return [saying(tried?.length ? notes.join(' ') : null, `The answer is: ${answer}`, explanation)];
};

/** One small thing to do now. */
export const smallerStep: Help = (situation) => {
  const { asked, lesson } = situation;
  if (asked?.open) {
    const steps = [
      nextHint(situation),
      ...(asked.question.scaffold?.steps ?? []),
      METHODS[situation.characterId].nudge,
    ];
    return steps.map((step) => saying(`Start with just this. ${step}`));
  }
  if (!lesson) return explained(situation);
  const plain = plainOf(lesson);
  const pairs = plain.flatMap((_, place) => (place % 2 === 0 ? plain.slice(place, place + 2).join(' ') : []));
  return [
    ...explained(situation),
    ...pairs.map((pair) =>
      saying(
        'Here is one small part of this lesson.',
        pair,
        'Read only that. Then tell me any word that is not clear, or ask for an example.',
      ),
    ),
  ];
};

export const LESSON_HELP = {
  hint: smallerStep,
  anotherWay(situation) {
    const steps = situation.asked?.question.scaffold?.steps;
    return [
      ...(steps ? [paragraphs('Take it one step at a time.', numbered(steps))] : []),
      ...blocksOf(situation.lesson, 'explanation').flatMap(({ anotherWay, plain }) => [
        paragraphs('Here is another way to see it.', anotherWay),
        paragraphs('Here it is in short steps.', numbered(plain)),
      ]),
    ].map((passage) => handingOver(situation, passage));
  },
  /** The lesson's own, then those of the other lessons on its concept. */
  example(situation) {
    const { lesson, notes } = situation;
    const others = notes?.concepts.find(({ id }) => id === lesson?.conceptId)?.lessons ?? [];
    return [
      ...blocksOf(lesson, 'example').map(exampleInWords),
      ...others.flatMap(({ id, title, example }) =>
        example && id !== lesson?.id && example.length <= LONGEST_BORROWED
          ? paragraphs(`This one is from **${title}**.`, example)
          : [],
      ),
    ].map((example) => handingOver(situation, example));
  },
  test: ({ asked, lesson }) => (lesson && !asked?.open ? gapTests(lesson) : []),
  /** The tutor's own kind of exercise. */
  method(situation) {
    const material = materialIn(situation);
    return material && !situation.asked?.open ? METHODS[situation.characterId].exercises(material) : [];
  },
  summary: (situation) =>
    situation.lesson
      ? [
          handingOver(
            situation,
            paragraphs(
              `These are the key points of **${situation.lesson.title}**.`,
              bulleted(pointsOf(situation.lesson)),
            ),
          ),
        ]
      : [],
  answer(situation) {
    const { asked } = situation;
    if (guardedQuestion(situation)) return heldBack(situation);
    return asked?.open ? [saying(asked.question.explanation)] : explained(situation);
  },
  check: (situation) =>
    situation.asked?.open
      ? [
          saying(
            'I will not say if that is right. Put it in and press Check. A wrong try is fine.',
            `To test it yourself first: ${nextHint(situation)}`,
          ),
        ]
      : explained(situation),
  whyWrong(situation) {
    const { asked, tried } = situation;
    if (!asked?.open) return explained(situation);
    const notes = tried ? feedbackFor(asked.question, tried).notes : [];
    return [
      saying('Let us find where it goes wrong.', notes.join(' '), `Check this first. ${nextHint(situation)}`),
      ...smallerStep(situation),
    ];
  },
  question(situation) {
    const { asked } = situation;
    if (!asked?.open) return explained(situation);
    const sentences = sentencesOf(asked.question.prompt);
    const asks = sentences.filter((sentence) => sentence.endsWith('?')).at(-1) ?? sentences.at(-1);
    const direction = directionOf(showQuestion(asked.question, ''));
    return [
      saying(`This is the part to answer. ${asks}`, direction, `Start with this. ${nextHint(situation)}`),
      ...smallerStep(situation),
    ];
  },
} satisfies Record<string, Help>;
