import { zodResolver } from '@hookform/resolvers/zod';
import { adjustmentsForNeeds, unnamedSupport } from '@stepwell/domain/adaptation/grounds';
import { listOf } from '@stepwell/domain/core/wording';
import { profileChoicesSchema, supportNeedSchema, type Profile } from '@stepwell/domain/profile/profile';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useProfile } from '../../hooks/profile/useProfile';
import { CHOICE_WORDS } from '../adaptation/choiceWords';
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
  // After a refusal of consent no need is stored, so the help itself is the answer that is shown.
  const [unnamed] = useState(unnamedSupport(saved));
  const [keepsHelp, setKeepsHelp] = useState(unnamed.length > 0);
  const helpOnly = {
    title: 'The help that is already on',
    detail: listOf(unnamed.map((key) => CHOICE_WORDS[key].title)),
  };

  function chooseNone() {
    field.onChange([]);
    setKeepsHelp(false);
  }

  function save(changes: Partial<Profile>, switchedOn: Profile['adjustments'] = {}) {
    const dropped = keepsHelp ? [] : unnamed;
    const adjustments = { ...Object.fromEntries(dropped.map((key) => [key, null])), ...switchedOn };
    // An empty map would clear every switch.
    return flow.submit(Object.keys(adjustments).length > 0 ? { ...changes, adjustments } : changes);
  }

  const submit = handleSubmit(({ supportNeeds }) => {
    if (supportNeeds.length === 0) return save({ supportNeeds, supportConsentAt: null });
    return saved.supportConsentAt === null ? setAskingConsent(true) : save({ supportNeeds });
  });
  const agree = () => save({ supportNeeds: field.value, supportConsentAt: Date.now() });
  const adjustOnly = () => save({}, adjustmentsForNeeds(field.value));

  return (
    <CardFrame
      flow={flow}
      question="Would you like support with any of these?"
      hint="This is optional. You do not need a diagnosis."
      instruction={`Tick any support that you want, or none. Then press ${flow.submitLabel}.`}
      spoken={[...Object.values(NEED_WORDS), ...(unnamed.length > 0 ? [helpOnly] : []), NONE]}
      onSubmit={submit}
    >
      <Stack>
        <TickList
          values={supportNeedSchema.options}
          words={NEED_WORDS}
          ticked={field.value}
          onChange={field.onChange}
        />
        {unnamed.length > 0 && (
          <Choice
            role="checkbox"
            {...helpOnly}
            selected={keepsHelp}
            onPress={() => setKeepsHelp(!keepsHelp)}
          />
        )}
        <Choice
          role="checkbox"
          {...NONE}
          selected={field.value.length === 0 && !keepsHelp}
          onPress={chooseNone}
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
