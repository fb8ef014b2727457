import { LegendList } from '@legendapp/list/react-native';
import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import { formatDay } from '../../i18n/format-date';
import { getAccountName, getEntryStatus, getEntryTitle } from '../../i18n/ledger-labels';
import { ListCaption } from '../../ui/section-header';
import { useServices } from '../data/services-context';
import { AmountRow } from './amount-row';
import { formatEntryAmount, getAmountColor, getEntryTile } from './entry-appearance';
import { openSourceMessage, openTransactionEditor } from './spending-routes';

type Props = { entries: LedgerEntry[]; header: ReactElement };

type RowProps = { entry: LedgerEntry; isFirstOfDay: boolean };

const ROW_HEIGHT = 60;

/** Lists `entries` under their days, below a `header` that scrolls with them. */
export function EntryList({ entries, header }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const rows = entries.map((entry, index) => ({
    entry,
    isFirstOfDay: !isSameDay(entry.occurredAtMs, entries[index - 1]?.occurredAtMs ?? 0),
  }));
  return (
    <LegendList
      data={rows}
      keyExtractor={({ entry }) => String(entry.messageId)}
      renderItem={({ item }) => <EntryRow {...item} />}
      ListHeaderComponent={header}
      estimatedItemSize={ROW_HEIGHT}
      recycleItems
      style={styles.list}
      contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
    />
  );
}

const EntryRow = memo(function EntryRow({ entry, isFirstOfDay }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const kind =
    entry.type === 'debit'
      ? t(`spending.categories.${entry.category}`)
      : t('spending.types.credit');
  const editEntry = (): void => openTransactionEditor(entry.messageId);
  return (
    <>
      {isFirstOfDay && <ListCaption title={formatDay(entry.occurredAtMs, clock.getTimeMs())} />}
      <AmountRow
        tile={getEntryTile(entry)}
        title={getEntryTitle(entry)}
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
