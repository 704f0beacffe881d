import { afterKey, resultOf } from '@stepwell/domain/questions/calculator';
import { useState } from 'react';
import { Announced } from '../kit/Announced';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { Markdown } from '../markdown/Markdown';
import { PadKey } from './PadKey';

const ROWS = ['C()÷', '789×', '456−', '123+', '0.<='];
const NAMES: Record<string, string> = {
  C: 'Clear',
  '(': 'Open bracket',
  ')': 'Close bracket',
  '÷': 'Divide',
  '×': 'Times',
  '−': 'Minus',
  '+': 'Plus',
  '.': 'Point',
  '<': 'Delete',
  '=': 'Equals',
};

interface CalculatorProps {
  /** Stays in view, so that no number has to be remembered. */
  prompt: string;
  onUse?: (result: string) => void;
}

export function Calculator({ prompt, onUse }: CalculatorProps) {
  const [open, setOpen] = useState(false);
  const [sum, setSum] = useState('');
  const result = resultOf(sum);

  const footer = onUse && (
    <Button
      label="Use as my answer"
      disabled={!result}
      onPress={() => {
        onUse(result);
        setOpen(false);
      }}
    />
  );
  return (
    <>
      <Button kind="secondary" icon="calculator" label="Calculator" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Calculator" onClose={() => setOpen(false)} footer={footer}>
          <Markdown text={prompt} variant="small" tone="quiet" />
          <Card>
            <Announced message={result} style={{ alignItems: 'flex-end' }}>
              <Text tone="quiet">{sum.replace(/(?<=[\d)])[÷×−+=]/g, ' $& ') || 'Enter a sum'}</Text>
              <Text variant="display">{result || ' '}</Text>
            </Announced>
          </Card>
          <Stack gap="sm">
            {ROWS.map((row) => (
              <Row key={row} gap="sm" align="stretch">
                {[...row].map((key) => (
                  <PadKey
                    key={key}
                    label={NAMES[key] ?? key}
                    face={key === '<' ? { icon: 'backspace-outline' } : key}
                    hue={'÷×−+='.includes(key) ? 'accent' : 'neutral'}
                    onPress={() => setSum(afterKey(sum, key))}
                  />
                ))}
              </Row>
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
