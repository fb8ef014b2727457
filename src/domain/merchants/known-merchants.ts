import type { SpendingCategory } from './spending-category';

/**
 * Comma-separated merchants by category. Each is a display name, followed by "|" and its other
 * spellings. Spellings are compared without case, spaces or punctuation.
 */
export const KNOWN_MERCHANTS: Partial<Record<SpendingCategory, string>> = {
  food: `Swiggy|bundl, Zomato, Starbucks, McDonald's, Domino's, DoorDash, Uber Eats, Chipotle`,
  groceries: `BigBasket, Blinkit, Zepto, DMart, Whole Foods, Trader Joe's, Kroger, Costco`,
  shopping: `Amazon|amzn, Flipkart, Myntra, Target, Walmart`,
  travel: `Uber, Ola, Lyft, Rapido, IRCTC, IndiGo`,
  fuel: `Indian Oil, Shell, Chevron`,
  bills: `Airtel, Jio, Verizon, BESCOM`,
  entertainment: `Netflix, Spotify, BookMyShow`,
};
