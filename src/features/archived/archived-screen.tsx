import archiveIcon from '@iconify-icons/material-symbols/archive-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThreadFilter } from '../../database/threads/list-threads';
import { CATEGORIES } from '../../domain/classification/category';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ThreadList } from '../thread-list/thread-list';
import { useThreadList } from '../thread-list/use-thread-list';

const FILTER: ThreadFilter = { categories: CATEGORIES, location: 'archive', subset: 'all' };

export function ArchivedScreen(): ReactNode {
  const { t } = useTranslation();
  const listState = useThreadList(FILTER);
  return (
    <Screen title={t('inbox.archived.title')} header={listState.selectionBar}>
      <ThreadList
        state={listState}
        emptyState={
          <EmptyState
            icon={archiveIcon}
            title={t('inbox.archived.emptyTitle')}
            message={t('inbox.archived.emptyMessage')}
          />
        }
        trailingCommandName="archive"
        paddingTop={8}
        paddingBottom={8}
      />
      {listState.overlay}
    </Screen>
  );
}
