import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { DURATION_MS, RADIUS, type Tone } from '../../ui/theme';
import { useDirection } from '../../ui/use-direction';
import { createThemedStyles, useTheme } from '../../ui/use-theme';
import type { ThreadCommand } from '../thread-actions/thread-commands';

type SwipeCommand = ThreadCommand & { tone: Tone };

type Edge = 'start' | 'end';

type Props = {
  children: ReactNode;
  /** The command that a swipe reveals at each edge. */
  commands: Record<Edge, SwipeCommand>;
  isEnabled: boolean;
};

const ACTIVATION_DISTANCE = 20;
const MAX_VERTICAL_DISTANCE = 12;
const COMMIT_DISTANCE = 112;
/** How long a swiped row stays off the screen. It returns if its command has not removed it. */
const RETURN_DELAY_MS = 400;
const SLIDE_TIMING = { duration: DURATION_MS.short };

export function SwipeableRow({ children, commands, isEnabled }: Props): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const startSign = useDirection() === 'rtl' ? -1 : 1;
  const offset = useSharedValue(0);
  const [revealedEdge, setRevealedEdge] = useState<Edge | null>(null);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function runCommand(edge: Edge): void {
    commands[edge].onPress();
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      if (Math.sign(translationX) !== Math.sign(offset.get())) {
        scheduleOnRN(setRevealedEdge, getEdge(translationX * startSign));
      }
      if (isCommitted(translationX) !== isCommitted(offset.get())) {
        scheduleOnRN(playHaptic, 'threshold');
      }
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      const slideBack = withTiming(0, SLIDE_TIMING, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(setRevealedEdge, null);
        }
      });
      if (canceled || !isCommitted(translationX)) {
        offset.set(slideBack);
        return;
      }
      const slideOut = withTiming(Math.sign(translationX) * width, SLIDE_TIMING);
      offset.set(withSequence(slideOut, withDelay(RETURN_DELAY_MS, slideBack)));
      scheduleOnRN(runCommand, getEdge(translationX * startSign));
    },
  });

  return (
    <View style={styles.container}>
      {revealedEdge !== null && <Backdrop command={commands[revealedEdge]} edge={revealedEdge} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.content, slideStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

function Backdrop({ command, edge }: { command: SwipeCommand; edge: Edge }): ReactNode {
  const styles = useStyles();
  const { container, content } = useTheme().tones[command.tone];
  const flexDirection = edge === 'start' ? 'row' : 'row-reverse';
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { backgroundColor: container, flexDirection },
      ]}
    >
      <Icon source={command.icon} tint={content} />
      <Text variant="bodySmall" weight="semibold" style={{ color: content }}>
        {command.label}
      </Text>
    </View>
  );
}

/** `distance` is positive in the reading direction. */
function getEdge(distance: number): Edge {
  'worklet';
  return distance > 0 ? 'start' : 'end';
}

function isCommitted(distance: number): boolean {
  'worklet';
  return Math.abs(distance) >= COMMIT_DISTANCE;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden' },
  content: { backgroundColor: colors.surface, borderRadius: RADIUS.card },
  backdrop: { alignItems: 'center', gap: 8, paddingHorizontal: 20 },
}));
