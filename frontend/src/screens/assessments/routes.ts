import type { AssessmentKey } from '../../hooks/assessments/useAssessment';
import { route, type Routes } from '../../navigation/route';
import { PathwayCompleteScreen } from '../record/PathwayCompleteScreen';
import { RecordScreen } from '../record/RecordScreen';
import { AssessmentScreen } from './AssessmentScreen';
import { AssessmentsScreen } from './AssessmentsScreen';
import { AttemptResultScreen } from './AttemptResultScreen';
import { AttemptScreen } from './AttemptScreen';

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
  Assessments: route('assessments', 'Assessments', AssessmentsScreen),
  Assessment: route(ONE, 'Assessment', AssessmentScreen),
  Attempt: route(`${ONE}/attempt`, 'Your attempt', AttemptScreen),
  AttemptResult: route(`${ONE}/result/:attemptId`, 'Your result', AttemptResultScreen),
  Record: route('record', 'My record', RecordScreen),
  PathwayComplete: route('finished/:pathwayId', 'Pathway finished', PathwayCompleteScreen),
};
