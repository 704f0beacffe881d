import type { LearnerParams, Screens } from '../navigation/params';
import { AchievementsScreen } from './achievements/AchievementsScreen';
import { EditProfileScreen } from './adaptation/EditProfileScreen';
import { HowILearnScreen } from './adaptation/HowILearnScreen';
import { PlacementScreen } from './adaptation/PlacementScreen';
import { PuzzlesScreen } from './adaptation/PuzzlesScreen';
import { AssessmentScreen } from './assessments/AssessmentScreen';
import { AssessmentsScreen } from './assessments/AssessmentsScreen';
import { AttemptResultScreen } from './assessments/AttemptResultScreen';
import { AttemptScreen } from './assessments/AttemptScreen';
import { DiscoverScreen } from './discover/DiscoverScreen';
import { MockResultScreen } from './exams/MockResultScreen';
import { MockScreen } from './exams/MockScreen';
import { RealExamScreen } from './exams/RealExamScreen';
import { CareerChangeScreen } from './goals/CareerChangeScreen';
import { CompareGoalsScreen } from './goals/CompareGoalsScreen';
import { GoalDetailScreen } from './goals/GoalDetailScreen';
import { GoalSearchScreen } from './goals/GoalSearchScreen';
import { PastJobScreen } from './goals/PastJobScreen';
import { SkillDetailScreen } from './goals/SkillDetailScreen';
import { MindPalaceScreen } from './palace/MindPalaceScreen';
import { HomeScreen } from './pathways/HomeScreen';
import { PathwayScreen } from './pathways/PathwayScreen';
import { PlanScreen } from './pathways/PlanScreen';
import { PathwayCompleteScreen } from './record/PathwayCompleteScreen';
import { CvAboutScreen } from './cv/CvAboutScreen';
import { CvEntryScreen } from './cv/CvEntryScreen';
import { CvScreen } from './cv/CvScreen';
import { AddEvidenceScreen } from './record/AddEvidenceScreen';
import { CoverageScreen } from './record/CoverageScreen';
import { RecordScreen } from './record/RecordScreen';
import { EditCardScreen } from './selfStudy/EditCardScreen';
import { LogStudyScreen } from './selfStudy/LogStudyScreen';
import { RateTopicsScreen } from './selfStudy/RateTopicsScreen';
import { StudyCardsScreen } from './selfStudy/StudyCardsScreen';
import { TopicScreen } from './selfStudy/TopicScreen';
import { ReviseScreen } from './session/ReviseScreen';
import { SessionScreen } from './session/SessionScreen';
import { SessionSummaryScreen } from './session/SessionSummaryScreen';
import { AboutScreen } from './settings/AboutScreen';
import { AccountScreen } from './settings/AccountScreen';
import { DeleteAccountScreen } from './settings/DeleteAccountScreen';
import { DownloadsScreen } from './settings/DownloadsScreen';
import { ExportScreen } from './settings/ExportScreen';
import { HelpScreen } from './settings/HelpScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { ActivitiesScreen } from './suggestions/ActivitiesScreen';
import { JobsForYouScreen } from './suggestions/JobsForYouScreen';
import { SavedJobsScreen } from './suggestions/SavedJobsScreen';
import { AssignInductionScreen } from './teams/AssignInductionScreen';
import { AssignTrainingScreen } from './teams/AssignTrainingScreen';
import { ChooseTrainingScreen } from './teams/ChooseTrainingScreen';
import { JoinTeamScreen } from './teams/JoinTeamScreen';
import { MembershipScreen } from './teams/MembershipScreen';
import { ReviewWorkScreen } from './teams/ReviewWorkScreen';
import { TeamStaffScreen } from './teams/TeamStaffScreen';
import { TeamGridScreen } from './teams/TeamGridScreen';
import { TeamInspectionScreen } from './teams/TeamInspectionScreen';
import { ChooseObservedScreen } from './teams/ChooseObservedScreen';
import { ObservationsScreen } from './teams/ObservationsScreen';
import { RecordObservationScreen } from './teams/RecordObservationScreen';
import { TeamExportScreen } from './teams/TeamExportScreen';
import { TeamScreen } from './teams/TeamScreen';
import { TeamSettingsScreen } from './teams/TeamSettingsScreen';
import { TeamsScreen } from './teams/TeamsScreen';
import { TutorsScreen } from './tutors/TutorsScreen';

/** Every screen of a signed-in learner. */
export const LEARNER_SCREENS: Screens<LearnerParams> = {
  Home: HomeScreen,
  Pathway: PathwayScreen,
  Plan: PlanScreen,

  Topic: TopicScreen,
  RateTopics: RateTopicsScreen,
  LogStudy: LogStudyScreen,
  StudyCards: StudyCardsScreen,
  EditCard: EditCardScreen,

  Discover: DiscoverScreen,

  GoalSearch: GoalSearchScreen,
  GoalDetail: GoalDetailScreen,
  SkillDetail: SkillDetailScreen,
  CompareGoals: CompareGoalsScreen,
  Activities: ActivitiesScreen,
  JobsForYou: JobsForYouScreen,
  SavedJobs: SavedJobsScreen,
  CareerChange: CareerChangeScreen,
  PastJob: PastJobScreen,

  HowILearn: HowILearnScreen,
  EditProfile: EditProfileScreen,
  Puzzles: PuzzlesScreen,
  Placement: PlacementScreen,

  Session: SessionScreen,
  Revise: ReviseScreen,
  SessionSummary: SessionSummaryScreen,

  Tutors: TutorsScreen,

  Assessments: AssessmentsScreen,
  Assessment: AssessmentScreen,
  Attempt: AttemptScreen,
  AttemptResult: AttemptResultScreen,
  Mock: MockScreen,
  MockResult: MockResultScreen,
  RealExam: RealExamScreen,
  Record: RecordScreen,
  Coverage: CoverageScreen,
  AddEvidence: AddEvidenceScreen,
  Cv: CvScreen,
  CvAbout: CvAboutScreen,
  CvEntry: CvEntryScreen,
  PathwayComplete: PathwayCompleteScreen,

  MindPalace: MindPalaceScreen,

  Achievements: AchievementsScreen,

  Teams: TeamsScreen,
  JoinTeam: JoinTeamScreen,
  Membership: MembershipScreen,
  Team: TeamScreen,
  TeamSettings: TeamSettingsScreen,
  TeamStaff: TeamStaffScreen,
  TeamInspection: TeamInspectionScreen,
  ChooseObserved: ChooseObservedScreen,
  Observations: ObservationsScreen,
  RecordObservation: RecordObservationScreen,
  ChooseTraining: ChooseTrainingScreen,
  AssignTraining: AssignTrainingScreen,
  AssignInduction: AssignInductionScreen,
  TeamGrid: TeamGridScreen,
  ReviewWork: ReviewWorkScreen,
  TeamExport: TeamExportScreen,

  Settings: SettingsScreen,
  Downloads: DownloadsScreen,
  Account: AccountScreen,
  ExportData: ExportScreen,
  DeleteAccount: DeleteAccountScreen,
  Privacy: PrivacyScreen,
  About: AboutScreen,
  Help: HelpScreen,
};
