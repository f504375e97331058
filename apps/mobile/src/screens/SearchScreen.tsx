import { spacing } from '@degul/theme';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStoreSearchQuery } from '../api/stores';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { SearchBox } from '../components/SearchBox';
import { tabBarClearance } from '../components/tabBarMetrics';
import { TabHeader } from '../components/TabHeader';
import { NoMatches } from '../features/search/NoMatches';
import { StoreListSkeleton } from '../features/stores/StoreListSkeleton';
import { StoreRow } from '../features/stores/StoreRow';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [term, setTerm] = useState('');
  const storesQuery = useStoreSearchQuery(term);

  return (
    <Screen>
      <TabHeader title={t('tabs.Search')} />
      <SearchBox
        label={t('compose.searchStores')}
        onChangeTerm={setTerm}
        style={styles.searchBox}
      />
      <PagedList
        query={storesQuery}
        renderItem={(store) => <StoreRow store={store} />}
        skeleton={<StoreListSkeleton />}
        emptyState={<NoMatches term={term} />}
        bottomClearance={tabBarClearance}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBox: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
