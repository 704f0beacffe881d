import type { Profile } from '@stepwell/domain/profile/profile';
import type { ReactNode } from 'react';
import { Appear } from '../kit/Appear';
import { Button } from '../kit/Button';
import { Stack } from '../kit/Layout';
import { spokenRow, type RowWords } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { Text } from '../kit/Text';
import { StepBar } from './StepBar';

/** What surrounds a card: Discover, an extra round of puzzles, or a change to one answer. */
export interface CardFlow {
  title: string;
  /** `number` counts from 1. */
  step?: { number: number; of: number };
  submitLabel: string;
  /** Resolves to whether the answer was kept. */
  submit: (changes: Partial<Profile>) => Promise<boolean>;
  skip?: () => void;
  back?: true | (() => void);
}

interface CardFrameProps {
  flow: CardFlow;
  /** Above the question. */
  tag?: ReactNode;
  question: string;
  hint: string;
  instruction: string;
  /** Read aloud after the question. */
  spoken: RowWords[];
  error?: string;
  submitLabel?: string;
  onSubmit: () => unknown;
  children: ReactNode;
}

export function CardFrame({ flow, tag, question, hint, spoken, error, children, ...card }: CardFrameProps) {
  const { step, skip } = flow;
  const footer = (
    <>
      {!!error && <Notice kind="error" message={error} />}
      <Button label={card.submitLabel ?? flow.submitLabel} onPress={card.onSubmit} />
      {skip && <Button kind="quiet" label="Skip this question" onPress={skip} />}
    </>
  );
  return (
    <Screen
      title={flow.title}
      instruction={card.instruction}
      speech={[question, hint, ...spoken.map(spokenRow)].join('\n\n')}
      autoplay
      back={flow.back}
      footer={footer}
    >
      {step && <StepBar count={`${step.number} of ${step.of}`} share={step.number / step.of} />}
      <Appear>
        <Stack gap="lg">
          <Stack gap="sm">
            {tag}
            <Text variant="title" level={2}>
              {question}
            </Text>
            <Text tone="quiet">{hint}</Text>
          </Stack>
          {children}
        </Stack>
      </Appear>
    </Screen>
  );
}
