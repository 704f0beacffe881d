import { levelNumber } from '@stepwell/domain/catalogue/levels';
import { groupBy } from '@stepwell/domain/core/lists';
import { uniqueBy } from '../collections';
import { workTerms } from '../matching/occupationMatcher';
import { sectorFit, subjectTerms } from '../matching/subject';
import { bestFirst, termIndex, type Scored } from '../matching/termIndex';
import type { Occupation } from '../model';
import { isOpen } from './families';
import type { LinkedFamily } from './linkSkills';

const SHOWN = 4;
const LEAST_LIKENESS = { nextLevel: 0.55, instead: 0.55, nearest: 0.25, job: 0.72 };

/** Entry level has three steps of its own. */
function stepOf({ level, title }: LinkedFamily): number {
  return levelNumber(level) + Number(/\(Entry (\d)\)/.exec(title)?.[1] ?? 0) / 4;
}

const shortlist = (found: { family: LinkedFamily }[]) =>
  uniqueBy(
    found.map(({ family }) => family),
    ({ title }) => title,
  ).slice(0, SHOWN);

/** Finds open qualifications with skills whose subject is like a family's own. */
export function makeNeighbourFinder(families: LinkedFamily[]) {
  const candidates = families
    .filter((family) => isOpen(family) && family.skills.length > 0)
    .sort((a, b) => b.members.length - a.members.length)
    .map((family) => ({ family, terms: subjectTerms(family.subject), step: stepOf(family) }));
  const index = termIndex(
    candidates,
    ({ terms }) => terms,
    ({ terms }) => [...terms.keys()],
  );
  const bySector = groupBy(candidates, ({ family }) => family.sector);

  function alike(family: LinkedFamily, leastLikeness: number, isWanted: (stepsUp: number) => boolean) {
    const terms = subjectTerms(family.subject);
    const step = stepOf(family);
    const scored = index
      .match(terms, leastLikeness * 0.8)
      .filter(({ item }) => isWanted(item.step - step))
      .map(({ item, coverage, precision }) => {
        const likeness = (coverage + precision) / 2;
        const sameKind = item.family.kind === family.kind ? 0.02 : 0;
        return {
          item,
          score:
            likeness * sectorFit(family.sector, item.family.sector) -
            Math.abs(item.step - step) / 20 +
            sameKind,
        };
      });
    return bestFirst(scored, leastLikeness).map(({ item }) => item);
  }

  return {
    nextLevel(family: LinkedFamily): LinkedFamily[] {
      const higher = alike(family, LEAST_LIKENESS.nextLevel, (stepsUp) => stepsUp > 0 && stepsUp <= 2);
      const nextStep = Math.min(...higher.map(({ step }) => step));
      return shortlist(higher.filter(({ step }) => step === nextStep));
    },

    /** For a family that takes no learners: the same subject, within one level of its own. */
    openInstead: (family: LinkedFamily) =>
      shortlist(alike(family, LEAST_LIKENESS.instead, (stepsUp) => Math.abs(stepsUp) <= 1)),

    /** Those whose subject is a job's own work. */
    namedAfter({ title, sector }: Occupation): Scored<LinkedFamily>[] {
      const terms = new Map(workTerms(title).map((term) => [term, 1]));
      const scored = index.match(terms, LEAST_LIKENESS.job / 2).map(({ item, coverage, precision }) => ({
        item: item.family,
        score: ((coverage + precision) / 2) * sectorFit(item.family.sector, sector) ** 2,
      }));
      return bestFirst(scored, LEAST_LIKENESS.job);
    },

    /** With nothing on a like subject, the most widely offered of its sector, nearest level first. */
    nearest(family: LinkedFamily): LinkedFamily[] {
      const similar = alike(family, LEAST_LIKENESS.nearest, () => true);
      if (similar.length > 0) return shortlist(similar);
      const step = stepOf(family);
      const inSector = bySector.get(family.sector) ?? candidates;
      return shortlist(
        inSector.toSorted((a, b) => Math.abs(a.step - step) - Math.abs(b.step - step)).slice(0, SHOWN),
      );
    },
  };
}
export type NeighbourFinder = ReturnType<typeof makeNeighbourFinder>;
