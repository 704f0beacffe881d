import { useSaveProfile } from '../../hooks/profile/useProfile';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';
import { useToast } from '../kit/Toast';
import { Touchable } from '../kit/Touchable';

/** It has no room for words, so it says what it did. */
export function StepByStepSwitch({ on }: { on: boolean }) {
  const { accent } = useTheme().colours.hues;
  const saveProfile = useSaveProfile();
  const toast = useToast();
  async function toggle() {
    if (await saveProfile({ adjustments: { stepByStep: !on } }))
      toast.show(`Step by step is ${on ? 'off' : 'on'}.`);
  }
  return (
    <Touchable
      role="switch"
      label="Step by step"
      aria-checked={on}
      onPress={() => void toggle()}
      style={[
        { alignItems: 'center', borderRadius: radius.lg },
        on && { backgroundColor: accent.tint, borderWidth: 1.5, borderColor: accent.ink },
      ]}
    >
      <Icon name="list" size={24} tone={on ? 'accent' : 'quiet'} />
    </Touchable>
  );
}
