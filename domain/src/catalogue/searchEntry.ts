import type { Availability } from './availability';
import type { Level } from './levels';
import type { Sector } from './sectors';

/** What the importer hands to the search index: one entry for each result that a learner can see. */
export interface SearchEntries {
  qualifications: FamilyEntry[];
  jobs: OccupationEntry[];
  skills: SkillEntry[];
}

/** Sentences by which a result is found when a learner describes it. An entry with none is found only by name. */
export interface About {
  /** What it is, in plain words. */
  gist?: string[];
  detail?: string[];
  /** Long lists, where one mention says little. */
  background?: string[];
  /** For a job's other titles that mean something narrower, such as "Marine biologist". */
  byTitle?: Map<string, About>;
}

/** Qualifications with the same subject, level and size. */
export interface FamilyEntry {
  /** The short title, such as "Food Safety in Catering". */
  title: string;
  /** Such as "GCSE", "A level", "Functional Skills", "Award" or "Diploma". */
  kind: string;
  level: Level;
  sector: Sector;
  courseReady: boolean;
  about?: About;
  members: {
    /** The qualification number without slashes, which is also its goalRef. */
    id: string;
    /** Null where the source states no number. */
    qualNumber: string | null;
    officialTitle: string;
    awardingBody: string;
    guidedHours: number | null;
    availability: Availability;
  }[];
}

export interface OccupationEntry {
  id: string;
  title: string;
  otherTitles: string[];
  sector: Sector;
  level: Level | null;
  /** `own` is a career guide. */
  source: 'standard' | 'esco' | 'ons' | 'own';
  courseReady: boolean;
  about?: About;
}

/** A title with several meanings has its setting in brackets, as in "Nursery worker (childcare)". */
export const withoutSetting = (title: string) => (title.endsWith(')') ? title.replace(/ \(.*/, '') : title);

/** Starts the name of a skill that is only a topic. Search looks for the topic. */
export const KNOWLEDGE_OF = 'Knowledge of ';

export interface SkillEntry {
  id: string;
  name: string;
  otherNames: string[];
  category: string;
  sector: Sector | null;
  source: 'standard' | 'esco' | 'curriculum' | 'own';
  /** How many occupations and qualification families use it. */
  usedBy: number;
  about?: About;
}
