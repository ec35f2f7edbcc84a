import {
  FIRST_DAY,
  LAST_DAY,
  addDays,
  addMonths,
  dayOfMonth,
  daysBetween,
  firstDayOf,
  periodOf,
} from '@sullam/ledger';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '../i18n';
import { useToday } from '../session/today';
import { TOUCH, radius, themed } from '../theme';
import { Button } from './Button';
import { PickerBox } from './Field';
import { Columns } from './layout';
import { Pill } from './Pills';
import { Sheet } from './Sheet';
import { useSheet } from './sheets';
import { Stepper } from './Stepper';
import { Tap } from './Tap';
import { Text } from './Text';

// Any Saturday and any Monday: the day that each language's week starts on.
const WEEK_START = { ar: '1969-12-27', en: '1969-12-29' };

// Drawn here because ready-made calendars show Latin digits whatever the reader has chosen.
function CalendarSheet({
  label,
  value,
  min = FIRST_DAY,
  max = LAST_DAY,
  noneTitle,
  onChange,
  onClose,
}) {
  const styles = useStyles();
  const f = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(periodOf(value ?? today));
  const first = addDays(
    firstDayOf(month),
    -(daysBetween(WEEK_START[f.language], firstDayOf(month)) % 7),
  );
  const days = range(42).map((offset) => addDays(first, offset));
  const stepper = (months) => ({
    atStart: month <= periodOf(min),
    atEnd: month >= periodOf(max),
    onStep: (step) =>
      setMonth([periodOf(min), addMonths(month, step * months), periodOf(max)].sort()[1]),
  });
  const choose = (day) => {
    onClose();
    onChange(day);
  };

  return (
    <Sheet title={label} onClose={onClose}>
      <Columns least={170} gap="none">
        <Stepper title={f.monthName(month)} {...stepper(1)} />
        <Stepper title={f.digits(month.slice(0, 4))} {...stepper(12)} />
      </Columns>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text
            key={day}
            variant="small"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {f.date(day, 'EEE')}
          </Text>
        ))}
        {days.map((day) =>
          periodOf(day) === month ? (
            <Tap
              key={day}
              label={f.date(day, 'd MMMM y')}
              disabled={day < min || day > max}
              onPress={() => choose(day)}
              style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
            >
              <Text variant="strong" align="center" tone={day === value ? 'onPrimary' : 'text'}>
                {f.digits(dayOfMonth(day))}
              </Text>
            </Tap>
          ) : (
            <View key={day} style={styles.day} />
          ),
        )}
      </View>
      {noneTitle && <Button look="outline" title={noneTitle} onPress={() => choose(null)} />}
    </Sheet>
  );
}

/** Picks a day between `min` and `max`. With `noneTitle` it may be left empty. */
export function DayField({ error, hint, asPill, ...props }) {
  const f = useFormat();
  const today = useToday();
  const [sheet, show] = useSheet();
  const { label, value, noneTitle } = props;
  const text = value && (value === today ? f.t('common.today') : f.day(value));
  const opener = { icon: 'calendar-outline', onPress: () => show(CalendarSheet, props) };
  return (
    <>
      {asPill && !error ? (
        <Pill {...opener} label={`${label}: ${text}`} title={text} />
      ) : (
        <PickerBox
          {...opener}
          label={label}
          error={error}
          hint={hint}
          text={text}
          placeholder={noneTitle}
        />
      )}
      {sheet}
    </>
  );
}

const useStyles = themed((colors) => ({
  // On a small phone it runs into the sheet's padding, so that each day is still 44 points.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * TOUCH + 2,
  },
  weekday: { width: '14.28%' },
  day: { width: '14.28%', minHeight: TOUCH, borderRadius: radius.md },
  today: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.primary },
}));
