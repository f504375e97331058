import type { PostSort, SearchScope } from '@degul/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeader } from '../components/ListHeader';
import { Screen } from '../components/Screen';
import { SearchBox } from '../components/SearchBox';
import { SegmentedControl } from '../components/SegmentedControl';
import { TabHeader } from '../components/TabHeader';
import { PostResults } from '../features/search/PostResults';
import { saveRecentSearch } from '../features/search/recentSearches';
import { SearchHome } from '../features/search/SearchHome';
import { SortButton } from '../features/search/SortButton';
import { StoreResults } from '../features/search/StoreResults';

const scopes: SearchScope[] = ['stores', 'posts'];

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [term, setTerm] = useState('');
  const [scope, setScope] = useState<SearchScope>('stores');
  const [sort, setSort] = useState<PostSort>('newest');
  // The search box is uncontrolled, so a recent search is put into it by mounting it again.
  const [prefill, setPrefill] = useState({ key: 0, text: '' });

  function handleSelectRecent(text: string): void {
    setPrefill({ key: prefill.key + 1, text });
    setTerm(text);
    saveRecentSearch(scope, text);
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.Search')} />
      <ListHeader>
        <SearchBox
          key={prefill.key}
          defaultValue={prefill.text}
          label={t(`search.${scope}Placeholder`)}
          onChangeTerm={setTerm}
          onSubmitTerm={(submittedTerm) => saveRecentSearch(scope, submittedTerm)}
        />
        <SegmentedControl
          values={scopes}
          selected={scope}
          getLabel={(value) => t(`search.${value}`)}
          onSelect={setScope}
        />
        {term !== '' && scope === 'posts' && <SortButton sort={sort} onChange={setSort} />}
      </ListHeader>
      {term === '' && <SearchHome scope={scope} onSelectTerm={handleSelectRecent} />}
      {term !== '' && scope === 'stores' && <StoreResults key={term} term={term} />}
      {term !== '' && scope === 'posts' && (
        <PostResults key={`${sort}:${term}`} term={term} sort={sort} />
      )}
    </Screen>
  );
}
