import scanIcon from '@iconify-icons/material-symbols/document-scanner-rounded';
import fileIcon from '@iconify-icons/material-symbols/draft-rounded';
import locationIcon from '@iconify-icons/material-symbols/location-on-rounded';
import microphoneIcon from '@iconify-icons/material-symbols/mic-rounded';
import contactIcon from '@iconify-icons/material-symbols/person-rounded';
import cameraIcon from '@iconify-icons/material-symbols/photo-camera-rounded';
import galleryIcon from '@iconify-icons/material-symbols/photo-library-rounded';
import checkInIcon from '@iconify-icons/material-symbols/verified-user-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { BottomSheet } from '../../ui/bottom-sheet';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTheme } from '../../ui/use-theme';

const TILES = [
  { source: 'gallery', icon: galleryIcon, tone: 'blue' },
  { source: 'camera', icon: cameraIcon, tone: 'pink' },
  { source: 'voice', icon: microphoneIcon, tone: 'orange' },
  { source: 'file', icon: fileIcon, tone: 'purple' },
  { source: 'location', icon: locationIcon, tone: 'green' },
  { source: 'checkIn', icon: checkInIcon, tone: 'teal' },
  { source: 'scanText', icon: scanIcon, tone: 'blue' },
  { source: 'contact', icon: contactIcon, tone: 'pink' },
] as const;

export type AttachSource = (typeof TILES)[number]['source'];

type Props = {
  /** Shows a spinner on its tile, and disables every tile. */
  pendingSource: AttachSource | null;
  onSelect: (source: AttachSource) => void;
  onDismiss: () => void;
};

/** Two lines at the default font size. Large text or a long translation exceeds it. */
const MAX_FOUR_COLUMN_LABEL_HEIGHT = 44;

export function AttachSheet({ pendingSource, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [tileWidth, setTileWidth] = useState<'25%' | '50%'>('25%');

  function fitTilesToLabel({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > MAX_FOUR_COLUMN_LABEL_HEIGHT) {
      setTileWidth('50%');
    }
  }

  return (
    <BottomSheet accessibilityLabel={t('attachments.attach')} onDismiss={onDismiss}>
      <View style={styles.grid}>
        {TILES.map(({ source, icon, tone }) => (
          <Touchable
            key={source}
            aria-busy={source === pendingSource}
            disabled={pendingSource !== null}
            onPress={() => onSelect(source)}
            style={[styles.tile, { width: tileWidth }]}
          >
            <View aria-hidden style={[styles.shape, { backgroundColor: tones[tone].container }]}>
              {source === pendingSource ? (
                <ActivityIndicator color={tones[tone].content} />
              ) : (
                <Icon source={icon} size={26} tint={tones[tone].content} />
              )}
            </View>
            <Text
              variant="bodySmall"
              weight="medium"
              isCentered
              onLayout={fitTilesToLabel}
              style={styles.label}
            >
              {t(`attachments.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8 },
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 10,
  },
  shape: {
    alignItems: 'center',
    borderRadius: RADIUS.bubble,
    height: 56,
    justifyContent: 'center',
    maxWidth: '100%',
    width: 72,
  },
  label: { maxWidth: '100%' },
});
