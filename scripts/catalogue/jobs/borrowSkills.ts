import { groupBy, highest, memoized } from '../collections';
import type { OccupationMatcher } from '../matching/occupationMatcher';
import { weighted } from '../matching/termIndex';
import type { Occupation, Skill, SkillList } from '../model';
import { arrangeSkills } from '../skills/grouping';
import { statementSkill } from '../skills/statement';

const LEAST_SCORE = 0.4;
const SHARED_SKILLS = 12;
/** How far to trust a likeness of titles, by how many leading digits the two ISCO codes share. */
const TRUST = [0.45, 0.5, 0.6, 0.8, 1];

/** A catch-all group's titles have too little in common for one of them to speak for the rest. */
export const isMixedGroup = ({ source, keywords, otherTitles }: Occupation) =>
  source === 'ons' && keywords.length === 0 && otherTitles.length > 5;

function sharedDigits(first: Occupation, second: Occupation): number {
  return (
    [4, 3, 2, 1].find((length) => first.isco && second.isco?.startsWith(first.isco.slice(0, length))) ?? 0
  );
}

/** The ONS lists titles but no skills. Any skill made from its own text is added to `skills`. */
export function makeSkillLender(
  occupations: Occupation[],
  skills: Map<string, Skill>,
  matcher: OccupationMatcher,
) {
  const lenders = occupations.filter(({ source }) => source === 'esco');

  function closest(occupation: Occupation): Occupation | undefined {
    const scored = matcher
      .about(weighted([occupation.title, 1], [occupation.keywords.join(' '), 0.4]))
      .map(({ item, score }) => ({ item, score: score * (TRUST[sharedDigits(occupation, item)] ?? 0) }));
    return highest(
      scored.filter(({ score }) => score >= LEAST_SCORE),
      ({ score }) => score,
    )?.item;
  }

  /** The skills that most occupations in an ISCO group need. */
  const sharedIn = memoized((prefix: string): Skill[] => {
    const members = lenders.filter(({ isco }) => isco?.startsWith(prefix));
    if (members.length === 0) return prefix.length > 2 ? sharedIn(prefix.slice(0, -1)) : [];
    const needs = groupBy(
      members.flatMap((member) => member.skills.filter((skill) => skill.essential)),
      ({ id }) => id,
    );
    const commonestFirst = [...needs].sort(([, a], [, b]) => b.length - a.length);
    return commonestFirst.slice(0, SHARED_SKILLS).flatMap(([id]) => skills.get(id) ?? []);
  });

  function fromOwnText({ tasks, description }: Occupation): Skill[] {
    const made = (tasks.length > 0 ? tasks : [description]).map((task) => statementSkill(task, false));
    for (const skill of made) skills.set(skill.id, skill);
    return made;
  }

  return (occupation: Occupation): SkillList & { lenderId: string | null } => {
    const lender = isMixedGroup(occupation) ? undefined : closest(occupation);
    if (lender)
      return {
        basis: 'occupation',
        basisSources: [lender.title],
        skills: lender.skills,
        lenderId: lender.id,
      };
    const shared = sharedIn(occupation.isco ?? '');
    const found = shared.length > 0 ? shared : fromOwnText(occupation);
    return { basis: 'occupation', basisSources: [], skills: arrangeSkills(found), lenderId: null };
  };
}
