import type { Status } from '@stepwell/domain/teams/standing';
import { STATUS_NAMES } from '@stepwell/domain/teams/words';
import type { HueName } from '../../theme/colours';
import type { IconName } from '../kit/Icon';
import { Tag } from '../kit/Tag';

export const STATUS_LOOKS: Record<Status, { hue: HueName; icon: IconName }> = {
  passed: { hue: 'good', icon: 'checkmark-circle' },
  expiring: { hue: 'amber', icon: 'hourglass' },
  inProgress: { hue: 'accent', icon: 'play-circle' },
  notStarted: { hue: 'neutral', icon: 'ellipse-outline' },
  overdue: { hue: 'danger', icon: 'alert-circle' },
};

export function StatusTag({ status }: { status: Status }) {
  return <Tag label={STATUS_NAMES[status]} {...STATUS_LOOKS[status]} />;
}
