// Every screen's name and parameters. This imports nothing of the app, so any part of the app can name a screen.
import type { Strength } from '@stepwell/domain/adaptation/answerTraits';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { SearchRequest } from '@stepwell/domain/search/contract';
import type { FunctionComponent } from 'react';

export interface AssessmentKey {
  pathwayId: string;
  assessmentId: string;
}

export interface MockKey {
  pathwayId: string;
  partId: string;
}

export type ProfilePart = 'preferences' | 'support' | 'career';

export type LearnerParams = {
  Home: undefined;
  Pathway: undefined;
  Plan: { pathwayId: string };

  /** With no topic named, the plan's next one. */
  Topic: { pathwayId: string; topicId?: string };
  RateTopics: { pathwayId: string };
  LogStudy: { pathwayId: string; topicId?: string };
  StudyCards: { pathwayId: string };
  /** With no card named, a new one. */
  EditCard: { pathwayId: string; topicId: string; cardId?: string };

  Discover: undefined;

  GoalSearch: Partial<Record<Exclude<keyof SearchRequest, 'offset' | 'limit'>, string>> | undefined;
  GoalDetail: GoalKey;
  SkillDetail: { skillId: string };
  CompareGoals: GoalKey & { secondType?: GoalKey['goalType']; secondRef?: string };
  Activities: undefined;
  JobsForYou: undefined;
  SavedJobs: undefined;
  CareerChange: undefined;
  PastJob: { goalRef: string };

  HowILearn: undefined;
  EditProfile: { part: ProfilePart };
  Puzzles: { strength: Strength };
  Placement: { courseId: string; pathwayId?: string; moduleId?: string; next?: 'session' };

  /** With no lesson named, the pathway's next segment. */
  Session: { pathwayId: string; lessonId?: string };
  /** Concept ids, joined by commas. With a pathway, they need not have been met. */
  Revise: { conceptIds: string; pathwayId?: string };
  SessionSummary: undefined;

  Tutors: { pathwayId?: string } | undefined;

  Assessments: undefined;
  Assessment: AssessmentKey;
  Attempt: AssessmentKey;
  AttemptResult: AssessmentKey & { attemptId: string };
  Mock: MockKey;
  MockResult: MockKey & { paperId: string };
  RealExam: { pathwayId: string };
  Record: undefined;
  Coverage: { pathwayId: string };
  AddEvidence: undefined;
  Cv: undefined;
  CvAbout: undefined;
  CvEntry: { kind: string; entryId?: string };
  PathwayComplete: { pathwayId: string };

  MindPalace: undefined;

  Achievements: undefined;

  Teams: undefined;
  JoinTeam: undefined;
  Membership: { teamId: string };
  Team: { teamId: string; tab?: string; assignmentId?: string };
  TeamSettings: { teamId: string };
  TeamStaff: { teamId: string };
  TeamInspection: { teamId: string };
  ChooseObserved: { teamId: string };
  Observations: { teamId: string; memberId: string };
  RecordObservation: { teamId: string; memberId: string };
  ChooseTraining: { teamId: string };
  AssignTraining: { teamId: string; assignmentId?: string } & GoalKey;
  AssignInduction: { teamId: string };
  TeamGrid: { teamId: string };
  ReviewWork: { teamId: string; reviewId: string };
  /** With no assignment, it exports the team's completion records. */
  TeamExport: { teamId: string; assignmentId?: string };

  Settings: undefined;
  Downloads: undefined;
  Account: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  About: undefined;
  Help: undefined;
};

export type WelcomeParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: undefined;
} & Pick<LearnerParams, 'Privacy' | 'Help'>;

export type Params = LearnerParams & WelcomeParams;
export type ScreenName = keyof Params;

/** What React Navigation hands to a screen. */
export interface PropsOf<Name extends ScreenName> {
  route: { params: Params[Name] };
}

export type Screens<Some extends Partial<Params>> = {
  [Name in keyof Some & ScreenName]: FunctionComponent<PropsOf<Name>>;
};
