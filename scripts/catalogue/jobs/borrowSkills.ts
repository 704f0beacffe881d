import { groupBy } from '@stepwell/domain/core/lists';
import { highest, memoized } from '../collections';
import type { OccupationMatcher } from '../matching/occupationMatcher';
import { weighted } from '../matching/termIndex';
import type { Occupation, Skill, SkillList } from '../model';
import { arrangeSkills } from '../skills/grouping';
import { statementSkill } from '../skills/statement';
import { rememberedTerms } from '../text/terms';
import { textKey } from '../text/tidy';

const LEAST_SCORE = 0.4;
/** The score of an occupation that lists the title among its own. */
const LISTED_SCORE = 0.8;
/** How far to trust a likeness of titles, by how many leading digits the two ISCO codes share. */
const TRUST_BY_DIGITS = [0.45, 0.55, 0.6, 0.8, 1];
const TRUST_IN_A_STANDARD = 0.95;
const SHARED_SKILLS = 12;

/** A catch-all group's titles have too little in common for one of them to speak for the rest. */
export const isMixedGroup = ({ source, keywords, otherTitles }: Occupation) =>
  source === 'ons' && keywords.length === 0 && otherTitles.length > 5;

function trust(borrower: Occupation, { isco, sector }: Occupation): number {
  if (!isco && sector === borrower.sector) return TRUST_IN_A_STANDARD;
  let digits = 0;
  while (isco?.[digits] && isco[digits] === borrower.isco?.[digits]) digits += 1;
  return TRUST_BY_DIGITS[digits] ?? 0;
}

/** The ONS lists titles but no skills. Any skill made from its own text is added to `skills`. */
export function makeSkillLender(
  occupations: Occupation[],
  skills: Map<string, Skill>,
  matcher: OccupationMatcher,
) {
  const coded = occupations.filter(({ source }) => source === 'esco');
  const listings = groupBy(
    coded.flatMap((item) => item.otherTitles.map((title) => ({ title, item, score: LISTED_SCORE }))),
    ({ title }) => textKey(title),
  );

  function closest(occupation: Occupation): Occupation | undefined {
    const alike = matcher.about(weighted([occupation.title, 1], [occupation.keywords.join(' '), 0.4]));
    const scored = [...alike, ...(listings.get(textKey(occupation.title)) ?? [])]
      .map(({ item, score }) => ({ item, score: (item.isco ? score : score ** 2) * trust(occupation, item) }))
      .filter(({ score }) => score >= LEAST_SCORE);
    return highest(scored, ({ score }) => score)?.item;
  }

  /** The skills that most occupations in an ISCO group need. */
  const sharedIn = memoized((prefix: string): Skill[] => {
    const members = coded.filter(({ isco }) => isco?.startsWith(prefix));
    if (members.length === 0) return prefix.length > 2 ? sharedIn(prefix.slice(0, -1)) : [];
    const needs = groupBy(
      members.flatMap((member) => member.skills.filter((skill) => skill.essential)),
      ({ id }) => id,
    );
    const commonestFirst = [...needs].sort(([, a], [, b]) => b.length - a.length);
    return commonestFirst.slice(0, SHARED_SKILLS).flatMap(([id]) => skills.get(id) ?? []);
  });

  const taskSkill = memoized((task: string) => {
    const skill = statementSkill(task, false);
    skills.set(skill.id, skill);
    return skill;
  });

  /** Its own tasks, and its ISCO group's skills. Such a group can be wide, so tasks also sift what it offers. */
  function ofItsKind({ title, description, tasks, isco }: Occupation): Skill[] {
    const ownTerms = new Set([title, description, ...tasks].flatMap(rememberedTerms));
    const fits = ({ name }: Skill) => {
      const terms = rememberedTerms(name);
      return tasks.length === 0 || terms.filter((term) => ownTerms.has(term)).length > terms.length / 2;
    };
    const found = [...tasks.map(taskSkill), ...sharedIn(isco ?? '').filter(fits)];
    return found.length > 0 ? found : [taskSkill(description)];
  }

  return (occupation: Occupation): SkillList & { lenderId: string | null } => {
    const lender = isMixedGroup(occupation) ? undefined : closest(occupation);
    if (!lender)
      return {
        basis: 'occupation',
        basisSources: [],
        skills: arrangeSkills(ofItsKind(occupation)),
        lenderId: null,
      };
    return {
      basis: lender.basis,
      basisSources: lender.basisSources,
      skills: lender.skills,
      lenderId: lender.id,
    };
  };
}
