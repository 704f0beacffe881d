import type { CorePorts, Endpoint } from '../core/endpoint';
import { makeReadCatalogue } from './readCatalogue';
import { makeSearchCatalogue } from './search/searchCatalogue';

export function catalogueEndpoints(ports: CorePorts): Endpoint[] {
  return [makeReadCatalogue(ports), makeSearchCatalogue(ports)];
}
