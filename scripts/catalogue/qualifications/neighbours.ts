import { groupBy } from '../collections';
import { isOpen } from '../links';
import { levelNumber, sectorFit, subjectTerms } from '../matching/subject';
import { bestFirst, termIndex } from '../matching/termIndex';
import type { LinkedFamily } from './linkSkills';

const SHOWN = 4;
const LEAST_LIKENESS = { nextLevel: 0.55, nearest: 0.25 };

/** Entry level has three steps of its own. */
function stepOf({ level, title }: LinkedFamily): number {
  return levelNumber(level) + Number(/\(Entry (\d)\)/.exec(title)?.[1] ?? 0) / 4;
}

/** Finds open qualifications with skills whose subject is like a family's own. */
export function makeNeighbourFinder(families: LinkedFamily[]) {
  const candidates = families
    .filter((family) => isOpen(family) && family.skills.length > 0)
    .sort((a, b) => b.members.length - a.members.length)
    .map((family) => ({ family, terms: subjectTerms(family.subject), step: stepOf(family) }));
  const index = termIndex(candidates, ({ terms }) => terms);
  const bySector = groupBy(candidates, ({ family }) => family.sector);

  return (family: LinkedFamily): { nextLevel: LinkedFamily[]; nearest: LinkedFamily[] } => {
    const terms = subjectTerms(family.subject);
    const step = stepOf(family);
    const alike = index.match(terms, LEAST_LIKENESS.nearest).map(({ item, coverage }) => {
      const likeness = (coverage + index.precision([...item.terms.keys()], terms)) / 2;
      const sameKind = item.family.kind === family.kind ? 0.02 : 0;
      return {
        item,
        score:
          likeness * sectorFit(family.sector, item.family.sector) -
          Math.abs(item.step - step) / 20 +
          sameKind,
      };
    });

    const higher = bestFirst(alike, LEAST_LIKENESS.nextLevel).filter(
      ({ item }) => item.step > step && item.step <= step + 2,
    );
    const nextStep = Math.min(...higher.map(({ item }) => item.step));
    const nextLevel = higher.filter(({ item }) => item.step === nextStep).map(({ item }) => item.family);
    if (family.skills.length > 0) return { nextLevel: nextLevel.slice(0, SHOWN), nearest: [] };

    const popular = (bySector.get(family.sector) ?? candidates).filter(
      (other) => Math.abs(other.step - step) <= 1,
    );
    const nearest = new Set([
      ...bestFirst(alike, LEAST_LIKENESS.nearest).map(({ item }) => item),
      ...popular.slice(0, SHOWN),
    ]);
    const found = nearest.size > 0 ? [...nearest] : (bySector.get(family.sector) ?? candidates);
    return {
      nextLevel: nextLevel.slice(0, SHOWN),
      nearest: found.slice(0, SHOWN).map((other) => other.family),
    };
  };
}
