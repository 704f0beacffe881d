import MiniSearch from 'minisearch';
import { bulleted } from '../../core/wording';
import { conceptsOf, type CourseOutline } from '../../courses/outline';
import { nearestTo, standsAlone } from '../methods/material';
import { CUE_WORDS, wholeWordsOf } from '../reading/cues';
import { courseWordsFor } from '../reading/everyday/courseWords';
import { isCommon, spellerFor } from '../reading/spelling';
import { termsIn, wordsIn } from '../reading/terms';
import type { ConceptNotes, CourseNotes, LessonNotes } from './courseNotes';
import { waysToSay } from './phrasing';

export interface Passage {
  text: string;
  kind: 'paragraph' | 'list' | 'points' | 'example' | 'meaning' | 'repair';
  /** More words that lead to it, which are never shown. */
  leads?: string;
  lesson: LessonNotes;
  concept: ConceptNotes;
}

export const stressedIn = (text: string) =>
  [...text.matchAll(/\*\*(.+?)\*\*/g)].map(([, words = '']) => words);

export const defined = ({ word, meaning }: ConceptNotes['glossary'][number]) => `**${word}**: ${meaning}`;

/** A concept's key words, and what it says to each misconception. Each goes with the lesson that it is most like. */
function asidesOf(concept: ConceptNotes): Passage[] {
  const texts = concept.lessons.map(({ title, paragraphs }) => [title, ...paragraphs].join(' '));
  return [
    ...concept.glossary.map((entry) => ({ kind: 'meaning' as const, text: defined(entry), leads: '' })),
    ...concept.misconceptions
      .filter(({ repair }) => standsAlone(repair))
      .map(({ name, repair }) => ({ kind: 'repair' as const, text: repair, leads: name })),
  ].flatMap((aside) => {
    const nearest = nearestTo(`${aside.leads} ${aside.text}`, texts);
    const lesson = concept.lessons[nearest ? texts.indexOf(nearest) : 0];
    return lesson ? { ...aside, lesson, concept } : [];
  });
}

function passagesOf(concept: ConceptNotes): Passage[] {
  return concept.lessons.flatMap((lesson) => {
    const ofKind = (kind: Passage['kind'], texts: (string | null)[]) =>
      texts.flatMap((text) => (text ? { text, kind, lesson, concept } : []));
    return [
      ...ofKind('paragraph', lesson.paragraphs),
      ...ofKind('list', lesson.lists),
      ...ofKind('points', [bulleted(lesson.points)]),
      ...ofKind('example', [lesson.example]),
    ];
  });
}

function build(notes: CourseNotes, outline?: CourseOutline) {
  const labels = new Map(outline && conceptsOf(outline).map(({ id, label }) => [id, label]));
  const passages = notes.concepts.flatMap((concept) => [...passagesOf(concept), ...asidesOf(concept)]);
  const documents = passages.map(({ text, leads = '', lesson, concept }, id) => ({
    id,
    text: `${leads} ${text}`,
    stressed: stressedIn(text).join(' '),
    title: `${lesson.title} ${lesson.heading}`,
    asked: lesson.askedAs.join(' '),
    label: labels.get(concept.id) ?? '',
  }));
  const search = new MiniSearch({
    fields: ['text', 'stressed', 'title', 'label', 'asked'],
    tokenize: termsIn,
    searchOptions: { tokenize: (term) => [term], boost: { stressed: 0.7, title: 0.9, label: 0.5 } },
  });
  search.addAll(documents);
  const glossary = notes.concepts.flatMap((concept) =>
    concept.glossary.flatMap((entry) =>
      entry.word.split(', or ').map((name) => {
        const terms = termsIn(name);
        // A key word is explained where its concept first stresses it.
        const explained = passagesOf(concept).find(({ text }) =>
          stressedIn(text).some((words) => termsIn(words).join() === terms.join()),
        );
        return { ...entry, name, concept, terms, explainedBy: explained?.text };
      }),
    ),
  );
  const texts = [
    ...documents.flatMap(({ text, title, label, asked }) => [text, title, label, asked]),
    outline?.title ?? '',
  ];
  const vocabulary = new Set([...new Set(texts)].flatMap(wordsIn));
  const courseWords = courseWordsFor(vocabulary);
  const mend = spellerFor([
    ...CUE_WORDS,
    ...vocabulary,
    ...wholeWordsOf(courseWords.map(({ everyday }) => everyday)),
  ]);
  // A learner may use a term's initials, where the course writes it out.
  const phrases = [
    ...glossary.map(({ word }) => word),
    ...passages.flatMap(({ text }) => stressedIn(text)),
  ].map(wordsIn);
  const byInitials = new Map(
    phrases.map((words) => [words.map((word) => word[0]).join(''), words.join(' ')]),
  );
  const writtenOut = (word: string) =>
    vocabulary.has(word) || isCommon(word) || mend(word) !== word ? word : (byInitials.get(word) ?? word);
  const spell = (text: string) =>
    mend(
      text
        .toLowerCase()
        .replace(/\b[a-z]{3,5}\b/g, (word) => (byInitials.has(word) ? writtenOut(word) : word)),
    );
  const askedAs = new Map(
    notes.concepts.flatMap(({ lessons }) =>
      lessons.map((lesson) => [lesson, lesson.askedAs.flatMap(waysToSay)] as const),
    ),
  );
  return { passages, askedAs, search, glossary, vocabulary, spell, courseWords };
}

export type NotesIndex = ReturnType<typeof build>;

const built = new WeakMap<CourseNotes, NotesIndex>();

/** Built at a learner's first message, and kept for as long as the notes are. */
export function indexOf(notes: CourseNotes, outline?: CourseOutline): NotesIndex {
  const index = built.get(notes) ?? build(notes, outline);
  built.set(notes, index);
  return index;
}
