import { omit } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { atom, useSetAtom } from 'jotai';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = {
  children: ReactNode;
  /** True when `children` apply the bottom inset themselves. */
  hasBottomInset?: boolean;
  style?: StyleProp<ViewStyle>;
};

const offsetsByAnchorIdAtom = atom<Record<string, number>>({});

export const toastOffsetAtom = atom((get) =>
  Math.max(0, ...Object.values(get(offsetsByAnchorIdAtom))),
);

/** Keeps toasts at least `offset` above the bottom of the window while the caller is mounted. */
export function useToastOffset(offset: number): void {
  const anchorId = useId();
  const setOffsets = useSetAtom(offsetsByAnchorIdAtom);
  useEffect(() => {
    setOffsets((offsets) => ({ ...offsets, [anchorId]: offset }));
    return () => setOffsets((offsets) => omit(offsets, [anchorId]));
  }, [anchorId, offset, setOffsets]);
}

/** Wraps the controls at the bottom of a screen. Toasts stay above them while it has the focus. */
export function ToastAnchor({ children, hasBottomInset = false, style }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const offset = hasBottomInset ? height : height + insets.bottom;
  useToastOffset(useIsFocused() ? offset : 0);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={style}>
      {children}
    </View>
  );
}
