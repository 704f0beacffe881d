import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useSaveProfile } from '../../hooks/profile/useProfile';
import type { ScreenAdjustments } from '../../theme/useTheme';
import type { RowWords } from '../kit/ListRow';
import { SwitchRow } from '../kit/SwitchRow';

interface AdjustmentRowProps extends RowWords {
  name: keyof ScreenAdjustments;
  onChange?: (on: boolean) => void;
}

/** A setting that belongs to the account, and so follows the learner to every device. */
export function AdjustmentRow({ name, onChange, ...words }: AdjustmentRowProps) {
  const plan = useTeachingPlan();
  const saveProfile = useSaveProfile();
  function change(on: boolean) {
    void saveProfile({ adjustments: { [name]: on } });
    onChange?.(on);
  }
  return <SwitchRow {...words} value={plan[name]} onChange={change} />;
}
