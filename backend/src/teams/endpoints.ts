import type { AssessmentPorts } from '../assessments/ports';
import type { Endpoint } from '../core/endpoint';
import { makeChangeTeam } from './changeTeam';
import { makeJoinTeam } from './joinTeam';
import { makeReadTeams } from './readTeams';

export function teamEndpoints(ports: AssessmentPorts): Endpoint[] {
  return [makeJoinTeam(ports), makeChangeTeam(ports), makeReadTeams(ports)];
}
