/** In the order of the inbox tabs. */
export const CATEGORIES = ['people', 'transactions', 'promotions', 'spam', 'unknown'] as const;

export type Category = (typeof CATEGORIES)[number];

/** A category that follows from sender and body alone. 'people' needs a contact or a user rule. */
export type ContentCategory = Exclude<Category, 'people'>;
