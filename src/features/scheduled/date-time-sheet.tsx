import { set as setDateValues } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation, TimePicker } from 'react-native-paper-dates';

import { formatDate, formatTime } from '../../i18n/format-date';
import { getHourCycle } from '../../i18n/i18n';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { useCurrentMinuteMs } from '../data/use-current-minute';

type Props = { initialTime: Date; onSelect: (timeMs: number) => void; onDismiss: () => void };

/** Selects a time in the future. */
export function DateTimeSheet({ initialTime, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = usePickerLocale();
  const hourCycle = getHourCycle();
  const nowMs = useCurrentMinuteMs();
  const [panel, setPanel] = useState<'date' | 'time'>('date');
  const [day, setDay] = useState(initialTime);
  const [timeOfDay, setTimeOfDay] = useState({
    hours: initialTime.getHours(),
    minutes: initialTime.getMinutes(),
  });
  const [focusedUnit, setFocusedUnit] = useState<'hours' | 'minutes'>('hours');
  const timeMs = setDateValues(startOfDay(day), timeOfDay).getTime();
  const isInFuture = timeMs > nowMs;

  return (
    <BottomSheet title={t('scheduled.picker.custom')} onDismiss={onDismiss}>
      <View style={styles.section}>
        <SegmentedControl
          accessibilityLabel={t('scheduled.picker.custom')}
          options={[
            { value: 'date', label: formatDate(timeMs, nowMs) },
            { value: 'time', label: formatTime(timeMs) },
          ]}
          value={panel}
          onChange={setPanel}
        />
      </View>
      <View style={styles.panel}>
        {panel === 'date' ? (
          <Calendar
            locale={locale}
            mode="single"
            date={day}
            validRange={{ startDate: startOfDay(nowMs) }}
            onChange={({ date }) => {
              setDay(date ?? day);
              setPanel('time');
            }}
          />
        ) : (
          // Hours precede minutes, and the dial runs clockwise, in every language.
          <View style={{ direction: 'ltr' }}>
            <TimePicker
              {...timeOfDay}
              locale={locale}
              use24HourClock={hourCycle && hourCycle === 'h23'}
              inputType="picker"
              focused={focusedUnit}
              onFocusInput={setFocusedUnit}
              onChange={({ hours, minutes, focused }) => {
                // The picker reports midnight as hour 24.
                setTimeOfDay({ hours: hours % 24, minutes });
                setFocusedUnit(focused ?? focusedUnit);
              }}
            />
          </View>
        )}
      </View>
      <View style={styles.section}>
        <Text aria-live="polite" variant="bodySmall" color="error" isCentered style={styles.error}>
          {!isInFuture && t('scheduled.errors.sendTimeNotInFuture')}
        </Text>
        <Button
          size="large"
          label={t('scheduled.picker.confirm')}
          isDisabled={!isInFuture}
          onPress={() => onSelect(timeMs)}
        />
      </View>
    </BottomSheet>
  );
}

/** Registers the picker's labels in the current language, and returns the locale that selects them. */
function usePickerLocale(): string {
  const { t, i18n } = useTranslation();
  registerTranslation(i18n.language, {
    ...en,
    previous: t('scheduled.picker.previousMonth'),
    next: t('scheduled.picker.nextMonth'),
  });
  return i18n.language;
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingHorizontal: 24 },
  panel: { height: 432, justifyContent: 'center', paddingHorizontal: 12 },
  error: { minHeight: 20 },
});
