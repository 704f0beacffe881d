import { storedRowsSchema } from '@stepwell/backend/catalogue/search/storedRows';
import { cursorSchema } from '@stepwell/backend/adaptation/refitPredictor';
import { issuedBankSchema } from '@stepwell/backend/assessments/quizBanks';
import { rememberedMarkSchema } from '@stepwell/backend/assessments/rememberedMark';
import { draftSchema } from '@stepwell/backend/catalogue/drafts';
import { editionSchema } from '@stepwell/backend/catalogue/edition';
import { RECORD_SCHEMAS } from '@stepwell/backend/catalogue/records';
import { claimSchema } from '@stepwell/backend/core/claim';
import { lessonPlanSchema } from '@stepwell/backend/courses/grounding';
import { storedReportSchema } from '@stepwell/backend/courses/reports';
import { usageSchema } from '@stepwell/domain/ai/budget';
import { modelHealthSchema } from '@stepwell/domain/ai/health';
import { wrongCodesSchema } from '@stepwell/backend/teams/joinTeam';
import { shardSchema } from '@stepwell/backend/teams/tallies';
import { accountSchema } from '@stepwell/domain/account/account';
import {
  careerDraftSchema,
  checkDraftSchema,
  recentSearchesSchema,
  workDraftSchema,
} from '@stepwell/domain/account/draftSchemas';
import { weightsSchema } from '@stepwell/domain/adaptation/predictor';
import { attemptSchema, verdictSchema } from '@stepwell/domain/assessments/attempt';
import { quizBankSchema } from '@stepwell/domain/assessments/callables';
import { quizDraftSchema } from '@stepwell/domain/assessments/quizDraft';
import { courseOutlineSchema } from '@stepwell/domain/courses/outline';
import { coursePartSchema } from '@stepwell/domain/courses/part';
import { pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { declaredSkillsSchema } from '@stepwell/domain/profile/declaredSkills';
import { profileSchema } from '@stepwell/domain/profile/profile';
import { progressEventSchema } from '@stepwell/domain/progress/event';
import { sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { conceptSchema, pathwayProgressSchema, summarySchema } from '@stepwell/domain/progress/state';
import { vocabularySchema } from '@stepwell/domain/search/index/shapes';
import { sessionSchema } from '@stepwell/domain/session/state';
import { sessionSummarySchema } from '@stepwell/domain/session/summary';
import { assignmentSchema } from '@stepwell/domain/teams/assignment';
import { completionSchema, standingSchema } from '@stepwell/domain/teams/standing';
import { memberSchema, reviewSchema, teamSchema } from '@stepwell/domain/teams/team';
import { z } from 'zod';

/** Today's schema for each name in a release's `shapes`. */
export const SCHEMAS = {
  account: accountSchema,
  profile: profileSchema,
  declaredSkills: declaredSkillsSchema,
  pathway: pathwaySchema,
  sessionLog: sessionLogSchema,
  attempt: attemptSchema,
  verdict: verdictSchema,
  summary: summarySchema,
  concept: conceptSchema,
  pathwayProgress: pathwayProgressSchema,
  progressEvent: progressEventSchema,
  courseOutline: courseOutlineSchema,
  coursePart: coursePartSchema,
  quizBank: quizBankSchema,
  weights: weightsSchema,
  team: teamSchema,
  member: memberSchema,
  review: reviewSchema,
  assignment: assignmentSchema,
  standing: standingSchema,
  completion: completionSchema,
  session: sessionSchema,
  sessionSummary: sessionSummarySchema,
  quizDraft: quizDraftSchema,
  workDraft: workDraftSchema,
  checkDraft: checkDraftSchema,
};

/** The server asks only whether these exist, or for one field. */
const neverParsed = z.unknown();

/** By a document's collection, or by its collection and id. */
export const DOCUMENTS = {
  users: accountSchema,
  'profile/main': profileSchema,
  'profile/skills': declaredSkillsSchema,
  pathways: pathwaySchema,
  sessionLogs: sessionLogSchema,
  attempts: attemptSchema,
  progress: summarySchema,
  concepts: conceptSchema,
  pathwayProgress: pathwayProgressSchema,
  usage: usageSchema,
  limits: wrongCodesSchema,
  marks: rememberedMarkSchema,
  mistakeReports: storedReportSchema,
  courses: courseOutlineSchema,
  parts: coursePartSchema,
  lessonPlans: lessonPlanSchema,
  quizBanks: issuedBankSchema,
  predictorWeights: weightsSchema,
  catalogueDrafts: draftSchema,
  claims: claimSchema,
  aiHealth: modelHealthSchema,
  jobs: cursorSchema,
  teams: teamSchema,
  members: memberSchema,
  assignments: assignmentSchema,
  standings: standingSchema,
  completions: completionSchema,
  reviews: reviewSchema,
  tallies: shardSchema,
  declinedDrafts: neverParsed,
  joinCodes: neverParsed,
  shards: neverParsed,
};

/** An import makes these again, so they must still open but may drop a field. */
export const CATALOGUE = {
  catalogue: () => editionSchema,
  // 1.0.0's `jobNeeds` was an index of its jobs' skills, which nothing reads now.
  buckets: (id) =>
    id.startsWith('jobNeeds')
      ? z.unknown()
      : z.array(z.tuple([z.string(), RECORD_SCHEMAS[id.split('-')[0]]])),
  searchWords: () => vocabularySchema,
  searchPages: () => storedRowsSchema,
};

/** By the start of a draft's name. The first match counts. */
export const DRAFTS = {
  'session-summary': sessionSummarySchema,
  session: sessionSchema,
  attempt: z.union([quizDraftSchema, workDraftSchema]),
  placement: checkDraftSchema,
  'career-goal': careerDraftSchema,
  'recent-searches': recentSearchesSchema,
};
