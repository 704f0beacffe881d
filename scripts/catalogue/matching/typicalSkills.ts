import { memoized } from '../collections';
import type { Occupation } from '../model';
import { rememberedTerms } from '../text/terms';
import { shares, weighted, type Scored } from './termIndex';

/** A standard's options hold much of its trade's own work, such as site carpentry. ESCO's stray further. */
const OPTION_WEIGHT = 0.8;

/** An option's statements often begin with its name, as in "Site carpenter: Fit doors". */
const OPTION_NAME = /^[^:]{3,30}(?=:)/;

interface TypicalSkill extends Scored<string> {
  /** The terms of the option that it belongs to, if it names one. */
  option: string[];
}

const candidates = ({ skills, source }: Occupation) =>
  skills.filter(({ essential }) => essential || source === 'standard');

function vocabularyOf(occupation: Occupation): Set<string> {
  const terms = new Set<string>();
  for (const { name } of candidates(occupation)) for (const term of rememberedTerms(name)) terms.add(term);
  return terms;
}

/** Scores an occupation's skills by id, from 0 to 1: high for the trade's own, low for those that any job needs. */
export function makeTypicalSkillFinder(occupations: Occupation[]) {
  // Nearly every standard has statements on wellbeing and sustainability, so each source is its own measure.
  const spreadIn = memoized((source: Occupation['source']) =>
    shares(occupations.filter((other) => other.source === source).map(vocabularyOf)),
  );

  return memoized((occupation: Occupation): TypicalSkill[] => {
    const { title, otherTitles, keywords, description, source } = occupation;
    const skills = candidates(occupation);
    const named = weighted([title, 1], [[...otherTitles, ...keywords, description].join(' '), 0.5]);
    const recurring = shares(skills.map(({ name }) => rememberedTerms(name)));
    const spread = spreadIn(source);

    const scored = skills.map(({ id, name, essential }) => {
      const weights = rememberedTerms(name).map((term) => {
        const theme = 0.1 + (named.get(term) ?? 0) + Math.min(0.5, 4 * (recurring.get(term) ?? 0));
        return theme * Math.log1p(1 / (0.02 + (spread.get(term) ?? 0))) ** 3;
      });
      const option = essential ? [] : rememberedTerms(OPTION_NAME.exec(name)?.[0] ?? '');
      return { item: id, option, score: Math.hypot(...weights) * (essential ? 1 : OPTION_WEIGHT) };
    });
    const top = Math.max(...scored.map(({ score }) => score)) || 1;
    return scored.map(({ item, option, score }) => ({ item, option, score: Math.sqrt(score / top) }));
  });
}
