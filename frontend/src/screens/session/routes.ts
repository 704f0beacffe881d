import type { Routes } from '../../navigation/route';

export type SessionParams = {
  /** With no lesson named, the pathway's next segment. */
  Session: { pathwayId: string; lessonId?: string };
  /** Concept ids, joined by commas. */
  Revise: { conceptIds: string };
};

export const sessionRoutes = {} as Routes<SessionParams>;
