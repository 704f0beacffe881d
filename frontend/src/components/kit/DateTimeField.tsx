import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { atLocalTime, localDateOf, localTimeOf } from '@stepwell/domain/core/dates';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { useState } from 'react';
import { Platform } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import type { DateTimeFieldProps } from './dateTimeProps';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The phone's own picker: a dialog on Android, and in place on iOS. */
export function DateTimeField({ mode, value, onChange, earliest, ...words }: DateTimeFieldProps) {
  const { colours, dark } = useTheme();
  const [picking, setPicking] = useState(false);
  const isDate = mode === 'date';
  const shown = value && (isDate ? dateInWords(value, 'withYear') : value);

  const choose = (picked: Date) => onChange(isDate ? localDateOf(picked) : localTimeOf(picked));

  function pickerProps() {
    const today = localDateOf(new Date());
    return {
      mode,
      value: isDate ? atLocalTime(value ?? earliest ?? today) : atLocalTime(today, value ?? undefined),
      minimumDate: earliest ? atLocalTime(earliest, '00:00') : undefined,
      onValueChange: (_: unknown, picked: Date) => choose(picked),
    };
  }

  function open() {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...pickerProps(), is24Hour: true });
    // The wheels always show the field's value, so saving without pressing Done loses nothing.
    choose(pickerProps().value);
    setPicking(true);
  }

  return (
    <Field {...words}>
      <Touchable
        label={`${words.label}: ${shown ?? 'not set'}`}
        onPress={open}
        style={{
          padding: space.lg - 2,
          borderRadius: radius.lg,
          borderWidth: 1,
          borderColor: colours.edge,
          backgroundColor: colours.card,
        }}
      >
        <Row justify="space-between">
          <Text tone={shown ? 'text' : 'quiet'}>{shown ?? `Choose a ${mode}`}</Text>
          <Icon name={isDate ? 'calendar-outline' : 'time-outline'} tone="quiet" />
        </Row>
      </Touchable>
      {picking && value !== null && (
        <>
          <DateTimePicker
            {...pickerProps()}
            display="spinner"
            locale="en-GB"
            themeVariant={dark ? 'dark' : 'light'}
          />
          <Button kind="secondary" label="Done" onPress={() => setPicking(false)} />
        </>
      )}
    </Field>
  );
}
