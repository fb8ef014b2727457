import numberIcon from '@iconify-icons/material-symbols/dialpad';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseRecipient } from '../../domain/addresses/parse-recipient';
import type { Participant } from '../../domain/threads/thread';
import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { IconTile } from '../../ui/icon-tile';
import { TextField } from '../../ui/text-field';
import { useServices } from '../data/services-context';
import { ContactList } from './contact-list';
import { RecipientRow } from './recipient-row';

type Props = {
  onSelect: (recipient: Participant) => void;
  /** Replaces "To" when the selection is not a recipient. */
  label?: string;
  /** Makes the contacts checkboxes. */
  selectedKeys?: string[];
  /** Shown below the field while it is empty. */
  children?: ReactNode;
};

/** A field that searches the contacts and accepts a typed number. */
export function RecipientPicker({ onSelect, label, selectedKeys, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { telephony } = useServices();
  const [query, setQuery] = useState('');
  const typedRecipient = parseRecipient(query, telephony.getCountryCode(null));
  const isSingleRecipient = selectedKeys === undefined && label === undefined;

  function selectRecipient(recipient: Participant): void {
    setQuery('');
    onSelect(recipient);
  }

  function submitTypedRecipient(): void {
    if (typedRecipient === null) {
      return;
    }
    // Selecting a recipient again would remove it.
    if (selectedKeys?.includes(typedRecipient.senderKey)) {
      setQuery('');
    } else {
      selectRecipient(typedRecipient);
    }
  }

  return (
    <>
      <View style={styles.field}>
        <TextField
          label={label ?? t('newMessage.to')}
          placeholder={t('newMessage.placeholder')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={submitTypedRecipient}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      </View>
      {query === '' && children}
      {typedRecipient !== null && (
        <RecipientRow
          leading={<IconTile icon={numberIcon} shape="circle" />}
          label={t(isSingleRecipient ? 'newMessage.sendTo' : 'newMessage.add', {
            address: formatPhoneNumber(typedRecipient.senderKey),
          })}
          onPress={submitTypedRecipient}
        />
      )}
      <View style={styles.list}>
        <ContactList
          query={query}
          selectedKeys={selectedKeys}
          hasEmptyState={typedRecipient === null}
          onSelect={selectRecipient}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: 8, paddingHorizontal: 16, paddingTop: 16 },
  list: { flex: 1 },
});
