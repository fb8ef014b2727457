import editIcon from '@iconify-icons/material-symbols/edit-outline-rounded';
import sendModeIcon from '@iconify-icons/material-symbols/forum-outline-rounded';
import muteIcon from '@iconify-icons/material-symbols/notifications-off-outline-rounded';
import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Thread } from '../../domain/threads/thread';
import { getThreadTitle } from '../../i18n/thread-title';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow, SwitchRow } from '../../ui/settings-rows';
import { Text } from '../../ui/text';
import { ThreadAvatar } from '../../ui/thread-avatar';
import { usesGroupMms } from '../../use-cases/groups/uses-group-mms';
import { updateThreads } from '../../use-cases/threads/update-threads';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { GroupNameDialog } from './group-name-dialog';
import { MemberRow } from './member-row';

export function GroupDetails({ group }: { group: Thread }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const { data: sendMode } = useQuery({
    queryKey: ['groupSendMode', group.subId],
    queryFn: async () => ((await usesGroupMms(services, group.subId)) ? 'group' : 'separate'),
  });
  const muteMutation = useAction((isMuted: boolean) =>
    updateThreads(services, [group.id], { isMuted }),
  );
  const members = sortBy(group.participants, [
    ({ contact }) => contact === null,
    ({ contact }) => contact?.name,
  ]);

  return (
    <>
      <View style={styles.header}>
        <ThreadAvatar thread={group} size={88} />
        <Text variant="titleLarge" isCentered numberOfLines={3} style={styles.title}>
          {getThreadTitle(group)}
        </Text>
        <Text color="onSurfaceVariant">
          {t('groups.info.memberCount', { count: members.length })}
        </Text>
      </View>
      <SettingsGroup>
        <SettingsRow
          icon={editIcon}
          label={t('groups.info.name')}
          description={group.name ?? t('groups.info.addName')}
          onPress={() => setIsRenaming(true)}
        />
        <SwitchRow
          icon={muteIcon}
          label={t('groups.info.mute')}
          description={t('groups.info.muteDescription')}
          isOn={group.isMuted}
          onChange={muteMutation.mutate}
        />
        {sendMode !== undefined && (
          <SettingsRow
            icon={sendModeIcon}
            label={t('groups.settings.title')}
            description={t(`groups.modes.${sendMode}`)}
            onPress={() => router.push('/settings/groups')}
          />
        )}
      </SettingsGroup>
      <SettingsGroup title={t('groups.info.members')}>
        {members.map((member) => (
          <MemberRow key={member.senderKey} member={member} />
        ))}
      </SettingsGroup>
      {isRenaming && <GroupNameDialog group={group} onDismiss={() => setIsRenaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingBottom: 24, paddingHorizontal: 24, paddingTop: 8 },
  title: { marginBottom: 2, marginTop: 12 },
});
