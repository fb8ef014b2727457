import { memoize } from 'es-toolkit';
import { useState } from 'react';

import type { ScrollProps } from '../thread-list/thread-list';

/** Returns the props that make a list mount where it was when it last unmounted under `listKey`. */
export function useSavedScrollPosition(listKey: string): ScrollProps {
  // The memoized function holds one props object per `listKey` while the screen is mounted.
  const [getScrollProps] = useState(() => memoize((_listKey: string) => createScrollProps()));
  return getScrollProps(listKey);
}

/** Saves a row index, because a pixel offset depends on the heights of unmeasured rows. */
function createScrollProps(): ScrollProps {
  let headerHeight = 0;
  const scrollProps: ScrollProps = {
    onMetricsChange: ({ headerSize }) => {
      headerHeight = headerSize;
    },
    ref: (list) => {
      if (list === null) {
        return undefined;
      }
      return function savePosition(): void {
        const { positionAtIndex, scroll, start: index } = list.getState();
        const viewOffset = headerHeight + positionAtIndex(index) - scroll;
        scrollProps.initialScrollIndex = scroll > 0 ? { index, viewOffset } : undefined;
      };
    },
  };
  return scrollProps;
}
