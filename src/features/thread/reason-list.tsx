import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findImpersonatedBusiness } from '../../domain/classification/find-impersonated-business';
import type { Message } from '../../domain/messages/message';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { TYPOGRAPHY } from '../../ui/theme';

type Props = { message: Pick<Message, 'body' | 'reasons'>; color: ColorName; maxCount?: number };

/** The evidence for the category of a message's content. */
export function ReasonList({ message: { body, reasons }, color, maxCount }: Props): ReactNode {
  const { t } = useTranslation();
  const lineHeight = TYPOGRAPHY.bodySmall.lineHeight * useWindowDimensions().fontScale;
  const business = reasons.includes('brandLinkMismatch') ? findImpersonatedBusiness(body) : null;
  return reasons
    .filter((reason) => reason !== 'brandLinkMismatch' || business !== null)
    .slice(0, maxCount)
    .map((reason) => (
      <View key={reason} style={styles.reason}>
        <View style={[styles.marker, { height: lineHeight }]}>
          <Icon source={chevronIcon} size={20} color={color} isDirectional />
        </View>
        <Text variant="bodySmall" color={color} style={styles.text}>
          {t(`reasons.${reason}`, { brand: business?.name })}
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', gap: 8 },
  marker: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
