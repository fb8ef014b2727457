import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconSource } from '../../ui/icon';
import { Illustration } from '../../ui/illustration';
import { Text } from '../../ui/text';

/** The header of a form. Its height leaves the first field above the keyboard. */
export function FormIntro({ icon, message }: { icon: IconSource; message: string }): ReactNode {
  return (
    <View style={styles.intro}>
      <Illustration icon={icon} size={72} />
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { alignItems: 'center', gap: 12 } });
