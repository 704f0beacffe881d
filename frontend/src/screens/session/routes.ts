import { route, type Routes } from '../../navigation/route';
import { SessionSummaryScreen } from './SessionSummaryScreen';

export type SessionParams = {
  /** With no lesson named, the pathway's next segment. */
  Session: { pathwayId: string; lessonId?: string };
  /** Concept ids, joined by commas. */
  Revise: { conceptIds: string };
  SessionSummary: undefined;
};

/** The summary's code loads with a session's, so that a browser can finish one with no network. */
const withSummary = async <Screens>(loading: Promise<Screens>) =>
  (await Promise.all([loading, loadSummary()]))[0];

export const sessionRoutes: Routes<SessionParams> = {
  Session: route(
    'session/:pathwayId',
    'Session',
    async () => (await withSummary(import('./SessionScreen'))).SessionScreen,
  ),
  Revise: route(
    'revise/:conceptIds',
    'Revise',
    async () => (await withSummary(import('./ReviseScreen'))).ReviseScreen,
  ),
  SessionSummary: route('summary', 'Session summary', SessionSummaryScreen),
};
