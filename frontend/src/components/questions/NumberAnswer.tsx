import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { space } from '../../theme/metrics';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { TextField } from '../kit/TextField';
import type { AnswerProps } from './answerProps';
import { PadKey } from './PadKey';

const LONGEST_NUMBER = 30;

/** Some phones' number pads have only digits, so the other signs have keys here. */
const KEYS = [
  {
    label: 'Minus sign',
    face: '−',
    edit: (typed: string) => (/^[-−]/.test(typed) ? typed.slice(1) : `-${typed}`),
  },
  { label: 'Decimal point', face: '.', edit: (typed: string) => `${typed}.` },
  { label: 'Fraction bar', face: '/', edit: (typed: string) => `${typed}/` },
];

export function NumberAnswer({ question: { unit }, response, onChange, marking, onSubmit }: AnswerProps) {
  const input = useRef<TextInput>(null);
  const typed = response[0] ?? '';
  const change = (text: string) => onChange(text ? [text.slice(0, LONGEST_NUMBER)] : []);
  const sign = (
    <Text variant="subheading" style={{ maxWidth: '45%' }}>
      {unit}
    </Text>
  );
  const verdict = marking && (
    <Stack style={{ padding: space.md }}>
      <Icon
        name={marking.right ? 'checkmark-circle' : 'close-circle'}
        size={24}
        tone={marking.right ? 'good' : 'amber'}
      />
    </Stack>
  );

  return (
    <Stack gap="sm">
      <Row gap="sm">
        {unit === '£' && sign}
        <Stack grow>
          <TextField
            ref={input}
            hideLabel
            label={unit ? `Your answer, in ${unit}` : 'Your answer'}
            placeholder="Answer"
            inputMode="decimal"
            autoComplete="off"
            maxLength={LONGEST_NUMBER}
            editable={!marking}
            value={typed}
            onChangeText={change}
            onSubmitEditing={onSubmit}
            action={verdict}
          />
        </Stack>
        {!!unit && unit !== '£' && sign}
      </Row>
      {!marking && (
        <Row gap="sm">
          {KEYS.map(({ edit, ...look }) => (
            <PadKey
              key={look.label}
              {...look}
              onPress={() => {
                change(edit(typed));
                input.current?.focus();
              }}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
