import type { ShownOf } from '@stepwell/domain/questions/shown';
import { LONGEST_CORRECTION } from '@stepwell/domain/questions/types/correct';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Layout';
import { TextField } from '../../kit/TextField';
import type { AnswerProps } from '../answerProps';
import { VerdictIcon, verdictIf } from '../verdicts';

/** The box starts with the faulty sentence. The keyboard's own corrections are off, as they would do the work. */
export function CorrectAnswer({
  question: { text },
  response: [typed = text],
  onChange,
  marking,
}: AnswerProps<ShownOf<'correct'>>) {
  const lettersPerLine = useTheme().cramped ? 12 : 32;
  return (
    <Stack gap="sm">
      <TextField
        hideLabel
        label="Your answer"
        lines={Math.ceil(text.length / lettersPerLine) + 1}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        maxLength={LONGEST_CORRECTION}
        editable={!marking}
        value={typed}
        onChangeText={(changed) => onChange([changed])}
        action={
          marking && (
            <Stack style={{ padding: space.md }}>
              <VerdictIcon verdict={verdictIf(marking.right)} />
            </Stack>
          )
        }
      />
      {!marking && typed !== text && (
        <Button kind="quiet" icon="refresh" label="Undo my changes" onPress={() => onChange([])} />
      )}
    </Stack>
  );
}
