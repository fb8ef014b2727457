import unavailableIcon from '@iconify-icons/material-symbols/no-photography-outline-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state';
import { FullScreenOverlay } from './full-screen-overlay';
import { Viewfinder, type CaptureOptions } from './viewfinder';

type Props = CaptureOptions & { title: string; onDismiss: () => void };

/** Needs the camera permission. */
export function CameraOverlay({ title, onDismiss, ...captureOptions }: Props): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <FullScreenOverlay isDark title={title} onDismiss={onDismiss}>
      {hasFailed ? (
        <EmptyState
          icon={unavailableIcon}
          tone="error"
          title={t('attachments.camera.unavailableTitle')}
          message={t('attachments.camera.unavailableMessage')}
          action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
        />
      ) : (
        <Viewfinder {...captureOptions} onError={() => setHasFailed(true)} />
      )}
    </FullScreenOverlay>
  );
}
