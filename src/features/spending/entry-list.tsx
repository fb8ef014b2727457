import { LegendList } from '@legendapp/list/react-native';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import { formatDate, formatDay, formatMonthAndYear } from '../../i18n/format-date';
import { getAccountName, getEntryStatus, getEntryTitle } from '../../i18n/ledger-labels';
import { ListCaption } from '../../ui/list-caption';
import { useServices } from '../data/services-context';
import { AmountRow } from './amount-row';
import { getAmountColor, getEntryTile } from './entry-appearance';
import { formatEntryAmount } from './format-amounts';
import { openSourceMessage, openTransactionEditor } from './spending-routes';

type Props = {
  entries: LedgerEntry[];
  /** Scrolls with the rows. */
  header: ReactElement;
  /** Rows lead with their day and are grouped by month, instead of repeating the merchant's name. */
  isOneMerchant?: boolean;
};

type RowProps = { entry: LedgerEntry; isFirstOfGroup: boolean; isOneMerchant: boolean };

const ESTIMATED_ROW_HEIGHT = 60;

export function EntryList({ entries, header, isOneMerchant = false }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isSameGroup = isOneMerchant ? isSameMonth : isSameDay;
  const rows = entries.map((entry, index) => ({
    entry,
    isFirstOfGroup: !isSameGroup(entry.occurredAtMs, entries[index - 1]?.occurredAtMs ?? 0),
    isOneMerchant,
  }));
  return (
    <LegendList
      data={rows}
      keyExtractor={({ entry }) => String(entry.messageId)}
      renderItem={({ item }) => <EntryRow {...item} />}
      ListHeaderComponent={header}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      style={styles.list}
      contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
    />
  );
}

const EntryRow = memo(function EntryRow({
  entry,
  isFirstOfGroup,
  isOneMerchant,
}: RowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { occurredAtMs } = entry;
  const kind =
    entry.type === 'debit'
      ? t(`spending.categories.${entry.category}`)
      : t('spending.types.credit');
  const editEntry = (): void => openTransactionEditor(entry.messageId);
  return (
    <>
      {isFirstOfGroup && (
        <ListCaption
          title={
            isOneMerchant
              ? formatMonthAndYear(occurredAtMs)
              : formatDay(occurredAtMs, clock.getTimeMs())
          }
        />
      )}
      <AmountRow
        tile={getEntryTile(entry)}
        title={isOneMerchant ? formatDate(occurredAtMs, occurredAtMs) : getEntryTitle(entry)}
        description={`${getEntryStatus(entry) ?? kind} · ${getAccountName(entry)}`}
        amount={formatEntryAmount(entry)}
        amountColor={getAmountColor(entry)}
        onPress={() => openSourceMessage(entry)}
        onLongPress={editEntry}
        accessibilityActions={[{ name: 'edit', label: t('spending.editor.title') }]}
        onAccessibilityAction={editEntry}
      />
    </>
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
