import { readClock } from '@stepwell/domain/sync/clock';
import { endpoint, type CorePorts } from '../core/endpoint';

export const makeReadClock = ({ now }: CorePorts) => endpoint(readClock, async () => ({ now: now() }));
