import arrowBackIcon from '@iconify-icons/material-symbols/arrow-back-rounded';
import calendarIcon from '@iconify-icons/material-symbols/calendar-today-outline-rounded';
import checkIcon from '@iconify-icons/material-symbols/check-rounded';
import chevronLeftIcon from '@iconify-icons/material-symbols/chevron-left-rounded';
import chevronRightIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import closeIcon from '@iconify-icons/material-symbols/close-rounded';
import editIcon from '@iconify-icons/material-symbols/edit-outline-rounded';
import chevronDownIcon from '@iconify-icons/material-symbols/keyboard-arrow-down-rounded';
import chevronUpIcon from '@iconify-icons/material-symbols/keyboard-arrow-up-rounded';
import keyboardIcon from '@iconify-icons/material-symbols/keyboard-outline-rounded';
import clockIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import type { ReactNode } from 'react';

import { Icon, type IconSource } from './icon';

type Props = { name: string; size: number; color?: string };

/** The icon font names that Paper and its date and time pickers use internally. */
const ICONS_BY_PAPER_NAME: Record<string, IconSource> = {
  'arrow-left': arrowBackIcon,
  calendar: calendarIcon,
  'calendar-blank': calendarIcon,
  check: checkIcon,
  'chevron-down': chevronDownIcon,
  'chevron-left': chevronLeftIcon,
  'chevron-right': chevronRightIcon,
  'chevron-up': chevronUpIcon,
  'clock-outline': clockIcon,
  close: closeIcon,
  'keyboard-outline': keyboardIcon,
  'menu-down': chevronDownIcon,
  'menu-up': chevronUpIcon,
  pencil: editIcon,
  'pencil-outline': editIcon,
};

const DIRECTIONAL_NAME_PATTERN = /-(left|right)$/;

export function renderPaperIcon({ name, size, color }: Props): ReactNode {
  const source = ICONS_BY_PAPER_NAME[name];
  return (
    source && (
      <Icon
        source={source}
        size={size}
        tint={color}
        isDirectional={DIRECTIONAL_NAME_PATTERN.test(name)}
      />
    )
  );
}
