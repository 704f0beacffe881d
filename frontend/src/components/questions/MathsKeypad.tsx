import { chunked } from '@stepwell/domain/core/lists';
import { Row, Stack } from '../kit/Layout';
import { PadKey } from './PadKey';

const NAMES: Record<string, string> = {
  '−': 'Minus sign',
  '+': 'Plus sign',
  '×': 'Times sign',
  '.': 'Decimal point',
  '/': 'Fraction bar',
  ':': 'Colon',
  '(': 'Left bracket',
  ')': 'Right bracket',
  '²': 'Squared',
  '^': 'To the power of',
  '√': 'Square root',
  π: 'Pi',
  '<': 'Less than',
  '>': 'Greater than',
  '≤': 'Less than or equal to',
  '≥': 'Greater than or equal to',
  ' ': 'Space, for a mixed number',
};
const FACES: Record<string, string> = { '²': 'n²', '^': 'power', ' ': 'space' };

/** This many signs fit beside the digits. Any others have rows above them. */
const BESIDE = 4;
const ACROSS = 5;

/** Letters have their own colour, so that x is not taken for ×. */
function hueOf(text: string) {
  if (/\d/.test(text)) return 'neutral';
  return /^[a-z]$/.test(text) ? 'teal' : 'accent';
}

interface MathsKeypadProps {
  /** What each key other than a digit types, the most used first. */
  signs: string[];
  onKey: (text: string) => void;
  onDelete: () => void;
}

/** Takes the place of the phone's keyboard, which lacks the signs and would cover the question. */
export function MathsKeypad({ signs, onKey, onDelete }: MathsKeypadProps) {
  const keyFor = (text: string | undefined) =>
    text !== undefined && (
      <PadKey
        key={text}
        label={NAMES[text] ?? text.trim()}
        face={FACES[text] ?? text.trim()}
        hue={hueOf(text)}
        onPress={() => onKey(text)}
      />
    );
  const [first, second, third, fourth] = signs;
  const remove = (
    <PadKey key="delete" label="Backspace" face={{ icon: 'backspace-outline' }} onPress={onDelete} />
  );
  const rows = [
    { digits: '789', side: [keyFor(fourth), remove] },
    { digits: '456', side: [keyFor(second), keyFor(third)] },
    { digits: '123', side: [keyFor('0'), keyFor(first)] },
  ];
  const above = signs.slice(BESIDE);
  return (
    <Stack gap="xs" role="group" aria-label="Maths keypad">
      {chunked(above, Math.ceil(above.length / Math.ceil(above.length / ACROSS))).map((row) => (
        <Row key={row.join()} gap="xs" align="stretch">
          {row.map(keyFor)}
        </Row>
      ))}
      {rows.map(({ digits, side }) => (
        <Row key={digits} gap="xs" align="stretch">
          <Row gap="xs" align="stretch" style={{ flex: 3 }}>
            {[...digits].map(keyFor)}
          </Row>
          <Row gap="xs" align="stretch" style={{ flex: 2 }}>
            {side}
          </Row>
        </Row>
      ))}
    </Stack>
  );
}
