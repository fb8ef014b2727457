import alarmIcon from '@iconify-icons/material-symbols/alarm-outline-rounded';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { useAccessActions } from '../data/use-access-actions';
import { useDeviceAccess } from '../data/use-device-access';

type Props = Pick<ComponentProps<typeof Banner>, 'title' | 'message' | 'style'>;

/** Renders nothing once exact alarms are allowed. */
export function ExactAlarmBanner(props: Props): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDeviceAccess();
  const { requestPermission } = useAccessActions();
  if (permissions.exactAlarms === 'granted') {
    return null;
  }
  return (
    <Banner
      {...props}
      icon={alarmIcon}
      action={{ label: t('permissions.allow'), onPress: () => requestPermission('exactAlarms') }}
    />
  );
}
