import { zodResolver } from '@hookform/resolvers/zod';
import { preferenceSchema, profileChoicesSchema } from '@stepwell/domain/profile/profile';
import { useController, useForm } from 'react-hook-form';
import { useProfile } from '../../hooks/profile/useProfile';
import { Stack } from '../kit/Layout';
import { CardFrame, type CardFlow } from './CardFrame';
import { PREFERENCE_WORDS } from './profileWords';
import { TickList } from './TickList';

const resolver = zodResolver(profileChoicesSchema.pick({ preferences: true }));

export function PreferencesCard({ flow }: { flow: CardFlow }) {
  const { preferences } = useProfile();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { preferences } });
  const { field } = useController({ control, name: 'preferences' });
  return (
    <CardFrame
      flow={flow}
      question="How do you like to take in something new?"
      hint="Pick any, starting with your favourite. You can change this later."
      instruction={`Tick each way that you like. Then press ${flow.submitLabel}.`}
      spoken={Object.values(PREFERENCE_WORDS)}
      onSubmit={handleSubmit(flow.submit)}
    >
      <Stack>
        <TickList
          values={preferenceSchema.options}
          words={PREFERENCE_WORDS}
          ticked={field.value}
          onChange={field.onChange}
        />
      </Stack>
    </CardFrame>
  );
}
