import { bulleted, countOf, numbered } from '../../core/wording';
import { blocksOf } from '../../courses/lesson';
import { LESSON_MINUTES } from '../../courses/outline';
import { keyTermsOf, mainIdeaOf, plainOf, pointsOf } from '../methods/material';
import type { Situation } from '../moment';
import { paragraphs, saying, withButtons, type Move } from '../move';
import type { ConceptNotes, LessonNotes } from '../notes/courseNotes';
import { defined } from '../notes/notesIndex';
import { diagramInWords, exampleInWords } from '../notes/takeNotes';
import { QUICK_REPLIES } from '../requests';
import { handingOver, LESSON_HELP, type Help } from './lessonHelp';

const SHORTEST_POINTS = 2;
const MOST_WORDS = 5;

/** A word such as "FAST", whose letters start the words of its meaning. */
const isMemoryAid = ({ word, meaning }: ConceptNotes['glossary'][number]) =>
  meaning.includes('way to remember') ||
  (/^[A-Z]{4,}$/.test(word) && new RegExp(`\\b${[...word].join('[^,]*(?:,| and) ')}`, 'i').test(meaning));

export function toRemember(
  { title, points }: Pick<LessonNotes, 'title' | 'points'>,
  glossary: ConceptNotes['glossary'] = [],
): Move {
  const aid = glossary.find(isMemoryAid);
  return saying(
    aid && defined(aid),
    `For **${title}**, start with only these.`,
    bulleted(points),
    'Choose one. Cover it, say it aloud, then check. Do that again tomorrow.',
  );
}

/** Help with the step on screen, which no quick reply asks for. */
export const STEP_HELP = {
  shorter: ({ lesson }) =>
    lesson
      ? [saying(pointsOf(lesson).slice(0, SHORTEST_POINTS).join(' ')), saying(`**${mainIdeaOf(lesson)}**`)]
      : [],
  steps(situation) {
    const { asked, lesson } = situation;
    const own = asked?.question.scaffold?.steps;
    return [
      ...(own ? [paragraphs('Take it one step at a time.', numbered(own))] : []),
      ...(lesson ? [paragraphs('Here it is in short steps.', numbered(plainOf(lesson)))] : []),
      ...blocksOf(lesson, 'example').map(exampleInWords),
    ].map((passage) => handingOver(situation, passage));
  },
  picture({ lesson }) {
    const [inTheMind] = blocksOf(lesson, 'explanation').map(
      ({ anotherWay }) => `Try to picture this. ${anotherWay}`,
    );
    return [
      ...blocksOf(lesson, 'diagram').map(({ diagram, caption }) =>
        saying(
          `I cannot draw in this chat, but one of this lesson’s cards is a picture: **${diagram.title}**. ${caption}`,
          diagramInWords(diagram)[0] ?? inTheMind,
        ),
      ),
      ...(inTheMind ? [saying('I cannot draw in this chat.', inTheMind, 'A quick sketch may help.')] : []),
    ];
  },
  memory(situation) {
    const { lesson } = situation;
    if (!lesson) return [];
    const move = toRemember({ title: lesson.title, points: pointsOf(lesson) }, lesson.glossary);
    const [test] = LESSON_HELP.test(situation);
    return [test ? withButtons(move, { [QUICK_REPLIES.test]: () => test }) : move];
  },
  keyWords({ lesson }) {
    const terms = lesson ? keyTermsOf(lesson).slice(0, MOST_WORDS) : [];
    return terms.length > 0
      ? [
          saying(
            'These are the key words of this lesson.',
            bulleted(terms.map(defined)),
            'You can ask me about any other word.',
          ),
        ]
      : [];
  },
} satisfies Record<string, Help>;

export function aboutLength({ lesson }: Situation): string | undefined {
  if (!lesson) return undefined;
  const cards = lesson.blocks.filter(({ type }) => type !== 'question').length;
  return paragraphs(
    `**${lesson.title}** has ${countOf(cards, 'card')} and a few questions. It takes about ${LESSON_MINUTES} minutes in all. The bar at the top shows how many steps are left.`,
    'You can stop at any step, and your place is saved.',
  );
}
