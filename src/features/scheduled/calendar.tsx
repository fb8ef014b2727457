import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { chunk, range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getDateTimeFormat } from '../../i18n/intl-formats';
import { CompactTouchable } from '../../ui/compact-touchable';
import { MonthSwitcher } from '../../ui/month-switcher';
import { Text } from '../../ui/text';
import { DISABLED_OPACITY, RADIUS, SIZE } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

type Props = { selectedDay: Date; nowMs: number; onSelect: (day: Date) => void };

const DAYS_PER_WEEK = 7;
/** Every month gets the rows of the longest one, so that changing the month moves no button. */
const WEEK_COUNT = 6;
const MAX_FONT_SCALE = 1.4;

/** Selects today or a later day. */
export function Calendar(props: Props): ReactNode {
  const { selectedDay, nowMs } = props;
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(startOfMonth(selectedDay));
  const days = range(WEEK_COUNT * DAYS_PER_WEEK).map((index) =>
    addDays(startOfWeek(monthStart), index),
  );
  return (
    <View>
      <MonthSwitcher
        monthStartMs={monthStart.getTime()}
        hasPrevious={monthStart.getTime() > nowMs}
        onStep={(monthCount) => setMonthStart(addMonths(monthStart, monthCount))}
      />
      <View aria-hidden style={styles.week}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Text
            key={day.getDay()}
            variant="label"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {getDateTimeFormat({ weekday: 'narrow' }).format(day)}
          </Text>
        ))}
      </View>
      {chunk(days, DAYS_PER_WEEK).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day) => (
            <View key={day.getDay()} style={styles.cell}>
              {isSameMonth(day, monthStart) && <DayButton {...props} day={day} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function DayButton({ day, selectedDay, nowMs, onSelect }: Props & { day: Date }): ReactNode {
  const styles = useStyles();
  const isSelected = isSameDay(day, selectedDay);
  const isPast = day < startOfDay(nowMs);
  return (
    <CompactTouchable
      role="radio"
      aria-checked={isSelected}
      aria-label={getDateTimeFormat({ weekday: 'long', day: 'numeric', month: 'long' }).format(day)}
      disabled={isPast}
      onPress={() => onSelect(day)}
      shapeStyle={[
        styles.day,
        isSameDay(day, nowMs) && styles.today,
        isSelected && styles.selectedDay,
        isPast && styles.pastDay,
      ]}
    >
      <Text color={isSelected ? 'onPrimary' : 'onSurface'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {day.getDate()}
      </Text>
    </CompactTouchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row', paddingHorizontal: 8 },
  weekday: { flex: 1, paddingVertical: 6 },
  cell: { flex: 1, height: SIZE.touchTarget },
  day: { alignSelf: 'center', borderRadius: RADIUS.full, height: 40, width: 40 },
  today: { borderColor: colors.primary, borderWidth: 1 },
  selectedDay: { backgroundColor: colors.primary },
  pastDay: { opacity: DISABLED_OPACITY },
}));
