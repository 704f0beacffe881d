import type { StaffRole } from '@stepwell/domain/teams/roles';
import type { RowWords } from '../../kit/ListRow';

export const ROLE_LOOKS = {
  manager: {
    title: 'Manager',
    icon: 'stats-chart',
    hue: 'accent',
    detail: 'Sees every score and record. Can change or delete the team, and change anyone’s role.',
  },
  assessor: {
    title: 'Assessor',
    icon: 'shield-checkmark',
    hue: 'teal',
    detail: 'Observes people, and signs off work that waits for review. Sees no dashboard or quiz scores.',
  },
} satisfies Record<StaffRole, RowWords>;
