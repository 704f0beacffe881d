import { AI_QUESTION, AI_QUESTION_IN_FULL } from '@stepwell/domain/ai/consent';
import { useState } from 'react';
import { useAiConsent, useHasModel } from '../../hooks/ai/useAiConsent';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { ReadAloud } from '../voice/ReadAloud';

const FACTS = [
  { ...AI_QUESTION.facts.sent, icon: 'sparkles', hue: 'purple' },
  { ...AI_QUESTION.facts.removed, icon: 'lock-closed', hue: 'teal' },
  { ...AI_QUESTION.facts.without, icon: 'book', hue: 'blue' },
] as const;

function Facts() {
  return (
    <>
      <Row gap="xs" align="flex-start">
        <Stack grow>
          <Text>{AI_QUESTION.why}</Text>
        </Stack>
        <ReadAloud label="Read this question aloud" text={AI_QUESTION_IN_FULL} />
      </Row>
      {FACTS.map(({ title, text, icon, hue }) => (
        <Stack key={title} gap="xs">
          <Row gap="sm">
            <Icon name={icon} size={18} tone={hue} />
            <Text variant="label">{title}</Text>
          </Row>
          <Text variant="small">{text}</Text>
        </Stack>
      ))}
      <Text variant="small" tone="quiet">
        {AI_QUESTION.later}
      </Text>
    </>
  );
}

interface AnswerProps {
  /** Called once the answer is saved. */
  onAnswered: (allowed: boolean) => void;
}

/** They look alike, so that neither is pushed. */
function Answers({ onAnswered }: AnswerProps) {
  const [, save] = useAiConsent();
  const answer = (allowed: boolean) => void save(allowed).then((kept) => kept && onAnswered(allowed));
  return (
    <>
      <Button kind="secondary" label={AI_QUESTION.allow} onPress={() => answer(true)} />
      <Button kind="secondary" label={AI_QUESTION.refuse} onPress={() => answer(false)} />
    </>
  );
}

export function AiQuestionCard(props: AnswerProps) {
  return (
    <Card>
      <Text variant="subheading" level={2}>
        {AI_QUESTION.title}
      </Text>
      <Facts />
      <Stack gap="sm">
        <Answers {...props} />
      </Stack>
    </Card>
  );
}

/** Puts the question ahead of an action. Closing its `sheet` answers nothing, and the action does not happen. */
export function useAiQuestion() {
  const [consent] = useAiConsent();
  const hasModel = useHasModel();
  const [waiting, setWaiting] = useState<AnswerProps | null>(null);
  const ask = (onAnswered: AnswerProps['onAnswered']) => setWaiting({ onAnswered });

  function carryOn(allowed: boolean) {
    setWaiting(null);
    waiting?.onAnswered(allowed);
  }
  return {
    consent,
    hasModel,
    ask,
    askIfNew: (action: () => void) => (hasModel && consent === null ? ask(action) : action()),
    sheet: waiting && (
      <Sheet
        title={AI_QUESTION.title}
        onClose={() => setWaiting(null)}
        footer={<Answers onAnswered={carryOn} />}
      >
        <Facts />
      </Sheet>
    ),
  };
}
