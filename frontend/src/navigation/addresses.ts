import type { ScreenName } from './params';

export interface Address {
  /** Its place on the web. Parameters are strings, so that every screen can be reloaded or bookmarked. */
  path: string;
  /** Shown in the browser's tab. */
  title: string;
}

export const ADDRESSES: Record<ScreenName, Address> = {
  Home: { path: '', title: 'Home' },
  Pathway: { path: 'pathway', title: 'Pathway' },
  Plan: { path: 'plan/:pathwayId', title: 'Your plan' },

  Topic: { path: 'study/:pathwayId/topic', title: 'Topic' },
  RateTopics: { path: 'study/:pathwayId/rate', title: 'Rate topics' },
  LogStudy: { path: 'study/:pathwayId/log', title: 'Log study' },
  StudyCards: { path: 'study/:pathwayId/cards', title: 'Revision cards' },
  EditCard: { path: 'study/:pathwayId/card/:topicId', title: 'Your card' },

  Discover: { path: 'discover', title: 'Discover' },

  GoalSearch: { path: 'goals', title: 'Find a goal' },
  GoalDetail: { path: 'goals/:goalType/:goalRef', title: 'Goal' },
  SkillDetail: { path: 'skills/:skillId', title: 'Skill' },
  CompareGoals: { path: 'compare/:goalType/:goalRef', title: 'Compare goals' },
  Activities: { path: 'jobs/cards', title: 'What you enjoy' },
  JobsForYou: { path: 'jobs', title: 'Jobs for you' },
  SavedJobs: { path: 'jobs/saved', title: 'Saved jobs' },
  CareerChange: { path: 'career', title: 'Change career' },
  PastJob: { path: 'career/:goalRef', title: 'Past job' },

  HowILearn: { path: 'how-i-learn', title: 'How I learn' },
  EditProfile: { path: 'profile/:part', title: 'Your profile' },
  Puzzles: { path: 'puzzles/:strength', title: 'Extra round' },
  Placement: { path: 'skills-check/:courseId', title: 'Skills check' },

  Session: { path: 'session/:pathwayId', title: 'Session' },
  Revise: { path: 'revise/:conceptIds', title: 'Revise' },
  SessionSummary: { path: 'summary', title: 'Session summary' },

  Tutors: { path: 'tutors', title: 'Choose your tutor' },

  Assessments: { path: 'assessments', title: 'Assessments' },
  Assessment: { path: 'assessment/:pathwayId/:assessmentId', title: 'Assessment' },
  Attempt: { path: 'assessment/:pathwayId/:assessmentId/attempt', title: 'Your attempt' },
  AttemptResult: { path: 'assessment/:pathwayId/:assessmentId/result/:attemptId', title: 'Your result' },
  Mock: { path: 'mock/:pathwayId/:partId', title: 'Mock paper' },
  MockResult: { path: 'mock/:pathwayId/:partId/result/:paperId', title: 'Mock result' },
  RealExam: { path: 'exam/:pathwayId', title: 'The real exam' },
  Record: { path: 'record', title: 'My record' },
  Coverage: { path: 'record/covered/:pathwayId', title: 'What is covered' },
  AddEvidence: { path: 'record/add', title: 'Add evidence' },
  Cv: { path: 'cv', title: 'My CV' },
  CvAbout: { path: 'cv/about', title: 'About you' },
  CvEntry: { path: 'cv/entry/:kind', title: 'Add to my CV' },
  PathwayComplete: { path: 'finished/:pathwayId', title: 'Pathway finished' },

  MindPalace: { path: 'mind-palace', title: 'Mind Palace' },

  Achievements: { path: 'achievements', title: 'Achievements' },

  Teams: { path: 'teams', title: 'Teams' },
  JoinTeam: { path: 'teams/join', title: 'Join a team' },
  Membership: { path: 'teams/member/:teamId', title: 'Your team' },
  Team: { path: 'teams/manage/:teamId', title: 'Team' },
  TeamSettings: { path: 'teams/manage/:teamId/settings', title: 'Team settings' },
  TeamStaff: { path: 'teams/manage/:teamId/roles', title: 'Roles' },
  TeamInspection: { path: 'teams/manage/:teamId/inspection', title: 'Inspection view' },
  ChooseObserved: { path: 'teams/manage/:teamId/observe', title: 'Observe' },
  Observations: { path: 'teams/observations/:teamId/:memberId', title: 'Observations' },
  RecordObservation: { path: 'teams/observations/:teamId/:memberId/new', title: 'New observation' },
  ChooseTraining: { path: 'teams/manage/:teamId/assign', title: 'Choose training' },
  AssignTraining: { path: 'teams/manage/:teamId/assign/:goalType/:goalRef', title: 'Assign training' },
  AssignInduction: { path: 'teams/manage/:teamId/induction', title: 'Induction' },
  TeamGrid: { path: 'teams/manage/:teamId/grid', title: 'People by course' },
  ReviewWork: { path: 'teams/manage/:teamId/review/:reviewId', title: 'Review work' },
  TeamExport: { path: 'teams/manage/:teamId/export', title: 'Export' },

  Settings: { path: 'settings', title: 'Settings' },
  Downloads: { path: 'settings/downloads', title: 'Downloads' },
  Account: { path: 'settings/account', title: 'Your account' },
  ExportData: { path: 'settings/export', title: 'Export my data' },
  DeleteAccount: { path: 'settings/delete', title: 'Delete account' },
  Privacy: { path: 'privacy', title: 'Privacy' },
  About: { path: 'about', title: 'About' },
  Help: { path: 'help', title: 'Help' },

  Welcome: { path: 'welcome', title: 'Welcome' },
  SignUp: { path: 'sign-up', title: 'Create your account' },
  SignIn: { path: 'sign-in', title: 'Sign in' },
  ResetPassword: { path: 'reset-password', title: 'Reset your password' },
};
