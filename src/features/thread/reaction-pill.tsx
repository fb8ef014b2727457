import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Reaction } from '../../domain/reactions/apply-reactions';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

type Props = { reactions: Reaction[]; isOutgoing: boolean };

/** Overlaps the bottom edge of the bubble above it. */
export function ReactionPill({ reactions, isOutgoing }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (reactions.length === 0) {
    return null;
  }
  const emojis = uniq(reactions.map(({ emoji }) => emoji)).join(' ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('thread.reactions', { count: reactions.length, emojis })}
      style={[styles.pill, isOutgoing && styles.outgoing]}
    >
      <Text variant="bodySmall">{emojis}</Text>
      {reactions.length > 1 && <Text variant="label">{reactions.length}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    alignItems: 'center',
    alignSelf: 'flex-end',
    backgroundColor: colors.surfaceContainerHigh,
    borderColor: colors.surface,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    flexDirection: 'row',
    gap: 4,
    marginHorizontal: 12,
    marginTop: -11,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
  outgoing: { alignSelf: 'flex-start' },
}));
