import type { Choice } from '@stepwell/domain/adaptation/planTeaching';
import { useSaveProfile } from '../../hooks/profile/useProfile';
import { SwitchRow } from '../kit/SwitchRow';
import { CHOICE_WORDS } from './choiceWords';

export function ChoiceSwitch({ choice: { key, on }, detail }: { choice: Choice; detail: string }) {
  const saveProfile = useSaveProfile();
  return (
    <SwitchRow
      {...CHOICE_WORDS[key]}
      detail={detail}
      value={on}
      onChange={(value) => saveProfile({ adjustments: { [key]: value } })}
    />
  );
}
