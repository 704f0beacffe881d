import { join } from 'node:path';
import type { Sector } from '@stepwell/domain/catalogue/sectors';
import { localDateSchema } from '@stepwell/domain/core/dates';
import { countOf } from '@stepwell/domain/core/wording';
import { highest } from '../collections';
import { cleanJobTitles } from '../jobs/titles';
import type { Occupation, Skill, Skip, SourceReader } from '../model';
import { latest } from '../reading/dates';
import { arrangeSkills } from '../skills/grouping';
import { statementSkill } from '../skills/statement';
import { headline, mainPoint } from '../text/headline';
import { overlap, rememberedTerms, termsOf } from '../text/terms';
import { capitalised, tidy } from '../text/tidy';
import { openGovernmentCredit } from './credits';
import { parseSector } from './registerRow';
import { readStandardsFeed, STANDARDS_FILE, type Standard } from './standardsFeed';

const HEADING_LENGTH = 60;
const LEAST_OVERLAP = 0.15;
const TASK_LENGTH = 200;
const TASKS_SHOWN = 8;
/** Such as "(integrated degree)" or "(NMC 2018)", which describe the training and not the job. */
const TRAINING_NOTE =
  /\s*\([^)]*(degree|integrated|\d{4})[^)]*\)|\s+[–-]\s+((non-)?integrated degree|postgraduate$)| (\d{4}|degree)(?=$| \()/gi;

/** A statement is mapped to many duties. It goes under the one whose words are closest to its own. */
function placeStatements(standard: Standard) {
  const duties = standard.duties.map((duty) => ({
    heading: mainPoint(duty.dutyDetail, HEADING_LENGTH),
    terms: termsOf(duty.dutyDetail),
    isCore: duty.isThisACoreDuty,
    mapped: new Set([...duty.mappedKnowledge, ...duty.mappedSkills]),
  }));
  const hasCore = duties.some(({ isCore, mapped }) => isCore && mapped.size > 0);
  const statements = [
    ...standard.knowledges.map(({ knowledgeId, detail }) => ({
      key: knowledgeId,
      skill: statementSkill(detail, true),
    })),
    ...standard.skills.map(({ skillId, detail }) => ({ key: skillId, skill: statementSkill(detail, false) })),
  ];

  return statements
    .filter(({ skill }) => /\p{L}{2}/u.test(skill.name))
    .map(({ key, skill }) => {
      const mappedTo = duties.filter(({ mapped }) => mapped.has(key));
      const core = mappedTo.filter(({ isCore }) => isCore || !hasCore);
      const terms = rememberedTerms(skill.name);
      const related = core.filter((duty) => duty.heading && overlap(duty.terms, terms) >= LEAST_OVERLAP);
      const duty = highest(
        related,
        (candidate) => overlap(candidate.terms, terms) + 1 / candidate.mapped.size,
      );
      const underDuty: Skill = duty?.heading
        ? { ...skill, groups: [duty.heading, skill.groups[0], ...skill.groups.slice(-1)] }
        : skill;
      const place = duty ? duties.indexOf(duty) : duties.length;
      return { skill, underDuty, place, essential: mappedTo.length === 0 || core.length > 0 };
    })
    .sort((a, b) => a.place - b.place);
}

function toOccupation(standard: Standard, sector: Sector, skip: Skip) {
  const { level, typicalDuration } = standard;
  const title = capitalised(tidy(standard.title.replace(TRAINING_NOTE, '')));
  const statements = placeStatements(standard);
  const listed = (wanted: boolean) =>
    statements.filter(({ essential }) => essential === wanted).map(({ underDuty }) => underDuty);
  const length = typicalDuration ? ` It usually takes ${countOf(typicalDuration, 'month')}.` : '';
  const overview = tidy(standard.overviewOfRole) || tidy(standard.clusterDescription);

  const occupation: Occupation = {
    id: standard.referenceNumber.toLowerCase(),
    title,
    otherTitles: cleanJobTitles(standard.typicalJobTitles, skip),
    keywords: standard.keywords,
    description: overview || `A job with its own level ${level} apprenticeship.`,
    tasks: standard.duties.slice(0, TASKS_SHOWN).map(({ dutyDetail }) => headline(dutyDetail, TASK_LENGTH)),
    entryRoutes: [`In England you can train at work on a level ${level} apprenticeship.${length}`],
    sector,
    level,
    isco: null,
    source: 'standard',
    basis: 'standard',
    basisSources: [tidy(standard.title)],
    skills: arrangeSkills(listed(true), listed(false)),
  };
  return { occupation, skills: statements.map(({ skill }) => skill) };
}

export const readStandards: SourceReader = (folder, skip) => {
  const standards = readStandardsFeed(join(folder, STANDARDS_FILE), skip);
  const read = standards.flatMap((standard) => {
    const sector = parseSector(standard.ssa1);
    if (!sector) skip('no known sector');
    return sector ? [toOccupation(standard, sector, skip)] : [];
  });
  const dated = latest(
    standards.map(({ lastUpdated }) => localDateSchema.safeParse(lastUpdated.slice(0, 10)).data),
  );
  return {
    occupations: read.map(({ occupation }) => occupation),
    skills: read.flatMap(({ skills }) => skills),
    standards: standards.map(({ referenceNumber, level, typicalDuration }) => ({
      referenceNumber,
      level,
      typicalDuration,
    })),
    credits: [openGovernmentCredit('Apprenticeship standards', 'Skills England', dated)],
  };
};
