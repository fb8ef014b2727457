import checkIcon from '@iconify-icons/material-symbols/check-circle-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '../../ui/action';
import { Button } from '../../ui/button';
import { Icon, type IconSource } from '../../ui/icon';
import { SettingsRow } from '../../ui/settings-rows';

type Props = {
  icon: IconSource;
  label: string;
  description: string;
  isGranted: boolean;
  action: Action & { accessibilityLabel?: string };
};

/** A permission or role, with a button that requests it until it is granted. */
export function AccessRow({ isGranted, action, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation();
  const trailing = isGranted ? (
    <View accessible role="img" aria-label={t('permissions.allowed')}>
      <Icon source={checkIcon} color="success" />
    </View>
  ) : (
    <Button
      variant="tonal"
      accessibilityLabel={t('permissions.button', { action: action.label, name: rowProps.label })}
      {...action}
    />
  );
  return <SettingsRow {...rowProps} trailing={trailing} />;
}
