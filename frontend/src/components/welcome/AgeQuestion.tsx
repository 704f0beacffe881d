import { MINIMUM_AGE } from '@stepwell/domain/account/signUpRules';
import { useState } from 'react';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { Screen } from '../shell/Screen';

const QUESTION = {
  title: `Are you ${MINIMUM_AGE} or over?`,
  message: 'We ask this before anything else. We do not need your date of birth.',
};
const TOO_YOUNG = {
  title: `Stepwell is for people aged ${MINIMUM_AGE} or over`,
  message: `Its tutors and courses are made for older learners, so you cannot sign up yet. We have saved nothing about you. A teacher or careers adviser can help you now, and you are welcome here at ${MINIMUM_AGE}.`,
};

export function AgeQuestion({ onConfirm, onLeave }: { onConfirm: () => void; onLeave: () => void }) {
  const [tooYoung, setTooYoung] = useState(false);
  const words = tooYoung ? TOO_YOUNG : QUESTION;
  const answers = (
    <>
      <Button label={`Yes, I am ${MINIMUM_AGE} or over`} onPress={onConfirm} />
      <Button kind="secondary" label={`No, I am under ${MINIMUM_AGE}`} onPress={() => setTooYoung(true)} />
    </>
  );
  return (
    <Screen
      title="Before you start"
      instruction={tooYoung ? 'Press Back to the start.' : 'Press Yes or No.'}
      speech={`${words.title}\n${words.message}`}
      autoplay
      back={onLeave}
      footer={tooYoung ? <Button kind="secondary" label="Back to the start" onPress={onLeave} /> : answers}
    >
      <EmptyState icon={tooYoung ? 'hourglass' : 'hand-left'} hue="amber" {...words} />
    </Screen>
  );
}
