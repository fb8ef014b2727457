import { cleanMerchantName, getUpiOwnerName } from './clean-merchant-name';
import { findKnownMerchant } from './find-known-merchant';
import { inferCategory } from './infer-category';
import type { SpendingCategory } from './spending-category';
import { splitName } from './split-name';

export type Merchant = {
  /** Equal for every spelling of one merchant. */
  merchantKey: string;
  name: string;
  category: SpendingCategory;
};

const MAX_MERCHANT_LENGTH = 100;
const UPI_ADDRESS_PATTERN = /^[a-z\d][\w.-]*@[a-z]+$/i;

/** Returns one name, key and category for all the ways in which banks write a merchant. */
export function identifyMerchant(rawMerchant: string): Merchant {
  const text = rawMerchant.trim().slice(0, MAX_MERCHANT_LENGTH);
  const name = UPI_ADDRESS_PATTERN.test(text) ? getUpiOwnerName(text) : cleanMerchantName(text);
  if (name === null) {
    return createMerchant(text.toLowerCase(), 'other');
  }
  const words = splitName(name);
  const knownMerchant = findKnownMerchant(words);
  const category = inferCategory(words);
  // A supermarket's fuel station or pharmacy is a merchant of its own.
  const isDepartment =
    knownMerchant?.category === 'groceries' && (category === 'fuel' || category === 'health');
  return knownMerchant === null || isDepartment
    ? createMerchant(name, category)
    : createMerchant(knownMerchant.name, knownMerchant.category);
}

export function toMerchantKey(name: string): string {
  return splitName(name).join('') || name.toLowerCase();
}

function createMerchant(name: string, category: SpendingCategory): Merchant {
  return { merchantKey: toMerchantKey(name), name, category };
}
