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
import { labelIn, nationQuestion, QUESTIONS } from './StartingQuestions';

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

  return (
    <Sheet title="Your starting point" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <ListCard>
        {[...QUESTIONS, nationQuestion(framework.nations)].map(({ field, name, ask, answers }) => (
          <Stack key={field} gap="none">
            <FoldingRow
              title={name}
              detail={labelIn(start?.nation, answers[start?.[field] ?? ''] ?? { label: 'Not answered' })}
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
                {Object.entries(answers).map(([value, answer]) => (
                  <Chip
                    key={value}
                    role="radio"
                    label={labelIn(start?.nation, answer)}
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
