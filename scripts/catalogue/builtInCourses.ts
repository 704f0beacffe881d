import { join } from 'node:path';
import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { levelSchema } from '@stepwell/domain/catalogue/levels';
import { z } from 'zod';
import type { BuiltInCourse } from '../content/loadCourse';
import type { Job } from './jobs/mergeJobs';
import type { Skill, SkillList } from './model';
import type { Family } from './qualifications/families';
import { END_POINT_KIND } from './qualifications/title';
import { patternSchema, readYaml } from './reading/yamlFile';

const servesSchema = z.record(
  z.string(),
  z.strictObject({
    level: z.coerce.string().pipe(levelSchema),
    qualifications: z.array(patternSchema),
    jobs: z.array(z.string()),
  }),
);

function skillListOf({ slug, outline }: BuiltInCourse): SkillList & { builtInCourse: string } {
  const skills = outline.modules.flatMap(({ title, concepts }) =>
    concepts.map(({ id, label, lessons }): GoalSkill => ({
      id,
      name: label,
      group: title,
      essential: true,
      lessonCount: lessons.length,
    })),
  );
  return { basis: 'course', basisSources: [outline.title], skills, builtInCourse: slug };
}

function conceptSkills(course: BuiltInCourse): Skill[] {
  return skillListOf(course).skills.map(({ id, name, group }) => ({
    id,
    name,
    description: course.summaries[id] ?? '',
    otherNames: [],
    groups: [group],
    source: 'own',
    isKnowledge: false,
    curriculumLessons: [],
  }));
}

/** Joins the built-in courses to the goals that content/serves.yaml says they teach. */
export function serveCourses(courses: BuiltInCourse[]) {
  const serves = readYaml(join(__dirname, '../../content/serves.yaml'), servesSchema);
  return {
    skills: courses.flatMap(conceptSkills),

    forFamily({ title, level, kind }: Family) {
      const course = courses.find(
        ({ slug }) =>
          serves[slug]?.level === level && serves[slug].qualifications.some((pattern) => pattern.test(title)),
      );
      return course && kind !== END_POINT_KIND
        ? { ...skillListOf(course), description: course.description }
        : null;
    },

    /** A served job keeps its published skills, as further ones. */
    applyTo(job: Job): Job {
      const course = courses.find(({ slug }) => serves[slug]?.jobs.includes(job.title));
      if (!course) return job;
      const served = skillListOf(course);
      const further = job.skills.filter(({ name }) => !served.skills.some((skill) => skill.name === name));
      return {
        ...job,
        ...served,
        basisSources: [...served.basisSources, ...job.basisSources],
        skills: [...served.skills, ...further.map((skill) => ({ ...skill, essential: false }))],
      };
    },
  };
}
export type ServedCourses = ReturnType<typeof serveCourses>;
