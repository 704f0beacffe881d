import { toggled } from '@stepwell/domain/core/lists';
import { letterOf } from '@stepwell/domain/questions/shown';
import { Stack } from '../kit/Layout';
import type { AnswerProps } from './answerProps';
import { OptionCard, type Verdict } from './OptionCard';

export function ChoiceAnswer({
  question,
  response,
  onChange,
  marking,
  several,
}: AnswerProps & { several?: boolean }) {
  function verdictOn(choice: string): Verdict | undefined {
    if (!marking) return undefined;
    if (marking.key.includes(choice)) return response.includes(choice) ? 'right' : 'missed';
    return response.includes(choice) ? 'wrong' : undefined;
  }

  return (
    <Stack gap="sm" role={several ? 'group' : 'radiogroup'} aria-label="Answers">
      {question.choices.map((choice, place) => (
        <OptionCard
          key={choice}
          text={choice}
          badge={letterOf(place)}
          role={several ? 'checkbox' : 'radio'}
          chosen={response.includes(choice)}
          verdict={verdictOn(choice)}
          locked={!!marking}
          onPress={() => onChange(several ? toggled(response, choice) : [choice])}
        />
      ))}
    </Stack>
  );
}

export const SeveralAnswer = (props: AnswerProps) => <ChoiceAnswer {...props} several />;
