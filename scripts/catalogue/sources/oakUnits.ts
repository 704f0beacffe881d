import { listOf } from '@stepwell/domain/core/wording';
import { memoized } from '../collections';
import type { Skill } from '../model';
import type { GraphNode } from '../reading/graph';
import { rememberedTerms } from '../text/terms';
import { idFromText } from '../text/tidy';

export function inSequence(inclusions: GraphNode[]): GraphNode[] {
  return inclusions.toSorted(
    (a, b) => Number(a.text('sequencePosition')) - Number(b.text('sequencePosition')),
  );
}

const labels = (node: GraphNode, property: string) =>
  node.linked(property).map((linked) => linked.text('label'));

/**
 * Oak keeps one meaning for each word across all subjects, so biology's "dominant" is defined as a musical note.
 * A meaning is kept only when most of its words are ones that the unit teaches with.
 */
function fitsUnit(meaning: string, unitTerms: Set<string>): boolean {
  const terms = rememberedTerms(meaning);
  return terms.filter((term) => unitTerms.has(term)).length > terms.length / 2;
}

/** Most units are in the programmes of several boards and tiers, and are read once. A Map would keep every graph. */
export const readUnit = memoized((variant: GraphNode): Omit<Skill, 'groups'> => {
  const name = variant.text('label');
  const lessons = inSequence(variant.linked('hasLessonInclusion')).flatMap((inclusion) =>
    inclusion.linked('includesLesson'),
  );
  const titles = lessons.map((lesson) => lesson.text('label'));
  const unitTerms = new Set(
    lessons.flatMap((lesson) => labels(lesson, 'hasKeyLearningPoint')).flatMap(rememberedTerms),
  );

  return {
    // Boards and tiers that teach the same lessons share one skill.
    id: idFromText('oak', `${name} ${lessons.map((lesson) => lesson.name).join()}`),
    name,
    description:
      variant.linked('isUnitVariantOf')[0]?.text('comment') ||
      `This unit covers ${listOf(titles.slice(0, 3))}.`,
    otherNames: titles,
    source: 'curriculum',
    isKnowledge: true,
    curriculumLessons: lessons.map((lesson) => ({
      title: lesson.text('label'),
      outcome: labels(lesson, 'hasPupilLessonOutcome').join(' '),
      keyPoints: labels(lesson, 'hasKeyLearningPoint'),
      keywords: lesson
        .linked('hasKeyword')
        .map((keyword) => ({ word: keyword.text('name'), meaning: keyword.text('description') }))
        .filter(({ meaning }) => fitsUnit(meaning, unitTerms)),
      misconceptions: lesson.linked('hasMisconception').map((misconception) => ({
        belief: misconception.text('statement'),
        correction: misconception.text('correction'),
      })),
    })),
  };
}, new WeakMap());
