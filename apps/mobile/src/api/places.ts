import { type Place, reverseGeocode, suggestPlaces } from '@degul/api-client';
import {
  keepPreviousData,
  skipToken,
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

async function fetchAddress({ lat, lng }: Coordinate): Promise<string> {
  return (await reverseGeocode({ query: { lat, lng } })).data.address;
}

export function useAddressQuery(coordinate: Coordinate | undefined): UseQueryResult<string> {
  return useQuery({
    queryKey: ['address', coordinate?.lat, coordinate?.lng],
    queryFn: coordinate ? () => fetchAddress(coordinate) : skipToken,
  });
}

/** A mutation, because a lookup follows one movement of the pin and only the latest one reports. */
export function useAddressLookupMutation(): UseMutationResult<string, Error, Coordinate> {
  return useMutation({
    mutationFn: fetchAddress,
  });
}
