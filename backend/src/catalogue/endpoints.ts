import type { CorePorts, Endpoint } from '../core/endpoint';
import { makeReadCatalogue } from './readCatalogue';

export function catalogueEndpoints(ports: CorePorts): Endpoint[] {
  return [makeReadCatalogue(ports)];
}
