import type { Status } from './standing';

export const STATUS_NAMES: Record<Status, string> = {
  passed: 'Passed',
  expiring: 'Expiring',
  inProgress: 'In progress',
  notStarted: 'Not started',
  overdue: 'Overdue',
};
