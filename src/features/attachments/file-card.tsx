import phoneIcon from '@iconify-icons/material-symbols/call-outline-rounded';
import emailIcon from '@iconify-icons/material-symbols/mail-outline-rounded';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getDisplayName } from '../../domain/attachments/file-names';
import type { Attachment } from '../../domain/messages/attachment';
import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { ActionRow } from '../../ui/action-row';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';
import type { AttachmentBubbleProps } from './attachment-bubble-props';
import { AttachmentSummary, MissingSummary } from './attachment-summary';
import { useContactCard, useIsFileMissing } from './use-attachment-details';
import { useExportActions } from './use-export-actions';

/** The sender decides how many a card has. */
const MAX_DETAIL_COUNT = 8;

/** A file or a contact card. A press shows its actions, and never opens it directly. */
export function FileCard({ attachment, style, onLongPress }: AttachmentBubbleProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMissing = useIsFileMissing(attachment);
  if (isMissing) {
    return (
      <Touchable role="group" onPress={onLongPress} onLongPress={onLongPress} style={style}>
        <MissingSummary attachment={attachment} />
      </Touchable>
    );
  }
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} onLongPress={onLongPress} style={style}>
        <AttachmentSummary attachment={attachment} />
      </Touchable>
      {isSheetOpen && <FileSheet attachment={attachment} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

type SheetProps = { attachment: Attachment; onDismiss: () => void };

function FileSheet({ attachment, onDismiss }: SheetProps): ReactNode {
  const styles = useStyles();
  const contactCard = useContactCard(attachment);
  const actions = useExportActions(attachment, onDismiss);
  return (
    <BottomSheet accessibilityLabel={getDisplayName(attachment)} onDismiss={onDismiss}>
      <View style={styles.summary}>
        <AttachmentSummary attachment={attachment} />
        {contactCard?.phoneNumbers.slice(1, MAX_DETAIL_COUNT).map((phoneNumber) => (
          <ContactDetail key={phoneNumber} icon={phoneIcon} text={formatPhoneNumber(phoneNumber)} />
        ))}
        {contactCard?.emailAddresses.slice(0, MAX_DETAIL_COUNT).map((emailAddress) => (
          <ContactDetail key={emailAddress} icon={emailIcon} text={emailAddress} />
        ))}
      </View>
      <ActionRow {...actions.open} />
      <ActionRow {...actions.save} />
      <ActionRow {...actions.share} />
    </BottomSheet>
  );
}

function ContactDetail({ icon, text }: { icon: IconSource; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Icon source={icon} size={20} color="onSurfaceVariant" />
      <Text selectable variant="bodySmall" color="onSurfaceVariant" style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    backgroundColor: colors.surfaceContainer,
    borderRadius: RADIUS.card,
    marginBottom: 8,
    marginHorizontal: 16,
    overflow: 'hidden',
  },
  detail: {
    flexDirection: 'row',
    gap: 24,
    paddingBottom: 12,
    paddingHorizontal: 24,
    paddingTop: 4,
  },
  detailText: { flex: 1 },
}));
