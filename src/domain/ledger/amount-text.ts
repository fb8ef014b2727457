export const MINOR_UNITS_PER_UNIT = 100;

/** Grouped in thousands or lakhs, or ungrouped. Some keyboards offer only a decimal comma. */
const AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{2,3}){0,3},\d{3}|\d{0,12})(?:[.,](\d{0,2}))?$/;

/** Reads an amount that the user typed. Returns null unless it is a positive amount. */
export function parseAmountText(text: string): number | null {
  const [, units = '', decimals = ''] = AMOUNT_PATTERN.exec(text.replace(/[\s₹$]/g, '')) ?? [];
  const amountMinor = Number(units.replaceAll(',', '') + decimals.padEnd(2, '0'));
  return amountMinor > 0 ? amountMinor : null;
}

/** "1250.00": no symbol and no grouping, for an input field or a spreadsheet. */
export function toAmountText(amountMinor: number): string {
  return (amountMinor / MINOR_UNITS_PER_UNIT).toFixed(2);
}
