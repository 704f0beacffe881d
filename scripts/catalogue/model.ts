import type { QualificationVersion } from '@stepwell/domain/catalogue/detail';
import type { FundingOffer } from '@stepwell/domain/catalogue/funding';
import type { GoalSkill, SkillBasis, SkillNotes } from '@stepwell/domain/catalogue/goal';
import type { Tier } from '@stepwell/domain/catalogue/goalRef';
import type { OccupationDemand, OccupationPay } from '@stepwell/domain/catalogue/labourMarket';
import type { Level } from '@stepwell/domain/catalogue/levels';
import type { SourceCredit } from '@stepwell/domain/catalogue/credit';
import type { OccupationEntry, SkillEntry } from '@stepwell/domain/catalogue/searchEntry';
import type { Sector } from '@stepwell/domain/catalogue/sectors';

export interface Skill extends SkillNotes {
  otherNames: string[];
  /** The headings that it could sit under, narrowest first. The first is its category. */
  groups: [string, ...string[]];
  source: SkillEntry['source'];
  /** Something to know, rather than something to do. */
  isKnowledge: boolean;
}

/** A goal's skills, and where they came from. */
export interface SkillList {
  basis: SkillBasis;
  basisSources: string[];
  skills: GoalSkill[];
}

export interface Qualification extends QualificationVersion {
  level: Level;
  sector: Sector;
  /** The register's own type, such as "GCE A Level". */
  type: string;
  funding: FundingOffer[];
  assessmentMethods?: string[];
  specificationUrl?: string;
  /** Nobody is still studying it. A withdrawn one goes on being awarded for a while. */
  noLongerAwarded?: boolean;
  /** The id of the occupation whose standard it assesses. */
  standardId: string | null;
  /** Set by a source that states these itself, so that nothing is matched from the title. */
  stated?: SkillList & { description: string; jobIds: string[] };
}

export interface Occupation extends SkillList {
  id: string;
  title: string;
  otherTitles: string[];
  /** Words that describe the work but are not titles. A catch-all group of titles has none. */
  keywords: string[];
  description: string;
  tasks: string[];
  entryRoutes: string[];
  sector: Sector;
  level: Level | null;
  /** Its four-digit code in the international classification. */
  isco: string | null;
  /** Its four-digit code in the UK classification, which only the ONS states. */
  soc?: string;
  source: OccupationEntry['source'];
  credits?: SourceCredit[];
}

/** One GCSE's units in teaching order. */
export interface Curriculum {
  /** In lower case, as the qualification's title gives it. */
  subject: string;
  board: string | null;
  tier: Tier | null;
  skills: GoalSkill[];
}

/** Figures for one group of the UK classification, whose code has one to four digits. */
export type BySoc<Figures> = Figures & { soc: string };

/** What the sources say, in one shape, before anything is merged or linked. */
export interface Sources {
  qualifications: Qualification[];
  occupations: Occupation[];
  skills: Skill[];
  curricula: Curriculum[];
  pay?: BySoc<OccupationPay>[];
  demand?: BySoc<OccupationDemand>[];
  /** Every current apprenticeship standard, with its length in months. */
  standards?: { referenceNumber: string; level: Level; typicalDuration?: number | null }[];
  credits: SourceCredit[];
}

/** Counts one left-out row under its reason. */
export type Skip = (reason: string) => void;

export type SourceReader = (folder: string, skip: Skip) => Partial<Sources> | Promise<Partial<Sources>>;
