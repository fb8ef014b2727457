import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlainTextInput } from '../../ui/text-field';
import { RADIUS } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

type Props = {
  body: string;
  onChangeBody: (body: string) => void;
  trailing: ReactNode;
};

const MAX_INPUT_HEIGHT = 160;

/** `trailing` wraps below the input once the text needs its width. */
export function ComposerField({ body, onChangeBody, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <PlainTextInput
        multiline
        aria-label={t('composer.placeholder')}
        placeholder={t('composer.placeholder')}
        value={body}
        onChangeText={onChangeBody}
        style={styles.input}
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
    padding: 4,
  },
  input: {
    flexGrow: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    maxWidth: '100%',
    paddingEnd: 4,
    paddingStart: 14,
    paddingVertical: 13,
  },
  trailing: { alignSelf: 'flex-end', flexDirection: 'row' },
}));
