import { readAiStatus } from '@stepwell/domain/ai/consent';
import { endpoint } from '../core/endpoint';
import { sendsWordsOut } from '../model/consent';
import type { Ports } from '../ports';

export const makeReadAiStatus = ({ tutor, marker }: Pick<Ports, 'tutor' | 'marker'>) =>
  endpoint(readAiStatus, async () => ({ hasModel: [tutor, marker].some(sendsWordsOut) }));
