import searchIcon from '@iconify-icons/material-symbols/search-rounded';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { ThreadSubset } from '../../database/threads/list-threads';
import type { Category } from '../../domain/classification/category';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { DURATION_MS } from '../../ui/theme';
import { ToastAnchor } from '../../ui/toast-anchor';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useScreenBackPress } from '../../ui/use-screen-back-press';
import { AdSlot } from '../ads/ad-slot';
import { useInboxTabs } from '../data/use-inbox-tabs';
import { ThreadList } from '../thread-list/thread-list';
import { useThreadList } from '../thread-list/use-thread-list';
import { TransactionsHeader } from '../transactions/transactions-header';
import { ContactsBanner, SmsAccessBanner } from './access-banners';
import { FilterChips } from './filter-chips';
import { ImportStatus } from './import-status';
import { InboxEmptyState } from './inbox-empty-state';
import { InboxMenu } from './inbox-menu';
import { NEW_MESSAGE_BUTTON_INSET, NewMessageButton } from './new-message-button';
import { TabBar } from './tab-bar';
import { useSavedScrollPosition } from './use-saved-scroll-position';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<Category>('people');
  const [subset, setSubset] = useState<ThreadSubset>('all');
  const isLargeText = useIsLargeText();
  const tabs = useInboxTabs();
  const tab = tabs.find(({ name }) => name === tabName) ?? tabs[0];
  const listState = useThreadList({ categories: tab.categories, location: 'inbox', subset });
  const listKey = `${tab.name}:${subset}`;
  const scrollProps = useSavedScrollPosition(listKey);
  const isTabEmpty = subset === 'all' && listState.query.isSuccess && listState.rows.length === 0;

  const showPeopleTab = useCallback(() => {
    setTabName('people');
    setSubset('all');
  }, []);
  useScreenBackPress(tab.name === 'people' ? null : showPeopleTab);

  function selectSubset(selectedSubset: ThreadSubset): void {
    listState.clearSelection();
    setSubset(selectedSubset);
  }

  function selectTab(name: Category): void {
    setTabName(name);
    selectSubset('all');
  }

  return (
    <Screen
      title={tab.name === 'people' ? t('common.appName') : t(`common.categories.${tab.name}`)}
      navigation={null}
      actions={
        <>
          <IconButton
            icon={searchIcon}
            label={t('common.search')}
            onPress={() => router.navigate('/search')}
          />
          <InboxMenu tab={tab} />
        </>
      }
      header={listState.selectionBar}
      hasBottomInset={false}
    >
      <SmsAccessBanner style={styles.banner} />
      {!listState.query.isError && <ImportStatus style={styles.banner} />}
      {tab.name !== 'transactions' && (
        <FilterChips subset={subset} isTabEmpty={isTabEmpty} onChange={selectSubset} />
      )}
      <View style={styles.listArea}>
        <Animated.View
          key={listKey}
          entering={FadeIn.duration(DURATION_MS.short)}
          style={styles.listArea}
        >
          <ThreadList
            state={listState}
            header={renderListHeader(tab.name)}
            emptyState={
              <InboxEmptyState
                category={tab.name}
                subset={subset}
                onShowAll={() => selectSubset('all')}
              />
            }
            paddingBottom={NEW_MESSAGE_BUTTON_INSET}
            {...scrollProps}
          />
        </Animated.View>
        {listState.selectedThreads.length === 0 && (
          <NewMessageButton hasLabel={tab.name === 'people' && !isLargeText} />
        )}
      </View>
      <ToastAnchor hasBottomInset>
        <AdSlot tabName={tab.name} />
        <TabBar tabs={tabs} selectedName={tab.name} onSelect={selectTab} />
      </ToastAnchor>
      {listState.overlay}
    </Screen>
  );
}

function renderListHeader(tabName: Category): ReactElement | undefined {
  switch (tabName) {
    case 'people':
      return <ContactsBanner style={styles.listBanner} />;
    case 'transactions':
      return <TransactionsHeader />;
    default:
      return undefined;
  }
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 16, marginTop: 16 },
  listBanner: { marginHorizontal: 16, marginVertical: 6 },
  listArea: { flex: 1 },
});
