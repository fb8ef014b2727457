import removeIcon from '@iconify-icons/material-symbols/close-rounded';
import groupIcon from '@iconify-icons/material-symbols/group-add-rounded';
import { xorBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EMPTY_CONTENT } from '../../domain/messages/message-content';
import type { Participant } from '../../domain/threads/thread';
import { getMessagePreview } from '../../i18n/message-preview';
import { getSenderName } from '../../i18n/thread-title';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { IconTile } from '../../ui/icon-tile';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { startDraft } from '../../use-cases/threads/start-draft';
import { KeyboardSpacer } from '../../ui/keyboard-spacer';
import { pendingComposeAtom } from '../composer/pending-compose';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { RecipientPicker } from './recipient-picker';
import { RecipientRow } from './recipient-row';

/** Most carriers refuse an MMS with more recipients. */
const MAX_RECIPIENT_COUNT = 20;

export function NewMessageScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [pendingCompose, setPendingCompose] = useAtom(pendingComposeAtom);
  const [content] = useState(pendingCompose ?? undefined);
  // Null until the user starts a group.
  const [members, setMembers] = useState<Participant[] | null>(null);
  useEffect(() => setPendingCompose(null), [setPendingCompose]);

  const openMutation = useAction(async (recipients: Participant[]) => {
    const senderKeys = recipients.map(({ senderKey }) => senderKey);
    const threadId = await startDraft(services, senderKeys, content ?? EMPTY_CONTENT);
    router.replace(`/thread/${threadId}`);
  });

  function openConversation(recipients: Participant[]): void {
    // Copying an attachment is slow, and a second tap would attach it twice.
    if (!openMutation.isPending) {
      openMutation.mutate(recipients);
    }
  }

  function toggleMember(member: Participant): void {
    const nextMembers = xorBy([member], members ?? [], ({ senderKey }) => senderKey);
    if (nextMembers.length > MAX_RECIPIENT_COUNT) {
      showToast(t('newMessage.recipientLimit', { limit: MAX_RECIPIENT_COUNT }));
    } else {
      setMembers(nextMembers);
    }
  }

  return (
    <Screen
      title={t(members === null ? 'newMessage.title' : 'newMessage.groupTitle')}
      subtitle={content && getMessagePreview(content)}
      actions={
        members && (
          <Button
            label={t('newMessage.next')}
            isDisabled={members.length === 0}
            onPress={() => openConversation(members)}
            style={styles.next}
          />
        )
      }
      hasBottomInset={false}
    >
      <RecipientPicker
        selectedKeys={members?.map(({ senderKey }) => senderKey)}
        onSelect={members === null ? (recipient) => openConversation([recipient]) : toggleMember}
      >
        {members === null ? (
          <RecipientRow
            leading={<IconTile icon={groupIcon} shape="circle" />}
            label={t('newMessage.startGroup')}
            onPress={() => setMembers([])}
          />
        ) : (
          <MemberChips members={members} onRemove={toggleMember} />
        )}
      </RecipientPicker>
      <KeyboardSpacer />
    </Screen>
  );
}

type ChipsProps = { members: Participant[]; onRemove: (member: Participant) => void };

function MemberChips({ members, onRemove }: ChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      <ChipRow>
        {members.map((member) => {
          const name = getSenderName(member.senderKey, member.contact);
          return (
            <Chip
              key={member.senderKey}
              isTonal
              label={name}
              accessibilityLabel={t('newMessage.removeRecipient', { name })}
              trailingIcon={removeIcon}
              onPress={() => onRemove(member)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  next: { marginEnd: 8 },
  // As high as the row that it replaces, so that no contact moves under the finger.
  chips: { justifyContent: 'center', minHeight: 64 },
});
