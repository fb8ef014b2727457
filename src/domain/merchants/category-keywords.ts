import type { SpendingCategory } from './spending-category';

/** Comma-separated words that state the trade of a merchant that is not in `KNOWN_MERCHANTS`. */
export const CATEGORY_KEYWORDS: Partial<Record<SpendingCategory, string>> = {
  food: 'cafe, restaurant, coffee, bakery, kitchen, pizza',
  groceries: 'mart, grocery, supermarket, market, kirana',
  travel: 'metro, toll, airways, travels',
  fuel: 'fuel, fuels, petrol',
  bills: 'power, electricity, insurance, finance',
  health: 'pharmacy, hospital, clinic',
};
