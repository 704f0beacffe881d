import type { StaffRole } from '@stepwell/domain/teams/roles';
import type { RowWords } from '../../kit/ListRow';

export const ROLE_LOOKS = {
  manager: {
    title: 'Manager',
    icon: 'stats-chart',
    hue: 'accent',
    detail:
      'A manager sees every score and record. They can change or delete the team, and change anyone’s role.',
  },
  assessor: {
    title: 'Assessor',
    icon: 'shield-checkmark',
    hue: 'teal',
    detail:
      'An assessor observes people, and signs off work that waits for review. They see no dashboard or quiz scores.',
  },
} satisfies Record<StaffRole, RowWords>;
