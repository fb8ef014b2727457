import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { updateSettings } from '../../database/settings';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ToastAnchor } from '../../ui/toast-anchor';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { DeliveryNotes } from './delivery-notes';
import { ImportCard } from './import-card';
import { OptionalPermissions } from './optional-permissions';

export function SetupStep(): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const finishMutation = useAction(() => updateSettings(database, { isOnboardingComplete: true }));

  return (
    <Screen title={t('onboarding.setup.title')} navigation={null} hasSurface={false}>
      <ScrollView tabIndex={0}>
        <ImportCard />
        <DeliveryNotes />
        <OptionalPermissions />
      </ScrollView>
      <ToastAnchor style={styles.footer}>
        <Button
          size="large"
          label={t('onboarding.setup.finish')}
          isBusy={finishMutation.isPending || finishMutation.isSuccess}
          onPress={finishMutation.mutate}
        />
      </ToastAnchor>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: 16, paddingVertical: 12 } });
