import { memoized } from '../collections';
import type { Occupation } from '../model';
import { rememberedTerms, termsOf } from '../text/terms';
import { levelFit, sectorFit, usualLevel, type Subject } from './subject';
import { bestFirst, shares, termIndex, weighted, type Scored, type WeightedTerms } from './termIndex';
import { makeTypicalSkillFinder } from './typicalSkills';

/** Words that say what rank a job has, not what the work is. */
const RANKS = new Set(
  termsOf(
    'worker operative technician assistant professional practitioner specialist officer advanced senior lead general registered',
  ),
);
/** A UK standard describes a UK qualification better than a European list does. */
const NOT_A_STANDARD = 0.92;

const LEAST_COVERAGE = 0.45;
const LEAST_SUITED = 0.42;

/** Between two jobs that fit as well, the plain one is the likelier meaning. */
const plainness = memoized(({ title }: Occupation) =>
  /^(advanced|senior|lead|specialist) /i.test(title) ? 0.95 : 1,
);

export const workTerms = memoized((title: string) => termsOf(title).filter((term) => !RANKS.has(term)));

const essentialNames = ({ skills }: Occupation) =>
  skills.filter((skill) => skill.essential).map((skill) => rememberedTerms(skill.name));

/** A term describes an occupation when it is in its title, or runs through its other titles or its skills. */
function describingTerms(occupation: Occupation): WeightedTerms {
  const terms = weighted(
    [occupation.title, 1],
    [occupation.keywords.join(' '), 0.6],
    [occupation.description, 0.3],
  );
  const strengthen = (term: string, by: number) =>
    terms.set(term, 1 - (1 - (terms.get(term) ?? 0)) * (1 - by));
  for (const [term, share] of shares(occupation.otherTitles.map(termsOf)))
    strengthen(term, Math.min(0.7, 0.2 + share));
  for (const [term, share] of shares(essentialNames(occupation)))
    strengthen(term, Math.min(0.65, share * 3.5));
  return terms;
}

export function makeOccupationMatcher(occupations: Occupation[]) {
  const index = termIndex(occupations, describingTerms, ({ title }) => workTerms(title));

  /** Scores, from 0 to 1, the occupations that are about these terms and about little else. */
  function about(terms: WeightedTerms): Scored<Occupation>[] {
    // One word is weak evidence unless it is the whole title: "Arts" does not train an "Art model".
    const titleFit = (precision: number) =>
      terms.size === 1 ? 0.25 + 0.75 * precision ** 2 : 0.5 + 0.5 * precision;
    return index.match(terms, LEAST_COVERAGE).map(({ item, coverage, precision }) => ({
      item,
      score: coverage * plainness(item) * titleFit(precision),
    }));
  }

  return {
    about,

    suiting({ terms, level, sector }: Subject): Scored<Occupation>[] {
      const fit = (occupation: Occupation) =>
        sectorFit(sector, occupation.sector) *
        levelFit(level, usualLevel(occupation)) *
        (occupation.source === 'standard' ? 1 : NOT_A_STANDARD);
      return bestFirst(
        about(terms).map(({ item, score }) => ({ item, score: score * fit(item) })),
        LEAST_SUITED,
      );
    },

    typicalSkills: makeTypicalSkillFinder(occupations),
  };
}
export type OccupationMatcher = ReturnType<typeof makeOccupationMatcher>;
