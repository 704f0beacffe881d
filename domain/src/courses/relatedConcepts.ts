import { rootOf } from '../core/stems';

const MOST_RELATED = 4;
const LINKING_WORDS = new Set(['with', 'from', 'that', 'their', 'into', 'using', 'within', 'other', 'about']);

interface Named {
  id: string;
  name: string;
}

function stemsOf(name: string): Set<string> {
  const words = name.toLowerCase().match(/\p{L}{4,}/gu) ?? [];
  return new Set(words.filter((word) => !LINKING_WORDS.has(word)).map(rootOf));
}

/**
 * For each concept, the others worth revisiting beside it, closest first: by shared words, then by
 * module, then by place. The concept just before is always among them, so there is one already met.
 */
export function relatedConcepts(modules: readonly (readonly Named[])[]): Map<string, string[]> {
  const concepts = modules
    .flatMap((members, module) => members.map(({ id, name }) => ({ id, module, stems: stemsOf(name) })))
    .map((concept, place) => ({ ...concept, place }));

  return new Map(
    concepts.map((concept) => {
      const ranked = concepts
        .filter((other) => other !== concept)
        .map(({ id, module, stems, place }) => {
          const sharedWords = [...stems].filter((stem) => concept.stems.has(stem)).length;
          const nearness = 1 / (1 + Math.abs(place - concept.place));
          return { id, closeness: 2 * sharedWords + Number(module === concept.module) + nearness };
        })
        .sort((a, b) => b.closeness - a.closeness);
      const closest = ranked.slice(0, MOST_RELATED).map(({ id }) => id);
      const before = concepts[concept.place - 1]?.id;
      const lacksBefore = before !== undefined && !closest.includes(before);
      return [concept.id, lacksBefore ? [...closest.slice(0, -1), before] : closest];
    }),
  );
}
