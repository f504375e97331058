import {
  addGoodsTag,
  type Availability,
  type Goods,
  type GoodsTag,
  listTrendingGoods,
  removeGoodsTag,
  reportAvailability,
  suggestGoods,
} from '@degul/api-client';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { invalidateQueries } from './queryClient';
import { storeKeys } from './storeCache';

const goodsKey = ['goods'];

export function useGoodsSuggestionsQuery(term: string): UseQueryResult<Goods[]> {
  return useQuery({
    queryKey: [...goodsKey, 'suggestions', term],
    queryFn: async ({ signal }) => (await suggestGoods({ query: { q: term }, signal })).data.items,
    placeholderData: keepPreviousData,
  });
}

export function useTrendingGoodsQuery(): UseQueryResult<Goods[]> {
  return useQuery({
    queryKey: [...goodsKey, 'trending'],
    queryFn: async ({ signal }) => (await listTrendingGoods({ signal })).data.items,
  });
}

export async function addOwnTag(storeId: string, label: string): Promise<void> {
  await addGoodsTag({ path: { id: storeId }, body: { label } });
  invalidateQueries(storeKeys.all, goodsKey);
}

export async function removeOwnTag(tag: GoodsTag): Promise<void> {
  await removeGoodsTag({ path: { id: tag.id } });
  invalidateQueries(storeKeys.all, goodsKey);
}

export async function submitAvailability(tag: GoodsTag, availability: Availability): Promise<void> {
  await reportAvailability({ path: { id: tag.id }, body: { availability } });
  invalidateQueries(storeKeys.all, goodsKey);
}
