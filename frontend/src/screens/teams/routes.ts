import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { route, type Routes } from '../../navigation/route';
import { AssignTrainingScreen } from './AssignTrainingScreen';
import { ChooseTrainingScreen } from './ChooseTrainingScreen';
import { JoinTeamScreen } from './JoinTeamScreen';
import { MembershipScreen } from './MembershipScreen';
import { ReviewWorkScreen } from './ReviewWorkScreen';
import { TeamExportScreen } from './TeamExportScreen';
import { TeamScreen } from './TeamScreen';
import { TeamSettingsScreen } from './TeamSettingsScreen';
import { TeamsScreen } from './TeamsScreen';

export type TeamParams = {
  Teams: undefined;
  JoinTeam: undefined;
  Membership: { teamId: string };
  Team: { teamId: string; tab?: string; assignmentId?: string };
  TeamSettings: { teamId: string };
  ChooseTraining: { teamId: string };
  AssignTraining: { teamId: string } & GoalKey;
  ReviewWork: { teamId: string; reviewId: string };
  /** With no assignment, it exports the team's completion records. */
  TeamExport: { teamId: string; assignmentId?: string };
};

export const teamRoutes: Routes<TeamParams> = {
  Teams: route('teams', 'Teams', TeamsScreen),
  JoinTeam: route('teams/join', 'Join a team', JoinTeamScreen),
  Membership: route('teams/member/:teamId', 'Your team', MembershipScreen),
  Team: route('teams/manage/:teamId', 'Team', TeamScreen),
  TeamSettings: route('teams/manage/:teamId/settings', 'Team settings', TeamSettingsScreen),
  ChooseTraining: route('teams/manage/:teamId/assign', 'Choose training', ChooseTrainingScreen),
  AssignTraining: route(
    'teams/manage/:teamId/assign/:goalType/:goalRef',
    'Assign training',
    AssignTrainingScreen,
  ),
  ReviewWork: route('teams/manage/:teamId/review/:reviewId', 'Review work', ReviewWorkScreen),
  TeamExport: route('teams/manage/:teamId/export', 'Export', TeamExportScreen),
};
