import { useMemo, useState } from 'react';

import type { ScrollProps } from '../thread-list/thread-list';

/** Returns the props that make a list mount at the offset that it last had under `listKey`. */
export function useSavedScrollOffset(listKey: string): ScrollProps {
  const [offsets] = useState(() => new Map<string, number>());
  return useMemo(
    () => ({
      initialScrollOffset: offsets.get(listKey),
      onScroll: ({ nativeEvent }) => offsets.set(listKey, nativeEvent.contentOffset.y),
    }),
    [listKey, offsets],
  );
}
