import walletIcon from '@iconify-icons/material-symbols/account-balance-wallet';
import walletOutlineIcon from '@iconify-icons/material-symbols/account-balance-wallet-outline';
import chatOutlineIcon from '@iconify-icons/material-symbols/chat-bubble-outline-rounded';
import chatIcon from '@iconify-icons/material-symbols/chat-bubble-rounded';
import shieldOutlineIcon from '@iconify-icons/material-symbols/gpp-bad-outline-rounded';
import shieldIcon from '@iconify-icons/material-symbols/gpp-bad-rounded';
import personSearchOutlineIcon from '@iconify-icons/material-symbols/person-search-outline-rounded';
import personSearchIcon from '@iconify-icons/material-symbols/person-search-rounded';
import tagIcon from '@iconify-icons/material-symbols/sell';
import tagOutlineIcon from '@iconify-icons/material-symbols/sell-outline';

import type { Category } from '../domain/classification/category';
import type { IconSource } from './icon';
import type { StatusTone } from './theme';

export const CATEGORY_ICONS: Record<Category, { filled: IconSource; outlined: IconSource }> = {
  people: { filled: chatIcon, outlined: chatOutlineIcon },
  transactions: { filled: walletIcon, outlined: walletOutlineIcon },
  promotions: { filled: tagIcon, outlined: tagOutlineIcon },
  spam: { filled: shieldIcon, outlined: shieldOutlineIcon },
  unknown: { filled: personSearchIcon, outlined: personSearchOutlineIcon },
};

export const CATEGORY_TONES: Record<Category, StatusTone> = {
  people: 'primary',
  transactions: 'success',
  promotions: 'warning',
  spam: 'error',
  unknown: 'primary',
};
