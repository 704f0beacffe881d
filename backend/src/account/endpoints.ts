import type { Endpoint } from '../core/endpoint';
import type { Ports } from '../ports';
import { makeDeleteAccount } from './deleteAccount';
import { makeExportData } from './exportData';
import { makeOpenAccount } from './openAccount';
import { makeReadAiStatus } from './readAiStatus';
import { makeReadClock } from './readClock';

export function accountEndpoints(ports: Ports): Endpoint[] {
  return [
    makeOpenAccount(ports),
    makeExportData(ports),
    makeDeleteAccount(ports),
    makeReadClock(ports),
    makeReadAiStatus(ports),
  ];
}
