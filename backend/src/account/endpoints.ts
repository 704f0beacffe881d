import type { Endpoint } from '../core/endpoint';
import type { Ports } from '../ports';
import { makeOpenAccount } from './openAccount';

export function accountEndpoints(ports: Ports): Endpoint[] {
  return [makeOpenAccount(ports)];
}
