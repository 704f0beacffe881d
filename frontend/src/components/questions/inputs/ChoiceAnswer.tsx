import { toggled } from '@stepwell/domain/core/lists';
import { letterOf } from '@stepwell/domain/questions/shown';
import { Stack } from '../../kit/Layout';
import type { AnswerProps } from '../answerProps';
import { OptionCard } from '../OptionCard';
import { verdictOn } from '../verdicts';

export function ChoiceAnswer({
  question,
  response,
  onChange,
  marking,
  several,
}: AnswerProps & { several?: boolean }) {
  return (
    <Stack gap="sm" role={several ? 'group' : 'radiogroup'} aria-label="Answers">
      {question.choices.map((choice, place) => (
        <OptionCard
          key={choice}
          text={choice}
          badge={letterOf(place)}
          role={several ? 'checkbox' : 'radio'}
          chosen={response.includes(choice)}
          verdict={verdictOn(choice, response, marking)}
          locked={!!marking}
          onPress={() => onChange(several ? toggled(response, choice) : [choice])}
        />
      ))}
    </Stack>
  );
}

export const SeveralAnswer = (props: AnswerProps) => <ChoiceAnswer {...props} several />;
