import {
  AGE_BANDS,
  HIGHEST_ANSWERS,
  SUBJECT_ANSWERS,
  type StartingPoint,
} from '@stepwell/domain/routes/startingPoint';
import { useSaveRoute } from '../../hooks/routes/useSavedRoute';
import { Announced } from '../kit/Announced';
import { Chip } from '../kit/Chip';
import { Row, Stack } from '../kit/Layout';
import { StepBar } from '../kit/StepBar';
import { Text } from '../kit/Text';
import { TextLink } from '../kit/TextLink';

export interface StartingQuestion {
  field: 'age' | 'english' | 'maths' | 'highest' | 'nation';
  name: string;
  ask: string;
  answers: Record<string, { label: string }>;
}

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

type Answers = Partial<StartingPoint>;

interface StartingQuestionsProps {
  answers: Answers;
  onChange: (answers: Answers) => void;
  onSaved?: (answers: Answers) => void;
}

/** One tap a question. The last answer, or Skip, saves the starting point, so it is asked only once. */
export function StartingQuestions({ answers, onChange, onSaved }: StartingQuestionsProps) {
  const { setStart } = useSaveRoute();
  const place = QUESTIONS.findIndex(({ field }) => !answers[field]);
  const [before, question] = [QUESTIONS[place - 1], QUESTIONS[place]];
  if (!question) return null;

  async function finish(all: Answers) {
    if (await setStart(all)) onSaved?.(all);
  }
  const give = place === QUESTIONS.length - 1 ? finish : onChange;
  const takeBack = (field: string) =>
    onChange(Object.fromEntries(Object.entries(answers).filter(([name]) => name !== field)));

  return (
    <Stack>
      <StepBar count={`${place + 1} of ${QUESTIONS.length}`} share={(place + 1) / QUESTIONS.length} />
      <Announced message={question.ask}>
        <Text variant="subheading" level={3}>
          {question.ask}
        </Text>
      </Announced>
      <Row wrap gap="sm" role="group" aria-label={question.ask}>
        {Object.entries(question.answers).map(([value, { label }], at) => (
          // By place, so that the keyboard's focus stays among the answers.
          <Stack key={at} style={{ flexGrow: 1, maxWidth: '100%' }}>
            <Chip label={label} onPress={() => void give({ ...answers, [question.field]: value })} />
          </Stack>
        ))}
      </Row>
      <Row wrap justify="space-between">
        <TextLink label="Skip these questions" onPress={() => void finish(answers)} />
        {before && <TextLink label="Previous question" onPress={() => takeBack(before.field)} />}
      </Row>
    </Stack>
  );
}
