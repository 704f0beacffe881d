import { accountEndpoints } from './account/endpoints';
import { assessmentEndpoints } from './assessments/endpoints';
import { catalogueEndpoints } from './catalogue/endpoints';
import type { Endpoint } from './core/endpoint';
import { courseEndpoints } from './courses/endpoints';
import { pathwayEndpoints } from './pathways/endpoints';
import type { Ports } from './ports';
import { makeSyncProgress } from './progress/syncProgress';
import { teamEndpoints } from './teams/endpoints';
import { tutorEndpoints } from './tutors/endpoints';

export function allEndpoints(ports: Ports): Endpoint[] {
  return [
    ...accountEndpoints(ports),
    ...catalogueEndpoints(ports),
    ...pathwayEndpoints(ports),
    ...courseEndpoints(ports),
    ...assessmentEndpoints(ports),
    ...tutorEndpoints(ports),
    ...teamEndpoints(ports),
    makeSyncProgress(ports),
  ];
}
