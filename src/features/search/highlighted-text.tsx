import type { ReactNode } from 'react';

import type { TextSegment } from '../../domain/search/highlight-terms';
import { Span } from '../../ui/text';
import { useTheme } from '../../ui/use-theme';

/** Use it inside a Text. */
export function HighlightedText({ segments }: { segments: TextSegment[] }): ReactNode {
  const { colors } = useTheme();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Span
        key={index}
        color="onWarningContainer"
        weight="semibold"
        style={{ backgroundColor: colors.warningContainer }}
      >
        {text}
      </Span>
    ) : (
      text
    ),
  );
}
