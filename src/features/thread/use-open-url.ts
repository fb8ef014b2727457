import { useTranslation } from 'react-i18next';

import { useToast } from '../../ui/toast';
import { useServices } from '../data/services-context';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { intents } = useServices();
  const showToast = useToast();
  return (url) => {
    intents.openUrl(url).catch(() => showToast(t('thread.link.noApp')));
  };
}
