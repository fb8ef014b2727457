import fileIcon from '@iconify-icons/material-symbols/draft-rounded';
import imageIcon from '@iconify-icons/material-symbols/image-rounded';
import audioIcon from '@iconify-icons/material-symbols/mic-rounded';
import contactIcon from '@iconify-icons/material-symbols/person-rounded';
import missingIcon from '@iconify-icons/material-symbols/unknown-document-outline-rounded';
import videoIcon from '@iconify-icons/material-symbols/videocam-rounded';
import hiddenIcon from '@iconify-icons/material-symbols/visibility-off-outline-rounded';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplayName } from '../../domain/attachments/file-names';
import {
  getAttachmentKind,
  type Attachment,
  type AttachmentKind,
} from '../../domain/messages/attachment';
import { formatFileSize } from '../../i18n/format-number';
import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/use-theme';
import { useContactCard } from './use-attachment-details';

type Props = { attachment: Attachment };
type Tile = ComponentProps<typeof IconTile>;

const KIND_TILES: Record<AttachmentKind, Tile> = {
  audio: { icon: audioIcon, tone: 'orange' },
  contact: { icon: contactIcon, tone: 'pink', shape: 'circle' },
  file: { icon: fileIcon, tone: 'purple' },
  image: { icon: imageIcon, tone: 'blue' },
  video: { icon: videoIcon, tone: 'pink' },
};

export function AttachmentSummary({ attachment }: Props): ReactNode {
  const contactCard = useContactCard(attachment);
  const phoneNumber = contactCard?.phoneNumbers[0];
  return (
    <SummaryRow
      tile={KIND_TILES[getAttachmentKind(attachment)]}
      title={contactCard?.name || getDisplayName(attachment)}
      description={
        phoneNumber ? formatPhoneNumber(phoneNumber) : formatFileSize(attachment.sizeBytes)
      }
    />
  );
}

export function MissingSummary({ attachment }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SummaryRow
      tile={{ icon: missingIcon, tone: 'warning' }}
      title={t(`messages.attachmentKinds.${getAttachmentKind(attachment)}`)}
      description={t('attachments.missing')}
    />
  );
}

export function HiddenSummary({ attachment }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SummaryRow
      tile={{ icon: hiddenIcon, tone: 'error' }}
      title={t(`messages.attachmentKinds.${getAttachmentKind(attachment)}`)}
      description={t('attachments.hidden.description')}
    />
  );
}

type RowProps = { tile: Tile; title: string; description: string };

function SummaryRow({ tile, title, description }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile {...tile} />
      <View style={styles.texts}>
        {/* The end of a file name tells its type, so the middle is cut. */}
        <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    backgroundColor: colors.surfaceContainer,
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    paddingEnd: 20,
  },
  texts: { flexShrink: 1 },
}));
