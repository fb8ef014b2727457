import sentIcon from '@iconify-icons/material-symbols/check-rounded';
import deliveredIcon from '@iconify-icons/material-symbols/done-all-rounded';
import linkOffIcon from '@iconify-icons/material-symbols/link-off-rounded';
import starIcon from '@iconify-icons/material-symbols/star-rounded';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findLinks } from '../../domain/links/find-links';
import type { Message } from '../../domain/messages/message';
import { formatTime } from '../../i18n/format-date';
import { SimBadge } from '../../ui/badges';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useSimSlotIndex } from '../sims/use-sim-slot-index';
import { SendFailureNote } from './send-failure-note';

type Props = { message: Message; hasTime: boolean; areLinksDisabled: boolean };

const ICON_SIZE = 15;

/** The line below a bubble. Without `hasTime` it appears only when there is more to say. */
export function MessageFooter({ message, hasTime, areLinksDisabled }: Props): ReactNode {
  const { t } = useTranslation();
  const slotIndex = useSimSlotIndex(message.subId);
  const { status, isStarred } = message;
  if (status === 'failed') {
    return <SendFailureNote message={message} />;
  }
  const hasDisabledLink = areLinksDisabled && findLinks(message.body.toLowerCase()).length > 0;
  const isSending = status === 'queued' || status === 'sending';
  if (!hasTime && !isSending && !isStarred && !hasDisabledLink) {
    return null;
  }

  const statusText = status !== 'received' && t(`thread.status.${status}`);
  return (
    <View style={styles.footer}>
      {isStarred && (
        <View accessible role="img" aria-label={t('thread.starred')}>
          <Icon source={starIcon} size={ICON_SIZE} color="warning" />
        </View>
      )}
      {slotIndex !== null && <SimBadge slotIndex={slotIndex} />}
      <Text variant="label" color="onSurfaceVariant">
        {compact([formatTime(message.dateMs), statusText]).join(' · ')}
      </Text>
      {status === 'sent' && <Icon source={sentIcon} size={ICON_SIZE} color="onSurfaceVariant" />}
      {status === 'delivered' && (
        <Icon source={deliveredIcon} size={ICON_SIZE} color="onSurfaceVariant" />
      )}
      {hasDisabledLink && (
        <View style={styles.linkNote}>
          <Icon source={linkOffIcon} size={ICON_SIZE} color="onSurfaceVariant" />
          <Text variant="label" color="onSurfaceVariant">
            {t('thread.link.disabled')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    columnGap: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 8,
    paddingTop: 3,
  },
  linkNote: { alignItems: 'center', flexDirection: 'row', gap: 4, paddingStart: 4 },
});
