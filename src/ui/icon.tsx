import { memoize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SIZE, type ColorName } from './theme';
import { useDirection } from './use-direction';
import { useTheme } from './use-theme';

/** The default export of an `@iconify-icons/material-symbols/*` module. */
export type IconSource = { body: string };

type Props = {
  source: IconSource;
  size?: number;
  color?: ColorName;
  /** A colour value, such as a tone's `content`. It overrides `color`. */
  tint?: string;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
};

const PATH_DATA_PATTERN = / d="([^"]+)"/g;

const listPaths = memoize((source: IconSource) =>
  Array.from(source.body.matchAll(PATH_DATA_PATTERN), (match) => match[1]),
);

export function Icon({
  source,
  size = SIZE.icon,
  color = 'onSurface',
  tint,
  isDirectional = false,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && isDirectional;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      {listPaths(source).map((path) => (
        <Path
          key={path}
          d={path}
          fill={tint ?? colors[color]}
          transform={isMirrored ? 'matrix(-1 0 0 1 24 0)' : undefined}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none', position: 'relative' },
});
