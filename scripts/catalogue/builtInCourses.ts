import type { Level } from '@stepwell/domain/catalogue/levels';
import { courseServing } from '@stepwell/domain/courses/serving';
import type { ListedCourse } from '../content/loadCourse';
import { memoized } from './collections';
import type { Job } from './jobs/mergeJobs';
import { linkToFamily, linkToJob } from './links';
import type { Skill } from './model';
import type { LinkedFamily } from './qualifications/linkSkills';

function conceptSkills({ about }: ListedCourse): Skill[] {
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

/**
 * Marks the goals that have a built-in course, so that they rank and link well. Each keeps its own skills:
 * what a course claims of a goal is decided when the goal is read.
 */
export function serveCourses(courses: ListedCourse[]) {
  const listings = courses.map(({ listing }) => listing);
  const listingsAt = memoized((level: Level) =>
    listings.filter(({ serves }) => serves.some((rule) => rule.level === level)),
  );
  return {
    skills: courses.flatMap(conceptSkills),

    markFamily(family: LinkedFamily): LinkedFamily {
      const served = courseServing(listingsAt(family.level), linkToFamily(family));
      if (!served) return family;
      // A course that tells the tiers apart needs the choice, even where no curriculum lists them.
      const higherTierSkills = family.higherTierSkills ?? (served.coverage.tier ? family.skills : null);
      return { ...family, builtInCourse: served.listing.slug, higherTierSkills };
    },

    markJob: (job: Job): Job => ({
      ...job,
      builtInCourse: courseServing(listings, linkToJob(job))?.listing.slug ?? null,
    }),
  };
}
