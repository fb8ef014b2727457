import type { Currency } from '../domain/spending/parsed-transaction';
import { isolateLeftToRight } from './bidi';
import { getNumberFormat } from './intl-formats';

type MoneyOptions = {
  /** 'auto' omits the decimals of a whole amount, and 'never' rounds. The default is 'always'. */
  decimals?: 'always' | 'auto' | 'never';
  /** Prefixes a positive amount with '+'. A negative amount always has its sign. */
  hasPlusSign?: boolean;
};

const MINOR_UNITS_PER_UNIT = 100;

/** In every language an amount reads as its bank writes it, which for rupees is lakh grouping. */
const CURRENCY_LOCALES: Record<Currency, string> = { INR: 'en-IN', USD: 'en-US' };

export const CURRENCY_SYMBOLS: Record<Currency, string> = { INR: '₹', USD: '$' };

export function formatMoney(
  amountMinor: number,
  currency: Currency,
  { decimals = 'always', hasPlusSign = false }: MoneyOptions = {},
): string {
  const isWhole = amountMinor % MINOR_UNITS_PER_UNIT === 0;
  const digitCount = decimals === 'never' || (decimals === 'auto' && isWhole) ? 0 : 2;
  const digits = getNumberFormat(
    { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount },
    CURRENCY_LOCALES[currency],
  ).format(Math.abs(amountMinor) / MINOR_UNITS_PER_UNIT);
  return isolateLeftToRight(
    getSign(amountMinor, hasPlusSign) + CURRENCY_SYMBOLS[currency] + digits,
  );
}

function getSign(amountMinor: number, hasPlusSign: boolean): string {
  if (amountMinor < 0) {
    return '−';
  }
  return hasPlusSign && amountMinor > 0 ? '+' : '';
}
