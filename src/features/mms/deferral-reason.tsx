import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../ui/text';
import { shouldDownloadAutomatically } from '../../use-cases/mms/should-download-automatically';
import { useServices } from '../data/services-context';

/** Renders nothing for a placeholder that another SMS app deferred. */
export function DeferralReason({ messageId }: { messageId: number }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { data: isAutomatic = true } = useQuery({
    queryKey: ['isAutomaticDownload', messageId],
    queryFn: () => shouldDownloadAutomatically(services, messageId),
  });
  if (isAutomatic) {
    return null;
  }
  return (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {t('groups.download.deferred')}
    </Text>
  );
}
