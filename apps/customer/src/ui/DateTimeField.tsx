import { formatDateTime } from '@hantar/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { space, useTheme } from '../theme/index.ts';
import type { DateTimeFieldProps } from './date-time-field-props.ts';
import { FieldFrame } from './FieldFrame.tsx';
import { Icon } from './Icon.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export function DateTimeField({
  value,
  onChange,
  min,
  max,
  ...text
}: DateTimeFieldProps): ReactElement {
  const { dark } = useTheme();
  const [wheelShown, setWheelShown] = useState(false);
  const shown = value === null ? 'Choose a date and time' : formatDateTime(value);
  const picker = {
    value: new Date(value ?? min),
    minimumDate: new Date(min),
    maximumDate: new Date(max),
    timeZoneName: 'Asia/Singapore',
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  // Android has no combined picker, so it asks for the date and then the time.
  function openDialogs(): void {
    DateTimePickerAndroid.open({
      ...picker,
      mode: 'date',
      onValueChange: (_event, day) =>
        DateTimePickerAndroid.open({ ...picker, mode: 'time', value: day }),
    });
  }

  function toggleWheel(): void {
    // The wheel reports only changes, so the time that it opens on counts as chosen.
    if (value === null) onChange(min);
    setWheelShown(!wheelShown);
  }

  return (
    <Stack gap="none">
      <FieldFrame {...text} focused={wheelShown}>
        <Touchable
          aria-label={`${text.label}, ${shown}`}
          onPress={Platform.OS === 'android' ? openDialogs : toggleWheel}
          style={styles.button}
        >
          <Text variant="input" tone={value === null ? 'secondary' : 'neutral'}>
            {shown}
          </Text>
          <Icon icon={CalendarClock} />
        </Touchable>
      </FieldFrame>
      {wheelShown && (
        <DateTimePicker
          {...picker}
          mode="datetime"
          display="spinner"
          themeVariant={dark ? 'dark' : 'light'}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.md,
  },
});
