import type { Routes } from '../../navigation/route';

export type TeamParams = {
  Teams: undefined;
  JoinTeam: undefined;
};

export const teamRoutes = {} as Routes<TeamParams>;
