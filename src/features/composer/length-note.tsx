import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSegmentUsage, MAX_BODY_LENGTH } from '../../domain/messages/body-length';
import { Text } from '../../ui/text';

type Props = { body: string; isMms: boolean };

/** The counter appears once the first segment has this few characters left. */
const COUNTER_THRESHOLD = 20;

/** The segment counter, or the error for a body over the limit. */
export const LengthNote = memo(function LengthNote({ body, isMms }: Props): ReactNode {
  const { t } = useTranslation();
  if (body.length > MAX_BODY_LENGTH) {
    return (
      <Text role="alert" variant="label" color="error" style={styles.note}>
        {t('composer.tooLong', { count: body.length - MAX_BODY_LENGTH, limit: MAX_BODY_LENGTH })}
      </Text>
    );
  }
  if (isMms) {
    return null;
  }
  const { segmentCount, remainingCount } = getSegmentUsage(body);
  if (segmentCount === 1 && remainingCount > COUNTER_THRESHOLD) {
    return null;
  }
  return (
    <Text variant="label" color="onSurfaceVariant" style={styles.note}>
      {t('composer.segments', { count: segmentCount, remaining: remainingCount })}
    </Text>
  );
});

const styles = StyleSheet.create({ note: { paddingHorizontal: 28, paddingTop: 6 } });
