import sendIcon from '@iconify-icons/material-symbols/send-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/icon-button';

type Props = { isDisabled: boolean; onPress: () => void; onLongPress: () => void };

export function SendButton({ isDisabled, ...handlers }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      {...handlers}
      icon={sendIcon}
      label={t('composer.send')}
      size={56}
      color={isDisabled ? 'onSurfaceVariant' : 'onPrimary'}
      containerColor={isDisabled ? 'surfaceContainerHigh' : 'primary'}
      isDirectional
      isDisabled={isDisabled}
      style={styles.opaque}
    />
  );
}

const styles = StyleSheet.create({ opaque: { opacity: 1 } });
