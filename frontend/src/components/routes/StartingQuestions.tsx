import type { Framework } from '@stepwell/domain/careers/framework';
import {
  AGE_BANDS,
  HIGHEST_ANSWERS,
  SUBJECT_ANSWERS,
  type Answer,
  type StartingPoint,
} from '@stepwell/domain/routes/startingPoint';
import { useState } from 'react';
import { useSaveRoute } from '../../hooks/routes/useSavedRoute';
import { Announced } from '../kit/Announced';
import { Chip } from '../kit/Chip';
import { Row, Stack } from '../kit/Layout';
import { StepBar } from '../kit/StepBar';
import { Text } from '../kit/Text';
import { TextLink } from '../kit/TextLink';

interface StartingQuestion {
  field: 'age' | 'english' | 'maths' | 'highest' | 'nation';
  name: string;
  ask: string;
  answers: Record<string, Wording>;
}

type Wording = Pick<Answer, 'label' | 'inScotland'>;

export const labelIn = (
  nation: StartingPoint['nation'] | undefined,
  { label, inScotland = label }: Wording,
) => (nation === 'scotland' ? inScotland : label);

export const QUESTIONS: StartingQuestion[] = [
  { field: 'age', name: 'Age', ask: 'How old are you?', answers: AGE_BANDS },
  {
    field: 'english',
    name: 'English',
    ask: 'What is your best result in English?',
    answers: SUBJECT_ANSWERS,
  },
  { field: 'maths', name: 'Maths', ask: 'What is your best result in maths?', answers: SUBJECT_ANSWERS },
  {
    field: 'highest',
    name: 'Highest qualification',
    ask: 'What is your highest qualification?',
    answers: HIGHEST_ANSWERS,
  },
];

export const nationQuestion = (nations: Framework['nations']): StartingQuestion => ({
  field: 'nation',
  name: 'Where you live',
  ask: 'Where do you live?',
  answers: Object.fromEntries(Object.entries(nations).map(([id, { name }]) => [id, { label: name }])),
});

type Answers = Partial<StartingPoint>;

interface StartingQuestionsProps {
  nations: Framework['nations'];
  answers: Answers;
  onChange: (answers: Answers) => void;
  onSaved?: (answers: Answers) => void;
}

/** One tap a question. The last answer, or Skip, saves the starting point, so it is asked only once. */
export function StartingQuestions({ nations, answers, onChange, onSaved }: StartingQuestionsProps) {
  const { setStart } = useSaveRoute();
  const [asksNation, setAsksNation] = useState(false);
  const questions = asksNation || answers.nation ? [nationQuestion(nations), ...QUESTIONS] : QUESTIONS;
  const place = questions.findIndex(({ field }) => !answers[field]);
  const [before, question] = [questions[place - 1], questions[place]];
  if (!question) return null;

  async function finish(all: Answers) {
    if (await setStart(all)) onSaved?.(all);
  }
  const give = place === questions.length - 1 ? finish : onChange;
  const takeBack = (field: string) =>
    onChange(Object.fromEntries(Object.entries(answers).filter(([name]) => name !== field)));

  return (
    <Stack>
      <StepBar count={`${place + 1} of ${questions.length}`} share={(place + 1) / questions.length} />
      <Announced message={question.ask}>
        <Text variant="subheading" level={3}>
          {question.ask}
        </Text>
      </Announced>
      <Row wrap gap="sm" role="group" aria-label={question.ask}>
        {Object.entries(question.answers).map(([value, answer], at) => (
          // By place, so that the keyboard's focus stays among the answers.
          <Stack key={at} style={{ flexGrow: 1, maxWidth: '100%' }}>
            <Chip
              label={labelIn(answers.nation, answer)}
              onPress={() => void give({ ...answers, [question.field]: value })}
            />
          </Stack>
        ))}
      </Row>
      <Row wrap justify="space-between">
        <TextLink label="Skip these questions" onPress={() => void finish(answers)} />
        {question === QUESTIONS[0] && !before && (
          <TextLink label="Not in England?" onPress={() => setAsksNation(true)} />
        )}
        {before && <TextLink label="Previous question" onPress={() => takeBack(before.field)} />}
      </Row>
    </Stack>
  );
}
