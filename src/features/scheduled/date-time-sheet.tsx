import { set as setDateValues } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { formatDateTime } from '../../i18n/format-date';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useCurrentMinuteMs } from '../data/use-current-minute';
import { Calendar } from './calendar';
import { TimeFields } from './time-fields';
import { parseTimeInput, toTimeInput } from './time-input';

type Props = { initialTime: Date; onSelect: (timeMs: number) => void; onDismiss: () => void };

/** Selects a time in the future. The keyboard replaces the calendar, so the fields stay visible. */
export function DateTimeSheet({ initialTime, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t('scheduled.picker.custom');
  const hasRoomForTitle = !useIsLargeText();
  const nowMs = useCurrentMinuteMs();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [day, setDay] = useState(startOfDay(initialTime));
  const [timeInput, setTimeInput] = useState(() => toTimeInput(initialTime));
  const timeOfDay = parseTimeInput(timeInput);
  const timeMs = timeOfDay && setDateValues(day, timeOfDay).getTime();
  const isInFuture = timeMs !== null && timeMs > nowMs;

  return (
    <BottomSheet
      title={hasRoomForTitle ? title : undefined}
      accessibilityLabel={title}
      onDismiss={onDismiss}
    >
      {!isKeyboardVisible && <Calendar selectedDay={day} nowMs={nowMs} onSelect={setDay} />}
      <View style={styles.form}>
        <TimeFields
          input={timeInput}
          onChange={(changes) => setTimeInput((current) => ({ ...current, ...changes }))}
        />
        <Text
          aria-live="polite"
          variant="bodySmall"
          color={isInFuture ? 'onSurfaceVariant' : 'error'}
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.status}
        >
          {isInFuture && formatDateTime(timeMs)}
          {timeMs !== null && !isInFuture && t('scheduled.errors.sendTimeNotInFuture')}
        </Text>
        <Button
          size="large"
          label={t('scheduled.picker.confirm')}
          isDisabled={!isInFuture}
          onPress={() => isInFuture && onSelect(timeMs)}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 8, paddingHorizontal: 24 },
  status: { minHeight: 20 },
});
