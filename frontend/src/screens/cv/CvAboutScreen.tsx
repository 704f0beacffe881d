import { zodResolver } from '@hookform/resolvers/zod';
import { cvAboutFormSchema, type CvAbout } from '@stepwell/domain/cv/savedCv';
import { changedFields } from '@stepwell/domain/sync/choices';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { Button } from '../../components/kit/Button';
import { FormTextField } from '../../components/kit/FormTextField';
import { LeaveGuard } from '../../components/kit/LeaveGuard';
import { Screen } from '../../components/shell/Screen';
import { FormDictationField } from '../../components/voice/FormDictationField';
import { useCloseAfter } from '../../hooks/app/useCloseAfter';
import { useSaveCv, useSavedCv } from '../../hooks/cv/useSavedCv';

const TITLE = 'About you';

function AboutForm({ name, email, phone, town, profile }: CvAbout) {
  const { setAbout } = useSaveCv();
  const { done, closeAfter } = useCloseAfter();
  const [opened] = useState({ name, email, phone, town, profile });
  const { control, handleSubmit, formState } = useForm<CvAbout>({
    resolver: zodResolver(cvAboutFormSchema),
    defaultValues: opened,
  });
  const save = handleSubmit((about) =>
    closeAfter(setAbout(changedFields(opened, about)), 'Saved to your CV.'),
  );
  return (
    <Screen
      title={TITLE}
      instruction="Fill in what you want on your CV. Only your name is needed. Then press Save."
      back
      footer={<Button label="Save" busy={formState.isSubmitting || done} onPress={() => void save()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="email"
        label="Email (optional)"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="town"
        label="Town or city (optional)"
        hint="Leave out your full address."
      />
      <FormDictationField
        control={control}
        name="profile"
        label="Profile (optional)"
        hint="Two or three sentences: who you are, what you do well and the job that you want."
        lines={4}
      />
      <LeaveGuard when={formState.isDirty && !done} message="Your changes are not saved." />
    </Screen>
  );
}

export function CvAboutScreen() {
  const saved = useSavedCv();
  return saved.data ? <AboutForm {...saved.data} /> : <WaitingScreen title={TITLE} source={saved} />;
}
