import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Overlay } from './overlay';
import { Text } from './text';
import { DURATION_MS, RADIUS } from './theme';
import { useToastOffset } from './toast-anchor';
import { createThemedStyles } from './use-theme';

type Props = {
  children: ReactNode;
  onDismiss: () => void;
  title?: string;
  /** Names a sheet that has no `title`. */
  accessibilityLabel?: string;
};

const ENTRY_OFFSET = 240;
const DRAG_SLOP = 12;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: DURATION_MS.medium, easing: Easing.out(Easing.cubic) };

/** Visible while it is mounted. `children` scroll, and have no horizontal padding. */
export function BottomSheet({
  children,
  onDismiss,
  title,
  accessibilityLabel = title,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight) > Math.round(viewportHeight);

  const offset = useSharedValue(ENTRY_OFFSET);
  useToastOffset(sheetHeight);
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const headerGesture = useDismissGesture({ offset, onDismiss, isEnabled: true });
  const contentGesture = useDismissGesture({ offset, onDismiss, isEnabled: !isScrollable });

  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <Animated.View
        role="dialog"
        aria-label={accessibilityLabel}
        onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
        style={[styles.sheet, slideStyle]}
      >
        <GestureDetector gesture={headerGesture}>
          <View>
            <View style={styles.handle} />
            {title !== undefined && (
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        >
          <GestureDetector gesture={contentGesture}>
            <View style={{ paddingBottom: insets.bottom + 12 }}>{children}</View>
          </GestureDetector>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

type DismissGestureOptions = {
  offset: SharedValue<number>;
  onDismiss: () => void;
  isEnabled: boolean;
};

function useDismissGesture({ offset, onDismiss, isEnabled }: DismissGestureOptions): PanGesture {
  return usePanGesture({
    activeOffsetY: DRAG_SLOP,
    enabled: isEnabled,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      // Also after onDismiss, which may ask for confirmation and keep the sheet mounted.
      offset.set(withTiming(0, { duration: DURATION_MS.medium }));
    },
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: 24 },
  sheet: {
    backgroundColor: colors.surfaceElevated,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    flexShrink: 1,
    maxWidth: 640,
    overflow: 'hidden',
    width: '100%',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.outlineVariant,
    borderRadius: 2,
    height: 4,
    marginVertical: 12,
    width: 32,
  },
  title: { paddingBottom: 12, paddingHorizontal: 24, paddingTop: 4 },
}));
