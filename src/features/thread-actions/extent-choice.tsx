import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '../../domain/threads/thread';
import { RadioRow } from '../../ui/choice-rows';
import type { RuleExtent } from '../../use-cases/threads/apply-sender-rule';

type Props = { thread: Thread; extent: RuleExtent; onChange: (extent: RuleExtent) => void };

export function ExtentChoice({ thread, extent, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const mayContainAlerts =
    thread.category === 'transactions' || thread.categorySource !== 'content';
  return (
    <View role="radiogroup">
      <RadioRow
        label={t('blocking.extent.similar')}
        description={t(
          mayContainAlerts ? 'blocking.extent.keepsOthers' : 'blocking.extent.keepsAlerts',
        )}
        isChecked={extent === 'similarMessages'}
        onPress={() => onChange('similarMessages')}
      />
      <RadioRow
        label={t('blocking.extent.all')}
        description={t('blocking.extent.includesAlerts')}
        isChecked={extent === 'allMessages'}
        onPress={() => onChange('allMessages')}
      />
    </View>
  );
}
