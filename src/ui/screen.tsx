import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppBar, type AppBarProps } from './app-bar';
import { FormScrollView } from './form-scroll-view';
import { RADIUS } from './theme';
import { createThemedStyles } from './use-theme';

type Props = AppBarProps & {
  children: ReactNode;
  /** Replaces the app bar. */
  header?: ReactNode;
  /** False puts `children` directly on the tinted background. */
  hasSurface?: boolean;
  /** False when a tab bar, a composer or a list applies the bottom inset itself. */
  hasBottomInset?: boolean;
  /** Scrolls `children`, and keeps a focused field above the keyboard. */
  isScrollable?: boolean;
};

export function Screen({
  children,
  header,
  hasSurface = true,
  hasBottomInset = true,
  isScrollable = false,
  ...appBarProps
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInsetStyle = hasBottomInset && { paddingBottom: insets.bottom };
  return (
    <View
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right, paddingTop: insets.top },
      ]}
    >
      {header === undefined ? <AppBar {...appBarProps} /> : header}
      <View
        style={[styles.content, hasSurface && styles.surface, !isScrollable && bottomInsetStyle]}
      >
        {isScrollable ? (
          <FormScrollView contentStyle={bottomInsetStyle}>{children}</FormScrollView>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  content: { flex: 1 },
  surface: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
}));
