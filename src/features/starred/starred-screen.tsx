import starIcon from '@iconify-icons/material-symbols/star-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ThreadFilter } from '../../database/threads/list-threads';
import { CATEGORIES } from '../../domain/classification/category';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { ThreadList } from '../thread-list/thread-list';
import { useThreadList } from '../thread-list/use-thread-list';
import { StarredMessageList } from './starred-message-list';

type Section = 'threads' | 'messages';

const SECTIONS: Section[] = ['threads', 'messages'];
const FILTER: ThreadFilter = { categories: CATEGORIES, location: 'any', subset: 'starred' };

export function StarredScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('threads');
  const listState = useThreadList(FILTER);

  function selectSection(selectedSection: Section): void {
    listState.clearSelection();
    setSection(selectedSection);
  }

  return (
    <Screen title={t('inbox.starred.title')} header={listState.selectionBar}>
      <View style={styles.sections}>
        <SegmentedControl
          accessibilityLabel={t('inbox.starred.title')}
          options={SECTIONS.map((value) => ({ value, label: t(`inbox.starred.${value}`) }))}
          value={section}
          onChange={selectSection}
        />
      </View>
      {section === 'threads' ? (
        <ThreadList
          state={listState}
          emptyState={
            <EmptyState
              icon={starIcon}
              tone="warning"
              title={t('inbox.starred.noThreadsTitle')}
              message={t('inbox.starred.noThreadsMessage')}
            />
          }
          trailingCommandName="star"
          paddingBottom={8}
        />
      ) : (
        <StarredMessageList />
      )}
      {listState.overlay}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { paddingHorizontal: 16, paddingTop: 10 } });
