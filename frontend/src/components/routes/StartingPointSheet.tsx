import type { Framework } from '@stepwell/domain/careers/framework';
import { useState } from 'react';
import { useSavedRoute, useSaveRoute } from '../../hooks/routes/useSavedRoute';
import { space } from '../../theme/metrics';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { FoldingRow } from '../kit/FoldingRow';
import { Row, Stack } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { SwitchRow } from '../kit/SwitchRow';
import { Text } from '../kit/Text';
import { QUESTIONS, type StartingQuestion } from './StartingQuestions';

/** Changes any answer. Each change is saved at once. */
export function StartingPointSheet({
  framework,
  onClose,
}: {
  framework: Pick<Framework, 'nations'>;
  onClose: () => void;
}) {
  const start = useSavedRoute().data?.start;
  const { setStart } = useSaveRoute();
  const [open, setOpen] = useState<string | null>(null);
  const nations = Object.entries(framework.nations).map(([id, { name }]) => [id, { label: name }]);
  const nation: StartingQuestion = {
    field: 'nation',
    name: 'Where you live',
    ask: 'Where do you live?',
    answers: Object.fromEntries(nations),
  };

  return (
    <Sheet title="Your starting point" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <ListCard>
        {[...QUESTIONS, nation].map(({ field, name, ask, answers }) => (
          <Stack key={field} gap="none">
            <FoldingRow
              title={name}
              detail={answers[start?.[field] ?? '']?.label ?? 'Not answered'}
              open={open === field}
              onChange={(opened) => setOpen(opened ? field : null)}
            />
            {open === field && (
              <Row
                wrap
                gap="sm"
                role="radiogroup"
                aria-label={ask}
                style={{ padding: space.lg, paddingTop: 0 }}
              >
                {Object.entries(answers).map(([value, { label }]) => (
                  <Chip
                    key={value}
                    role="radio"
                    label={label}
                    selected={value === start?.[field]}
                    onPress={() => void setStart({ [field]: value })}
                  />
                ))}
              </Row>
            )}
          </Stack>
        ))}
        <SwitchRow
          title="I need to earn as I learn"
          value={!!start?.needsToEarn}
          onChange={(needsToEarn) => void setStart({ needsToEarn })}
        />
      </ListCard>
      <Text variant="small" tone="quiet">
        If you have another qualification or a licence, open its step and tick it. A manager cannot see these
        answers.
      </Text>
    </Sheet>
  );
}
