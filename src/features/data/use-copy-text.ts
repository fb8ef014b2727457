import { useTranslation } from 'react-i18next';

import { useToast } from '../../ui/toast';
import { useServices } from './services-context';
import { useAction } from './use-action';

/** Returns `copyText`, which confirms the copy with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  return useAction(async (text: string) => {
    await clipboard.copyText(text);
    showToast(t('common.copied'));
  }).mutate;
}
