import clearIcon from '@iconify-icons/material-symbols/close-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '../../ui/app-bar';
import { IconButton } from '../../ui/icon-button';
import { PlainTextInput } from '../../ui/text-field';
import { RADIUS } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

type Props = { label: string; query: string; onChange: (query: string) => void };

const MAX_QUERY_LENGTH = 200;

export function SearchBar({ label, query, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <BackButton />
      <PlainTextInput
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon={clearIcon} label={t('search.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.sheet,
    flexDirection: 'row',
    marginHorizontal: 12,
    marginTop: 4,
    paddingHorizontal: 4,
  },
  input: { flex: 1, minHeight: 56, minWidth: 0 },
}));
