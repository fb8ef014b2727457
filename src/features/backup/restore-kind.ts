import restoreIcon from '@iconify-icons/material-symbols/settings-backup-restore-rounded';
import importIcon from '@iconify-icons/material-symbols/upload-file-rounded';

import type { IconSource } from '../../ui/icon';

/** A backup of this app is restored; another app's file is imported. */
export type RestoreKind = 'restore' | 'import';

export const RESTORE_ICONS: Record<RestoreKind, IconSource> = {
  restore: restoreIcon,
  import: importIcon,
};
