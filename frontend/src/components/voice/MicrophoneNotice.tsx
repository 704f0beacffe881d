import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import type { ListeningEnd } from '../../services/device/recogniser';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';

/** Says why listening did not work. Typing always still does. */
export function MicrophoneNotice({ state }: { state: ListeningEnd | 'listening' }) {
  const [explaining, setExplaining] = useState(false);
  if (state === 'unavailable')
    return (
      <Notice
        kind="warning"
        icon="mic-off"
        message="This device cannot turn speech into text. You can type instead."
      />
    );
  if (state === 'failed')
    return (
      <Notice
        kind="warning"
        icon="mic-off"
        message="Stepwell could not hear that. Try again, or type instead."
      />
    );
  if (state !== 'denied') return null;
  // A page cannot open the browser's settings, so there the link gives the steps.
  const openSettings = () => (Platform.OS === 'web' ? setExplaining(true) : void Linking.openSettings());
  return (
    <>
      <Notice
        kind="warning"
        icon="mic-off"
        message="The microphone is off for Stepwell. You can type instead."
        action={{ label: 'Open microphone settings', onPress: openSettings }}
      />
      {explaining && (
        <Sheet title="Turn the microphone on" onClose={() => setExplaining(false)}>
          <Text>1. Press the icon at the start of your browser’s address bar.</Text>
          <Text>2. Find Microphone, and choose Allow.</Text>
          <Text>3. Come back here, and press the microphone again.</Text>
        </Sheet>
      )}
    </>
  );
}
