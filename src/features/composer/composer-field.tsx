import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlainTextInput } from '../../ui/text-field';
import { RADIUS, SIZE } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles } from '../../ui/use-theme';

type Props = {
  body: string;
  onChangeBody: (body: string) => void;
  leading: ReactNode;
  trailing: ReactNode;
};

const MAX_INPUT_HEIGHT = 160;
const PADDING = 4;

/** The buttons move below the input once the text needs their width, until the text is cleared. */
export function ComposerField({ body, onChangeBody, leading, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasTwoRows, setHasTwoRows] = useState(false);
  const isExpanded = useIsLargeText() || (hasTwoRows && body !== '');
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setHasTwoRows(nativeEvent.layout.height > 2 * SIZE.touchTarget)
      }
      style={[styles.field, isExpanded && styles.expandedField]}
    >
      <View style={styles.leading}>{leading}</View>
      <PlainTextInput
        multiline
        aria-label={t('composer.placeholder')}
        placeholder={t('composer.placeholder')}
        value={body}
        onChangeText={onChangeBody}
        style={[styles.input, isExpanded && styles.expandedInput]}
      />
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    backgroundColor: colors.surfaceContainer,
    borderRadius: RADIUS.sheet,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: PADDING,
    paddingStart: PADDING + SIZE.touchTarget,
  },
  expandedField: { paddingStart: 18 },
  leading: { bottom: PADDING, position: 'absolute', start: PADDING },
  input: {
    flexGrow: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    maxWidth: '100%',
    paddingEnd: 4,
    paddingVertical: 13,
  },
  expandedInput: { paddingEnd: 14, width: '100%' },
  trailing: { alignSelf: 'flex-end', flexDirection: 'row' },
}));
