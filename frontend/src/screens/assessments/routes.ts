import type { AssessmentKey } from '../../hooks/assessments/useAssessment';
import { route, type Routes } from '../../navigation/route';

export type AssessmentParams = {
  Assessments: undefined;
  Assessment: AssessmentKey;
  Attempt: AssessmentKey;
  AttemptResult: AssessmentKey & { attemptId: string };
  Record: undefined;
  PathwayComplete: { pathwayId: string };
};

const ONE = 'assessment/:pathwayId/:assessmentId';

export const assessmentRoutes: Routes<AssessmentParams> = {
  Assessments: route(
    'assessments',
    'Assessments',
    async () => (await import('./AssessmentsScreen')).AssessmentsScreen,
  ),
  Assessment: route(ONE, 'Assessment', async () => (await import('./AssessmentScreen')).AssessmentScreen),
  Attempt: route(
    `${ONE}/attempt`,
    'Your attempt',
    async () => (await import('./AttemptScreen')).AttemptScreen,
  ),
  AttemptResult: route(
    `${ONE}/result/:attemptId`,
    'Your result',
    async () => (await import('./AttemptResultScreen')).AttemptResultScreen,
  ),
  Record: route('record', 'My record', async () => (await import('../record/RecordScreen')).RecordScreen),
  PathwayComplete: route(
    'finished/:pathwayId',
    'Pathway finished',
    async () => (await import('../record/PathwayCompleteScreen')).PathwayCompleteScreen,
  ),
};
