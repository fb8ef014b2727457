import chartIcon from '@iconify-icons/material-symbols/bar-chart-rounded';
import noAccountIcon from '@iconify-icons/material-symbols/no-accounts-outline-rounded';
import phoneLockIcon from '@iconify-icons/material-symbols/mobile-lock-portrait-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles } from '../../ui/use-theme';
import { useAccessRequests } from '../data/use-access-requests';
import { useAction } from '../data/use-action';
import { useDeviceAccess } from '../data/use-device-access';
import { ExampleCards } from './example-cards';
import { OPTIONAL_PERMISSIONS } from './optional-permissions';

const BENEFITS = [
  { name: 'onDevice', icon: phoneLockIcon },
  { name: 'noAccount', icon: noAccountIcon },
  { name: 'spending', icon: chartIcon },
] as const;

export function WelcomeStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const { permissions } = useDeviceAccess();
  const { requestPermission, requestRole } = useAccessRequests();

  // Google Play requires the role request to precede every permission request.
  async function requestAccess(): Promise<void> {
    if (!(await requestRole())) {
      return;
    }
    for (const { name } of OPTIONAL_PERMISSIONS) {
      if (permissions[name] === 'denied') {
        await requestPermission(name);
      }
    }
  }

  const accessMutation = useAction(async () => {
    await requestAccess();
    onContinue();
  });

  return (
    <Screen header={null} hasSurface={false} hasBottomInset={false}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <ExampleCards />
        <View style={styles.panel}>
          <Text role="heading" variant="display" style={styles.title}>
            {t('onboarding.welcome.title')}
          </Text>
          <View style={styles.benefits}>
            {BENEFITS.map(({ name, icon }) => (
              <View key={name} style={styles.benefit}>
                <Icon source={icon} color="primary" size={22} />
                <Text color="onSurfaceVariant" style={styles.benefitText}>
                  {t(`onboarding.welcome.${name}`)}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      <View
        style={[
          styles.actions,
          isLargeText && styles.dividedActions,
          { paddingBottom: insets.bottom + 4 },
        ]}
      >
        <Button
          size="large"
          label={t('onboarding.welcome.setDefault')}
          isBusy={accessMutation.isPending}
          onPress={accessMutation.mutate}
        />
        <Button variant="text" label={t('common.notNow')} onPress={onContinue} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  actions: { backgroundColor: colors.surface, gap: 4, paddingHorizontal: 24, paddingTop: 12 },
  // Large text scrolls behind the buttons.
  dividedActions: { borderTopColor: colors.outlineVariant, borderTopWidth: 1 },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    paddingHorizontal: 24,
    paddingTop: 28,
  },
  title: { fontSize: 32, lineHeight: 40 },
  benefits: { gap: 14, marginBottom: 12, marginTop: 18 },
  benefit: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  benefitText: { flex: 1 },
}));
