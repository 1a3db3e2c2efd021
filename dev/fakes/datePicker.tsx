import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DatePicker, DatePickerProps } from '../../services/datePicker/datePicker';

const PALETTES = {
  light: { text: '#111827', muted: '#5F6776', selected: '#1E2B6B', onSelected: '#FFFFFF' },
  dark: { text: '#F3F4F6', muted: '#A3ABC6', selected: '#B4C0FF', onSelected: '#0B1026' },
};
const WEEK_FROM_SUNDAY = eachDayOfInterval({
  start: new Date(2026, 2, 1),
  end: new Date(2026, 2, 7),
});

export const fakeDatePicker: DatePicker = { isInline: true, Component: CalendarGrid };

/** Each day is a button whose label is its `YYYY-MM-DD` date. */
function CalendarGrid({ value, language, colorScheme, onChange }: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const palette = PALETTES[colorScheme];

  const renderMonthButton = (label: string, symbol: string, step: number): ReactElement => (
    <Pressable
      role="button"
      aria-label={label}
      style={styles.cell}
      onPress={() => setMonth(addMonths(month, step))}
    >
      <Text style={[styles.arrow, { color: palette.selected }]}>{symbol}</Text>
    </Pressable>
  );

  return (
    <View style={styles.grid}>
      {renderMonthButton('Previous month', '‹', -1)}
      <Text style={[styles.title, { color: palette.text }]}>
        {month.toLocaleDateString(language, { year: 'numeric', month: 'long' })}
      </Text>
      {renderMonthButton('Next month', '›', 1)}
      {WEEK_FROM_SUNDAY.map((day) => (
        <View key={day.getDay()} style={styles.cell}>
          <Text style={{ color: palette.muted }}>
            {day.toLocaleDateString(language, { weekday: 'narrow' })}
          </Text>
        </View>
      ))}
      <View style={{ width: `${month.getDay() * CELL_WIDTH_PERCENT}%` }} />
      {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
        const date = lightFormat(day, 'yyyy-MM-dd');
        const isSelected = date === value;
        return (
          <Pressable
            key={date}
            role="button"
            aria-label={date}
            style={styles.cell}
            onPress={() => onChange(date)}
          >
            <View style={[styles.day, isSelected && { backgroundColor: palette.selected }]}>
              <Text
                style={[styles.dayText, { color: isSelected ? palette.onSelected : palette.text }]}
              >
                {day.getDate()}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const CELL_WIDTH_PERCENT = 14.28;

const styles = StyleSheet.create({
  // Seven days of 44 need more than a 320-wide sheet leaves between its gutters.
  grid: { marginHorizontal: -11, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: {
    width: `${5 * CELL_WIDTH_PERCENT}%`,
    textAlign: 'center',
    fontSize: 16,
    fontWeight: '600',
  },
  arrow: { fontSize: 26 },
  cell: {
    width: `${CELL_WIDTH_PERCENT}%`,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
  dayText: { fontSize: 15 },
});
