import { judgesAccuracy, mistakesOf, pointsOf, type Criterion } from '@stepwell/domain/assessments/rubric';
import { countOf } from '@stepwell/domain/core/wording';
import { useTheme } from '../../theme/useTheme';
import { Bullets } from '../kit/Bullets';
import { ListCard } from '../kit/Card';
import { ListRow, rowStyles } from '../kit/ListRow';
import { Stack } from '../kit/Layout';
import { Tag } from '../kit/Tag';

export const spellingRule = (rubric: Criterion[]) =>
  judgesAccuracy(rubric)
    ? 'Spelling and grammar count for some marks in this task.'
    : 'Spelling and grammar never cost a mark.';

export const spokenRubric = (rubric: Criterion[]) => [
  'How it is marked.',
  ...rubric.map(({ title, description, marks }) => `${title}, ${countOf(marks, 'mark')}. ${description}`),
  spellingRule(rubric),
];

/** A manager's copy has the key points and mistakes. A learner's has none. */
export function Rubric({ rubric }: { rubric: Criterion[] }) {
  const { cramped } = useTheme();
  return (
    <ListCard>
      {rubric.map((criterion) => {
        const { id, title, description, marks } = criterion;
        const points = pointsOf(criterion).map(({ text, essential }) =>
          essential ? `Essential: ${text}` : text,
        );
        const mistakes = mistakesOf(criterion).map(
          ({ text, unsafe }) => `${unsafe ? 'Not safe' : 'Wrong'}: ${text}`,
        );
        const worth = <Tag label={countOf(marks, 'mark')} />;
        return (
          <Stack key={id} gap="none">
            <ListRow title={title} detail={description} trailing={!cramped && <Stack>{worth}</Stack>}>
              {cramped && worth}
            </ListRow>
            {points.length + mistakes.length > 0 && (
              <Stack gap="sm" style={[rowStyles.row, { paddingTop: 0 }]}>
                {points.length > 0 && <Bullets items={points} icon="checkmark" tone="good" />}
                {mistakes.length > 0 && <Bullets items={mistakes} icon="close" tone="danger" />}
              </Stack>
            )}
          </Stack>
        );
      })}
    </ListCard>
  );
}
