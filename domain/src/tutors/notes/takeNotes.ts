import { groupBy } from '../../core/lists';
import { bulleted, numbered } from '../../core/wording';
import { blocksOf, type BlockOf, type Lesson } from '../../courses/lesson';
import type { CoursePart } from '../../courses/part';
import { practiceIn } from '../../courses/pools';
import { describeDiagram, type Diagram } from '../../diagrams/diagram';
import type { Misconception } from '../../questions/misconception';
import { paragraphs } from '../move';
import type { CourseNotes, LessonNotes } from './courseNotes';

/** The other kinds mean little without the drawing. */
const READABLE: Diagram['kind'][] = ['comparison', 'steps', 'table', 'tiles'];
const LONGEST_LIST = 600;

export function diagramInWords(diagram: Diagram): string[] {
  const [title, ...lines] = describeDiagram(diagram).split('\n');
  const labels = diagram.kind === 'pictures' ? diagram.labels?.map(String) : undefined;
  const told = labels ?? lines.filter((line) => line !== 'A table.');
  // A step's detail stays on its line.
  const list = paragraphs(
    title,
    bulleted(diagram.kind === 'steps' ? told.join(' ').split(/ (?=Step \d+:)/) : told),
  );
  return (labels || READABLE.includes(diagram.kind)) && list.length <= LONGEST_LIST ? [list] : [];
}

export const exampleInWords = ({ situation, steps, result }: BlockOf<'example'>) =>
  paragraphs(situation, numbered(steps), result);

function lessonNotesOf(lesson: Lesson): LessonNotes {
  const explanations = blocksOf(lesson, 'explanation');
  const example = blocksOf(lesson, 'example').find(({ diagram }) => diagram?.kind !== 'document');
  return {
    id: lesson.id,
    title: lesson.title,
    heading: explanations.map(({ heading }) => heading).join('. '),
    askedAs: lesson.askedAs?.split(', ') ?? [],
    // A list or a quotation stays with the words that bring it in.
    paragraphs: explanations.flatMap(({ text }) => text.split(/(?<!:)\n\n(?![->] |\d\. )/)),
    lists: blocksOf(lesson, 'diagram').flatMap(({ diagram }) => diagramInWords(diagram)),
    points: blocksOf(lesson, 'recap').flatMap(({ points }) => points),
    example: example ? exampleInWords(example) : null,
  };
}

export function notesOnLessons(
  lessons: Lesson[],
  misconceptionsOf: (conceptId: string) => Misconception[] | undefined,
): CourseNotes {
  const distinct = new Map(lessons.map((lesson) => [lesson.id, lesson])).values();
  const concepts = [...groupBy(distinct, ({ conceptId }) => conceptId)].map(([id, own]) => ({
    id,
    glossary: own[0].glossary ?? [],
    misconceptions: misconceptionsOf(id) ?? [],
    lessons: own.map(lessonNotesOf),
  }));
  return { v: 1, concepts };
}

export function notesOnParts(parts: readonly CoursePart[]): CourseNotes {
  const banks = parts.filter((part) => part.kind === 'bank');
  return notesOnLessons(
    parts.flatMap((part) => (part.kind === 'lesson' ? part.lesson : [])),
    (id) => banks.find((bank) => practiceIn(bank)[0]?.conceptId === id)?.misconceptions,
  );
}
