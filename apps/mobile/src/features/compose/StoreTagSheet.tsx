import type { StoreSummary } from '@degul/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreSearchQuery } from '../../api/search';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { closeSheet } from '../../components/overlays/sheetState';
import { PagedListFooter } from '../../components/PagedListFooter';
import { QueryFallback } from '../../components/QueryFallback';
import { SearchBox } from '../../components/SearchBox';
import { LimitedBanner } from '../search/LimitedBanner';
import { NoMatches } from '../search/NoMatches';
import { StoreListSkeleton } from '../stores/StoreListSkeleton';
import { StoreRow } from '../stores/StoreRow';
import type { TaggedStore } from './postDrafts';

export function StoreTagSheet({ onSelect }: { onSelect: (store: TaggedStore) => void }): ReactNode {
  const { t } = useTranslation();
  const [term, setTerm] = useState('');
  const storesQuery = useStoreSearchQuery(term);

  function handleSelect({ id, name }: StoreSummary): void {
    onSelect({ id, name });
    closeSheet();
  }

  return (
    <Sheet isTall title={t('compose.tagStore')}>
      <SearchBox label={t('compose.searchStores')} onChangeTerm={setTerm} />
      {!storesQuery.items && <QueryFallback query={storesQuery} skeleton={<StoreListSkeleton />} />}
      {storesQuery.isLimited && <LimitedBanner />}
      {storesQuery.items?.length === 0 && <NoMatches term={term} />}
      {storesQuery.items?.map((store) => (
        <StoreRow key={store.id} store={store} onPress={() => handleSelect(store)} />
      ))}
      {storesQuery.isNextPageError && <PagedListFooter query={storesQuery} />}
      {storesQuery.hasNextPage && !storesQuery.isNextPageError && (
        <Button
          isCompact
          variant="outline"
          label={t('common.showMore')}
          isLoading={storesQuery.isFetchingNextPage}
          onPress={storesQuery.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
