import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { formatDate, type CalendarDate } from '@/core/dates';
import { dateText } from '@/i18n/common';
import { IconButton } from '../Button';
import { Inline } from '../layout';
import { Text } from '../Text';
import { radii, sizes, space, textGrowth, useColors } from '../theme';
import { Touchable } from '../Touchable';

interface Props {
  value: CalendarDate | null;
  min?: CalendarDate;
  onChange(date: CalendarDate): void;
}

const calendarTheme = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export function MonthGrid({ value, min, onChange }: Props): ReactElement {
  const [month, setMonth] = useState(() => moment(value ?? min).startOf('month'));
  const move = (months: number) => (): void => setMonth(month.clone().add(months, 'months'));
  const first = month.format('YYYY-MM-DD');
  return (
    <View style={styles.month}>
      <Inline gap="none">
        <IconButton icon="chevron-double-left" label={dateText.previousYear} onPress={move(-12)} />
        <IconButton icon="chevron-left" label={dateText.previousMonth} onPress={move(-1)} />
        <Text
          variant="strong"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={textGrowth.control}
          grow
        >
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton icon="chevron-right" label={dateText.nextMonth} onPress={move(1)} />
        <IconButton icon="chevron-double-right" label={dateText.nextYear} onPress={move(12)} />
      </Inline>
      <Calendar
        key={first}
        current={first}
        firstDay={1}
        hideExtraDays
        theme={calendarTheme}
        style={styles.grid}
        customHeader={Weekdays}
        minDate={min}
        markedDates={value ? { [value]: { selected: true } } : undefined}
        onDayPress={({ dateString }) => onChange(dateString)}
        dayComponent={Day}
      />
    </View>
  );
}

function Weekdays(): ReactElement {
  return (
    <Inline gap="none" aria-hidden style={styles.weekdays}>
      {[1, 2, 3, 4, 5, 6, 0].map((day) => (
        <Text
          key={day}
          variant="badge"
          color="quiet"
          align="center"
          maxFontSizeMultiplier={textGrowth.control}
          grow
        >
          {moment.weekdaysShort(day)}
        </Text>
      ))}
    </Inline>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?(date?: DateData): void;
}

/** The library's own day is too small for a thumb. */
function Day({ date, state, marking, onPress }: DayProps): ReactElement | null {
  const colors = useColors();
  if (!date) return null;
  const selected = marking?.selected === true;
  return (
    <Touchable
      label={formatDate(date.dateString)}
      accessibilityState={{ selected }}
      aria-pressed={selected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        state === 'today' && { borderColor: colors.accent },
        selected && { backgroundColor: colors.accent },
      ]}
    >
      <Text
        variant={selected ? 'strong' : 'body'}
        color={selected ? 'onFill' : 'ink'}
        maxFontSizeMultiplier={textGrowth.control}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

const WEEKDAYS_HEIGHT = 28;

const styles = StyleSheet.create({
  // Seven days of a full target each need part of a small phone's gutters.
  month: { marginHorizontal: -space.sm },
  // Room for six weeks, so the arrows stay under the thumb from month to month.
  grid: { paddingLeft: 0, paddingRight: 0, minHeight: WEEKDAYS_HEIGHT + sizes.target * 6 },
  weekdays: { height: WEEKDAYS_HEIGHT },
  day: {
    width: '100%',
    maxWidth: sizes.thumbnail,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
