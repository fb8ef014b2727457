import type { ViewStyle } from 'react-native';

import { RADIUS } from '../../ui/theme';
import type { ThreadMessage } from './use-thread-messages';

/** Tightens the corners, on the author's side, that touch another bubble of the run. */
export function getCornerStyle(
  isOutgoing: boolean,
  { isFirstOfRun, isLastOfRun }: Pick<ThreadMessage['layout'], 'isFirstOfRun' | 'isLastOfRun'>,
): ViewStyle {
  const topRadius = isFirstOfRun ? RADIUS.bubble : RADIUS.groupedCorner;
  const bottomRadius = isLastOfRun ? RADIUS.bubble : RADIUS.groupedCorner;
  return isOutgoing
    ? { borderTopEndRadius: topRadius, borderBottomEndRadius: bottomRadius }
    : { borderTopStartRadius: topRadius, borderBottomStartRadius: bottomRadius };
}
