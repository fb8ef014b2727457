import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { FONT_FAMILIES, TYPOGRAPHY, type ColorName } from './theme';
import { useTheme } from './use-theme';

type SpanProps = TextProps & { color?: ColorName; weight?: keyof typeof FONT_FAMILIES };

type Props = SpanProps & { variant?: keyof typeof TYPOGRAPHY; isCentered?: boolean };

/** Large type grows less than body text, as on Android 14 and later, so that its words stay whole. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  display: 1.3,
  headline: 1.4,
  titleLarge: 1.55,
  title: 1.8,
};

export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  weight,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

/** A run inside a Text, which inherits every attribute that it does not set. */
export function Span({ color, weight, style, ...textProps }: SpanProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        color && { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
