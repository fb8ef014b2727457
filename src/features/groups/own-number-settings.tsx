import addIcon from '@iconify-icons/material-symbols/add-rounded';
import removeIcon from '@iconify-icons/material-symbols/close-rounded';
import simIcon from '@iconify-icons/material-symbols/sim-card-outline-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { Text } from '../../ui/text';
import { removeOwnNumber } from '../../use-cases/groups/remove-own-number';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useSettings } from '../data/use-settings';
import { AddOwnNumberDialog } from './add-own-number-dialog';

export function OwnNumberSettings(): ReactNode {
  const { t } = useTranslation();
  const { ownSenderKeys } = useSettings();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SettingsGroup title={t('groups.settings.ownNumbers')}>
        {ownSenderKeys.map((senderKey) => (
          <OwnNumberRow key={senderKey} senderKey={senderKey} />
        ))}
        <SettingsRow
          icon={addIcon}
          label={t('groups.settings.addNumber')}
          onPress={() => setIsAdding(true)}
        />
      </SettingsGroup>
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.hint}>
        {t('groups.settings.ownNumbersHint')}
      </Text>
      {isAdding && <AddOwnNumberDialog onDismiss={() => setIsAdding(false)} />}
    </>
  );
}

function OwnNumberRow({ senderKey }: { senderKey: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeMutation = useAction(() => removeOwnNumber(services, senderKey));
  const number = formatPhoneNumber(senderKey);
  return (
    <>
      <SettingsRow
        icon={simIcon}
        label={number}
        trailing={
          <IconButton
            icon={removeIcon}
            label={t('groups.settings.removeNumber', { number })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('groups.settings.removeTitle', { number })}
          message={t('groups.settings.removeMessage')}
          confirmLabel={t('common.remove')}
          isBusy={removeMutation.isPending}
          onConfirm={() =>
            removeMutation.mutate(undefined, { onSettled: () => setIsConfirming(false) })
          }
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: 16, marginHorizontal: 24, marginTop: -4 },
});
