import { judgesAccuracy, type Criterion } from '@stepwell/domain/assessments/rubric';
import { countOf } from '@stepwell/domain/core/wording';
import { useTheme } from '../../theme/useTheme';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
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

export function Rubric({ rubric }: { rubric: Criterion[] }) {
  const { cramped } = useTheme();
  return (
    <ListCard>
      {rubric.map(({ id, title, description, marks }) => {
        const worth = <Tag label={countOf(marks, 'mark')} />;
        return (
          <ListRow key={id} title={title} detail={description} trailing={!cramped && <Stack>{worth}</Stack>}>
            {cramped && worth}
          </ListRow>
        );
      })}
    </ListCard>
  );
}
