import { numbered } from '@stepwell/domain/core/wording';
import type { Question } from '@stepwell/domain/questions/question';
import { guidedWorking, WORKING_CHART } from '@stepwell/domain/questions/scaffold';
import { useState } from 'react';
import { DiagramView } from '../diagrams/DiagramView';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { Tag } from '../kit/Tag';
import { Markdown } from '../markdown/Markdown';

/** A picture of the numbers, then the way in, one step at a time. */
export function Scaffold({ diagram, steps }: NonNullable<Question['scaffold']>) {
  const [count, setCount] = useState(1);
  const working = guidedWorking({ diagram, steps })?.slice(0, count);
  return (
    <Card>
      {working ? (
        <Stack aria-live="polite">
          <DiagramView diagram={{ kind: 'steps', title: WORKING_CHART, steps: working, cycle: false }} />
        </Stack>
      ) : (
        <>
          <Tag icon="eye" hue="teal" label="Picture it" />
          <DiagramView diagram={diagram} />
          <Stack aria-live="polite">
            <Markdown text={numbered(steps.slice(0, count))} variant="body" />
          </Stack>
        </>
      )}
      {count < steps.length && (
        <Button kind="secondary" label="Show the next step" onPress={() => setCount(count + 1)} />
      )}
    </Card>
  );
}
