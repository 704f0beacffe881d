import type { Profile } from '@stepwell/domain/profile/profile';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../theme/metrics';
import { Appear } from '../kit/Appear';
import { Button } from '../kit/Button';
import { Row, Stack } from '../kit/Layout';
import { spokenRow, type RowWords } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Screen } from '../shell/Screen';
import { Text } from '../kit/Text';
import { useFocusOnArrival } from '../kit/useFocusOnArrival';
import { StepBar } from '../kit/StepBar';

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
  /** Under the card's choices. */
  aside?: ReactNode;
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
  // Every card has the same title, so a screen reader starts at the question.
  const start = useFocusOnArrival(question);
  const footer = (
    <>
      {!!error && <Notice kind="error" message={error} />}
      <Row wrap gap="sm">
        {skip && (
          <Button kind="quiet" label="Skip" about="this question" onPress={skip} style={{ flexGrow: 1 }} />
        )}
        <Button
          label={card.submitLabel ?? flow.submitLabel}
          onPress={card.onSubmit}
          style={{ flexGrow: 5 }}
        />
      </Row>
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
          <View ref={start} tabIndex={-1} collapsable={false} style={{ gap: space.sm }}>
            {tag}
            <Text variant="title" level={2}>
              {question}
            </Text>
            <Text tone="quiet">{hint}</Text>
          </View>
          {children}
          {flow.aside}
        </Stack>
      </Appear>
    </Screen>
  );
}
