import type { Syllabus } from '@stepwell/backend/catalogue/records';
import type { EverydaySubjects } from '../everyday/everydaySubjects';
import { makeSkillMatcher } from '../matching/matchSkills';
import type { OccupationMatcher } from '../matching/occupationMatcher';
import { levelNumber, subjectParts, subjectTerms } from '../matching/subject';
import { bestFirst } from '../matching/termIndex';
import type { Skill, SkillList, Sources } from '../model';
import { textKey } from '../text/tidy';
import type { Family } from './families';
import { skillLimit } from './size';
import { findSyllabus } from './syllabus';
import { END_POINT_KIND } from './title';

export interface LinkedFamily extends Family, SkillList, Syllabus {
  builtInCourse: string | null;
  /** The occupations that it leads to, closest first. */
  occupationIds: string[];
}

interface Evidence {
  sources: Sources;
  skills: Map<string, Skill>;
  matcher: OccupationMatcher;
  everyday: EverydaySubjects;
}

const LEAST_JOB_SCORE = 0.42;
const MOST_JOBS = 8;
const SCHOOL_KINDS = /GCSE|^AS? level/;

/** Gives each family the best-founded list of skills that there is for it. */
export function makeSkillLinker({ sources, skills, matcher, everyday }: Evidence) {
  const matchSkills = makeSkillMatcher(skills, sources.occupations, matcher);
  const standards = sources.occupations.filter(({ source }) => source === 'standard');
  const standardsById = new Map(standards.map((standard) => [standard.id, standard]));
  const standardsByName = new Map(
    standards.map((standard) => [textKey(standard.level + standard.title), standard]),
  );

  function assessedStandard({ members, kind, level, subject }: Family) {
    const named = members.map(({ standardId }) => standardsById.get(standardId ?? '')).find(Boolean);
    return named ?? (kind === END_POINT_KIND ? standardsByName.get(textKey(level + subject)) : undefined);
  }

  function knownList(family: Family): (SkillList & Partial<LinkedFamily>) | undefined {
    const published = family.members[0].stated ?? assessedStandard(family);
    if (published)
      return { basis: published.basis, basisSources: published.basisSources, skills: published.skills };
    const syllabus = findSyllabus(sources.curricula, family, family.members[0]);
    return syllabus ? { basis: 'curriculum', basisSources: [], ...syllabus } : undefined;
  }

  function withoutMatching(family: Family): LinkedFamily {
    const list = knownList(family) ?? {
      basis: 'matched',
      basisSources: [],
      skills: everyday.ownSkillsFor(family),
    };
    return { ...family, builtInCourse: null, higherTierSkills: null, occupationIds: [], ...list };
  }

  function withMatching(family: Family): LinkedFamily {
    const subject = {
      terms: subjectTerms(family.subject),
      level: levelNumber(family.level),
      sector: family.sector,
    };
    const occupations = matcher.suiting(subject);
    const suited = bestFirst(occupations, LEAST_JOB_SCORE).slice(0, MOST_JOBS);
    const standard = assessedStandard(family);
    const list =
      knownList(family) ??
      matchSkills({
        ...subject,
        parts: subjectParts(family.subject),
        occupations,
        rule: everyday.ruleFor(family),
        findFallback: () => everyday.fallbackFor(family),
        limit: skillLimit(family),
        isSchoolSubject: SCHOOL_KINDS.test(family.kind),
      });
    return {
      ...family,
      builtInCourse: null,
      higherTierSkills: null,
      occupationIds:
        family.members[0].stated?.jobIds ?? (standard ? [standard.id] : suited.map(({ item }) => item.id)),
      ...list,
    };
  }

  return { withoutMatching, withMatching };
}
