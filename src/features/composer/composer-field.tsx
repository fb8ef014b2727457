import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlainTextInput } from '../../ui/text-field';
import { RADIUS } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

type Props = {
  body: string;
  onChangeBody: (body: string) => void;
  leading: ReactNode;
  trailing: ReactNode;
};

const MAX_INPUT_HEIGHT = 160;

/** `trailing` wraps below the input once the text needs its width. */
export function ComposerField({ body, onChangeBody, leading, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {leading}
      <View style={styles.content}>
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
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    alignItems: 'flex-end',
    backgroundColor: colors.surfaceContainer,
    borderRadius: RADIUS.sheet,
    flex: 1,
    flexDirection: 'row',
    padding: 4,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  input: {
    flexGrow: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    maxWidth: '100%',
    paddingEnd: 4,
    paddingVertical: 13,
  },
  trailing: { alignSelf: 'flex-end', flexDirection: 'row' },
}));
