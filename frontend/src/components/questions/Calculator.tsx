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

const ROWS = ['C()÷', '789×', '456−', '123+', '0.<='].map((row) => [...row]);
const SCIENTIFIC_ROWS = [
  ['²', '^', '√(', '∛('],
  ['sin(', 'cos(', 'tan(', 'π'],
  ['sin⁻¹(', 'cos⁻¹(', 'tan⁻¹(', '×10^'],
];
const FACES: Record<string, string> = { '²': 'x²', '^': 'xⁿ', '×10^': '×10ⁿ' };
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
  '²': 'Squared',
  '^': 'To the power of',
  '√(': 'Square root',
  '∛(': 'Cube root',
  'sin(': 'Sine',
  'cos(': 'Cosine',
  'tan(': 'Tangent',
  π: 'Pi',
  'sin⁻¹(': 'Inverse sine',
  'cos⁻¹(': 'Inverse cosine',
  'tan⁻¹(': 'Inverse tangent',
  '×10^': 'Times ten to the power of',
};

const hueOf = (row: string[]) => (ROWS.includes(row) ? 'neutral' : 'purple');

interface CalculatorProps {
  /** Stays in view, so that no number has to be remembered. */
  prompt: string;
  /** Opens with the keys for powers, roots and trigonometry showing. */
  scientific?: boolean;
  onUse?: (result: string) => void;
}

export function Calculator({ prompt, scientific = false, onUse }: CalculatorProps) {
  const [open, setOpen] = useState(false);
  const [sum, setSum] = useState('');
  const [hasMoreKeys, setMoreKeys] = useState(scientific);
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
              <Text tone="quiet">{sum.replace(/(?<=[\d)π²])[÷×−+=]/g, ' $& ') || 'Enter a sum'}</Text>
              <Text variant="display">{result || ' '}</Text>
            </Announced>
          </Card>
          <Stack gap="sm">
            {[...(hasMoreKeys ? SCIENTIFIC_ROWS : []), ...ROWS].map((row) => (
              <Row key={row[0]} gap="sm" align="stretch">
                {row.map((key) => (
                  <PadKey
                    key={key}
                    label={NAMES[key] ?? key}
                    face={
                      key === '<'
                        ? { icon: 'backspace-outline' }
                        : (FACES[key] ?? key.replace(/(?<=.)\($/, ''))
                    }
                    hue={'÷×−+='.includes(key) ? 'accent' : hueOf(row)}
                    onPress={() => setSum(afterKey(sum, key))}
                  />
                ))}
              </Row>
            ))}
            <Button
              kind="quiet"
              label={hasMoreKeys ? 'Fewer keys' : 'More keys'}
              onPress={() => setMoreKeys(!hasMoreKeys)}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
