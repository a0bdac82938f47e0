import { calendarDateOf } from '@wendwell/core';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { IconButton } from '../../common/IconButton/index.js';
import { Tappable } from '../../common/Tappable/index.js';
import { Text } from '../../common/Text/index.js';
import { styles } from './styles.js';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const LARGEST_SCALE = 1.4;

function Day({ day, chosen, disabled, onPress }) {
  const ink = (chosen && colors.onControl) || (disabled && colors.outline) || colors.control;
  return (
    <Tappable
      role="radio"
      aria-label={format(day, 'd MMMM yyyy')}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, styles.day, pressed && styles.pressed, chosen && styles.chosen]}
    >
      <Text variant="strong" color={ink} maxFontSizeMultiplier={LARGEST_SCALE}>
        {day.getDate()}
      </Text>
    </Tappable>
  );
}

export function MonthGrid({ value, latest, onPick }) {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const turnBy = (months) => () => setMonth(startOfMonth(Math.min(addMonths(month, months), parseISO(latest))));

  return (
    <View style={styles.grid}>
      <View style={styles.head}>
        <IconButton variant="bare" icon="chevron-double-left" label="Previous year" onPress={turnBy(-12)} repeats />
        <IconButton variant="bare" icon="chevron-left" label="Previous month" onPress={turnBy(-1)} repeats />
        <Text variant="strong" centred style={styles.month}>
          {format(month, 'MMM yyyy')}
        </Text>
        <IconButton variant="bare" icon="chevron-right" label="Next month" onPress={turnBy(1)} repeats />
        <IconButton variant="bare" icon="chevron-double-right" label="Next year" onPress={turnBy(12)} repeats />
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            centred
            aria-hidden
            maxFontSizeMultiplier={LARGEST_SCALE}
            style={styles.cell}
          >
            {weekday}
          </Text>
        ))}
        {WEEKDAYS.slice(0, getISODay(month) - 1).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
          const date = calendarDateOf(day);
          return (
            <Day key={date} day={day} chosen={date === value} disabled={date > latest} onPress={() => onPick(date)} />
          );
        })}
      </View>
    </View>
  );
}
