import scanIcon from '@iconify-icons/material-symbols/document-scanner-outline-rounded';
import errorIcon from '@iconify-icons/material-symbols/error-outline-rounded';
import cameraIcon from '@iconify-icons/material-symbols/photo-camera-outline-rounded';
import galleryIcon from '@iconify-icons/material-symbols/photo-library-outline-rounded';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { MediaFile } from '../../services/media-views';
import { ActionRow } from '../../ui/action-row';
import { Banner } from '../../ui/banner';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/use-theme';
import { scanText } from '../../use-cases/attachments/scan-text';
import { CameraOverlay } from '../attachments/camera-overlay';
import { usePermissionPrompt } from '../attachments/use-permission-prompt';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { ScanResultSheet } from './scan-result-sheet';

type Props = { onInsert: (text: string) => void; onDismiss: () => void };

export function ScanTextSheet({ onInsert, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const ensurePermission = usePermissionPrompt();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const title = t('attachments.sources.scanText');

  const scanMutation = useMutation({ mutationFn: (image: MediaFile) => scanText(services, image) });
  const { mutate: openCamera } = useAction(async () =>
    setIsCameraOpen(await ensurePermission('camera')),
  );
  const { mutate: scanFromGallery } = useAction(async () => {
    const image = await services.gallery.pickImage();
    if (image !== null) {
      scanMutation.mutate(image);
    }
  });

  function scanPhoto(photo: MediaFile): void {
    setIsCameraOpen(false);
    scanMutation.mutate(photo);
  }

  if (isCameraOpen) {
    return (
      <CameraOverlay title={title} onCapture={scanPhoto} onDismiss={() => setIsCameraOpen(false)} />
    );
  }
  if (scanMutation.data) {
    return (
      <ScanResultSheet
        recognizedText={scanMutation.data}
        onInsert={onInsert}
        onScanAgain={scanMutation.reset}
        onDismiss={onDismiss}
      />
    );
  }
  if (scanMutation.isPending) {
    return (
      <BottomSheet title={title} onDismiss={onDismiss}>
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text aria-live="polite">{t('attachments.scan.reading')}</Text>
          <Button variant="text" label={t('common.cancel')} onPress={scanMutation.reset} />
        </View>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View aria-live="polite" style={styles.notice}>
        <ScanNotice status={scanMutation.status} />
      </View>
      <ActionRow icon={cameraIcon} label={t('attachments.scan.takePhoto')} onPress={openCamera} />
      <ActionRow
        icon={galleryIcon}
        label={t('attachments.scan.chooseImage')}
        onPress={scanFromGallery}
      />
    </BottomSheet>
  );
}

/** A `status` of 'success' is a scan that found no text. */
function ScanNotice({ status }: { status: 'idle' | 'success' | 'error' }): ReactNode {
  const { t } = useTranslation();
  switch (status) {
    case 'idle':
      return (
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.hint}>
          {t('attachments.scan.hint')}
        </Text>
      );
    case 'success':
      return (
        <Banner
          icon={scanIcon}
          tone="warning"
          title={t('attachments.scan.noTextTitle')}
          message={t('attachments.scan.noTextMessage')}
        />
      );
    case 'error':
      return (
        <Banner
          icon={errorIcon}
          tone="error"
          title={t('attachments.scan.failedTitle')}
          message={t('attachments.scan.failedMessage')}
        />
      );
  }
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: 12, paddingTop: 16 },
  notice: { paddingBottom: 8, paddingHorizontal: 16 },
  hint: { paddingHorizontal: 8 },
});
