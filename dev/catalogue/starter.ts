import { join } from 'node:path';
import { levelSchema } from '@stepwell/domain/catalogue/levels';
import { sectorSchema } from '@stepwell/domain/catalogue/sectors';
import { z } from 'zod';
import { readEverydaySkills } from '../../scripts/catalogue/everyday/everydaySubjects';
import type { Occupation, Qualification, SkillList, Sources } from '../../scripts/catalogue/model';
import { readYamlFolder } from '../../scripts/catalogue/reading/yamlFile';
import { skillsOfSets, type SkillSets } from '../../scripts/catalogue/skills/skillSets';

const level = z.coerce.string().pipe(levelSchema);
/** `skills` names sets of skills, and the first is the one that the goal is mainly about. */
const goalFields = { sector: sectorSchema, about: z.string(), skills: z.tuple([z.string()], z.string()) };

const qualificationSchema = z.strictObject({
  ...goalFields,
  level,
  versions: z.array(z.strictObject({ title: z.string(), number: z.string(), body: z.string() })),
});
const jobSchema = z.strictObject({
  ...goalFields,
  title: z.string(),
  otherTitles: z.array(z.string()).default([]),
  level: level.optional(),
  wayIn: z.string(),
});
type StarterQualification = z.infer<typeof qualificationSchema>;
type StarterJob = z.infer<typeof jobSchema>;

export const STARTER_CREDIT = {
  name: 'Starter catalogue',
  publisher: 'Stepwell',
  terms: 'Real titles, numbers and levels, with AI-written descriptions and skills',
  dated: null,
};

const jobId = ({ title }: StarterJob) => title.toLowerCase().replaceAll(' ', '-');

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

function toQualifications(entry: StarterQualification, jobs: StarterJob[], sets: SkillSets): Qualification[] {
  const jobIds = jobs.filter((job) => leadsTo(entry, job)).map(jobId);
  return entry.versions.map(({ title, number, body }) => ({
    goalRef: number.replaceAll('/', ''),
    qualNumber: number,
    officialTitle: title,
    awardingBody: body,
    level: entry.level,
    sector: entry.sector,
    type: '',
    availability: 'open',
    guidedHours: null,
    funding: [],
    standardId: null,
    stated: { ...drafted(sets, entry.skills), description: entry.about, jobIds },
  }));
}

function toOccupation(job: StarterJob, sets: SkillSets): Occupation {
  return {
    ...drafted(sets, job.skills),
    id: jobId(job),
    title: job.title,
    otherTitles: job.otherTitles,
    keywords: [],
    description: job.about,
    tasks: [],
    entryRoutes: [job.wayIn],
    sector: job.sector,
    level: job.level ?? null,
    isco: null,
    source: 'own',
  };
}

/** A small catalogue for a first run, in the shape that the public sources are read into. */
export function readStarterSources(): Sources {
  const sets = readEverydaySkills();
  const jobs = readYamlFolder(join(__dirname, 'jobs'), z.array(jobSchema)).flat();
  const qualifications = readYamlFolder(
    join(__dirname, 'qualifications'),
    z.array(qualificationSchema),
  ).flat();
  return {
    qualifications: qualifications.flatMap((entry) => toQualifications(entry, jobs, sets)),
    occupations: jobs.map((job) => toOccupation(job, sets)),
    skills: [...sets.values()].flat(),
    curricula: [],
    credits: [STARTER_CREDIT],
  };
}
