import { countOf, factLine } from '@stepwell/domain/core/wording';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import { directionFor } from '@stepwell/domain/questions/spoken';
import { partName, partOf, withPart } from '@stepwell/domain/questions/types/parts';
import { useState } from 'react';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { DiagramView } from '../../diagrams/DiagramView';
import { Card } from '../../kit/Card';
import { Chip } from '../../kit/Chip';
import { Row, Stack } from '../../kit/Layout';
import { Sheet } from '../../kit/Sheet';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { Markdown } from '../../markdown/Markdown';
import type { AnswerProps } from '../answerProps';
import { hueOf, verdictIf } from '../verdicts';
import { SINGLE_INPUTS, type AnswerInput } from './singleInputs';

/** All the parts are on one page. Only the box in use has its keypad, and the source can be opened from any part. */
export function PartsAnswer({
  question,
  response,
  onChange,
  marking,
  onSubmit,
}: AnswerProps<ShownOf<'parts'>>) {
  const { text, diagram, parts } = question;
  const { colours } = useTheme();
  const [inUse, setInUse] = useState(0);
  const [rereading, setRereading] = useState(false);
  const source = text ?? diagram;

  return (
    <Stack gap="lg">
      {!!text && (
        <Card>
          <Markdown text={text} />
        </Card>
      )}
      {parts.map((part, place) => {
        const { Input } = SINGLE_INPUTS[part.type] as AnswerInput;
        const marked = marking?.parts?.[place];
        const worth = countOf(part.marks ?? 1, 'mark');
        const [name, direction] = [`Part ${partName(place)}`, directionFor(part)];
        return (
          <Stack
            key={place}
            gap="sm"
            role="group"
            aria-label={name}
            style={{ paddingTop: space.md, borderTopWidth: 1, borderColor: colours.divider }}
          >
            <Row gap="sm" wrap>
              <Stack>
                <Tag label={name} hue={hueOf(verdictIf(marked?.right))} />
              </Stack>
              <Text variant="small" tone="quiet" style={{ flexGrow: 1 }}>
                {factLine(part.method && 'Working', marked ? `${marked.marks} of ${worth}` : worth)}
              </Text>
              {!!source && place > 0 && (
                <Chip icon="reader-outline" label="Look again" onPress={() => setRereading(true)} />
              )}
            </Row>
            <Markdown text={part.prompt} variant="strong" />
            {part.diagram && (
              <Card>
                <DiagramView diagram={part.diagram} />
              </Card>
            )}
            {!!direction && <Markdown text={direction} variant="small" tone="quiet" />}
            <Input
              question={part}
              response={partOf(response, place)}
              onChange={(own) => onChange(withPart(question, response, place, own))}
              marking={marking && marked && { right: marked.right, key: partOf(marking.key, place) }}
              folded={place !== inUse}
              onFocus={() => setInUse(place)}
              onSubmit={place === parts.length - 1 ? onSubmit : undefined}
            />
          </Stack>
        );
      })}
      {rereading && (
        <Sheet title="Look again" onClose={() => setRereading(false)}>
          {diagram && <DiagramView diagram={diagram} />}
          {!!text && <Markdown text={text} />}
        </Sheet>
      )}
    </Stack>
  );
}
