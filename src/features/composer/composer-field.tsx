import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PlainTextInput } from '../../ui/text-field';
import { RADIUS } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

type Props = {
  body: string;
  onChangeBody: (body: string) => void;
  trailing: ReactNode;
};

/** About the number of characters that fit beside the buttons at the default text size. */
const MAX_INLINE_LENGTH = 16;
const MAX_INPUT_HEIGHT = 160;

/** A short body sits beside the buttons. A longer one takes the full width, above them. */
export function ComposerField({ body, onChangeBody, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isExpanded = body.length * fontScale > MAX_INLINE_LENGTH || body.includes('\n');
  return (
    <View style={[styles.field, isExpanded && styles.expandedField]}>
      <PlainTextInput
        multiline
        aria-label={t('composer.placeholder')}
        placeholder={t('composer.placeholder')}
        value={body}
        onChangeText={onChangeBody}
        style={[styles.input, isExpanded ? styles.expandedInput : styles.inlineInput]}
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
    padding: 4,
  },
  expandedField: { flexDirection: 'column' },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingTop: 13 },
  inlineInput: { flex: 1, paddingStart: 14, paddingBottom: 13 },
  expandedInput: { paddingHorizontal: 14 },
  trailing: { alignSelf: 'flex-end', flexDirection: 'row' },
}));
