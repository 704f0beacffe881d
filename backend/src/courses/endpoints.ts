import type { Endpoint } from '../core/endpoint';
import type { CoursePorts } from './author';
import { makeGetCourseParts } from './getCourseParts';
import { makePrepareCourse } from './prepareCourse';
import { makeReportMistake } from './reports';

export function courseEndpoints(ports: CoursePorts): Endpoint[] {
  return [makePrepareCourse(ports), makeGetCourseParts(ports), makeReportMistake(ports)];
}
