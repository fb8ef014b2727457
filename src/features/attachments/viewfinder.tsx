import switchIcon from '@iconify-icons/material-symbols/cameraswitch-outline-rounded';
import flashOffIcon from '@iconify-icons/material-symbols/flash-off-rounded';
import flashOnIcon from '@iconify-icons/material-symbols/flash-on-rounded';
import { useAtomValue } from 'jotai';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOTAL_BITRATE } from '../../domain/attachments/media-encodings';
import { SECOND_MS } from '../../domain/time/durations';
import { isolateLeftToRight } from '../../i18n/bidi';
import { formatDuration } from '../../i18n/format-duration';
import type { CameraHandle, CameraMode, MediaFile } from '../../services/media-views';
import { IconButton } from '../../ui/icon-button';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { RADIUS, SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';
import { lockStatusAtom } from '../../use-cases/app-lock/lock-status';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useMaxRecordingDurationMs } from './use-max-recording-duration';
import { usePermissionPrompt } from './use-permission-prompt';

export type CaptureOptions = {
  /** Offers video, whose duration is bounded by the MMS limit of `subId`. */
  video?: { subId: number | null };
  onCapture: (file: MediaFile) => Promise<void> | void;
};

type Props = CaptureOptions & { onError: () => void };

/** Leaves room for a second encoding at a lower bitrate. */
const VIDEO_BITRATE = 2 * MIN_TOTAL_BITRATE;

export function Viewfinder({ video, onCapture, onError }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CameraPreview } = useServices().mediaViews;
  const ensurePermission = usePermissionPrompt();
  const maxDurationMs = useMaxRecordingDurationMs(video?.subId ?? null, VIDEO_BITRATE);
  // App Lock keeps this view mounted, and Android would reopen the camera behind it.
  const isLocked = useAtomValue(lockStatusAtom) === 'locked';
  const cameraRef = useRef<CameraHandle>(null);
  const [mode, setMode] = useState<CameraMode>('picture');
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isReady, setIsReady] = useState(false);

  const { mutate: selectMode } = useAction(async (nextMode: CameraMode) => {
    if (nextMode === 'picture' || (await ensurePermission('microphone'))) {
      setMode(nextMode);
    }
  });
  const captureMutation = useAction(async (camera: CameraHandle) =>
    onCapture(await (mode === 'video' ? camera.recordVideo(maxDurationMs) : camera.takePhoto())),
  );
  const isRecording = mode === 'video' && captureMutation.isPending;
  const idleShutterAction = mode === 'video' ? 'startRecording' : 'takePhoto';
  const shutterAction = isRecording ? 'stopRecording' : idleShutterAction;

  function pressShutter(): void {
    if (isRecording) {
      cameraRef.current?.stopRecording();
    } else if (cameraRef.current !== null && !captureMutation.isPending) {
      captureMutation.mutate(cameraRef.current);
    }
  }

  return (
    <>
      <View style={styles.preview}>
        {!isLocked && (
          <CameraPreview
            ref={cameraRef}
            mode={mode}
            facing={isFrontFacing ? 'front' : 'back'}
            isFlashOn={isFlashOn}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        )}
      </View>
      {video && (
        <View style={styles.modeRow}>
          {isRecording ? (
            <RecordingTimer maxDurationMs={maxDurationMs} />
          ) : (
            <SegmentedControl<CameraMode>
              accessibilityLabel={t('attachments.camera.mode')}
              options={[
                { value: 'picture', label: t('messages.attachmentKinds.image') },
                { value: 'video', label: t('messages.attachmentKinds.video') },
              ]}
              value={mode}
              onChange={selectMode}
            />
          )}
        </View>
      )}
      <View style={styles.controls}>
        <IconButton
          icon={isFlashOn ? flashOnIcon : flashOffIcon}
          label={t(
            isFlashOn ? 'attachments.camera.turnFlashOff' : 'attachments.camera.turnFlashOn',
          )}
          size={56}
          containerColor="surfaceContainerHigh"
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
        <Touchable
          aria-label={t(`attachments.camera.${shutterAction}`)}
          disabled={!isReady}
          onPress={pressShutter}
          style={styles.shutter}
        >
          <View style={styles[shutterAction]} />
        </Touchable>
        <IconButton
          icon={switchIcon}
          label={t('attachments.camera.switchCamera')}
          size={56}
          containerColor="surfaceContainerHigh"
          isDisabled={captureMutation.isPending}
          onPress={() => setIsFrontFacing(!isFrontFacing)}
        />
      </View>
    </>
  );
}

function RecordingTimer({ maxDurationMs }: { maxDurationMs: number }): ReactNode {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedMs((current) => current + SECOND_MS), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text role="timer" variant="title" color="error" isCentered>
      {isolateLeftToRight(`${formatDuration(elapsedMs)} / ${formatDuration(maxDurationMs)}`)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { borderRadius: RADIUS.sheet, flex: 1, overflow: 'hidden' },
  modeRow: {
    alignSelf: 'center',
    justifyContent: 'center',
    marginBottom: -12,
    marginTop: 12,
    minHeight: SIZE.touchTarget,
  },
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: 24,
  },
  shutter: {
    alignItems: 'center',
    borderColor: colors.onSurface,
    borderRadius: RADIUS.full,
    borderWidth: 4,
    height: 80,
    justifyContent: 'center',
    width: 80,
  },
  takePhoto: { backgroundColor: colors.onSurface, borderRadius: 31, height: 62, width: 62 },
  startRecording: { backgroundColor: colors.error, borderRadius: 31, height: 62, width: 62 },
  stopRecording: { backgroundColor: colors.error, borderRadius: 8, height: 32, width: 32 },
}));
