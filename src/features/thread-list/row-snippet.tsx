import fileIcon from '@iconify-icons/material-symbols/attach-file-rounded';
import errorIcon from '@iconify-icons/material-symbols/error-rounded';
import imageIcon from '@iconify-icons/material-symbols/image-outline-rounded';
import audioIcon from '@iconify-icons/material-symbols/mic-outline-rounded';
import contactIcon from '@iconify-icons/material-symbols/person-outline-rounded';
import scheduleIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import videoIcon from '@iconify-icons/material-symbols/videocam-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ThreadSummary } from '../../database/threads/list-threads';
import { getAttachmentKind, type AttachmentKind } from '../../domain/messages/attachment';
import type { MessageContent } from '../../domain/messages/message';
import { Icon, type IconSource } from '../../ui/icon';
import { Span, Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { TransactionSnippet } from '../transactions/transaction-snippet';
import { getAuthorPrefix, getSnippetText } from './snippet-text';

type LineProps = {
  children: ReactNode;
  prefix?: ReactNode;
  icon?: IconSource;
  isUnread?: boolean;
  color?: ColorName;
};

const ATTACHMENT_ICONS: Record<AttachmentKind, IconSource> = {
  image: imageIcon,
  video: videoIcon,
  audio: audioIcon,
  contact: contactIcon,
  file: fileIcon,
};

export function RowSnippet({ summary }: { summary: ThreadSummary }): ReactNode {
  const { thread, lastMessage, ledgerEntry, draft } = summary;
  const { t } = useTranslation();
  const isUnread = thread.unreadCount > 0;

  if (draft !== null && !isUnread) {
    const prefix = (
      <Span color="primary" weight="medium">
        {t('inbox.row.draft')}
      </Span>
    );
    return (
      <SnippetLine prefix={prefix} icon={findAttachmentIcon(draft)}>
        {getSnippetText(draft)}
      </SnippetLine>
    );
  }
  if (lastMessage === null) {
    return <SnippetLine icon={scheduleIcon}>{t('inbox.row.scheduled')}</SnippetLine>;
  }
  if (lastMessage.status === 'failed') {
    return (
      <SnippetLine icon={errorIcon} color="error">
        {t('inbox.row.notSent')}
      </SnippetLine>
    );
  }
  if (ledgerEntry !== null) {
    return (
      <SnippetLine isUnread={isUnread}>
        <TransactionSnippet entry={ledgerEntry} />
      </SnippetLine>
    );
  }
  return (
    <SnippetLine
      prefix={getAuthorPrefix(thread, lastMessage)}
      icon={findAttachmentIcon(lastMessage)}
      isUnread={isUnread}
    >
      {getSnippetText(lastMessage)}
    </SnippetLine>
  );
}

/** `prefix` is a separate Text, so that the message keeps its own writing direction. */
function SnippetLine({
  children,
  prefix,
  icon,
  isUnread = false,
  color = isUnread ? 'onSurface' : 'onSurfaceVariant',
}: LineProps): ReactNode {
  const weight = isUnread ? 'medium' : 'regular';
  return (
    <View style={styles.line}>
      {prefix ? (
        <Text
          variant="bodySmall"
          color={color}
          weight={weight}
          numberOfLines={1}
          style={styles.prefix}
        >
          {prefix}
        </Text>
      ) : null}
      {icon && <Icon source={icon} size={16} color={color} />}
      <Text variant="bodySmall" color={color} weight={weight} numberOfLines={1} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

function findAttachmentIcon({ attachments: [attachment] }: MessageContent): IconSource | undefined {
  return attachment && ATTACHMENT_ICONS[getAttachmentKind(attachment)];
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 4 },
  prefix: { flexShrink: 0, maxWidth: '60%' },
  text: { flexShrink: 1 },
});
