import { type Place, reverseGeocode, suggestPlaces } from '@degul/api-client';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Coordinate } from '../lib/geo';

export function usePlaceSuggestionsQuery(
  term: string,
  { lat, lng }: Coordinate,
): UseQueryResult<Place[]> {
  const { i18n } = useTranslation();

  return useQuery({
    queryKey: ['places', i18n.language, term, lat, lng],
    queryFn: async ({ signal }) =>
      (await suggestPlaces({ query: { q: term, lat, lng }, signal })).data.items,
    placeholderData: keepPreviousData,
  });
}

/** A mutation, because a lookup follows one movement of the pin and only the latest one reports. */
export function useAddressLookupMutation(): UseMutationResult<string, Error, Coordinate> {
  return useMutation({
    mutationFn: async ({ lat, lng }) =>
      (await reverseGeocode({ query: { lat, lng } })).data.address,
  });
}
