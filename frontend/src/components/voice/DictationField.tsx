import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useDictation } from '../../hooks/voice/useDictation';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Layout';
import { TextField, type TextFieldProps } from '../kit/TextField';
import { SupportWhileWriting } from '../tutors/SupportNotice';
import { MicrophoneNotice } from './MicrophoneNotice';

interface DictationFieldProps extends Omit<TextFieldProps, 'action' | 'ref'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Stops at the first pause, as suits a search box. */
  onePhrase?: boolean;
  /** Starts listening as soon as it appears. */
  autoListen?: boolean;
  /** A button outside the box, level with its last line. */
  beside?: ReactNode;
  /** A tutor will answer these words. Any other writing gets helplines under its box if it tells of danger. */
  answered?: boolean;
}

/** A text box that can also be spoken into. What was heard stays in the box, to be checked and changed. */
export function DictationField({
  onePhrase,
  autoListen,
  beside,
  answered,
  onChangeText,
  ...field
}: DictationFieldProps) {
  const input = useRef<TextInput>(null);
  const { state, start, stop } = useDictation(
    field.value,
    (text) => onChangeText(text.slice(0, field.maxLength)),
    { onePhrase },
  );

  async function speak() {
    if ((await start()) !== 'done') input.current?.focus();
  }

  const onAppear = useEffectEvent(() => autoListen && speak());
  useEffect(() => void onAppear(), []);

  function type(text: string) {
    stop();
    onChangeText(text);
  }

  const microphone =
    state === 'listening' ? (
      <IconButton label="Stop listening" icon="stop" hue="danger" onPress={stop} />
    ) : (
      <IconButton label="Use the microphone" icon="mic" tone="accent" onPress={() => void speak()} />
    );
  return (
    <Stack gap="sm">
      <Row gap="sm" align="flex-end">
        <Stack grow>
          <TextField
            {...field}
            {...(state === 'listening' && { placeholder: 'Listening…' })}
            ref={input}
            onChangeText={type}
            action={microphone}
          />
        </Stack>
        {beside && <View style={{ marginBottom: 2 }}>{beside}</View>}
      </Row>
      <MicrophoneNotice state={state} />
      {!answered && <SupportWhileWriting text={field.value} />}
    </Stack>
  );
}
