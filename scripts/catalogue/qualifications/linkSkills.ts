import { levelNumber } from '@stepwell/domain/catalogue/levels';
import type { Syllabus } from '@stepwell/backend/catalogue/records';
import type { EverydaySubjects } from '../everyday/everydaySubjects';
import { makeSkillMatcher, NO_SKILLS } from '../matching/matchSkills';
import type { OccupationMatcher } from '../matching/occupationMatcher';
import { subjectParts, subjectTerms } from '../matching/subject';
import type { Skill, SkillList, Sources } from '../model';
import type { Syllabuses } from '../syllabuses/readSyllabuses';
import { textKey } from '../text/tidy';
import { isOpen, isStillStudied, type Family } from './families';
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
  syllabuses: Syllabuses;
}

const MOST_JOBS = 8;
const SCHOOL_KINDS = /GCSE|^AS? level/;

function linked(family: Family, list: SkillList & Partial<LinkedFamily>): LinkedFamily {
  return { builtInCourse: null, higherTierSkills: null, occupationIds: [], ...family, ...list };
}

/** Gives each family the best-founded list of skills that there is for it. */
export function makeSkillLinker({ sources, skills, matcher, everyday, syllabuses }: Evidence) {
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
    const units = findSyllabus(sources.curricula, family, family.members[0]);
    if (units) return { basis: 'curriculum', basisSources: [], ...units };
    const standard = assessedStandard(family);
    const syllabus = standard ? undefined : syllabuses.forFamily(family);
    const listed = family.members[0].stated ?? standard;
    return (
      syllabus ??
      (listed && { basis: listed.basis, basisSources: listed.basisSources, skills: listed.skills })
    );
  }

  function withoutMatching(family: Family): LinkedFamily {
    const list = knownList(family) ?? {
      basis: 'matched',
      basisSources: [],
      skills: isOpen(family) ? everyday.ownSkillsFor(family) : [],
    };
    return linked(family, list);
  }

  function withMatching(family: Family): LinkedFamily {
    // Over half of the register is no longer awarded. Such a page points to what is open, so nothing is guessed.
    if (!isStillStudied(family)) return linked(family, knownList(family) ?? NO_SKILLS);
    const subject = {
      terms: subjectTerms(family.subject),
      level: levelNumber(family.level),
      sector: family.sector,
    };
    const occupations = matcher.suiting(subject);
    const suited = occupations.slice(0, MOST_JOBS);
    const standard = assessedStandard(family);
    const list =
      knownList(family) ??
      matchSkills({
        parts: subjectParts(family.subject),
        ...subject,
        occupations,
        rule: everyday.ruleFor(family),
        findFallback: () => everyday.fallbackFor(family),
        findField: () => everyday.fieldFor(family),
        limit: skillLimit(family),
        isSchoolSubject: SCHOOL_KINDS.test(family.kind),
      });
    const jobIds =
      family.members[0].stated?.jobIds ?? (standard ? [standard.id] : suited.map(({ item }) => item.id));
    return linked(family, { occupationIds: jobIds, ...list });
  }

  return { withoutMatching, withMatching };
}
