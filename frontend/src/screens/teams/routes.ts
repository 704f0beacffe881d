import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { route, type Routes } from '../../navigation/route';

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
  Teams: route('teams', 'Teams', async () => (await import('./TeamsScreen')).TeamsScreen),
  JoinTeam: route('teams/join', 'Join a team', async () => (await import('./JoinTeamScreen')).JoinTeamScreen),
  Membership: route(
    'teams/member/:teamId',
    'Your team',
    async () => (await import('./MembershipScreen')).MembershipScreen,
  ),
  Team: route('teams/manage/:teamId', 'Team', async () => (await import('./TeamScreen')).TeamScreen),
  TeamSettings: route(
    'teams/manage/:teamId/settings',
    'Team settings',
    async () => (await import('./TeamSettingsScreen')).TeamSettingsScreen,
  ),
  ChooseTraining: route(
    'teams/manage/:teamId/assign',
    'Choose training',
    async () => (await import('./ChooseTrainingScreen')).ChooseTrainingScreen,
  ),
  AssignTraining: route(
    'teams/manage/:teamId/assign/:goalType/:goalRef',
    'Assign training',
    async () => (await import('./AssignTrainingScreen')).AssignTrainingScreen,
  ),
  ReviewWork: route(
    'teams/manage/:teamId/review/:reviewId',
    'Review work',
    async () => (await import('./ReviewWorkScreen')).ReviewWorkScreen,
  ),
  TeamExport: route(
    'teams/manage/:teamId/export',
    'Export',
    async () => (await import('./TeamExportScreen')).TeamExportScreen,
  ),
};
