import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SettingsGroup } from '../../../src/ui/settings-group';
import { SwitchRow } from '../../../src/ui/settings-rows';
import { Text } from '../../../src/ui/text';
import { createThemedStyles } from '../../../src/ui/use-theme';
import { type PhoneProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

export function PrivacySection({ phone: { ads, appActivity, biometrics } }: PhoneProps): ReactNode {
  const isEnrolled = usePolledValue(() => biometrics.sensor.isEnrolled);
  const isServingAds = usePolledValue(() => ads.getCreative() !== null);

  function setEnrolled(isOn: boolean): void {
    Object.assign(biometrics.sensor, { isEnrolled: isOn });
    appActivity.setActive(true);
  }

  return (
    <SettingsGroup title="Fingerprint and ads">
      <SwitchRow label="Fingerprint enrolled" isOn={isEnrolled} onChange={setEnrolled} />
      <SwitchRow
        label="Serve ads"
        description="While off, every ad fails to load"
        isOn={isServingAds}
        onChange={(isOn) => ads.setCreative(isOn ? <SampleAd /> : null)}
      />
    </SettingsGroup>
  );
}

function SampleAd(): ReactNode {
  return (
    <View style={useStyles().ad}>
      <Text variant="bodySmall" color="onSurfaceVariant">
        Sample ad
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ad: {
    alignItems: 'center',
    backgroundColor: colors.surfaceContainerHigh,
    height: 50,
    justifyContent: 'center',
    width: 320,
  },
}));
