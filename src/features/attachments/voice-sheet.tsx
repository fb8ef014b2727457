import stopIcon from '@iconify-icons/material-symbols/stop-rounded';
import { useMutation } from '@tanstack/react-query';
import { Suspense, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AUDIO_BITRATE } from '../../domain/attachments/media-encodings';
import type { Attachment } from '../../domain/messages/attachment';
import { formatDuration } from '../../i18n/format-duration';
import type { AudioInputHandle } from '../../services/media-views';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { importRecording } from '../../use-cases/attachments/import-attachment';
import { useServices } from '../data/services-context';
import { useBackgroundListener } from './use-background-listener';
import { useMaxRecordingDurationMs } from './use-max-recording-duration';
import { Waveform } from './waveform';

type Props = {
  subId: number | null;
  onRecorded: (recording: Attachment) => void;
  onDismiss: () => void;
};

const SILENT_PEAKS: number[] = new Array(48).fill(0);
/** Android writes no valid file for a shorter recording. */
const MIN_DURATION_MS = 500;

/** Records while it is mounted. Every way of leaving it except Discard keeps the recording. */
export function VoiceSheet({ subId, onRecorded, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { AudioInput } = services.mediaViews;
  const showToast = useToast();
  const maxDurationMs = useMaxRecordingDurationMs(subId, AUDIO_BITRATE);
  const inputRef = useRef<AudioInputHandle>(null);
  const [durationMs, setDurationMs] = useState(0);
  const [peaks, setPeaks] = useState(SILENT_PEAKS);

  function reportFailure(): void {
    showToast(t('attachments.voice.failed'));
    onDismiss();
  }

  const stopMutation = useMutation({
    mutationFn: async (input: AudioInputHandle) =>
      onRecorded(await importRecording(services, await input.stopRecording())),
    onError: reportFailure,
  });

  function finishRecording(): void {
    if (stopMutation.isIdle && inputRef.current !== null) {
      stopMutation.mutate(inputRef.current);
    }
  }

  function recordProgress(nextDurationMs: number, amplitude: number): void {
    setDurationMs(nextDurationMs);
    setPeaks((currentPeaks) => [...currentPeaks.slice(1), amplitude]);
    if (nextDurationMs >= maxDurationMs) {
      finishRecording();
    }
  }

  const closeSheet = durationMs < MIN_DURATION_MS ? onDismiss : finishRecording;
  useBackgroundListener(closeSheet);

  return (
    <BottomSheet title={t('attachments.voice.title')} onDismiss={closeSheet}>
      <Suspense>
        <AudioInput ref={inputRef} onProgress={recordProgress} onError={reportFailure} />
      </Suspense>
      <View style={styles.content}>
        <View>
          <Text role="timer" variant="display" isCentered style={styles.timer}>
            {formatDuration(durationMs)}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
            {t('attachments.voice.limit', { duration: formatDuration(maxDurationMs) })}
          </Text>
        </View>
        <Waveform peaks={peaks} height={56} color="primary" playedFraction={1} />
        <View style={styles.actions}>
          <Button
            variant="text"
            size="large"
            label={t('common.discard')}
            onPress={onDismiss}
            style={styles.action}
          />
          <Button
            size="large"
            icon={stopIcon}
            label={t('common.done')}
            isBusy={stopMutation.isPending}
            onPress={closeSheet}
            style={styles.action}
          />
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24, paddingHorizontal: 24 },
  timer: { fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  action: { flexGrow: 1 },
});
