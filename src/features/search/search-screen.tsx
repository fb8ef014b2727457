import searchIcon from '@iconify-icons/material-symbols/search-rounded';
import starIcon from '@iconify-icons/material-symbols/star-outline-rounded';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../domain/classification/category';
import { toSearchTerms } from '../../domain/search/to-search-text';
import { Chip, ChipRow } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { KeyboardSpacer } from '../../ui/keyboard-spacer';
import { useIdParameter } from '../data/use-id-parameter';
import { useInboxTabs } from '../data/use-inbox-tabs';
import { SearchBar } from './search-bar';
import { SearchResults } from './search-results';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const threadId = useIdParameter('threadId');
  const tabs = useInboxTabs();
  const [query, setQuery] = useState('');
  const [tabName, setTabName] = useState<Category | null>(null);
  const [isStarred, setIsStarred] = useState(false);
  const terms = toSearchTerms(useDeferredValue(query));
  const categories = tabs.find(({ name }) => name === tabName)?.categories ?? null;
  const isFiltered = isStarred || categories !== null;

  function clearFilters(): void {
    setTabName(null);
    setIsStarred(false);
  }

  const header = (
    <>
      <SearchBar
        label={t(threadId === null ? 'search.placeholder' : 'search.threadPlaceholder')}
        query={query}
        onChange={setQuery}
      />
      <ChipRow>
        <Chip label={t('search.all')} isSelected={!isFiltered} onPress={clearFilters} />
        <Chip
          icon={starIcon}
          label={t('search.starred')}
          isSelected={isStarred}
          onPress={() => setIsStarred(!isStarred)}
        />
        {threadId === null &&
          tabs.map(({ name }) => (
            <Chip
              key={name}
              label={t(`common.categories.${name}`)}
              isSelected={name === tabName}
              onPress={() => setTabName(name === tabName ? null : name)}
            />
          ))}
      </ChipRow>
    </>
  );
  return (
    <Screen header={header} hasBottomInset={false}>
      {terms.length === 0 ? (
        <EmptyState
          icon={searchIcon}
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
        />
      ) : (
        <SearchResults
          filter={{ terms, categories, isStarred, threadId }}
          emptyAction={
            isFiltered ? { label: t('search.searchEverywhere'), onPress: clearFilters } : undefined
          }
        />
      )}
      <KeyboardSpacer />
    </Screen>
  );
}
