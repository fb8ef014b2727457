import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '../../src/ui/text';
import { createThemedStyles } from '../../src/ui/use-theme';
import type { PhoneProps } from './controls';
import { BackupSection } from './sections/backup-section';
import { DeviceSection } from './sections/device-section';
import { MediaSection } from './sections/media-section';
import { MessageFileSection } from './sections/message-file-section';
import { MmsSection } from './sections/mms-section';
import { NetworkSection } from './sections/network-section';
import { NotificationsSection } from './sections/notifications-section';
import { OtherAppsSection } from './sections/other-apps-section';
import { PermissionsSection } from './sections/permissions-section';
import { PrivacySection } from './sections/privacy-section';
import { ReceiveSection } from './sections/receive-section';

export function SimulatorPanel({ phone }: PhoneProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      role="complementary"
      aria-label="Simulator"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Text role="heading" variant="titleLarge" style={styles.title}>
        Simulator
      </Text>
      <ReceiveSection phone={phone} />
      <NotificationsSection phone={phone} />
      <MessageFileSection phone={phone} />
      <DeviceSection phone={phone} />
      <PrivacySection phone={phone} />
      <MmsSection phone={phone} />
      <MediaSection phone={phone} />
      <NetworkSection phone={phone} />
      <BackupSection phone={phone} />
      <OtherAppsSection phone={phone} />
      <PermissionsSection phone={phone} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { backgroundColor: colors.background },
  content: { maxWidth: 520 },
  title: { paddingHorizontal: 24, paddingVertical: 16 },
}));
