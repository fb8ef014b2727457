import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import type { Currency } from '../../domain/spending/parsed-transaction';
import { formatMoney } from '../../i18n/format-money';

export function formatEntryAmount({ amountMinor, currency, type }: LedgerEntry): string {
  return formatMoney(amountMinor, currency, { hasPlusSign: type === 'credit' });
}

/** In a summary, cents are worth showing and paise are not. */
export function formatTotal(amountMinor: number, currency: Currency): string {
  return formatMoney(amountMinor, currency, { decimals: currency === 'INR' ? 'never' : 'always' });
}
