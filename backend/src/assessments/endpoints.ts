import type { Endpoint } from '../core/endpoint';
import { makeDeleteEvidence } from './deleteEvidence';
import { makeFileEvidence } from './fileEvidence';
import { makeGetQuiz } from './getQuiz';
import { makeMarkQuiz } from './markQuiz';
import { makeMarkScenario } from './markScenario';
import type { AssessmentPorts } from './ports';

export function assessmentEndpoints(ports: AssessmentPorts): Endpoint[] {
  return [
    makeGetQuiz(ports),
    makeMarkQuiz(ports),
    makeMarkScenario(ports),
    makeFileEvidence(ports),
    makeDeleteEvidence(ports),
  ];
}
