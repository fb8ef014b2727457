import type { Category } from '../classification/category';

export type InboxTab = {
  name: Category;
  /** The categories whose threads the tab lists. */
  categories: Category[];
};

const CONTENT_TABS: InboxTab[] = [
  { name: 'transactions', categories: ['transactions'] },
  { name: 'promotions', categories: ['promotions'] },
  { name: 'spam', categories: ['spam'] },
];

/** People is first. Without contacts every sender is unknown, so Unknown merges into People. */
export function listInboxTabs({
  canReadContacts,
}: {
  canReadContacts: boolean;
}): [InboxTab, ...InboxTab[]] {
  if (!canReadContacts) {
    return [{ name: 'people', categories: ['people', 'unknown'] }, ...CONTENT_TABS];
  }
  return [
    { name: 'people', categories: ['people'] },
    ...CONTENT_TABS,
    { name: 'unknown', categories: ['unknown'] },
  ];
}

/** True for the categories that never notify. */
export function isSilentCategory(category: Category): category is 'promotions' | 'spam' {
  return category === 'promotions' || category === 'spam';
}
