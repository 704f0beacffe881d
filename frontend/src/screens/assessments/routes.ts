import type { Routes } from '../../navigation/route';

export type AssessmentParams = {
  Assessments: undefined;
  Assessment: { pathwayId: string; assessmentId: string };
  Record: undefined;
  PathwayComplete: { pathwayId: string };
};

export const assessmentRoutes = {} as Routes<AssessmentParams>;
