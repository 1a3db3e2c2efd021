import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from './datePicker';

const isInline = Platform.OS === 'ios';

export const deviceDatePicker: DatePicker = { isInline, Component: DeviceDatePicker };

function DeviceDatePicker(props: DatePickerProps): ReactElement {
  // Android opens its dialog again whenever a callback prop changes identity.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    latestProps.current.onChange(lightFormat(date, 'yyyy-MM-dd'));
  }, []);
  const handleDismiss = useCallback(() => latestProps.current.onCancel(), []);

  return (
    <DateTimePicker
      mode="date"
      display={isInline ? 'inline' : 'default'}
      // Noon exists on every local day; midnight does not where daylight saving starts at 00:00.
      value={parseISO(`${props.value}T12:00`)}
      locale={props.language}
      themeVariant={props.colorScheme}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
