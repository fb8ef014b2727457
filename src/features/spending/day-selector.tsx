import { clamp, range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { formatNumber } from '../../i18n/format-number';
import { Text } from '../../ui/text';
import { useDirection } from '../../ui/use-direction';

type Props = {
  /** The chart. */
  children: ReactNode;
  dayCount: number;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
};

const LABELLED_DAYS = [1, 8, 16, 24];
const DRAG_SLOP = 8;

/** Labels the daily chart's axis. A tap or a drag selects a day; a second tap clears it. */
export function DaySelector({ children, dayCount, selectedIndex, onSelect }: Props): ReactNode {
  const direction = useDirection();
  const [width, setWidth] = useState(1);

  function getIndexAt(offset: number): number {
    const fraction = direction === 'rtl' ? 1 - offset / width : offset / width;
    return clamp(Math.floor(fraction * dayCount), 0, dayCount - 1);
  }

  function selectDayAt(offset: number): void {
    onSelect(getIndexAt(offset));
  }

  function toggleDayAt(offset: number): void {
    const index = getIndexAt(offset);
    onSelect(index === selectedIndex ? null : index);
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    failOffsetY: [-DRAG_SLOP, DRAG_SLOP],
    onUpdate: ({ x }) => {
      'worklet';
      scheduleOnRN(selectDayAt, x);
    },
  });
  const tapGesture = useTapGesture({
    maxDistance: DRAG_SLOP,
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(toggleDayAt, x);
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {children}
        <View style={styles.axis}>
          {range(1, dayCount + 1).map((day) => (
            <View key={day} style={styles.day}>
              {[...LABELLED_DAYS, dayCount].includes(day) && (
                <Text
                  variant="label"
                  color="onSurfaceVariant"
                  isCentered
                  maxFontSizeMultiplier={1.3}
                  style={styles.label}
                >
                  {formatNumber(day)}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', height: 24 },
  day: { alignItems: 'center', flex: 1, justifyContent: 'flex-end' },
  label: { minWidth: 28 },
});
