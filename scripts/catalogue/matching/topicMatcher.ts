import { append } from '@stepwell/domain/core/lists';
import { uniqueBy } from '../collections';
import type { Occupation, Skill } from '../model';
import { rememberedTerms, termsOf } from '../text/terms';
import { levelFit, nameTerms, sectorFit, usualLevel, type Subject } from './subject';
import { termIndex, weighted, type Scored } from './termIndex';

const LEAST_COVERAGE = 0.55;
/** How well a skill that no occupation uses suits any learner. Such skills are general ones. */
const UNPLACED_FIT = 0.7;

/** Words that the skills of every trade use, so that a subject made only of these names no topic. */
const VAGUE = new Set(
  termsOf(`perform help safety occupation develop support system operate service process product work study
    manufacture maintenance creative learn technology design human facilities activity manage language`),
);

function describingTerms({ name, description, groups, source, isKnowledge }: Skill) {
  const field = isKnowledge ? groups[0] : '';
  // A statement's description only adds examples to its name, and these stray from its topic.
  const terms = source === 'esco' ? weighted([description.slice(0, 300), 0.65], [field, 0.65]) : weighted();
  for (const term of rememberedTerms(name)) terms.set(term, 1);
  return terms;
}

interface Topic {
  skill: Skill;
  /** Where it is used, worked out when first needed. */
  settings: Omit<Subject, 'terms'>[] | null;
}

/** Scores, from 0 to 1, the skills whose own words are about a subject. */
export function makeTopicMatcher(skills: Skill[], occupations: Occupation[]) {
  const topics = skills.map((skill): Topic => ({ skill, settings: null }));
  const index = termIndex(
    topics,
    ({ skill }) => describingTerms(skill),
    ({ skill }) => nameTerms(skill.name),
  );
  const users = new Map<string, Occupation[]>();
  for (const occupation of occupations) for (const { id } of occupation.skills) append(users, id, occupation);
  const settingsOf = ({ id }: Skill) =>
    uniqueBy(
      (users.get(id) ?? []).map((user) => ({ sector: user.sector, level: usualLevel(user) })),
      ({ sector, level }) => sector * 10 + level,
    );

  function fit(topic: Topic, subject: Subject): number {
    topic.settings ??= settingsOf(topic.skill);
    let best = 0;
    for (const { sector, level } of topic.settings) {
      best = Math.max(best, sectorFit(subject.sector, sector) * levelFit(subject.level, level));
    }
    return best || UNPLACED_FIT;
  }

  return (subject: Subject): Scored<Skill>[] => {
    if ([...subject.terms.keys()].every((term) => VAGUE.has(term))) return [];
    return index.match(subject.terms, LEAST_COVERAGE).map(({ item, coverage, precision }) => ({
      item: item.skill,
      // A name that says little beyond the subject, such as "First aid", suits any sector.
      score: coverage * (0.6 + 0.4 * precision) * Math.max(fit(item, subject), precision ** 2),
    }));
  };
}
