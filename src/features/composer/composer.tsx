import scheduleIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSendable } from '../../domain/messages/message-content';
import type { Thread } from '../../domain/threads/thread';
import { IconButton } from '../../ui/icon-button';
import { KeyboardSpacer } from '../../ui/keyboard-spacer';
import { useToast } from '../../ui/toast';
import { useDeviceAccess } from '../data/use-device-access';
import { SchedulePicker } from '../scheduled/schedule-picker';
import { ComposerField } from './composer-field';
import { LengthNote } from './length-note';
import { ReadOnlyNotice } from './read-only-notice';
import { SendButton } from './send-button';
import { SimDialog } from './sim-dialog';
import { SimPicker } from './sim-picker';
import { useSimSelection } from './use-sim-selection';
import { useSubmitMessage, type Delivery, type SubmitOptions } from './use-submit-message';

type Props = SubmitOptions & {
  /** Null while a new message has no recipient, which disables sending. */
  thread: Pick<Thread, 'kind' | 'subId'> | null;
};

/** The last child of a Screen that has no bottom inset. It stays above the keyboard. */
export function Composer(props: Props): ReactNode {
  const { isDefaultSmsApp } = useDeviceAccess();
  return (
    <View>
      {isDefaultSmsApp ? <ComposerForm {...props} /> : <ReadOnlyNotice />}
      <KeyboardSpacer />
    </View>
  );
}

function ComposerForm({ thread, ...submitOptions }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { content, updateContent } = submitOptions;
  const [chosenSubId, setChosenSubId] = useState<number | null>(null);
  const [isScheduling, setIsScheduling] = useState(false);
  const [deliveryWithoutSim, setDeliveryWithoutSim] = useState<Delivery | null>(null);
  const simSelection = useSimSelection(chosenSubId, thread?.subId ?? null);
  const submitMessage = useSubmitMessage(submitOptions);
  const countedBody = useDeferredValue(content.body);

  const canSubmit = thread !== null && isSendable(content);
  const isMms =
    content.attachments.length > 0 || thread?.kind === 'group' || thread?.kind === 'email';

  function openSchedulePicker(): void {
    if (canSubmit) {
      setIsScheduling(true);
    } else {
      showToast(t('composer.nothingToSchedule'));
    }
  }

  function requestDelivery(sendAtMs: number | null): void {
    const delivery = { chosenSubId, sendAtMs };
    if (simSelection.isMissing) {
      setDeliveryWithoutSim(delivery);
    } else {
      submitMessage(delivery);
    }
  }

  function submitFromSim(delivery: Delivery, subId: number | null): void {
    setChosenSubId(subId);
    submitMessage({ ...delivery, chosenSubId: subId });
  }

  return (
    <>
      <LengthNote body={countedBody} isMms={isMms} />
      <View style={styles.row}>
        <ComposerField
          body={content.body}
          onChangeBody={(body) => updateContent((current) => ({ ...current, body }))}
          trailing={
            <>
              <SimPicker selection={simSelection} onSelect={setChosenSubId} />
              <IconButton
                icon={scheduleIcon}
                label={t('composer.schedule')}
                onPress={openSchedulePicker}
              />
            </>
          }
        />
        <SendButton
          isDisabled={!canSubmit}
          onPress={() => requestDelivery(null)}
          onLongPress={openSchedulePicker}
        />
      </View>
      {isScheduling && (
        <SchedulePicker onSelect={requestDelivery} onDismiss={() => setIsScheduling(false)} />
      )}
      {deliveryWithoutSim && (
        <SimDialog
          selection={simSelection}
          onSelect={(subId) => submitFromSim(deliveryWithoutSim, subId)}
          onDismiss={() => setDeliveryWithoutSim(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
});
