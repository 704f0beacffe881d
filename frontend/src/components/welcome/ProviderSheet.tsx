import { MINIMUM_AGE } from '@stepwell/domain/account/signUpRules';
import { useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { TextLink } from '../kit/TextLink';
import { ProviderButtons } from './ProviderButtons';

/** Signing in with Apple or Google can make an account, so the age question comes first. */
export function ProviderSheet({ names, onClose }: { names: string; onClose: () => void }) {
  const go = useGo();
  const [oldEnough, setOldEnough] = useState(false);
  function openPrivacy() {
    onClose();
    go.to('Privacy');
  }
  return (
    <Sheet title={oldEnough ? `Sign in with ${names}` : `Are you ${MINIMUM_AGE} or over?`} onClose={onClose}>
      <Text>{`Signing in with ${names} makes an account if you have none. Stepwell is only for people aged ${MINIMUM_AGE} or over.`}</Text>
      <TextLink icon="shield-checkmark" label="Read about your privacy" onPress={openPrivacy} />
      {oldEnough ? (
        <ProviderButtons />
      ) : (
        <Button label={`Yes, I am ${MINIMUM_AGE} or over`} onPress={() => setOldEnough(true)} />
      )}
    </Sheet>
  );
}
