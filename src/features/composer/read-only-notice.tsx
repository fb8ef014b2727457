import readOnlyIcon from '@iconify-icons/material-symbols/visibility-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../ui/banner';
import { useAccessActions } from '../data/use-access-actions';

export function ReadOnlyNotice(): ReactNode {
  const { t } = useTranslation();
  const { requestRole } = useAccessActions();
  return (
    <Banner
      icon={readOnlyIcon}
      title={t('composer.readOnly.title')}
      message={t('composer.readOnly.message')}
      action={{ label: t('composer.readOnly.action'), onPress: requestRole }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 12, marginVertical: 8 } });
