import checkInIcon from '@iconify-icons/material-symbols/verified-user-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Participant } from '../../domain/threads/thread';
import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { getSenderName } from '../../i18n/thread-title';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CheckboxRow } from '../../ui/choice-rows';
import { Illustration } from '../../ui/illustration';
import { RowText } from '../../ui/row-text';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useToast } from '../../ui/toast';
import { ToastAnchor } from '../../ui/toast-anchor';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { sendCheckIn } from '../../use-cases/location/send-check-in';
import { FullScreenOverlay } from '../attachments/full-screen-overlay';
import { usePermissionPrompt } from '../attachments/use-permission-prompt';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { RecipientPicker } from '../new-message/recipient-picker';

type Props = { originThreadId: number | null; initialRecipient: Participant | undefined };

const MAX_TEXT_LENGTH = 500;

export function CheckInForm({ originThreadId, initialRecipient }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const ensurePermission = usePermissionPrompt();
  const title = t('attachments.sources.checkIn');
  const defaultText: string = t('attachments.checkIn.defaultText');
  const [recipient, setRecipient] = useState(initialRecipient);
  const [isPickerOpen, setIsPickerOpen] = useState(initialRecipient === undefined);
  const [text, setText] = useState(defaultText);
  const [shouldAddLocation, setShouldAddLocation] = useState(false);
  const { discardDialog, leaveScreen, replaceScreen } = useDiscardGuard(text !== defaultText);

  const { mutate: toggleLocation } = useAction(async () =>
    setShouldAddLocation(!shouldAddLocation && (await ensurePermission('location'))),
  );
  const sendMutation = useAction(async ({ senderKey }: Participant) => {
    const checkIn = { senderKey, text, shouldAddLocation };
    const { threadId, hasLocation } = await sendCheckIn(services, checkIn);
    if (shouldAddLocation && !hasLocation) {
      showToast(t('attachments.checkIn.withoutLocation'));
    }
    if (threadId === originThreadId) {
      leaveScreen();
    } else {
      replaceScreen(`/thread/${threadId}`);
    }
  });

  function selectRecipient(participant: Participant): void {
    setRecipient(participant);
    setIsPickerOpen(false);
  }

  return (
    <Screen title={title} isScrollable>
      <View style={styles.form}>
        <View style={styles.introduction}>
          <Illustration icon={checkInIcon} tone="success" />
          <Text variant="title" isCentered>
            {t('attachments.checkIn.subtitle')}
          </Text>
        </View>
        {recipient && (
          <RecipientCard recipient={recipient} onChange={() => setIsPickerOpen(true)} />
        )}
        <TextField
          multiline
          label={t('attachments.checkIn.field')}
          value={text}
          maxLength={MAX_TEXT_LENGTH}
          readOnly={sendMutation.isPending}
          onChangeText={setText}
        />
        <CheckboxRow
          label={t('attachments.checkIn.addLocation')}
          description={t(
            sendMutation.isPending && shouldAddLocation
              ? 'attachments.checkIn.locating'
              : 'attachments.checkIn.addLocationHint',
          )}
          isChecked={shouldAddLocation}
          onPress={() => !sendMutation.isPending && toggleLocation()}
        />
        <ToastAnchor style={styles.footer}>
          <Button
            size="large"
            label={t('attachments.checkIn.send')}
            isBusy={sendMutation.isPending}
            isDisabled={text.trim() === ''}
            onPress={() => recipient && sendMutation.mutate(recipient)}
          />
        </ToastAnchor>
      </View>
      {isPickerOpen && (
        <FullScreenOverlay
          title={title}
          onDismiss={() => (recipient ? setIsPickerOpen(false) : leaveScreen())}
        >
          <RecipientPicker onSelect={selectRecipient} />
        </FullScreenOverlay>
      )}
      {discardDialog}
    </Screen>
  );
}

type CardProps = { recipient: Participant; onChange: () => void };

function RecipientCard({ recipient: { senderKey, contact }, onChange }: CardProps): ReactNode {
  const { t } = useTranslation();
  const name = getSenderName(senderKey, contact);
  return (
    <Card style={styles.recipientCard}>
      <View style={styles.recipient}>
        <Avatar size={44} subject={{ kind: 'person', name, photoUri: contact?.photoUri }} />
        <RowText label={name} description={contact ? formatPhoneNumber(senderKey) : undefined} />
      </View>
      <Button variant="text" label={t('attachments.checkIn.change')} onPress={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: 16, padding: 20, paddingBottom: 0 },
  introduction: { alignItems: 'center', gap: 16, paddingVertical: 8 },
  recipientCard: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: 12,
  },
  recipient: { alignItems: 'center', flexBasis: 200, flexDirection: 'row', flexGrow: 1, gap: 12 },
  footer: { marginTop: 'auto', paddingBottom: 20 },
});
