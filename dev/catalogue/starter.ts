import { join } from 'node:path';
import { guideLink } from '@stepwell/domain/careers/guideJob';
import { levelSchema } from '@stepwell/domain/catalogue/levels';
import { sectorSchema } from '@stepwell/domain/catalogue/sectors';
import { z } from 'zod';
import type { Careers } from '../../scripts/careers/careers';
import { loadCareers } from '../../scripts/careers/loadCareers';
import type { NamedQualification } from '../../scripts/careers/namedQualifications';
import { buildCatalogue } from '../../scripts/catalogue/build';
import { readEverydaySkills } from '../../scripts/catalogue/everyday/everydaySubjects';
import type { Occupation, Qualification, SkillList, Sources } from '../../scripts/catalogue/model';
import { readYaml, readYamlFolder } from '../../scripts/catalogue/reading/yamlFile';
import { skillsOfSets, type SkillSets } from '../../scripts/catalogue/skills/skillSets';
import type { BuiltInCourse } from '../../scripts/content/loadCourse';

/** `skills` names sets of skills, and the first is the one that the goal is mainly about. */
const goalFields = { sector: sectorSchema, about: z.string(), skills: z.tuple([z.string()], z.string()) };

const qualificationSchema = z.strictObject({
  ...goalFields,
  level: z.coerce.string().pipe(levelSchema),
  versions: z.array(z.strictObject({ title: z.string(), number: z.string(), body: z.string() })),
});
type StarterQualification = z.infer<typeof qualificationSchema>;

interface StarterJob extends Pick<Occupation, 'id' | 'title' | 'sector' | 'level'> {
  skills: StarterQualification['skills'];
}

export const STARTER_CREDIT = {
  name: 'Starter catalogue',
  publisher: 'Stepwell',
  terms: 'Real titles, numbers and levels, with AI-written descriptions and skills',
  dated: null,
};

function drafted(sets: SkillSets, headings: string[]): SkillList {
  return { basis: 'drafted', basisSources: [], skills: skillsOfSets(sets, headings) };
}

function leadsTo({ skills, sector }: StarterQualification, job: StarterJob): boolean {
  const coversTheJob = skills.includes(job.skills[0]);
  const isUsedInTheJob = job.skills.includes(skills[0]);
  const shared = skills.filter((heading) => job.skills.includes(heading));
  return sector === job.sector
    ? coversTheJob || isUsedInTheJob
    : coversTheJob && shared.length === job.skills.length;
}

function toQualification({ title, number, body, level, sector }: NamedQualification): Qualification {
  return {
    goalRef: number.replaceAll('/', ''),
    qualNumber: number,
    officialTitle: title,
    awardingBody: body,
    level,
    sector,
    type: '',
    availability: 'open',
    guidedHours: null,
    funding: [],
    standardId: null,
  };
}

function toQualifications(entry: StarterQualification, jobs: StarterJob[], sets: SkillSets): Qualification[] {
  const jobIds = jobs.filter((job) => leadsTo(entry, job)).map(({ id }) => id);
  const stated = { ...drafted(sets, entry.skills), description: entry.about, jobIds };
  return entry.versions.map((version) => ({ ...toQualification({ ...entry, ...version }), stated }));
}

/** Its guide takes its place, as it does a published occupation's. */
function toOccupation(job: StarterJob, sets: SkillSets): Occupation {
  const noText = { otherTitles: [], keywords: [], description: '', tasks: [], entryRoutes: [] };
  return { ...job, ...drafted(sets, job.skills), ...noText, isco: null, source: 'own' };
}

/** A small catalogue for a first run, in the shape that the public sources are read into. */
function readStarterSources(careers: Careers): Sources {
  const sets = readEverydaySkills();
  const subjects = readYaml(join(__dirname, 'jobSubjects.yaml'), z.record(z.string(), goalFields.skills));
  const jobs = careers.guides.flatMap((guide) => {
    const { title, sector, level } = guideLink(guide);
    const skills = subjects[guide.id];
    return skills ? { id: guide.id, title, sector, level, skills } : [];
  });
  const qualifications = readYamlFolder(
    join(__dirname, 'qualifications'),
    z.array(qualificationSchema),
  ).flat();
  return {
    qualifications: [
      ...qualifications.flatMap((entry) => toQualifications(entry, jobs, sets)),
      ...careers.qualifications.map(toQualification),
    ],
    occupations: jobs.map((job) => toOccupation(job, sets)),
    skills: [...sets.values()].flat(),
    curricula: [],
    credits: [STARTER_CREDIT],
  };
}

export function buildStarter(courses: BuiltInCourse[], careers = loadCareers()) {
  return { ...buildCatalogue(readStarterSources(careers), courses, careers), careers };
}
