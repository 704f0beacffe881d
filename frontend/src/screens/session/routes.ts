import { route, type Routes } from '../../navigation/route';
import { ReviseScreen } from './ReviseScreen';
import { SessionScreen } from './SessionScreen';
import { SessionSummaryScreen } from './SessionSummaryScreen';

export type SessionParams = {
  /** With no lesson named, the pathway's next segment. */
  Session: { pathwayId: string; lessonId?: string };
  /** Concept ids, joined by commas. */
  Revise: { conceptIds: string };
  SessionSummary: undefined;
};

export const sessionRoutes: Routes<SessionParams> = {
  Session: route('session/:pathwayId', 'Session', SessionScreen),
  Revise: route('revise/:conceptIds', 'Revise', ReviseScreen),
  SessionSummary: route('summary', 'Session summary', SessionSummaryScreen),
};
