import attachmentIcon from '@iconify-icons/material-symbols/attach-file-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAttachmentKind } from '../../domain/messages/attachment';
import type { Schedule } from '../../domain/scheduling/schedule';
import { getDirectionStyle } from '../../ui/get-direction-style';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';

export function ScheduleContent({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.content}>
      {schedule.attachments.map((attachment) => (
        <View key={attachment.uri} style={styles.attachment}>
          <Icon source={attachmentIcon} size={18} color="onSurfaceVariant" />
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t(`messages.attachmentKinds.${getAttachmentKind(attachment)}`)}
          </Text>
        </View>
      ))}
      {schedule.body !== '' && (
        <Text style={getDirectionStyle(schedule.body)}>{schedule.body}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4 },
  attachment: { alignItems: 'center', flexDirection: 'row', gap: 4 },
});
