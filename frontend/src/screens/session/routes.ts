import { route, type Routes } from '../../navigation/route';

export type SessionParams = {
  /** With no lesson named, the pathway's next segment. */
  Session: { pathwayId: string; lessonId?: string };
  /** Concept ids, joined by commas. */
  Revise: { conceptIds: string };
  SessionSummary: undefined;
};

export const sessionRoutes: Routes<SessionParams> = {
  Session: route(
    'session/:pathwayId',
    'Session',
    async () => (await import('./SessionScreen')).SessionScreen,
  ),
  Revise: route('revise/:conceptIds', 'Revise', async () => (await import('./ReviseScreen')).ReviseScreen),
  SessionSummary: route(
    'summary',
    'Session summary',
    async () => (await import('./SessionSummaryScreen')).SessionSummaryScreen,
  ),
};
