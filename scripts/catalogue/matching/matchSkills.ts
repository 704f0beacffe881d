import type { Sector } from '@stepwell/domain/catalogue/sectors';
import type { Occupation, Skill, SkillList } from '../model';
import { arrangeSkills } from '../skills/grouping';
import { overlap } from '../text/terms';
import type { OccupationMatcher } from './occupationMatcher';
import type { Subject } from './subject';
import { bestFirst, type Scored, type WeightedTerms } from './termIndex';
import { makeTopicMatcher, nameTerms } from './topicMatcher';

const NO_SKILLS: SkillList = { basis: 'none', basisSources: [], skills: [] };

/** Unrelated skills are worse than none, so a weak or thin match is refused. */
const LEAST_OCCUPATION_SCORE = 0.5;
const LEAST_SCORE_FOR_A_PART = 0.62;
const LEAST_TOPIC_SCORE = 0.48;
const FEWEST_SKILLS = 5;

const MOST_OCCUPATIONS = 3;
/** A further occupation lends its skills when it scores this share of the best one's score. */
const CLOSE_SECOND = 0.88;
/** Names that overlap this much say the same thing. */
const SAME_POINT = 0.7;
/** Science, the humanities and languages are subjects to know, not jobs to do. */
const ACADEMIC_SECTORS: Sector[] = [2, 10, 11, 12];

interface SkillRequest extends Subject {
  /** The subject's separate parts, which are tried when the whole finds nothing. */
  parts: WeightedTerms[];
  /** How many skills suit its size. */
  limit: number;
  isSchoolSubject: boolean;
  /** From `OccupationMatcher.suiting`. */
  occupations: Scored<Occupation>[];
}

function withoutRepeats(ranked: Scored<Skill>[], limit: number): Skill[] {
  const kept: Skill[] = [];
  for (const { item } of ranked) {
    if (kept.length === limit) break;
    if (kept.every((other) => overlap(nameTerms(item.name), nameTerms(other.name)) < SAME_POINT))
      kept.push(item);
  }
  return kept;
}

/** Draws on two kinds of evidence: the occupations that a subject trains for, and skills that name the subject. */
export function makeSkillMatcher(
  skills: Map<string, Skill>,
  occupations: Occupation[],
  matcher: OccupationMatcher,
) {
  const published = [...skills.values()].filter(({ source }) => source === 'standard' || source === 'esco');
  const skillsAbout = makeTopicMatcher(published, occupations);

  function rank(subject: Subject, lenders: Scored<Occupation>[], isAcademic: boolean): Scored<Skill>[] {
    const scores = new Map<Skill, number>();
    const add = (skill: Skill | undefined, score: number) =>
      skill && scores.set(skill, (scores.get(skill) ?? 0) + score);
    for (const [place, lender] of lenders.entries()) {
      for (const { item, score } of matcher.typicalSkills(lender.item)) {
        add(skills.get(item), (lender.score * (0.3 + 0.7 * score)) / (1 + place / 4));
      }
    }
    for (const { item, score } of skillsAbout(subject)) {
      if (isAcademic && !(item.source === 'esco' && item.isKnowledge)) continue;
      if (scores.has(item) || score >= LEAST_TOPIC_SCORE) add(item, lenders.length > 0 ? score / 2 : score);
    }
    return bestFirst([...scores].map(([item, score]) => ({ item, score })));
  }

  /** Half a title says less than a whole one, so its occupation must be a close match in the same sector. */
  function lendersOfParts({ parts, level, sector }: SkillRequest): Scored<Occupation>[] {
    return parts.flatMap((terms) =>
      matcher
        .suiting({ terms, level, sector })
        .filter(({ item, score }) => item.sector === sector && score >= LEAST_SCORE_FOR_A_PART)
        .slice(0, 1),
    );
  }

  return (request: SkillRequest): SkillList => {
    const isAcademic = request.isSchoolSubject || ACADEMIC_SECTORS.includes(request.sector);
    const listFrom = (lenders: Scored<Occupation>[]): SkillList | null => {
      const chosen = withoutRepeats(rank(request, lenders, isAcademic), request.limit);
      if (chosen.length < FEWEST_SKILLS) return null;
      const used = lenders.filter(({ item }) =>
        item.skills.some(({ id }) => chosen.some((skill) => skill.id === id)),
      );
      return {
        basis: 'matched',
        basisSources: [...new Set(used.map(({ item }) => item.title))],
        skills: arrangeSkills(chosen),
      };
    };
    if (isAcademic) return listFrom([]) ?? NO_SKILLS;

    const least = Math.max(LEAST_OCCUPATION_SCORE, (request.occupations[0]?.score ?? 0) * CLOSE_SECOND);
    const whole = listFrom(bestFirst(request.occupations, least).slice(0, MOST_OCCUPATIONS));
    const partLenders = whole ? [] : lendersOfParts(request);
    return (partLenders.length > 0 ? listFrom(partLenders) : whole) ?? NO_SKILLS;
  };
}
