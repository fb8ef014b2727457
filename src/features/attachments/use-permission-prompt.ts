import { useTranslation } from 'react-i18next';

import { useToast } from '../../ui/toast';
import { useServices } from '../data/services-context';
import { useAccessRequests } from '../data/use-access-requests';

export type AttachmentPermission = 'camera' | 'microphone' | 'location' | 'contacts';

/** Returns `ensurePermission`, which resolves to whether it is granted. A refusal shows a toast. */
export function usePermissionPrompt(): (name: AttachmentPermission) => Promise<boolean> {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { requestPermission } = useAccessRequests();
  const showToast = useToast();

  return async (name) => {
    const currentStatus = await permissions.getStatus(name);
    const status = currentStatus === 'denied' ? await requestPermission(name) : currentStatus;
    if (status !== 'granted') {
      showToast(
        t(`attachments.permissionRefused.${name}`),
        status === 'blocked'
          ? { label: t('common.openSettings'), onPress: permissions.openAppSettings }
          : undefined,
      );
    }
    return status === 'granted';
  };
}
