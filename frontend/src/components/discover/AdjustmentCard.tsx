import { zodResolver } from '@hookform/resolvers/zod';
import type { Adjustment } from '@stepwell/domain/adaptation/teachingPlan';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useProfile } from '../../hooks/profile/useProfile';
import { Choice } from '../kit/Choice';
import { Stack } from '../kit/Layout';
import type { RowWords } from '../kit/ListRow';
import { CardFrame, type CardFlow } from './CardFrame';
import { CHOOSE_OR_SKIP } from './profileWords';

export interface AdjustmentQuestion {
  sets: Adjustment;
  question: string;
  yes: RowWords;
  no: RowWords;
}

const resolver = zodResolver(z.object({ wanted: z.boolean(CHOOSE_OR_SKIP) }));

/** A "no" leaves the choice with Stepwell, so it never cancels support that is asked for later. */
export function AdjustmentCard({ flow, sets, question, yes, no }: AdjustmentQuestion & { flow: CardFlow }) {
  const saved = useProfile().adjustments[sets];
  const { control, handleSubmit } = useForm<{ wanted: boolean }>({
    resolver,
    defaultValues: { wanted: saved === null ? false : saved },
  });
  const { field, fieldState } = useController({ control, name: 'wanted' });
  return (
    <CardFrame
      flow={flow}
      question={question}
      hint="Pick the one that is closer. You can change this later."
      instruction={`Choose one answer. Then press ${flow.submitLabel}.`}
      spoken={[yes, no]}
      error={fieldState.error?.message}
      onSubmit={handleSubmit(({ wanted }) => flow.submit({ adjustments: { [sets]: wanted || null } }))}
    >
      <Stack role="radiogroup" aria-label={question}>
        <Choice role="radio" {...yes} selected={field.value === true} onPress={() => field.onChange(true)} />
        <Choice role="radio" {...no} selected={field.value === false} onPress={() => field.onChange(false)} />
      </Stack>
    </CardFrame>
  );
}
