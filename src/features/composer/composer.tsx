import attachIcon from '@iconify-icons/material-symbols/add-circle-outline-rounded';
import scanIcon from '@iconify-icons/material-symbols/document-scanner-outline-rounded';
import scheduleIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isSendable, joinContents, removeContent } from '../../domain/messages/message-content';
import { mayBeRemoved } from '../../domain/sims/select-sim';
import type { Thread } from '../../domain/threads/thread';
import { IconButton } from '../../ui/icon-button';
import { KeyboardSpacer } from '../../ui/keyboard-spacer';
import { useToast } from '../../ui/toast';
import { ToastAnchor } from '../../ui/toast-anchor';
import { AttachFlow, type AttachStep } from '../attachments/attach-flow';
import { DraftAttachments } from '../attachments/draft-attachments';
import { FitNotice } from '../attachments/fit-notice';
import { useDeviceAccess } from '../data/use-device-access';
import { SchedulePicker } from '../scheduled/schedule-picker';
import { SimDialog } from '../sims/sim-dialog';
import { SimPicker } from '../sims/sim-picker';
import { useSimSelection } from '../sims/use-sim-selection';
import { ComposerField } from './composer-field';
import { LengthNote } from './length-note';
import { ReadOnlyNotice } from './read-only-notice';
import { SendButton } from './send-button';
import type { DraftEditor } from './use-draft';
import { useSubmitMessage, type Delivery } from './use-submit-message';

type Props = {
  thread: Pick<Thread, 'id' | 'kind' | 'subId'>;
  draft: DraftEditor;
  onSubmitted: () => void;
};

/** A narrower row with a SIM picker offers Scan text only in the attach sheet. */
const MIN_WIDTH_FOR_ALL_BUTTONS = 400;

/** The last child of a Screen that has no bottom inset. It stays above the keyboard. */
export function Composer(props: Props): ReactNode {
  const { isDefaultSmsApp } = useDeviceAccess();
  return (
    <View>
      <ToastAnchor>
        {isDefaultSmsApp ? <ComposerForm {...props} /> : <ReadOnlyNotice />}
      </ToastAnchor>
      <KeyboardSpacer />
    </View>
  );
}

function ComposerForm({ thread, draft, onSubmitted }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { subscriptions } = useDeviceAccess();
  const { content, updateContent, chosenSubId, setChosenSubId } = draft;
  const [isScheduling, setIsScheduling] = useState(false);
  const [deliveryWithoutSim, setDeliveryWithoutSim] = useState<Delivery | null>(null);
  const [attachStep, setAttachStep] = useState<AttachStep | null>(null);
  const [rowWidth, setRowWidth] = useState(MIN_WIDTH_FOR_ALL_BUTTONS);
  const simSelection = useSimSelection(chosenSubId, thread.subId);
  const { submitMessage, fitStatus } = useSubmitMessage(thread.id, {
    content,
    updateContent,
    onSubmitted,
  });
  const countedBody = useDeferredValue(content.body);

  const isCompressing = fitStatus?.type === 'compressing';
  const hasSimPicker = subscriptions.length > 1 || mayBeRemoved(simSelection);
  const hasScanButton = !hasSimPicker || rowWidth >= MIN_WIDTH_FOR_ALL_BUTTONS;
  const canSubmit = !isCompressing && isSendable(content);
  const isMms =
    content.attachments.length > 0 || thread.kind === 'group' || thread.kind === 'email';

  function openAttachFlow(step: AttachStep): void {
    Keyboard.dismiss();
    setAttachStep(step);
  }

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
      {fitStatus && <FitNotice status={fitStatus} />}
      <DraftAttachments
        attachments={content.attachments}
        canRemove={!isCompressing}
        onRemove={(attachment) =>
          updateContent((current) =>
            removeContent(current, { body: '', attachments: [attachment] }),
          )
        }
      />
      <LengthNote body={countedBody} isMms={isMms} />
      <View
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        style={styles.row}
      >
        <ComposerField
          body={content.body}
          onChangeBody={(body) => updateContent((current) => ({ ...current, body }))}
          leading={
            <IconButton
              icon={attachIcon}
              label={t('attachments.attach')}
              isDisabled={isCompressing}
              onPress={() => openAttachFlow('sources')}
            />
          }
          trailing={
            <>
              <SimPicker selection={simSelection} onSelect={setChosenSubId} />
              {hasScanButton && (
                <IconButton
                  icon={scanIcon}
                  label={t('attachments.sources.scanText')}
                  onPress={() => openAttachFlow('scanText')}
                />
              )}
              <IconButton
                icon={scheduleIcon}
                label={t('composer.schedule')}
                isDisabled={isCompressing}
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
      {attachStep !== null && (
        <AttachFlow
          initialStep={attachStep}
          threadId={thread.id}
          subId={simSelection.subId}
          onAdd={(addition) => updateContent((current) => joinContents(current, addition))}
          onDismiss={() => setAttachStep(null)}
        />
      )}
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
