import type { Sector } from '@stepwell/domain/catalogue/sectors';
import { groupBy } from '@stepwell/domain/core/lists';
import type { SubjectRule } from '../everyday/everydaySubjects';
import type { Occupation, Skill, SkillList } from '../model';
import { arrangeSkills } from '../skills/grouping';
import { overlap } from '../text/terms';
import type { OccupationMatcher } from './occupationMatcher';
import { nameTerms, type Subject } from './subject';
import { bestFirst, type Scored, type WeightedTerms } from './termIndex';
import { makeTopicMatcher } from './topicMatcher';

export const NO_SKILLS: SkillList = { basis: 'none', basisSources: [], skills: [] };

/** Unrelated skills are worse than none, so a weak or thin match is refused. */
const LEAST_OCCUPATION_SCORE = 0.5;
const LEAST_SCORE_FOR_A_PART = 0.62;
const LEAST_TOPIC_SCORE = 0.48;
const FEWEST_SKILLS = 5;
/** Once a list has enough, a skill with under this share of the best one's score would only pad it. */
const PADDING_SHARE = 0.4;
const ENOUGH_SKILLS = 12;

/** The score of an occupation that one of our rules names. */
const NAMED_SCORE = 0.9;

const MOST_OCCUPATIONS = 3;
/** A further occupation lends its skills when it scores this share of the best one's score. */
const CLOSE_SECOND = 0.88;
/** Statements of knowledge are longer and score higher, but a trade is mostly things to do. */
const KNOWLEDGE_WEIGHT = 0.85;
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
  rule: SubjectRule | undefined;
  /** Asked when no occupation is close. */
  findFallback: () => SubjectRule | undefined;
  /** Asked when the fallback gives nothing, as when its jobs' source is not imported. */
  findField: () => SubjectRule | undefined;
}

/** `occupationIds` is set when a rule names the jobs that the subject leads to. */
type MatchedList = SkillList & { occupationIds?: string[] };

const isAcademic = ({ isSchoolSubject, sector }: SkillRequest) =>
  isSchoolSubject || ACADEMIC_SECTORS.includes(sector);

function withoutRepeats(ranked: Scored<Skill>[], limit: number): Skill[] {
  const kept: Skill[] = [];
  const padding = PADDING_SHARE * (ranked[0]?.score ?? 0);
  for (const { item, score } of ranked) {
    if (kept.length === limit || (kept.length >= ENOUGH_SKILLS && score < padding)) break;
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
  const byTitle = groupBy(
    occupations.filter((occupation) => occupation.skills.length > 0),
    ({ title }) => title,
  );

  function rank(request: SkillRequest, lenders: Scored<Occupation>[]): Scored<Skill>[] {
    const scores = new Map<Skill, number>();
    for (const [place, lender] of lenders.entries()) {
      for (const { item, option, score } of matcher.typicalSkills(lender.item)) {
        const skill = skills.get(item);
        if (!skill || (option.length > 0 && !option.some((term) => request.terms.has(term)))) continue;
        const worth = (0.2 + 0.8 * score) * (skill.isKnowledge ? KNOWLEDGE_WEIGHT : 1);
        scores.set(skill, Math.hypot(scores.get(skill) ?? 0, (lender.score * worth) / (1 + place / 4)));
      }
    }
    const onlyKnowledge = isAcademic(request);
    for (const { item, score } of skillsAbout(request)) {
      const lent = scores.get(item) ?? 0;
      if (lent === 0 && score < LEAST_TOPIC_SCORE) continue;
      if (onlyKnowledge && !(item.source === 'esco' && item.isKnowledge)) continue;
      scores.set(item, lent + (lenders.length > 0 ? score / 2 : score));
    }
    return bestFirst(Array.from(scores, ([item, score]) => ({ item, score })));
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

  function listFrom(request: SkillRequest, lenders: Scored<Occupation>[]): SkillList | null {
    const chosen = withoutRepeats(rank(request, lenders), request.limit);
    if (chosen.length < FEWEST_SKILLS) return null;
    const ids = new Set(chosen.map(({ id }) => id));
    const used = lenders.filter(({ item }) => item.skills.some(({ id }) => ids.has(id)));
    const basisSources = [...new Set(used.map(({ item }) => item.title))];
    return { basis: 'matched', basisSources, skills: arrangeSkills(chosen) };
  }

  const borrowed = (request: SkillRequest, lenders: Scored<Occupation>[]) =>
    lenders.length === 0 || isAcademic(request) ? null : listFrom(request, lenders);

  function byRule(request: SkillRequest, rule: SubjectRule | undefined): MatchedList | null {
    if (!rule) return null;
    const named = rule.jobs.flatMap((title) => byTitle.get(title) ?? []);
    const lenders = named.map((item) => ({ item, score: NAMED_SCORE }));
    const own: SkillList = { basis: 'matched', basisSources: [], skills: rule.skills };
    const list = rule.skills.length > 0 ? own : borrowed(request, lenders);
    return list && named.length > 0 ? { ...list, occupationIds: named.map(({ id }) => id) } : list;
  }

  return (request: SkillRequest): MatchedList => {
    const least = Math.max(LEAST_OCCUPATION_SCORE, (request.occupations[0]?.score ?? 0) * CLOSE_SECOND);
    return (
      byRule(request, request.rule) ??
      borrowed(request, bestFirst(request.occupations, least).slice(0, MOST_OCCUPATIONS)) ??
      byRule(request, request.findFallback()) ??
      byRule(request, request.findField()) ??
      listFrom(request, []) ??
      borrowed(request, lendersOfParts(request)) ??
      NO_SKILLS
    );
  };
}
