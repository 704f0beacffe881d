import type { Choice } from '@stepwell/domain/adaptation/planTeaching';
import { useSaveProfile } from '../../hooks/profile/useProfile';
import { SwitchRow } from '../kit/SwitchRow';
import { CHOICE_WORDS } from './choiceWords';

/** One adaptation: what it does, why it is on or off, and its switch. */
export function ChoiceSwitch({ choice: { key, on, source, reason } }: { choice: Choice }) {
  const saveProfile = useSaveProfile();
  const words = CHOICE_WORDS[key];
  const detail = source === 'none' ? words.detail : `${words.detail} ${reason}`;
  return (
    <SwitchRow
      {...words}
      detail={detail}
      value={on}
      onChange={(value) => saveProfile({ overrides: { [key]: value } })}
    />
  );
}
