import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { removePin } from '../../use-cases/app-lock/configure-app-lock';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { CurrentPinForm } from './current-pin-form';

export function RemovePinScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const removeMutation = useAction(async () => {
    await removePin(services);
    showToast(t('lock.turnedOff'));
    navigateBack();
  });

  return (
    <Screen title={t('lock.title')} hasSurface={false} isScrollable>
      <CurrentPinForm
        title={t('lock.enterPin')}
        message={t('lock.beforeRemoval')}
        onAccepted={removeMutation.mutate}
      />
    </Screen>
  );
}
