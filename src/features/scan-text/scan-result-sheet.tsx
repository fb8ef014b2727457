import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { DiscardDialog } from '../../ui/discard-dialog';
import { TextField } from '../../ui/text-field';

type Props = {
  recognizedText: string;
  onInsert: (text: string) => void;
  onScanAgain: () => void;
  onDismiss: () => void;
};

export function ScanResultSheet({
  recognizedText,
  onInsert,
  onScanAgain,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(recognizedText);
  const [discardRequest, setDiscardRequest] = useState<{ onConfirm: () => void } | null>(null);

  function confirmDiscard(onConfirm: () => void): void {
    if (text === recognizedText) {
      onConfirm();
    } else {
      setDiscardRequest({ onConfirm });
    }
  }

  return (
    <>
      <BottomSheet
        title={t('attachments.sources.scanText')}
        onDismiss={() => confirmDiscard(onDismiss)}
      >
        <View style={styles.content}>
          {/* Uncontrolled, because a portal renders one commit late, which moves the cursor. */}
          <TextField
            multiline
            label={t('attachments.scan.field')}
            hint={t('attachments.scan.editHint')}
            defaultValue={recognizedText}
            onChangeText={setText}
            style={styles.input}
          />
          <View style={styles.actions}>
            <Button
              variant="text"
              label={t('attachments.scan.scanAgain')}
              onPress={() => confirmDiscard(onScanAgain)}
            />
            <Button
              label={t('attachments.scan.insert')}
              isDisabled={text.trim() === ''}
              onPress={() => onInsert(text.trim())}
            />
          </View>
        </View>
      </BottomSheet>
      {discardRequest && (
        <DiscardDialog
          onConfirm={discardRequest.onConfirm}
          onDismiss={() => setDiscardRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: 20 },
  input: { maxHeight: 240, minHeight: 160 },
  actions: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
