import { zodResolver } from '@hookform/resolvers/zod';
import { switchForNo } from '@stepwell/domain/adaptation/planTeaching';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useLearnerModel, useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useProfile, useSaveProfile } from '../../hooks/profile/useProfile';
import { LessonPreview } from '../adaptation/LessonPreview';
import { Choice } from '../kit/Choice';
import { Stack } from '../kit/Layout';
import type { AdjustmentQuestion } from './adjustmentQuestions';
import { CardFrame, type CardFlow } from './CardFrame';
import { CHOOSE_OR_SKIP } from './profileWords';

const resolver = zodResolver(z.object({ wanted: z.boolean(CHOOSE_OR_SKIP) }));

/** An answer takes effect as it is picked, so the example under it is the real thing. Skip puts it back. */
export function AdjustmentCard({ flow, sets, question, yes, no }: AdjustmentQuestion & { flow: CardFlow }) {
  const profile = useProfile();
  const learner = useLearnerModel();
  const saveProfile = useSaveProfile();
  const [atFirst] = useState({ on: useTeachingPlan()[sets], own: profile.adjustments[sets] });
  const { control, handleSubmit } = useForm<{ wanted: boolean }>({
    resolver,
    defaultValues: { wanted: atFirst.on || atFirst.own !== undefined ? atFirst.on : undefined },
  });
  const { field, fieldState } = useController({ control, name: 'wanted' });

  function pick(wanted: boolean) {
    field.onChange(wanted);
    void saveProfile({ adjustments: { [sets]: wanted || switchForNo(sets, profile, learner) } });
  }
  const putBack = () => flow.submit({ adjustments: { [sets]: atFirst.own ?? null } });

  return (
    <CardFrame
      flow={profile.adjustments[sets] === atFirst.own ? flow : { ...flow, skip: putBack }}
      question={question}
      hint="Try each one. You can change it later."
      instruction={`Choose one answer, and look at the example under it. Then press ${flow.submitLabel}.`}
      spoken={[yes, no]}
      error={fieldState.error?.message}
      onSubmit={handleSubmit(() => flow.submit({}))}
    >
      <Stack gap="sm" role="radiogroup" aria-label={question}>
        <Choice role="radio" {...yes} selected={field.value === true} onPress={() => pick(true)} />
        <Choice role="radio" {...no} selected={field.value === false} onPress={() => pick(false)} />
      </Stack>
      <LessonPreview about={sets} />
    </CardFrame>
  );
}
