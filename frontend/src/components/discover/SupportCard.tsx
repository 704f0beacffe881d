import { zodResolver } from '@hookform/resolvers/zod';
import { adjustmentsForNeeds } from '@stepwell/domain/adaptation/grounds';
import { profileChoicesSchema, supportNeedSchema } from '@stepwell/domain/profile/profile';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useProfile } from '../../hooks/profile/useProfile';
import { Button } from '../kit/Button';
import { Choice } from '../kit/Choice';
import { Stack } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { CardFrame, type CardFlow } from './CardFrame';
import { NEED_WORDS } from './profileWords';
import { TickList } from './TickList';

const resolver = zodResolver(profileChoicesSchema.pick({ supportNeeds: true }));

const NONE = { title: 'None of these' };

export function SupportCard({ flow }: { flow: CardFlow }) {
  const saved = useProfile();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { supportNeeds: saved.supportNeeds },
  });
  const { field } = useController({ control, name: 'supportNeeds' });
  const [askingConsent, setAskingConsent] = useState(false);

  const submit = handleSubmit(({ supportNeeds }) => {
    if (supportNeeds.length === 0) return flow.submit({ supportNeeds, supportConsentAt: null });
    return saved.supportConsentAt === null ? setAskingConsent(true) : flow.submit({ supportNeeds });
  });
  const agree = () => flow.submit({ supportNeeds: field.value, supportConsentAt: Date.now() });
  const adjustOnly = () => flow.submit({ adjustments: adjustmentsForNeeds(field.value) });

  return (
    <CardFrame
      flow={flow}
      question="Would you like support with any of these?"
      hint="This is optional. You do not need a diagnosis."
      instruction={`Tick any support that you want, or none. Then press ${flow.submitLabel}.`}
      spoken={[...Object.values(NEED_WORDS), NONE]}
      onSubmit={submit}
    >
      <Stack>
        <TickList
          values={supportNeedSchema.options}
          words={NEED_WORDS}
          ticked={field.value}
          onChange={field.onChange}
        />
        <Choice
          role="checkbox"
          {...NONE}
          selected={field.value.length === 0}
          onPress={() => field.onChange([])}
        />
      </Stack>
      {askingConsent && (
        <Sheet
          title="May Stepwell keep this answer?"
          onClose={() => setAskingConsent(false)}
          footer={
            <>
              <Button label="Yes, I agree" onPress={agree} />
              <Button kind="secondary" label="No, only switch on the help" onPress={adjustOnly} />
            </>
          }
        >
          <Text>
            This is health information, so Stepwell needs your consent. It is used only to adjust your
            lessons.
          </Text>
          <Text>Managers and AI tutors never see it. You can remove it at any time in How I learn.</Text>
          <Text>If you say no, you get the same help. Stepwell keeps only the switches.</Text>
        </Sheet>
      )}
    </CardFrame>
  );
}
