import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import { Span } from '../../ui/text';
import { formatEntryAmount } from '../spending/format-amounts';

/** A row's snippet that leads with the amount. Use it inside a Text. */
export function TransactionSnippet({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const { merchantName: merchant, type } = entry;
  const amount = formatEntryAmount(entry);
  const text =
    merchant === null || type === 'transfer'
      ? t(`spending.snippets.${type}`, { amount })
      : t(`spending.snippetsWithMerchant.${type}`, { amount, merchant });
  if (type !== 'credit') {
    return <Span>{text}</Span>;
  }
  const [textBefore, textAfter] = text.split(amount);
  return (
    <Span>
      {textBefore}
      <Span color="success" weight="medium">
        {amount}
      </Span>
      {textAfter}
    </Span>
  );
}
