import type { Endpoint } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { makeAddWhatIsNew } from './addWhatIsNew';
import { makeCreatePathway } from './createPathway';
import { makeRemovePathway } from './removePathway';

export function pathwayEndpoints(ports: CoursePorts): Endpoint[] {
  return [makeCreatePathway(ports), makeRemovePathway(ports), makeAddWhatIsNew(ports)];
}
