import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { courseServing, type ServedGoal } from '@stepwell/domain/courses/serving';
import type { BuiltInCourse } from '../content/loadCourse';
import type { Job } from './jobs/mergeJobs';
import type { Skill, SkillList } from './model';
import type { Family } from './qualifications/families';

function skillListOf({ slug, outline, about }: BuiltInCourse): SkillList & { builtInCourse: string } {
  const skills = about.skills.map(({ summary: _summary, ...skill }): GoalSkill => skill);
  return { basis: 'course', basisSources: [outline.title], skills, builtInCourse: slug };
}

function conceptSkills({ about }: BuiltInCourse): Skill[] {
  return about.skills.map(({ id, name, group, summary }) => ({
    id,
    name,
    description: summary,
    otherNames: [],
    groups: [group],
    source: 'own',
    isKnowledge: false,
    curriculumLessons: [],
  }));
}

/** Joins the built-in courses to the goals that they say they teach. */
export function serveCourses(courses: BuiltInCourse[]) {
  const listings = courses.map(({ listing }) => listing);
  function courseFor(goal: ServedGoal) {
    const served = courseServing(listings, goal);
    return courses.find(({ listing }) => listing === served?.listing);
  }
  return {
    skills: courses.flatMap(conceptSkills),

    forFamily(family: Family) {
      const course = courseFor({ ...family, goalType: 'qualification', goalRef: family.id });
      return course ? { ...skillListOf(course), description: course.listing.description } : null;
    },

    /** A served job keeps its published skills, as further ones. */
    applyTo(job: Job): Job {
      const course = courseFor({ ...job, goalType: 'job', goalRef: job.id, kind: 'Job' });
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
