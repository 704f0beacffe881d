import type { Choice } from '@stepwell/domain/adaptation/planTeaching';
import { useState } from 'react';
import { View } from 'react-native';
import { useSaveProfile } from '../../hooks/profile/useProfile';
import { space } from '../../theme/metrics';
import { SwitchRow } from '../kit/SwitchRow';
import { CHOICE_WORDS } from './choiceWords';
import { LessonPreview } from './LessonPreview';

/** Once it has been pressed, a lesson card under the switch shows what it does. */
export function ChoiceSwitch({ choice: { key, on }, detail }: { choice: Choice; detail: string }) {
  const saveProfile = useSaveProfile();
  const [pressed, setPressed] = useState(false);
  function change(value: boolean) {
    setPressed(true);
    void saveProfile({ adjustments: { [key]: value } });
  }
  return (
    <>
      <SwitchRow {...CHOICE_WORDS[key]} detail={detail} value={on} onChange={change} />
      {pressed && key !== 'bestTime' && (
        <View style={{ padding: space.sm, paddingTop: 0 }}>
          <LessonPreview about={key} />
        </View>
      )}
    </>
  );
}
